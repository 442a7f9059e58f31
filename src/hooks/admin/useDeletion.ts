import Trash from 'lucide-react-native/icons/trash';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { adminApi, type RecordKey } from '@/data/services/admin';
import { useErrorToast } from '@/hooks/data/useErrorToast';

import { RESOURCES } from './resources';

interface Deletion {
  isDeleting: boolean;
  requestDeletion: () => void;
}

/** Asks the server what a deletion affects, and confirms that with the admin first. */
export function useDeletion(
  key: RecordKey,
  name: string,
  onDeleted: () => void,
): Deletion {
  const confirm = useConfirm();
  const displayToast = useToast();
  const displayError = useErrorToast();
  const [previewDeletion, preview] = adminApi.usePreviewDeletionMutation();
  const [deleteRecord, deletion] = adminApi.useDeleteAdminRecordMutation();

  async function confirmAndDelete(): Promise<void> {
    const { effects, refusal } = await previewDeletion(key).unwrap();
    if (refusal !== null) {
      await confirm({
        cancelLabel: null,
        confirmLabel: 'Close',
        message: refusal,
        title: `${name} can't be deleted yet`,
      });
      return;
    }
    const isConfirmed = await confirm({
      confirmLabel: 'Delete',
      details: effects,
      icon: Trash,
      message: RESOURCES[key.resource].deletionNote,
      title: `Delete ${name}?`,
      tone: 'danger',
    });
    if (isConfirmed) {
      await deleteRecord(key).unwrap();
      displayToast({ message: `${name} deleted` });
      onDeleted();
    }
  }

  return {
    isDeleting: preview.isLoading || deletion.isLoading,
    requestDeletion: () => void confirmAndDelete().catch(displayError),
  };
}
