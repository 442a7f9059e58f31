import type { LocalRun } from '@/data/patrolRuns';
import {
  PATROL_ITEM_KINDS,
  type CheckInRequest,
  type PatrolTimeRequest,
} from '@/data/services/patrols';
import { useAppDispatch } from '@/hooks/app/useStore';
import { useEnqueue } from '@/hooks/data/useEnqueue';
import { storeRun } from '@/store/slices/patrolRuns';

/** Each method resolves to whether the action was stored on the phone. */
interface RunQueue {
  enqueueCheckIn(label: string, data: CheckInRequest): Promise<boolean>;
  enqueueFinish(): Promise<boolean>;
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
    data: PatrolTimeRequest = { at: new Date().toISOString() },
  ): Promise<boolean> {
    return enqueue({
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
    enqueueCheckIn: (label, data) =>
      enqueueAction('checkIn', `Check-in at ${label}`, data),
    enqueueFinish: () => enqueueAction('finish', `End of ${run.name}`),
    enqueueStart() {
      dispatch(storeRun(run.serverRun));
      return enqueueAction('start', `Start of ${run.name}`);
    },
  };
}
