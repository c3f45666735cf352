import { getMapFileName } from '@taktline/core';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { useAppServices } from '../../../hooks/useAppServices';
import {
  getFileDownloadQuery,
  getStoredFileQuery,
  MAP_FILE_UNAVAILABLE,
  type StoredFile,
} from '../utils/mapFileQueries';

export interface MapFileState {
  file: StoredFile | null;
  /** With a `file`, the reason why it is an earlier version; without one, why there is none. */
  errorCode: string | null;
  onRenderError(): void;
  onRetry(): void;
}

/** Shows the stored version of the file at `url` at once, and replaces it when the download completes. */
export function useMapFile(url: string): MapFileState {
  const services = useAppServices();
  const { fileCache } = services.platform;
  const fileName = getMapFileName(url);
  const storedQuery = useQuery(getStoredFileQuery(fileCache, fileName));
  const downloadQuery = useQuery(getFileDownloadQuery(services, url));
  const [corruptFileName, setCorruptFileName] = useState<string>();
  const storedFile = storedQuery.data ?? null;
  const isCorrupt =
    storedFile !== null && storedFile.fileName === corruptFileName;
  const isUnreadable = isCorrupt || storedQuery.isError;
  const needsDownload =
    !storedQuery.isPending && storedFile?.fileName !== fileName;
  const downloadErrorCode = needsDownload
    ? getQueryErrorCode(downloadQuery)
    : null;

  async function retryFile() {
    // Offline, a removed file could not be downloaded again.
    if (isCorrupt && onlineManager.isOnline()) {
      await fileCache.removeFile(storedFile.fileName);
    }
    await storedQuery.refetch();
    setCorruptFileName(undefined);
    await downloadQuery.refetch();
  }

  return {
    file: isUnreadable ? null : storedFile,
    errorCode: isUnreadable ? MAP_FILE_UNAVAILABLE : downloadErrorCode,
    onRenderError: () => setCorruptFileName(storedFile?.fileName),
    onRetry: retryFile,
  };
}
