import type { Device } from '..';
import { createBuildConfig } from './config';
import { createConnectivity } from './connectivity';
import { GoogleMapView } from './GoogleMapView';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { location } from './location';
import { createBackgroundService } from './notifee/backgroundService';
import { createNotifier } from './notifee/notifier';
import { readiness } from './notifee/readiness';
import { SignInWebView } from './SignInWebView';
import { createStorage } from './storage';

/** Call once, at module level: it registers the process-wide headless tasks. */
export function createNativeDevice(): Device {
  return {
    backgroundService: createBackgroundService({ lifecycle, location }),
    config: createBuildConfig(),
    connectivity: createConnectivity(),
    haptics,
    keychain,
    lifecycle,
    links,
    location,
    MapView: GoogleMapView,
    notifier: createNotifier(),
    readiness,
    SignInWebView,
    storage: createStorage(),
  };
}
