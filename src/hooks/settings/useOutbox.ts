import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppSelector } from '@/hooks/app/useStore';
import { useUploadActions } from '@/hooks/media/useUploadActions';
import { getCreatedRecordId } from '@/outbox/items';
import { selectUnsentItems, type UnsentItem } from '@/store/unsentItems';

import { useConfirmedDiscard } from './useConfirmedDiscard';

interface OutboxView {
  discardItem: (item: UnsentItem) => void;
  /** Failed items first, because they need a decision. */
  items: UnsentItem[];
  retryItem: (item: UnsentItem) => void;
  retryPendingItems: () => void;
}

export function useOutbox(): OutboxView {
  const { queue } = useRuntime();
  const { discardUpload, retryUpload } = useUploadActions();
  const discardAfterConfirmation = useConfirmedDiscard();
  const items = useAppSelector(selectUnsentItems);

  return {
    discardItem(item) {
      if ('parentId' in item) {
        discardUpload(item.id, item.label);
        return;
      }
      const attachedUploads = items.filter(
        (other) =>
          'parentId' in other && other.parentId === getCreatedRecordId(item),
      );
      void discardAfterConfirmation(
        [item, ...attachedUploads].map(({ label }) => label),
        () => queue.discardItem(item.id),
      );
    },
    items: [
      ...items.filter((item) => item.failureReason !== null),
      ...items.filter((item) => item.failureReason === null),
    ],
    retryItem: (item) =>
      'parentId' in item
        ? retryUpload(item.id)
        : queue.retryGroup(item.groupId),
    retryPendingItems: () => queue.retryAll(),
  };
}
