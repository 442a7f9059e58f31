import { createFakeDevice, type FakeDevice } from '../device/createFakeDevice';
import { FakeStorage } from '../device/FakeStorage';
import { SignInFrame } from './SignInFrame';

/** sessionStorage survives a reload and makes each tab a separate phone. */
function createTabStorage(name: string): FakeStorage {
  return new FakeStorage(
    JSON.parse(sessionStorage.getItem(name) ?? '{}'),
    (entries) => sessionStorage.setItem(name, JSON.stringify(entries)),
  );
}

export function createPreviewDevice(): FakeDevice {
  const device = createFakeDevice({
    keychain: createTabStorage('keychain'),
    SignInWebView: SignInFrame,
    storage: createTabStorage('storage'),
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
