import type { Device } from '..';
import { appearance } from './appearance';
import { PhotoCameraView } from './camera/PhotoCameraView';
import { QrScannerView } from './camera/QrScannerView';
import { textRecognizer } from './camera/textRecognizer';
import { createBuildConfig } from './config';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { GoogleMapView } from './GoogleMapView';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { location } from './location';
import { lockScreen } from './lockScreen';
import { createAudioRecorder } from './media/audioRecorder';
import { MediaImage } from './media/MediaImage';
import { mediaPicker } from './media/mediaPicker';
import { AudioPlayer, VideoPlayer } from './media/players';
import { createBackgroundService } from './notifee/backgroundService';
import { createNotifier } from './notifee/notifier';
import { readiness } from './notifee/readiness';
import { permissions } from './permissions';
import { sharing } from './sharing';
import { SignInWebView } from './SignInWebView';
import { createStorage } from './storage';

/** Call once, at module level: it registers the process-wide headless tasks. */
export function createNativeDevice(): Device {
  return {
    appearance,
    AudioPlayer,
    audioRecorder: createAudioRecorder(),
    backgroundService: createBackgroundService({ lifecycle, location }),
    config: createBuildConfig(),
    connectivity: createConnectivity(),
    DateTimePicker,
    files,
    haptics,
    keychain,
    lifecycle,
    links,
    location,
    lockScreen,
    MapView: GoogleMapView,
    MediaImage,
    mediaPicker,
    notifier: createNotifier(),
    permissions,
    PhotoCameraView,
    QrScannerView,
    readiness,
    sharing,
    SignInWebView,
    storage: createStorage(),
    textRecognizer,
    VideoPlayer,
  };
}
