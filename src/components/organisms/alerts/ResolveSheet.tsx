import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { RadioList } from '@/components/molecules/RadioList';
import { TextField } from '@/components/molecules/TextField';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { OUTCOME_LABELS } from '@/data/labels/alerts';
import type { AlertDetail } from '@/data/services/alerts';
import type { Schemas } from '@/data/types';
import { useAlertActions } from '@/hooks/alerts/useAlertActions';

type Outcome = Schemas['AlertOutcome'];

interface ResolveSheetProps {
  alert: AlertDetail;
  isOpen: boolean;
  onClose: () => void;
}

const MAX_NOTE_LENGTH = 1000;

const OPTIONS = (Object.keys(OUTCOME_LABELS) as Outcome[]).map((value) => ({
  label: OUTCOME_LABELS[value],
  value,
}));

/** Stays mounted while closed, so that the note survives a stray tap. */
export function ResolveSheet({
  alert,
  isOpen,
  onClose,
}: ResolveSheetProps): ReactElement {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [note, setNote] = useState('');
  const { pendingAction, performAction } = useAlertActions();

  async function resolveAlert(): Promise<void> {
    const isResolved =
      outcome !== null &&
      (await performAction({
        action: 'resolve',
        alertId: alert.id,
        data: { note, outcome },
      }));
    if (isResolved) {
      onClose();
    }
  }

  return (
    <BottomSheet
      actions={
        <Button
          isDisabled={outcome === null}
          isLoading={pendingAction !== undefined}
          label="Resolve alert"
          onPress={() => void resolveAlert()}
        />
      }
      isOpen={isOpen}
      onClose={onClose}
      title="What was the outcome?"
    >
      {alert.instruction !== null && (
        <Banner
          icon={Megaphone}
          message={`Resolving ends this emergency at ${alert.siteName ?? 'the site'} and sends the all-clear.`}
        />
      )}
      <RadioList
        label="Outcome"
        onChange={setOutcome}
        options={OPTIONS}
        value={outcome}
      />
      <TextField
        isOptional
        label="Note"
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onChangeText={setNote}
        value={note}
      />
    </BottomSheet>
  );
}
