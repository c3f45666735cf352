import type { FileCache } from '../../../apps/mobile/src/platform/mapServices';

interface MemoryFileCacheOptions {
  /** Content by file name. */
  bundledFiles?: Record<string, unknown>;
  /** Content by URL, read on each download. Any other URL fails as a network error. */
  serverFiles?: Record<string, unknown>;
}

export function createMemoryFileCache({
  bundledFiles = {},
  serverFiles = {},
}: MemoryFileCacheOptions = {}): FileCache {
  const downloads = new Map<string, unknown>();
  return {
    listFileNames: async () => [
      ...downloads.keys(),
      ...Object.keys(bundledFiles),
    ],
    getFileUri: async fileName => `file:///${fileName}`,
    readJson: async fileName =>
      downloads.get(fileName) ?? bundledFiles[fileName],
    async downloadFile(url, fileName) {
      if (!(url in serverFiles)) {
        throw new Error(`No response for ${url}`);
      }
      downloads.set(fileName, serverFiles[url]);
      return 200;
    },
    async removeFile(fileName) {
      downloads.delete(fileName);
    },
  };
}
