import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type { Coordinates } from '@taktline/core';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { KeyValueStorage, LocationService } from '../deviceServices';
import { createPermissionService } from './createPermissionService';

const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 30_000,
  timeout: 10_000,
};
const WATCH_DISTANCE_METERS = 10;

// Android 12 ignores a request for the fine permission alone.
const LOCATION_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

function getCoordinates({ coords }: GeolocationResponse): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

export function createLocationService(
  storage: KeyValueStorage,
): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });
  return {
    ...createPermissionService(
      {
        name: 'location',
        checkStatuses: () =>
          checkMultiple(LOCATION_PERMISSIONS).then(Object.values),
        requestStatuses: () =>
          requestMultiple(LOCATION_PERMISSIONS).then(Object.values),
      },
      storage,
    ),
    getCurrentPosition: () =>
      new Promise<GeolocationResponse>((resolve, reject) =>
        Geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
      ).then(getCoordinates),
    watchPosition(listener) {
      const watchId = Geolocation.watchPosition(
        response => listener(getCoordinates(response)),
        undefined,
        {
          ...POSITION_OPTIONS,
          distanceFilter: WATCH_DISTANCE_METERS,
        },
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
