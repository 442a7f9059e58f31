import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { ListRow } from '@/components/molecules/ListRow';
import { TextField } from '@/components/molecules/TextField';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useToast } from '@/components/overlays/useToast';
import { toRequestError } from '@/data/errors';
import { adminApi } from '@/data/services/admin';

const MIN_SECONDS = 10;
const MAX_SECONDS = 300;
const RANGE_TEXT = `${MIN_SECONDS} to ${MAX_SECONDS} seconds`;

export function TimeoutRow({ seconds }: { seconds: number }): ReactElement {
  const displayToast = useToast();
  const [updateOrganisation, { isLoading }] =
    adminApi.useUpdateOrganisationMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function openSheet(): void {
    setText(String(seconds));
    setErrorMessage(undefined);
    setIsOpen(true);
  }

  async function saveTimeout(): Promise<void> {
    const value = Number(text);
    if (
      !Number.isInteger(value) ||
      value < MIN_SECONDS ||
      value > MAX_SECONDS
    ) {
      setErrorMessage(`Enter ${RANGE_TEXT}.`);
      return;
    }
    const { error } = await updateOrganisation({
      acknowledgementTimeoutSeconds: value,
    });
    if (error) {
      setErrorMessage(toRequestError(error).message);
    } else {
      setIsOpen(false);
      displayToast({ message: 'Timeout saved' });
    }
  }

  return (
    <>
      <ListRow
        icon={Timer}
        onPress={openSheet}
        subtitle={`${seconds} seconds to acknowledge`}
        title="Alert timeout"
      />
      <BottomSheet
        actions={
          <Button
            isLoading={isLoading}
            label="Save timeout"
            onPress={() => void saveTimeout()}
          />
        }
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Alert timeout"
      >
        <TextField
          error={errorMessage}
          hint={RANGE_TEXT}
          inputMode="numeric"
          label="Seconds"
          maxLength={3}
          onChangeText={setText}
          value={text}
        />
        <AppText color="textSecondary">
          If nobody acknowledges an alert in this time, it also goes to every
          supervisor, in the app and by email.
        </AppText>
      </BottomSheet>
    </>
  );
}
