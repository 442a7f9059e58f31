import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import type { ConfirmOptions } from '@/components/overlays/OverlayContext';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { useErrorToast } from '@/hooks/data/useErrorToast';

import { ProgressRow } from './ProgressRow';

interface ConfirmedActionRowProps {
  confirmation: Pick<ConfirmOptions, 'confirmLabel' | 'message' | 'title'>;
  icon: LucideIcon;
  onConfirm: () => Promise<unknown>;
  subtitle: string;
  successMessage: string;
  title: string;
}

/** A row that sends a destructive request after a confirmation, and reports the result. */
export function ConfirmedActionRow({
  confirmation,
  onConfirm,
  successMessage,
  ...rowProps
}: ConfirmedActionRowProps): ReactElement {
  const confirm = useConfirm();
  const displayToast = useToast();
  const displayError = useErrorToast();
  const [isSending, setIsSending] = useState(false);

  async function confirmAndSend(): Promise<void> {
    const { icon } = rowProps;
    if (await confirm({ ...confirmation, icon, tone: 'danger' })) {
      setIsSending(true);
      await onConfirm().then(
        () => displayToast({ message: successMessage }),
        displayError,
      );
      setIsSending(false);
    }
  }

  return (
    <ProgressRow
      isLoading={isSending}
      onPress={() => void confirmAndSend()}
      {...rowProps}
    />
  );
}
