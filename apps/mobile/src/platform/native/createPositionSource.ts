import type Geolocation from '@react-native-community/geolocation';
import type { GeolocationResponse } from '@react-native-community/geolocation';
import type { Coordinates } from '@taktline/core';
import type { LocationService } from '../deviceServices';

const FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 30_000;
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: MAX_FIX_AGE_MS,
  /** Meters. */
  distanceFilter: 10,
  /** Milliseconds. */
  interval: 2000,
};

/**
 * Serves all callers from one native watch. The library's `getCurrentPosition` ends a running
 * watch on iOS; on Android it has no timeout, and crashes after a failed or concurrent call.
 */
export function createPositionSource(
  library: Pick<typeof Geolocation, 'clearWatch' | 'watchPosition'>,
  { ignoresMaximumAge }: { ignoresMaximumAge: boolean },
): Pick<LocationService, 'getCurrentPosition' | 'watchPosition'> {
  const listeners = new Set<(position: Coordinates) => void>();
  let watchId: number | null = null;
  let isAwaitingFirstEvent = false;

  function handleFix({ coords, timestamp }: GeolocationResponse) {
    isAwaitingFirstEvent = false;
    if (!ignoresMaximumAge || Date.now() - timestamp <= MAX_FIX_AGE_MS) {
      const position = { lat: coords.latitude, lon: coords.longitude };
      listeners.forEach(listener => listener(position));
    }
  }

  // A fix can follow an error, so only `FIX_TIMEOUT_MS` fails a request.
  function handleError() {
    isAwaitingFirstEvent = false;
  }

  function stopWatch() {
    if (watchId !== null) {
      library.clearWatch(watchId);
    }
    watchId = null;
    isAwaitingFirstEvent = false;
  }

  function watchPosition(listener: (position: Coordinates) => void) {
    listeners.add(listener);
    // A running watch reports nothing while the device is stationary; a new one reports at once.
    if (!isAwaitingFirstEvent) {
      stopWatch();
      isAwaitingFirstEvent = true;
      watchId = library.watchPosition(handleFix, handleError, WATCH_OPTIONS);
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        stopWatch();
      }
    };
  }

  return {
    watchPosition,
    getCurrentPosition: () =>
      new Promise((resolve, reject) => {
        const unsubscribe = watchPosition(position => {
          clearTimeout(timer);
          unsubscribe();
          resolve(position);
        });
        const timer = setTimeout(() => {
          unsubscribe();
          reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`));
        }, FIX_TIMEOUT_MS);
      }),
  };
}
