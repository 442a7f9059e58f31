import type { Links, Unsubscribe } from '@/device/system';

import { Emitter } from './Emitter';

export class FakeLinks implements Links {
  appSettingsOpenCount = 0;
  readonly browserUrls: string[] = [];
  canDial = true;
  readonly dialledNumbers: string[] = [];
  private readonly incomingUrls = new Emitter<string>();

  async dialNumber(phoneNumber: string): Promise<boolean> {
    if (this.canDial) {
      this.dialledNumbers.push(phoneNumber);
    }
    return this.canDial;
  }

  /** Delivers `url` as if the system had opened the app with it. */
  emitUrl(url: string): void {
    this.incomingUrls.emit(url);
  }

  onUrl(listener: (url: string) => void): Unsubscribe {
    return this.incomingUrls.subscribe(listener);
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }

  async openBrowser(url: string): Promise<void> {
    this.browserUrls.push(url);
  }
}
