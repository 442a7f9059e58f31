import type { ComponentType } from 'react';

import type {
  PhotoCameraViewProps,
  QrScannerViewProps,
  TextRecognizer,
} from './camera';
import type { Files, Sharing } from './files';
import type { LocationProvider } from './location';
import type {
  AudioPlayerProps,
  AudioRecorder,
  MediaImageProps,
  MediaPicker,
  VideoPlayerProps,
} from './media';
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
  LockScreen,
  Permissions,
  SystemAppearance,
} from './system';
import type {
  DateTimePickerProps,
  MapViewProps,
  SignInWebViewProps,
} from './views';

/** Every phone capability that the app uses. The entry point supplies it. */
export interface Device {
  appearance: SystemAppearance;
  AudioPlayer: ComponentType<AudioPlayerProps>;
  audioRecorder: AudioRecorder;
  backgroundService: BackgroundService;
  config: BuildConfig;
  connectivity: Connectivity;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: Files;
  haptics: Haptics;
  keychain: Keychain;
  lifecycle: Lifecycle;
  links: Links;
  location: LocationProvider;
  lockScreen: LockScreen;
  MapView: ComponentType<MapViewProps>;
  MediaImage: ComponentType<MediaImageProps>;
  mediaPicker: MediaPicker;
  notifier: Notifier;
  permissions: Permissions;
  PhotoCameraView: ComponentType<PhotoCameraViewProps>;
  QrScannerView: ComponentType<QrScannerViewProps>;
  readiness: Readiness;
  sharing: Sharing;
  SignInWebView: ComponentType<SignInWebViewProps>;
  storage: KeyValueStorage;
  textRecognizer: TextRecognizer;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
