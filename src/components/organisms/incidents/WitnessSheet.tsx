import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { FormTextField } from '@/components/molecules/FormTextField';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { INCIDENT_LIMITS, type NewWitness } from '@/data/services/incidents';
import { useEntryForm } from '@/hooks/incidents/useEntryForm';

interface WitnessSheetProps {
  isDraft: boolean;
  isOpen: boolean;
  onClose: () => void;
  onSave: (witness: NewWitness) => unknown;
}

const witnessSchema = z.object({
  contact: z.string().trim(),
  name: z.string().trim().min(1, "Enter the witness's name."),
});

/** Stays mounted while closed, so that the text survives a stray tap. */
export function WitnessSheet({
  isDraft,
  isOpen,
  onClose,
  onSave,
}: WitnessSheetProps): ReactElement {
  const { form, submitForm } = useEntryForm({
    defaultValues: { contact: '', name: '' },
    // Sending or discarding a draft must always leave its screen.
    isGuarded: !isDraft,
    onSaved: onClose,
    saveEntry: onSave,
    schema: witnessSchema,
  });
  const { control, formState, setFocus } = form;
  const errorMessage = formState.errors.root?.message;
  return (
    <BottomSheet
      actions={
        <Button
          isLoading={formState.isSubmitting}
          label="Save witness"
          onPress={submitForm}
        />
      }
      isOpen={isOpen}
      onClose={onClose}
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
      {errorMessage !== undefined && (
        <Banner icon={CircleAlert} message={errorMessage} tone="danger" />
      )}
    </BottomSheet>
  );
}
