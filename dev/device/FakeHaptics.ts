import type { Haptics } from '@/device/system';

type HapticPattern = Parameters<Haptics['trigger']>[0];

export class FakeHaptics implements Haptics {
  readonly history: HapticPattern[] = [];

  trigger(pattern: HapticPattern): void {
    this.history.push(pattern);
  }
}
