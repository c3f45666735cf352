import { queryOptions } from '@tanstack/react-query';
import type { TransitApi, TripReference } from './createTransitApi';

export function getTripQuery(
  transitApi: TransitApi,
  { tripId, serviceDate, fromStopId, plannedDeparture }: TripReference,
) {
  const reference = { tripId, serviceDate, fromStopId, plannedDeparture };
  return queryOptions({
    queryKey: ['trip', reference],
    queryFn: () => transitApi.getTrip(reference),
  });
}
