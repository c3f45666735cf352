import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { KeyValueStorage, LocationService } from '../deviceServices';
import { createPermissionService } from './createPermissionService';
import { createPositionSource } from './createPositionSource';

// Android 12 ignores a request for the fine permission alone.
const LOCATION_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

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
    ...createPositionSource(Geolocation, {
      ignoresMaximumAge: Platform.OS === 'ios',
    }),
  };
}
