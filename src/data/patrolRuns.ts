import type { StoredOutboxItem } from '@/outbox/types';
import { matchesCodeHash } from '@/utils/qrValue';

import {
  PATROL_ITEM_KINDS,
  type CheckInRequest,
  type FinishRequest,
  type PatrolRun,
  type PatrolRunSummary,
  type RunCheckpoint,
  type StartRequest,
} from './services/patrols';

export interface LocalCheckpoint extends RunCheckpoint {
  queuedCheckIn: CheckInRequest | undefined;
}

/** A run as its officer sees it: the server's copy, plus the unsent actions. */
export interface LocalRun extends PatrolRun {
  checkpoints: LocalCheckpoint[];
  refusedCount: number;
  /** The copy to which the unsent actions were applied. */
  serverRun: PatrolRun;
  unsentCount: number;
}

type RunItem = Pick<
  StoredOutboxItem,
  'failureReason' | 'groupId' | 'kind' | 'request'
>;

export function matchesCode(checkpoint: RunCheckpoint, code: string): boolean {
  return matchesCodeHash(code, checkpoint.id, checkpoint.codeHash);
}

export function isCheckedIn(checkpoint: LocalCheckpoint): boolean {
  return checkpoint.checkIn !== null || checkpoint.queuedCheckIn !== undefined;
}

export function getRemainingCheckpoints(run: LocalRun): LocalCheckpoint[] {
  return run.checkpoints.filter((checkpoint) => !isCheckedIn(checkpoint));
}

/** From 0 to 1. */
export function getProgress(run: PatrolRunSummary): number {
  return run.checkedInCount / run.checkpointCount;
}

export function getNewerRun<Run extends PatrolRunSummary>(
  run: Run,
  otherRun: Run | undefined,
): Run {
  return otherRun && otherRun.version > run.version ? otherRun : run;
}

/** Applies the run's outbox `items` and its start window, as the server will. */
export function buildLocalRun(
  serverRun: PatrolRun,
  items: RunItem[],
  now: number,
): LocalRun {
  const runItems = items.filter(({ groupId }) => groupId === serverRun.id);
  const unsentItems = runItems.filter((item) => item.failureReason === null);
  const getBodies = <Body>(kind: string): Body[] =>
    unsentItems
      .filter((item) => item.kind === kind)
      .map((item) => item.request.data as Body);
  const [start] = getBodies<StartRequest>(PATROL_ITEM_KINDS.start);
  const [finish] = getBodies<FinishRequest>(PATROL_ITEM_KINDS.finish);
  const checkIns = getBodies<CheckInRequest>(PATROL_ITEM_KINDS.checkIn);
  const checkpoints = serverRun.checkpoints.map((checkpoint) => ({
    ...checkpoint,
    queuedCheckIn: checkIns.find(({ code }) => matchesCode(checkpoint, code)),
  }));
  const run: LocalRun = {
    ...serverRun,
    checkedInCount: checkpoints.filter(isCheckedIn).length,
    checkpoints,
    endedAt: serverRun.endedAt ?? finish?.at ?? null,
    finishNote: finish?.note ?? serverRun.finishNote,
    refusedCount: runItems.length - unsentItems.length,
    serverRun,
    startedAt: serverRun.startedAt ?? start?.at ?? null,
    unsentCount: unsentItems.length,
  };

  if (finish) {
    return { ...run, allowedActions: [], status: 'completed' };
  }
  if (start && serverRun.startedAt === null) {
    return {
      ...run,
      allowedActions: ['check_in', 'finish'],
      status: 'in_progress',
    };
  }
  if (run.status === 'scheduled' && now > Date.parse(run.windowEndsAt)) {
    return { ...run, allowedActions: [], status: 'missed' };
  }
  if (run.status === 'scheduled' && now < Date.parse(run.opensAt)) {
    return { ...run, allowedActions: [] };
  }
  return run;
}
