import type { LocationFix, LocationProvider } from '@/device/location';
import type { PermissionStatus, Unsubscribe } from '@/device/system';

import { Emitter } from './Emitter';

type Position = Omit<LocationFix, 'timestamp'>;

const WATCH_INTERVAL_MS = 60_000;

export class FakeLocation implements LocationProvider {
  /** How `getCurrentFix` settles. With `pending`, it never does. */
  fixOutcome: 'failure' | 'pending' | 'success' = 'success';
  permission: PermissionStatus = 'granted';
  /** The user's answer to the next permission prompt. */
  promptResult: PermissionStatus = 'granted';
  private readonly fixes = new Emitter<LocationFix>();
  // Harbour Terminal, in the seed data.
  private position: Position = {
    accuracyM: 12,
    isMocked: false,
    lat: 6.4433,
    lng: 3.3745,
  };

  constructor(private readonly prompts: string[]) {}

  get isWatching(): boolean {
    return this.fixes.listenerCount > 0;
  }

  async getCurrentFix(): Promise<LocationFix> {
    if (this.fixOutcome === 'pending') {
      return new Promise(() => {});
    }
    if (!this.isFixAvailable()) {
      throw new Error(
        `No location fix: permission=${this.permission}, fixOutcome=${this.fixOutcome}.`,
      );
    }
    return this.createFix();
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'denied') {
      this.prompts.push('location');
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  /** Moves the phone, and reports the new fix to every watcher. */
  setPosition(position: Partial<Position>): void {
    this.position = { ...this.position, ...position };
    this.emitFix();
  }

  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe {
    const unsubscribe = this.fixes.subscribe(listener);
    const interval = setInterval(() => this.emitFix(), WATCH_INTERVAL_MS);
    void Promise.resolve().then(() => this.emitFix());
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }

  private createFix(): LocationFix {
    return { ...this.position, timestamp: Date.now() };
  }

  private emitFix(): void {
    if (this.isFixAvailable()) {
      this.fixes.emit(this.createFix());
    }
  }

  private isFixAvailable(): boolean {
    return this.permission === 'granted' && this.fixOutcome === 'success';
  }
}
