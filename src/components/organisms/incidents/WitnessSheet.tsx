import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormTextField } from '@/components/molecules/FormTextField';
import { INCIDENT_LIMITS, type NewWitness } from '@/data/services/incidents';
import { useEntryForm } from '@/hooks/incidents/useEntryForm';

import { EntrySheet } from './EntrySheet';

interface WitnessSheetProps {
  isDraft: boolean;
  isOpen: boolean;
  onClose: () => void;
  onSave: (witness: NewWitness) => unknown;
}

// The server refuses control characters and invisible names, and with them a whole queued report.
const lineSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim());

const witnessSchema = z.object({
  contact: lineSchema,
  name: lineSchema.regex(/[^\s\p{Cf}]/u, "Enter the witness's name."),
});

export function WitnessSheet({
  isDraft,
  isOpen,
  onClose,
  onSave,
}: WitnessSheetProps): ReactElement {
  const { form, submission } = useEntryForm({
    defaultValues: { contact: '', name: '' },
    // Sending or discarding a draft must always leave its screen.
    isGuarded: !isDraft,
    onSaved: onClose,
    saveEntry: onSave,
    schema: witnessSchema,
  });
  const { control, setFocus } = form;
  return (
    <EntrySheet
      isOpen={isOpen}
      onClose={onClose}
      submission={submission}
      submitLabel="Save witness"
      title="Add a witness"
    >
      <FormTextField
        autoCapitalize="words"
        control={control}
        enterKeyHint="next"
        label="Name"
        maxLength={INCIDENT_LIMITS.witnessTextLength}
        name="name"
        onSubmitEditing={() => setFocus('contact')}
        submitBehavior="submit"
      />
      <FormTextField
        autoCapitalize="none"
        autoCorrect={false}
        control={control}
        enterKeyHint="done"
        isOptional
        label="Phone or email"
        maxLength={INCIDENT_LIMITS.witnessTextLength}
        name="contact"
      />
    </EntrySheet>
  );
}
