import { MINUTE_MS } from '@taktline/core';
import { queryOptions } from '@tanstack/react-query';
import type { TransitApi } from './createTransitApi';

/** `language` is part of the key because the server translates the texts. */
export function getAlertsQuery(transitApi: TransitApi, language: string) {
  return queryOptions({
    queryKey: ['alerts', language],
    queryFn: () => transitApi.getAlerts(),
    refetchInterval: MINUTE_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}
