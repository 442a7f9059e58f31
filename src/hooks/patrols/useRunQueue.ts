import { useToast } from '@/components/overlays/useToast';
import type { LocalRun } from '@/data/patrolRuns';
import {
  PATROL_ITEM_KINDS,
  type CheckInRequest,
  type PatrolTimeRequest,
} from '@/data/services/patrols';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppDispatch } from '@/hooks/app/useStore';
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
  const { queue } = useRuntime();
  const dispatch = useAppDispatch();
  const displayToast = useToast();

  async function enqueueAction(
    action: keyof typeof ACTION_PATHS,
    label: string,
    data: PatrolTimeRequest = { at: new Date().toISOString() },
  ): Promise<boolean> {
    try {
      await queue.enqueue({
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
      return true;
    } catch {
      displayToast({
        message:
          "Couldn't save that. Free some space on this phone and try again.",
        tone: 'danger',
      });
      return false;
    }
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
