import type { Lifecycle, Unsubscribe } from '@/device/system';

import { Emitter } from './Emitter';

export class FakeLifecycle implements Lifecycle {
  isSplashVisible = true;
  private readonly changes = new Emitter<boolean>();
  private isInForeground = true;

  hideSplash(): void {
    this.isSplashVisible = false;
  }

  isForeground(): boolean {
    return this.isInForeground;
  }

  onChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.changes.emit(isForeground);
  }
}
