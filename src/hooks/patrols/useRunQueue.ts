import type { LocalRun } from '@/data/patrolRuns';
import {
  PATROL_ITEM_KINDS,
  type CheckInRequest,
  type FinishRequest,
  type StartRequest,
} from '@/data/services/patrols';
import { useAppDispatch } from '@/hooks/app/useStore';
import { useEnqueue } from '@/hooks/data/useEnqueue';
import { storeRun } from '@/store/slices/patrolRuns';

/** Each method resolves to whether the action was stored on the phone. */
interface RunQueue {
  /** Stores `data`, and sends `finalData` instead unless the app restarts first. */
  enqueueCheckIn(
    label: string,
    data: CheckInRequest,
    finalData: Promise<CheckInRequest>,
  ): Promise<boolean>;
  enqueueFinish(note: string): Promise<boolean>;
  enqueueStart(): Promise<boolean>;
}

const ACTION_PATHS = { checkIn: 'check-ins', finish: 'finish', start: 'start' };

/** Every action goes through the outbox, so a patrol is the same online and offline. */
export function useRunQueue(run: LocalRun): RunQueue {
  const enqueue = useEnqueue();
  const dispatch = useAppDispatch();

  function enqueueAction(
    action: keyof typeof ACTION_PATHS,
    label: string,
    data: CheckInRequest | FinishRequest | StartRequest,
    finalData?: Promise<CheckInRequest>,
  ): Promise<boolean> {
    return enqueue({
      finalData,
      groupId: run.id,
      invalidatedTags:
        action === 'checkIn' ? ['Activity'] : ['Activity', 'Patrol'],
      kind: PATROL_ITEM_KINDS[action],
      label,
      request: {
        data,
        method: 'POST',
        url: `/patrol-runs/${run.id}/${ACTION_PATHS[action]}`,
      },
    });
  }

  return {
    enqueueCheckIn: (label, data, finalData) =>
      enqueueAction('checkIn', `Check-in at ${label}`, data, finalData),
    enqueueFinish: (note) =>
      enqueueAction('finish', `End of ${run.name}`, {
        at: new Date().toISOString(),
        note,
      }),
    enqueueStart() {
      dispatch(storeRun(run.serverRun));
      return enqueueAction('start', `Start of ${run.name}`, {
        at: new Date().toISOString(),
      });
    },
  };
}
