import { useState, type ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { ChipRow } from '@/components/molecules/ChipRow';
import { TextField } from '@/components/molecules/TextField';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import type { VisitorActions } from '@/hooks/visitors/useVisitorActions';

import { ActionsBlockedBanner } from './ActionsBlockedBanner';

const MAX_REASON_LENGTH = 500;

const COMMON_REASONS = ['Host unavailable', 'No valid ID', 'Not expected'].map(
  (reason) => ({ label: reason, value: reason }),
);

export function RejectSheet({
  actions,
}: {
  actions: VisitorActions;
}): ReactElement | null {
  // Kept per visitor, so that a reason survives a stray tap outside the sheet.
  const [reasonsById, setReasonsById] = useState<Record<string, string>>({});
  const [invalidId, setInvalidId] = useState<string | null>(null);
  const visitor = actions.visitorToReject;
  if (!visitor) {
    return null;
  }
  const reason = reasonsById[visitor.id] ?? '';

  const setReason = (text: string): void => {
    setReasonsById({ ...reasonsById, [visitor.id]: text });
    setInvalidId(null);
  };

  const submitReason = (): void => {
    if (reason.trim() === '') {
      setInvalidId(visitor.id);
    } else {
      actions.rejectVisitor(visitor, reason.trim());
    }
  };

  return (
    <BottomSheet
      actions={
        <>
          <Button
            label="Cancel"
            onPress={actions.cancelRejection}
            variant="outline"
          />
          <Button
            isDisabled={actions.isOffline}
            isLoading={actions.isSubmitting(visitor, 'reject')}
            accessibilityLabel="Reject visit"
            label="Reject"
            onPress={submitReason}
            tone="danger"
          />
        </>
      }
      isOpen
      onClose={actions.cancelRejection}
      title={`Reject ${visitor.name}?`}
    >
      {actions.isOffline && <ActionsBlockedBanner />}
      <ChipRow
        label="Common reasons"
        onChange={setReason}
        options={COMMON_REASONS}
        value={reason}
      />
      <TextField
        error={invalidId === visitor.id ? 'Give a reason.' : undefined}
        hint="The person who asked for the visit will see this."
        label="Reason"
        maxLength={MAX_REASON_LENGTH}
        multiline
        onChangeText={setReason}
        value={reason}
      />
    </BottomSheet>
  );
}
