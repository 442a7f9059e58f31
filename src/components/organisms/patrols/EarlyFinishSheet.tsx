import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { TextField } from '@/components/molecules/TextField';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { describeCheckpoints } from '@/data/labels/patrols';
import type { RunCheckpoint } from '@/data/services/patrols';
import { formatCount } from '@/utils/text';

interface EarlyFinishSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onFinish: (note: string) => void;
  remainingCheckpoints: RunCheckpoint[];
}

const MAX_NOTE_LENGTH = 500;

/** Confirms a finish with checkpoints left. The typed reason survives closing the sheet. */
export function EarlyFinishSheet({
  isOpen,
  onClose,
  onFinish,
  remainingCheckpoints,
}: EarlyFinishSheetProps): ReactElement {
  const [note, setNote] = useState('');
  return (
    <BottomSheet
      actions={
        <>
          <Button label="Keep going" onPress={onClose} variant="outline" />
          <Button
            label="Finish anyway"
            onPress={() => {
              onClose();
              onFinish(note.trim());
            }}
          />
        </>
      }
      isOpen={isOpen}
      onClose={onClose}
      title={`Finish with ${formatCount(remainingCheckpoints.length, 'checkpoint')} left?`}
    >
      <AppText color="textSecondary">
        {`Your supervisor will see ${describeCheckpoints(remainingCheckpoints)} as missed.`}
      </AppText>
      <TextField
        isOptional
        label="Reason"
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onChangeText={setNote}
        placeholder="Such as a locked door"
        value={note}
      />
    </BottomSheet>
  );
}
