import { StopsResponseSchema, type Bounds, type Stop } from '@taktline/core';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import * as v from 'valibot';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRegion } from '../../../hooks/useRegion';
import { isInBounds } from '../utils/isInBounds';
import { useMapFile } from './useMapFile';

const MAX_STORED_STOP_COUNT = 100;

function filterStops(stops: Stop[], bounds: Bounds): Stop[] {
  return stops
    .filter(stop => isInBounds(stop, bounds))
    .slice(0, MAX_STORED_STOP_COUNT);
}

/** Queries the server, and reads the stored file of all stops while that fails. */
export function useStopsInBounds(bounds: Bounds | null) {
  const { api, platform } = useAppServices();
  const { file } = useMapFile(useRegion().stopsUrl);
  const serverQuery = useQuery({
    queryKey: ['stopsInBounds', bounds],
    queryFn: bounds
      ? ({ signal }) => api.transit.findStopsInBounds(bounds, signal)
      : skipToken,
    placeholderData: keepPreviousData,
    // The map never returns to exactly the same bounds.
    gcTime: 0,
  });
  const errorCode = getQueryErrorCode(serverQuery);
  const { data: allStops, isFetching: isReadingFile } = useQuery({
    queryKey: ['device', 'allStops', file?.fileName],
    queryFn:
      file && errorCode
        ? async () =>
            v.parse(
              StopsResponseSchema,
              await platform.fileCache.readJson(file.fileName),
            ).stops
        : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  });
  const storedStops = useMemo(
    () =>
      errorCode && allStops && bounds
        ? filterStops(allStops, bounds)
        : undefined,
    [errorCode, allStops, bounds],
  );
  return {
    stops: storedStops ?? serverQuery.data,
    errorCode: storedStops || isReadingFile ? null : errorCode,
    onRetry: serverQuery.refetch,
  };
}
