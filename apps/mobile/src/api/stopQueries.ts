import type { Coordinates } from '@taktline/core';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { roundCoordinates } from '../utils/roundCoordinates';
import {
  requestWithStopRecovery,
  type StopRecoveryServices,
} from './requestWithStopRecovery';

/** About 11 meters, so GPS noise causes no request. */
const POSITION_DIGITS = 4;

export function getNearestStopsQuery(
  { api }: StopRecoveryServices,
  position: Coordinates | undefined,
) {
  const roundedPosition =
    position && roundCoordinates(position, POSITION_DIGITS);
  return queryOptions({
    queryKey: ['nearestStops', roundedPosition],
    queryFn: roundedPosition
      ? () => api.transit.findNearestStops(roundedPosition)
      : skipToken,
  });
}

export function getStopQuery(services: StopRecoveryServices, stopId: string) {
  return queryOptions({
    queryKey: ['stop', stopId],
    queryFn: () =>
      requestWithStopRecovery(services, stopId, services.api.transit.getStop),
  });
}

export function getDeparturesQuery(
  services: StopRecoveryServices,
  stopId: string,
  lineId: string | null = null,
) {
  return queryOptions({
    queryKey: ['departures', stopId, lineId],
    queryFn: () =>
      requestWithStopRecovery(services, stopId, stop =>
        services.api.transit.getDepartures({ stop, line: lineId ?? undefined }),
      ),
  });
}
