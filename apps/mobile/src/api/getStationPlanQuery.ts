import { HOUR_MS } from '@taktline/core';
import { queryOptions } from '@tanstack/react-query';
import type { TransitApi } from './createTransitApi';

export function getStationPlanQuery(transitApi: TransitApi, stopId: string) {
  return queryOptions({
    queryKey: ['stationPlan', stopId],
    queryFn: () => transitApi.getStationPlan(stopId),
    staleTime: HOUR_MS,
  });
}
