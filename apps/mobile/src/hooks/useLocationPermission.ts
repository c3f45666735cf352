import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  getLocationPermissionQuery,
  requestLocationPermission,
} from '../api/locationQueries';
import { useAppServices } from './useAppServices';

export function useLocationPermission() {
  const { platform, queryClient } = useAppServices();
  const { data: status } = useQuery(
    getLocationPermissionQuery(platform.location),
  );
  const requestPermission = useCallback(
    () => requestLocationPermission(platform.location, queryClient),
    [platform, queryClient],
  );
  return { status, requestPermission };
}
