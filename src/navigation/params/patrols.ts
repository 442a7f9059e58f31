import type { PatrolFilter } from '@/data/services/patrols';

export type PatrolParams = {
  PatrolLog: PatrolFilter;
  PatrolRun: { runId: string };
  Patrols: undefined;
};
