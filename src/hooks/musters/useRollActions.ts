import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';

import { useConfirm } from '@/components/overlays/useConfirm';
import { describePerson } from '@/data/labels/musters';
import {
  useCloseMusterMutation,
  useMarkMissingMutation,
  type Muster,
  type RollEntry,
} from '@/data/services/musters';
import { useErrorToast } from '@/hooks/data/useErrorToast';
import { formatCount } from '@/utils/text';

import { useMusterQueue } from './useMusterQueue';

/** Each action asks first. */
export interface RollActions {
  closeMuster(missingCount: number): void;
  isClosing: boolean;
  markMissing(entry: RollEntry): void;
  markPresent(entry: RollEntry): void;
}

export function useRollActions(muster: Muster): RollActions {
  const confirm = useConfirm();
  const displayError = useErrorToast();
  const queue = useMusterQueue();
  const [sendClose, { isLoading: isClosing }] = useCloseMusterMutation();
  const [sendMarkMissing] = useMarkMissingMutation();

  async function closeMuster(missingCount: number): Promise<void> {
    const isConfirmed = await confirm(
      missingCount > 0
        ? {
            cancelLabel: 'Keep it open',
            confirmLabel: 'Close anyway',
            icon: TriangleAlert,
            message: `They may still be inside ${muster.siteName}. Closing records them as missing.`,
            title: `${formatCount(missingCount, 'person is', 'people are')} still missing`,
            tone: 'danger',
          }
        : {
            confirmLabel: 'Yes, close it',
            icon: CircleCheck,
            message: 'Everyone is accounted for.',
            title: 'Close the muster?',
            tone: 'success',
          },
    );
    if (isConfirmed) {
      await sendClose(muster.id).unwrap();
    }
  }

  async function markMissing({ id, name }: RollEntry): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: 'Mark missing',
      icon: UserX,
      message: 'They go back on the missing list.',
      title: `Was ${name} marked by mistake?`,
      tone: 'warning',
    });
    if (isConfirmed) {
      await sendMarkMissing({ entryId: id, musterId: muster.id }).unwrap();
    }
  }

  async function markPresent(entry: RollEntry): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: 'Mark present',
      icon: UserCheck,
      message: `${describePerson(entry)}. Only mark someone you know is safely outside. Your name is recorded.`,
      title: `Is ${entry.name} here?`,
      tone: 'success',
    });
    if (isConfirmed) {
      await queue.markPresent(muster, entry);
    }
  }

  return {
    closeMuster: (count) => void closeMuster(count).catch(displayError),
    isClosing,
    markMissing: (entry) => void markMissing(entry).catch(displayError),
    markPresent: (entry) => void markPresent(entry).catch(displayError),
  };
}
