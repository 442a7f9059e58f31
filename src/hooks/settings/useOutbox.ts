import Trash2 from 'lucide-react-native/icons/trash-2';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectQueuedItems, type QueuedItem } from '@/store/slices/outbox';

interface OutboxView {
  discardItem: (item: QueuedItem) => Promise<void>;
  /** Failed items first, because they need a decision. */
  items: QueuedItem[];
  retryItem: (item: QueuedItem) => void;
  retryPendingItems: () => void;
}

export function useOutbox(): OutboxView {
  const { queue } = useRuntime();
  const confirm = useConfirm();
  const displayToast = useToast();
  const items = useAppSelector(selectQueuedItems);

  return {
    async discardItem({ id, label }) {
      const isConfirmed = await confirm({
        confirmLabel: 'Discard',
        details: [label],
        icon: Trash2,
        message: 'It will be removed from this phone and never sent.',
        title: 'Discard this?',
        tone: 'danger',
      });
      if (isConfirmed) {
        await queue.discardItem(id).catch(() =>
          displayToast({
            message: "Couldn't discard it. Try again.",
            tone: 'danger',
          }),
        );
      }
    },
    items: [
      ...items.filter((item) => item.failureReason !== null),
      ...items.filter((item) => item.failureReason === null),
    ],
    retryItem: ({ groupId }) => queue.retryGroup(groupId),
    retryPendingItems: () => queue.retryAll(),
  };
}
