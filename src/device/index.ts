import type { ComponentType } from 'react';

import type { LocationProvider } from './location';
import type { Notifier } from './notifier';
import type { Readiness } from './readiness';
import type { Keychain, KeyValueStorage } from './storage';
import type {
  BackgroundService,
  BuildConfig,
  Connectivity,
  Haptics,
  Lifecycle,
  Links,
} from './system';
import type { MapViewProps, SignInWebViewProps } from './views';

/** Every phone capability that the app uses. The entry point supplies it. */
export interface Device {
  backgroundService: BackgroundService;
  config: BuildConfig;
  connectivity: Connectivity;
  haptics: Haptics;
  keychain: Keychain;
  lifecycle: Lifecycle;
  links: Links;
  location: LocationProvider;
  MapView: ComponentType<MapViewProps>;
  notifier: Notifier;
  readiness: Readiness;
  SignInWebView: ComponentType<SignInWebViewProps>;
  storage: KeyValueStorage;
}
