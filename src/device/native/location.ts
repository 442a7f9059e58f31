import { Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type PermissionStatus as LibraryStatus,
  type Permission,
} from 'react-native-permissions';

import type { LocationFix, LocationProvider } from '../location';
import type { PermissionStatus } from '../system';

const FIX_TIMEOUT_MS = 20_000;
const WATCH_INTERVAL_MS = 30_000;

const REQUEST_OPTIONS = {
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  // The default of 100 m makes a stationary guard's position stale.
  distanceFilter: 0,
  // Uses GPS alone when Google's location accuracy setting is off.
  forceRequestLocation: true,
  // The settings dialog would reveal a duress alert.
  showLocationDialog: false,
} as const;

function getLocationPermissions(): Permission[] {
  // Android 12 ignores a request for fine location without coarse.
  return Platform.OS === 'android'
    ? [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
}

/** Approximate location counts as granted, because each fix has its accuracy. */
function toPermissionStatus(
  statusByPermission: Record<string, LibraryStatus>,
): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

function toFix({ coords, mocked, timestamp }: GeoPosition): LocationFix {
  return {
    accuracyM: coords.accuracy,
    isMocked: mocked ?? false,
    lat: coords.latitude,
    lng: coords.longitude,
    timestamp: Math.round(timestamp),
  };
}

export const location: LocationProvider = {
  getCurrentFix: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        (position) => resolve(toFix(position)),
        ({ code, message }) =>
          reject(new Error(`Location failed with code ${code}: ${message}`)),
        { ...REQUEST_OPTIONS, maximumAge: 0, timeout: FIX_TIMEOUT_MS },
      );
    }),

  getPermission: async () =>
    toPermissionStatus(await checkMultiple(getLocationPermissions())),

  requestPermission: async () =>
    toPermissionStatus(await requestMultiple(getLocationPermissions())),

  watchFixes(listener) {
    const watchId = Geolocation.watchPosition(
      (position) => listener(toFix(position)),
      undefined,
      {
        ...REQUEST_OPTIONS,
        interval: WATCH_INTERVAL_MS,
        showsBackgroundLocationIndicator: true,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
