import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { FormTextField } from '@/components/molecules/FormTextField';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import {
  INCIDENT_LIMITS,
  useChangeIncidentMutation,
} from '@/data/services/incidents';
import { useEntryForm } from '@/hooks/incidents/useEntryForm';

interface NoteSheetProps {
  /** The server's refusal to close the incident, when that opened the sheet. */
  closeRefusal: string | undefined;
  incidentId: string;
  isOpen: boolean;
  onClose: () => void;
}

const noteSchema = z.object({
  text: z.string().trim().min(1, 'Write the note first.'),
});

/** Stays mounted while closed, so that the text survives a stray tap. */
export function NoteSheet({
  closeRefusal,
  incidentId,
  isOpen,
  onClose,
}: NoteSheetProps): ReactElement {
  const [changeIncident] = useChangeIncidentMutation();
  const { form, submitForm } = useEntryForm({
    defaultValues: { text: '' },
    isGuarded: true,
    onSaved: onClose,
    saveEntry: (data) =>
      changeIncident({ data, incidentId, path: 'notes' }).unwrap(),
    schema: noteSchema,
  });
  const { control, formState } = form;
  const errorMessage = formState.errors.root?.message;
  return (
    <BottomSheet
      actions={
        <Button
          isLoading={formState.isSubmitting}
          label="Save note"
          onPress={submitForm}
        />
      }
      isOpen={isOpen}
      onClose={onClose}
      title="Add a response note"
    >
      {closeRefusal !== undefined && (
        <Banner icon={CircleAlert} message={closeRefusal} title="Not closed" />
      )}
      <FormTextField
        control={control}
        hint="Notes can't be edited or deleted."
        label="Note"
        maxLength={INCIDENT_LIMITS.noteLength}
        multiline
        name="text"
        placeholder="What was done or found"
      />
      {errorMessage !== undefined && (
        <Banner icon={CircleAlert} message={errorMessage} tone="danger" />
      )}
    </BottomSheet>
  );
}
