import type { LockScreen } from '@/device/system';

export class FakeLockScreen implements LockScreen {
  isAppVisible = false;

  setAppVisible(isVisible: boolean): void {
    this.isAppVisible = isVisible;
  }
}
