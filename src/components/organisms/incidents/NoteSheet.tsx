import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Banner } from '@/components/molecules/Banner';
import { FormTextField } from '@/components/molecules/FormTextField';
import {
  INCIDENT_LIMITS,
  useChangeIncidentMutation,
} from '@/data/services/incidents';
import { useEntryForm } from '@/hooks/incidents/useEntryForm';

import { EntrySheet } from './EntrySheet';

interface NoteSheetProps {
  /** The server's refusal to close the incident, when that opened the sheet. */
  closeRefusal: string | undefined;
  incidentId: string;
  isOpen: boolean;
  onClose: () => void;
  onSaved: () => void;
}

const noteSchema = z.object({
  text: z.string().trim().min(1, 'Write the note first.'),
});

export function NoteSheet({
  closeRefusal,
  incidentId,
  isOpen,
  onClose,
  onSaved,
}: NoteSheetProps): ReactElement {
  const [changeIncident] = useChangeIncidentMutation();
  const { form, submission } = useEntryForm({
    defaultValues: { text: '' },
    isGuarded: true,
    onSaved,
    saveEntry: (data) =>
      changeIncident({ data, incidentId, path: 'notes' }).unwrap(),
    schema: noteSchema,
  });
  return (
    <EntrySheet
      isOpen={isOpen}
      onClose={onClose}
      submission={submission}
      submitLabel={closeRefusal === undefined ? 'Save note' : 'Save and close'}
      title="Add a response note"
    >
      {closeRefusal !== undefined && (
        <Banner icon={CircleAlert} message={closeRefusal} title="Not closed" />
      )}
      <FormTextField
        control={form.control}
        hint="Notes can't be edited or deleted."
        label="Note"
        maxLength={INCIDENT_LIMITS.noteLength}
        multiline
        name="text"
        placeholder="What was done or found"
      />
    </EntrySheet>
  );
}
