import { useFocusEffect } from '@react-navigation/native';
import type { Coordinates } from '@taktline/core';
import { useCallback, useState } from 'react';
import { useLocationPermission } from '../../../hooks/useLocationPermission';
import { usePlatform } from '../../../platform/usePlatform';

/** Watches the position while the screen is visible. It never requests the permission. */
export function useWatchedPosition(): Coordinates | null {
  const { location } = usePlatform();
  const isGranted = useLocationPermission().status === 'granted';
  const [position, setPosition] = useState<Coordinates | null>(null);
  useFocusEffect(
    useCallback(
      () => (isGranted ? location.watchPosition(setPosition) : undefined),
      [isGranted, location],
    ),
  );
  return isGranted ? position : null;
}
