import { getMapFileKey, getMapFileName } from '@taktline/core';
import { queryOptions } from '@tanstack/react-query';
import { ApiError } from '../../../api/ApiError';
import { NO_CONNECTION } from '../../../constants/errorCodes';
import type { FileCache } from '../../../platform/mapServices';
import type { AppServices } from '../../../services/createAppServices';

export const MAP_FILE_UNAVAILABLE = 'map_file_unavailable';

export interface StoredFile {
  fileName: string;
  uri: string;
}

/** Finds `fileName` on the device, or else another version of it; null if there is none. */
export function getStoredFileQuery(fileCache: FileCache, fileName: string) {
  const fileKey = getMapFileKey(fileName);
  return queryOptions({
    queryKey: ['device', 'mapFile', fileKey, fileName],
    async queryFn(): Promise<StoredFile | null> {
      const versions = (await fileCache.listFileNames()).filter(
        name => getMapFileKey(name) === fileKey,
      );
      const storedName = versions.includes(fileName) ? fileName : versions[0];
      return storedName
        ? { fileName: storedName, uri: await fileCache.getFileUri(storedName) }
        : null;
    },
    networkMode: 'always',
  });
}

/** Stores the file at `url`, and removes its other versions only after that has succeeded. */
export function getFileDownloadQuery(
  { config, platform: { fileCache }, queryClient }: AppServices,
  url: string,
) {
  const fileName = getMapFileName(url);
  return queryOptions({
    queryKey: ['device', 'mapFileDownload', url],
    async queryFn() {
      const fileNames = await fileCache.listFileNames();
      if (fileNames.includes(fileName)) {
        return fileName;
      }
      const status = await fileCache
        .downloadFile(config.apiBaseUrl + url, fileName)
        .catch((error: Error) => {
          throw new ApiError(NO_CONNECTION, error.message);
        });
      if (status !== 200) {
        // The URL may come from an outdated `/region`.
        void queryClient.invalidateQueries({ queryKey: ['region'] });
        throw new ApiError(
          MAP_FILE_UNAVAILABLE,
          `${url} returned HTTP ${status}`,
          status,
        );
      }
      const { queryKey } = getStoredFileQuery(fileCache, fileName);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, {
        fileName,
        uri: await fileCache.getFileUri(fileName),
      });
      const otherVersions = fileNames.filter(
        name => getMapFileKey(name) === getMapFileKey(fileName),
      );
      await Promise.all(otherVersions.map(name => fileCache.removeFile(name)));
      return fileName;
    },
  });
}
