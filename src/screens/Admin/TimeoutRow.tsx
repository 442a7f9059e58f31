import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { TextField } from '@/components/molecules/TextField';
import { SheetEditorRow } from '@/components/organisms/admin/SheetEditorRow';
import { adminApi } from '@/data/services/admin';

const MIN_SECONDS = 10;
const MAX_SECONDS = 300;
const RANGE_TEXT = `${MIN_SECONDS} to ${MAX_SECONDS} seconds`;

function isTimeoutValid(text: string): boolean {
  const seconds = Number(text);
  return (
    Number.isInteger(seconds) &&
    seconds >= MIN_SECONDS &&
    seconds <= MAX_SECONDS
  );
}

export function TimeoutRow({ seconds }: { seconds: number }): ReactElement {
  const [updateOrganisation] = adminApi.useUpdateOrganisationMutation();
  return (
    <SheetEditorRow
      icon={Timer}
      initialText={String(seconds)}
      invalidMessage={`Enter ${RANGE_TEXT}.`}
      isValid={isTimeoutValid}
      onSave={(text) =>
        updateOrganisation({
          acknowledgementTimeoutSeconds: Number(text),
        }).unwrap()
      }
      saveLabel="Save timeout"
      subtitle={`${seconds} seconds to acknowledge`}
      successMessage="Timeout saved"
      title="Alert timeout"
    >
      {({ error, onChange, value }) => (
        <>
          <TextField
            error={error}
            hint={RANGE_TEXT}
            inputMode="numeric"
            label="Seconds"
            maxLength={3}
            onChangeText={onChange}
            value={value}
          />
          <AppText color="textSecondary">
            If nobody acknowledges an alert in this time, it also goes to every
            supervisor, in the app and by email.
          </AppText>
        </>
      )}
    </SheetEditorRow>
  );
}
