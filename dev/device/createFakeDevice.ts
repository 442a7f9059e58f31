import type { Device } from '@/device';

import { FakeBackgroundService } from './FakeBackgroundService';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeHaptics } from './FakeHaptics';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLinks } from './FakeLinks';
import { FakeLocation } from './FakeLocation';
import { FakeMapView } from './FakeMapView';
import { FakeNotifier } from './FakeNotifier';
import { FakeReadiness } from './FakeReadiness';
import { FakeSignInWebView } from './FakeSignInWebView';
import { FakeStorage } from './FakeStorage';

export interface FakeDevice extends Device {
  backgroundService: FakeBackgroundService;
  connectivity: FakeConnectivity;
  haptics: FakeHaptics;
  keychain: FakeStorage;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  location: FakeLocation;
  notifier: FakeNotifier;
  /** Every system prompt shown so far, by permission name. */
  prompts: string[];
  readiness: FakeReadiness;
  storage: FakeStorage;
}

/** Creates an Android phone that is online and has granted every permission. */
export function createFakeDevice(
  overrides: Partial<FakeDevice> = {},
): FakeDevice {
  const prompts: string[] = [];
  return {
    backgroundService: new FakeBackgroundService(),
    config: {
      apiUrl: 'https://watchpost.test',
      appVersion: '1.0.0',
      platform: 'android',
      signInRedirectUri: 'watchpost://auth',
    },
    connectivity: new FakeConnectivity(),
    haptics: new FakeHaptics(),
    keychain: new FakeStorage(),
    lifecycle: new FakeLifecycle(),
    links: new FakeLinks(),
    location: new FakeLocation(prompts),
    MapView: FakeMapView,
    notifier: new FakeNotifier(),
    prompts,
    readiness: new FakeReadiness(prompts),
    SignInWebView: FakeSignInWebView,
    storage: new FakeStorage(),
    ...overrides,
  };
}
