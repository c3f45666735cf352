import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { getNearestStopsQuery } from '../../../api/stopQueries';
import { LOCATION_DENIED } from '../../../constants/errorCodes';
import { useAppServices } from '../../../hooks/useAppServices';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { useLocationPermission } from '../../../hooks/useLocationPermission';

/** `stops` is undefined while loading, and when `errorCode` tells why there are none. */
export function useNearestStops(shouldRequestPermission: boolean) {
  const { status, requestPermission } = useLocationPermission();
  useEffect(() => {
    if (shouldRequestPermission && status === 'undetermined') {
      void requestPermission();
    }
  }, [shouldRequestPermission, status, requestPermission]);

  const positionQuery = useCurrentPosition();
  const position = status === 'granted' ? positionQuery.data : undefined;
  const stopsQuery = useQuery({
    ...getNearestStopsQuery(useAppServices(), position),
    placeholderData: previousStops => position && previousStops,
  });
  const pendingQuery = position ? stopsQuery : positionQuery;
  const lacksPermission = status !== undefined && status !== 'granted';

  return {
    stops: stopsQuery.data,
    errorCode: lacksPermission
      ? LOCATION_DENIED
      : getQueryErrorCode(pendingQuery),
    isLocationDenied: status === 'denied',
    async refreshStops() {
      if ((await requestPermission()) === 'granted') {
        await Promise.all([
          positionQuery.refetch(),
          position && stopsQuery.refetch(),
        ]);
      }
    },
  };
}
