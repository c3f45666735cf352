import { HOUR_MS } from '@taktline/core';
import { queryOptions } from '@tanstack/react-query';
import type { TransitApi } from './createTransitApi';

export function getRegionQuery(transitApi: TransitApi) {
  return queryOptions({
    queryKey: ['region'],
    queryFn: () => transitApi.getRegion(),
    staleTime: HOUR_MS,
  });
}
