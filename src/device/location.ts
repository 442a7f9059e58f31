import type { PermissionStatus, Unsubscribe } from './system';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
  isMocked: boolean;
  /** Epoch milliseconds. */
  timestamp: number;
}

export interface LocationProvider {
  /** Requests one fresh fix. Never prompts; rejects on timeout or failure. */
  getCurrentFix(): Promise<LocationFix>;
  /** Never prompts. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reports fixes at least every 60 s, stationary or in the background. */
  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe;
}
