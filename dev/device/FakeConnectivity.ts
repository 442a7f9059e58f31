import type { Connectivity, Unsubscribe } from '@/device/system';

import { Emitter } from './Emitter';

export class FakeConnectivity implements Connectivity {
  private readonly changes = new Emitter<boolean>();
  private isConnected = true;

  /** Like NetInfo, also reports the current state shortly after subscribing. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe {
    void Promise.resolve().then(() => listener(this.isConnected));
    return this.changes.subscribe(listener);
  }

  /** Changes only what the phone reports, not whether requests succeed. */
  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}
