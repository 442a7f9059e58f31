import type {
  Readiness,
  ReadinessCheck,
  ReadinessCheckId,
} from '@/device/readiness';

const CHECK_IDS: ReadinessCheckId[] = [
  'notifications',
  'alertChannel',
  'fullScreenIntent',
  'doNotDisturb',
  'batteryOptimisation',
];

export class FakeReadiness implements Readiness {
  failingCheckIds: ReadinessCheckId[] = [];
  /** Whether the user grants what `fixCheck` asks for. */
  isFixAccepted = true;

  constructor(private readonly prompts: string[]) {}

  async fixCheck(id: ReadinessCheckId): Promise<void> {
    this.prompts.push(id);
    if (this.isFixAccepted) {
      this.failingCheckIds = this.failingCheckIds.filter(
        (failingId) => failingId !== id,
      );
    }
  }

  async getChecks(): Promise<ReadinessCheck[]> {
    return CHECK_IDS.map((id) => ({
      id,
      isPassing: !this.failingCheckIds.includes(id),
    }));
  }
}
