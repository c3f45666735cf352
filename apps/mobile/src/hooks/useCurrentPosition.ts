import { useQuery } from '@tanstack/react-query';
import { getPositionQuery } from '../api/locationQueries';
import { usePlatform } from '../platform/usePlatform';
import { useLocationPermission } from './useLocationPermission';
import { useRefreshWhileFocused } from './useRefreshWhileFocused';

/** The position query. It runs while the screen is visible and never requests the permission. */
export function useCurrentPosition() {
  const { location } = usePlatform();
  const { status } = useLocationPermission();
  const refreshOptions = useRefreshWhileFocused();
  return useQuery({
    ...getPositionQuery(location),
    ...refreshOptions,
    enabled: refreshOptions.enabled && status === 'granted',
  });
}
