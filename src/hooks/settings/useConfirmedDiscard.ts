import Trash2 from 'lucide-react-native/icons/trash-2';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';

type ConfirmedDiscard = (
  labels: string[],
  discard: () => Promise<void>,
) => Promise<void>;

/** Asks before `discard` removes unsent data, and reports its failure. */
export function useConfirmedDiscard(): ConfirmedDiscard {
  const confirm = useConfirm();
  const displayToast = useToast();

  return async (labels, discard) => {
    const isConfirmed = await confirm({
      confirmLabel: 'Discard',
      details: labels,
      icon: Trash2,
      message: 'It will be removed from this phone and never sent.',
      title: 'Discard this?',
      tone: 'danger',
    });
    if (isConfirmed) {
      await discard().catch(() =>
        displayToast({
          message: "Couldn't discard it. Try again.",
          tone: 'danger',
        }),
      );
    }
  };
}
