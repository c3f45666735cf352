import type BlobUtil from 'react-native-blob-util';
import { createSerialQueue } from '../../../utils/createSerialQueue';
import type { FileCache } from '../../mapServices';

const DOWNLOAD_TIMEOUT_MS = 15_000;

interface FileCacheOptions {
  /** The files in the bundled directory `region/files`. */
  bundledFileNames: string[];
  /** Android's assets are entries of the APK, in which MapLibre cannot read byte ranges. */
  isBundleArchived: boolean;
}

export function createFileCache(
  blobUtil: Pick<typeof BlobUtil, 'config' | 'fs'>,
  { bundledFileNames, isBundleArchived }: FileCacheOptions,
): FileCache {
  const { fs } = blobUtil;
  // The system may empty `CacheDir`, so it holds only what can be restored offline.
  const downloadDirectory = `${fs.dirs.DocumentDir}/map-files`;
  const copyDirectory = `${fs.dirs.CacheDir}/bundled-map-files`;
  // Two concurrent copies of one file would share a temporary path.
  const enqueueCopy = createSerialQueue();

  const listDirectory = async (directory: string): Promise<string[]> =>
    (await fs.exists(directory)) ? fs.ls(directory) : [];
  const getTemporaryPath = (fileName: string) =>
    `${fs.dirs.CacheDir}/${fileName}.partial`;

  async function removeIfPresent(path: string) {
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  }

  /** A file gets its name only when it is complete, so an interrupted write is never read. */
  async function commitFile(fileName: string, directory: string) {
    // `mkdir` rejects when the directory exists; any other failure also fails `mv`.
    await fs.mkdir(directory).catch(() => undefined);
    await fs.mv(getTemporaryPath(fileName), `${directory}/${fileName}`);
  }

  async function copyBundledFile(fileName: string) {
    const copiedFileNames = await listDirectory(copyDirectory);
    if (!copiedFileNames.includes(fileName)) {
      await fs.cp(
        fs.asset(`region/files/${fileName}`),
        getTemporaryPath(fileName),
      );
      await commitFile(fileName, copyDirectory);
      // Copies from earlier app versions.
      await Promise.all(
        copiedFileNames
          .filter(name => !bundledFileNames.includes(name))
          .map(name => fs.unlink(`${copyDirectory}/${name}`)),
      );
    }
    return `${copyDirectory}/${fileName}`;
  }

  async function getFilePath(fileName: string) {
    if (!bundledFileNames.includes(fileName)) {
      return `${downloadDirectory}/${fileName}`;
    }
    return isBundleArchived
      ? enqueueCopy(() => copyBundledFile(fileName))
      : `${fs.dirs.MainBundleDir}/region/files/${fileName}`;
  }

  return {
    listFileNames: async () => [
      ...(await listDirectory(downloadDirectory)),
      ...bundledFileNames,
    ],
    getFileUri: async fileName =>
      `file://${encodeURI(await getFilePath(fileName))}`,
    readJson: async fileName =>
      JSON.parse(await fs.readFile(await getFilePath(fileName), 'utf8')),
    async downloadFile(url, fileName) {
      const path = getTemporaryPath(fileName);
      try {
        const response = await blobUtil
          .config({ path, timeout: DOWNLOAD_TIMEOUT_MS })
          .fetch('GET', url);
        const { status } = response.info();
        if (status === 200) {
          await commitFile(fileName, downloadDirectory);
        }
        return status;
      } finally {
        await removeIfPresent(path);
      }
    },
    removeFile: fileName => removeIfPresent(`${downloadDirectory}/${fileName}`),
  };
}
