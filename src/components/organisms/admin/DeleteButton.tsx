import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import type { RecordKey } from '@/data/services/admin';
import { RESOURCES } from '@/hooks/admin/resources';
import { useDeletion } from '@/hooks/admin/useDeletion';

interface DeleteButtonProps {
  name: string;
  onDeleted: () => void;
  recordKey: RecordKey;
}

export function DeleteButton({
  name,
  onDeleted,
  recordKey,
}: DeleteButtonProps): ReactElement {
  const { isDeleting, requestDeletion } = useDeletion(
    recordKey,
    name,
    onDeleted,
  );
  return (
    <Button
      icon={Trash}
      isLoading={isDeleting}
      label={`Delete ${RESOURCES[recordKey.resource].noun}`}
      onPress={requestDeletion}
      tone="danger"
      variant="plain"
    />
  );
}
