import type { FakeDevice } from '../device/createFakeDevice';

declare global {
  interface Window {
    /** Set by a test to arrange the stand-ins before the app starts. */
    configureDevice?: (device: FakeDevice) => void;
    device: FakeDevice;
  }
}
