import { getMapFileName } from '@taktline/core';
import type { FileCache } from '../../../apps/mobile/src/platform/mapServices';
import { fetchJson } from '../fetchJson';
import { BUNDLE_PATH, BUNDLED_ASSETS_PATH } from './bundlePaths';

const openDownloads = () => caches.open('map-files');

/** Keeps downloads in the browser's Cache Storage, which survives a reload. */
export function createBrowserFileCache(): FileCache {
  const objectUrls = new Map<string, string>();

  async function getFileUri(fileName: string): Promise<string> {
    const response = await (await openDownloads()).match(fileName);
    if (!response) {
      return `${location.origin}${BUNDLED_ASSETS_PATH}/files/${fileName}`;
    }
    const objectUrl =
      objectUrls.get(fileName) ?? URL.createObjectURL(await response.blob());
    objectUrls.set(fileName, objectUrl);
    return objectUrl;
  }

  return {
    getFileUri,
    async listFileNames() {
      const requests = await (await openDownloads()).keys();
      return [
        ...requests.map(({ url }) => getMapFileName(url)),
        ...(await fetchJson<string[]>(`${BUNDLE_PATH}/mapFileNames.json`)),
      ];
    },
    readJson: async fileName => fetchJson(await getFileUri(fileName)),
    async downloadFile(url, fileName) {
      const response = await fetch(url, { cache: 'no-store' });
      if (response.status === 200) {
        await (await openDownloads()).put(fileName, response);
      }
      return response.status;
    },
    async removeFile(fileName) {
      objectUrls.delete(fileName);
      await (await openDownloads()).delete(fileName);
    },
  };
}
