import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { ListRow } from '@/components/molecules/ListRow';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useToast } from '@/components/overlays/useToast';
import { toRequestError } from '@/data/errors';
import { adminApi, type AdminRecord } from '@/data/services/admin';
import {
  isPasswordValid,
  PASSWORD_POLICY_MESSAGE,
} from '@/utils/passwordPolicy';

import { InitialPasswordField } from './InitialPasswordField';

function describePassword(user: AdminRecord<'users'>): string {
  if (user.mustChangePassword) {
    return 'Still has the initial password';
  }
  return user.hasPassword ? 'If they have forgotten it' : 'Has no password';
}

export function ResetPasswordRow({
  user,
}: {
  user: AdminRecord<'users'>;
}): ReactElement {
  const displayToast = useToast();
  const [resetPassword, { isLoading }] = adminApi.useResetPasswordMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [password, setPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const title = user.hasPassword ? 'Reset password' : 'Set a password';

  async function savePassword(): Promise<void> {
    if (!isPasswordValid(password)) {
      setErrorMessage(PASSWORD_POLICY_MESSAGE);
      return;
    }
    const { error } = await resetPassword({ password, userId: user.id });
    setErrorMessage(error && toRequestError(error).message);
    if (!error) {
      setIsOpen(false);
      setPassword('');
      displayToast({ message: `${user.name} has a new password` });
    }
  }

  return (
    <>
      <ListRow
        icon={KeyRound}
        onPress={() => setIsOpen(true)}
        subtitle={describePassword(user)}
        title={title}
      />
      <BottomSheet
        actions={
          <Button
            isLoading={isLoading}
            label="Save password"
            onPress={() => void savePassword()}
          />
        }
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
      >
        <AppText color="textSecondary">
          {`This signs ${user.name} out on every phone.`}
        </AppText>
        <InitialPasswordField
          error={errorMessage}
          onChange={setPassword}
          value={password}
        />
      </BottomSheet>
    </>
  );
}
