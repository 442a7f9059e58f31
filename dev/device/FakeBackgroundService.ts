import type { BackgroundService } from '@/device/system';

export class FakeBackgroundService implements BackgroundService {
  isRunning = false;
  isSharingLocation = false;

  async start(options: { isSharingLocation: boolean }): Promise<void> {
    this.isRunning = true;
    this.isSharingLocation = options.isSharingLocation;
  }

  async stop(): Promise<void> {
    this.isRunning = false;
    this.isSharingLocation = false;
  }
}
