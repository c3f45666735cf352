import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { LOCATION_DENIED, LOCATION_UNAVAILABLE } from '../constants/errorCodes';
import type { LocationService } from '../platform/deviceServices';
import { ApiError } from './ApiError';

const POSITION_STALE_TIME_MS = 15_000;

export function getLocationPermissionQuery(location: LocationService) {
  return queryOptions({
    queryKey: ['device', 'locationPermission'],
    queryFn: () => location.getPermission(),
    networkMode: 'always',
    // The rider can change the permission in the system settings at any time.
    staleTime: 0,
  });
}

export function getPositionQuery(location: LocationService) {
  return queryOptions({
    queryKey: ['device', 'position'],
    queryFn: () =>
      location.getCurrentPosition().catch((error: Error) => {
        throw new ApiError(LOCATION_UNAVAILABLE, error.message);
      }),
    networkMode: 'always',
    staleTime: POSITION_STALE_TIME_MS,
  });
}

/** Shows the system dialog unless the rider has already answered it. */
export async function requestLocationPermission(
  location: LocationService,
  queryClient: QueryClient,
) {
  const status = await location.requestPermission();
  const { queryKey } = getLocationPermissionQuery(location);
  // A read that started before the answer would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, status);
  return status;
}

/** Reuses a recent fix, and never requests the permission. */
export async function fetchPosition(
  location: LocationService,
  queryClient: QueryClient,
) {
  const status = await location.getPermission();
  if (status !== 'granted') {
    throw new ApiError(LOCATION_DENIED, `The location permission is ${status}`);
  }
  return queryClient.fetchQuery(getPositionQuery(location));
}
