import { useEffect, useEffectEvent, useRef } from 'react';
import { LOCATION_DENIED } from '../../../constants/errorCodes';
import { useLocationPermission } from '../../../hooks/useLocationPermission';

/** Requests the location permission when a search from a link or a favorite has failed for lack of it. */
export function useLocationRequest(
  errorCode: string | null,
  onGranted: () => void,
) {
  const { status, requestPermission } = useLocationPermission();
  const hasRequestedRef = useRef(false);
  const isRequired = errorCode === LOCATION_DENIED && status === 'undetermined';
  const handleGranted = useEffectEvent(onGranted);

  useEffect(() => {
    if (isRequired && !hasRequestedRef.current) {
      hasRequestedRef.current = true;
      void requestPermission().then(
        newStatus => newStatus === 'granted' && handleGranted(),
      );
    }
  }, [isRequired, requestPermission]);
}
