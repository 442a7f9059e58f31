import type { Device } from '@/device';

import { createFakeCameraViews } from './createFakeCameraViews';
import { FakeAppearance } from './FakeAppearance';
import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakeBackgroundService } from './FakeBackgroundService';
import { FakeCamera } from './FakeCamera';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFiles } from './FakeFiles';
import { FakeHaptics } from './FakeHaptics';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLinks } from './FakeLinks';
import { FakeLocation } from './FakeLocation';
import { FakeLockScreen } from './FakeLockScreen';
import { FakeMapView } from './FakeMapView';
import { FakeMediaPicker } from './FakeMediaPicker';
import {
  FakeAudioPlayer,
  FakeMediaImage,
  FakeVideoPlayer,
} from './FakeMediaViews';
import { FakeNotifier } from './FakeNotifier';
import { FakePermissions } from './FakePermissions';
import { FakeReadiness } from './FakeReadiness';
import { FakeSharing } from './FakeSharing';
import { FakeSignInWebView } from './FakeSignInWebView';
import { FakeStorage } from './FakeStorage';

export interface FakeDevice extends Device {
  appearance: FakeAppearance;
  audioRecorder: FakeAudioRecorder;
  backgroundService: FakeBackgroundService;
  camera: FakeCamera;
  connectivity: FakeConnectivity;
  files: FakeFiles;
  haptics: FakeHaptics;
  keychain: FakeStorage;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  location: FakeLocation;
  lockScreen: FakeLockScreen;
  mediaPicker: FakeMediaPicker;
  notifier: FakeNotifier;
  permissions: FakePermissions;
  /** Every system prompt shown so far, by permission name. */
  prompts: string[];
  readiness: FakeReadiness;
  sharing: FakeSharing;
  storage: FakeStorage;
}

/** Creates an Android phone that is online and has granted every permission. */
export function createFakeDevice(
  overrides: Partial<FakeDevice> = {},
): FakeDevice {
  const prompts: string[] = [];
  const camera = overrides.camera ?? new FakeCamera();
  return {
    ...createFakeCameraViews(camera),
    appearance: new FakeAppearance(),
    AudioPlayer: FakeAudioPlayer,
    audioRecorder: new FakeAudioRecorder(),
    backgroundService: new FakeBackgroundService(),
    camera,
    config: {
      apiUrl: 'https://watchpost.test',
      appVersion: '1.0.0',
      platform: 'android',
      signInRedirectUri: 'watchpost://auth',
    },
    connectivity: new FakeConnectivity(),
    DateTimePicker: FakeDateTimePicker,
    files: new FakeFiles(),
    haptics: new FakeHaptics(),
    keychain: new FakeStorage(),
    lifecycle: new FakeLifecycle(),
    links: new FakeLinks(),
    location: new FakeLocation(prompts),
    lockScreen: new FakeLockScreen(),
    MapView: FakeMapView,
    MediaImage: FakeMediaImage,
    mediaPicker: new FakeMediaPicker(),
    notifier: new FakeNotifier(),
    permissions: new FakePermissions(prompts),
    prompts,
    readiness: new FakeReadiness(prompts),
    sharing: new FakeSharing(),
    SignInWebView: FakeSignInWebView,
    storage: new FakeStorage(),
    textRecognizer: camera,
    VideoPlayer: FakeVideoPlayer,
    ...overrides,
  };
}
