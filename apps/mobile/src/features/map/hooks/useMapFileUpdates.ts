import { listMapFileUrls } from '@taktline/core';
import { useQueries } from '@tanstack/react-query';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRegion } from '../../../hooks/useRegion';
import { getFileDownloadQuery } from '../utils/mapFileQueries';

/** Downloads changed map files while online, so that they are current offline. */
export function useMapFileUpdates() {
  const services = useAppServices();
  const urls = listMapFileUrls(useRegion());
  useQueries({
    queries: urls.map(url => getFileDownloadQuery(services, url)),
  });
}
