import { createFakeDevice, type FakeDevice } from '../device/createFakeDevice';
import { FakeCamera } from '../device/FakeCamera';
import { FakeFiles } from '../device/FakeFiles';
import { FakeStorage } from '../device/FakeStorage';
import {
  BrowserAudioPlayer,
  BrowserImage,
  BrowserVideoPlayer,
} from './BrowserMediaViews';
import { drawPlatePhoto } from './drawPlatePhoto';
import { fetchDataUri } from './fetchDataUri';
import { SignInFrame } from './SignInFrame';

/** sessionStorage survives a reload and makes each tab a separate phone. */
function createTabStorage(name: string): FakeStorage {
  const storage = new FakeStorage(
    JSON.parse(sessionStorage.getItem(name) ?? '{}'),
  );
  // Not on each write, which would serialise every entry, unlike a phone's storage.
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(name, JSON.stringify(storage.entries)),
  );
  return storage;
}

export function createPreviewDevice(): FakeDevice {
  const device = createFakeDevice({
    AudioPlayer: BrowserAudioPlayer,
    camera: new FakeCamera(drawPlatePhoto),
    files: new FakeFiles(createTabStorage('files'), fetchDataUri),
    keychain: createTabStorage('keychain'),
    MediaImage: BrowserImage,
    SignInWebView: SignInFrame,
    storage: createTabStorage('storage'),
    VideoPlayer: BrowserVideoPlayer,
  });
  device.config.apiUrl = location.origin;
  device.config.signInRedirectUri = `${location.origin}/preview/signed-in.html`;

  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () =>
      device.connectivity.setConnected(navigator.onLine),
    );
  }
  return device;
}
