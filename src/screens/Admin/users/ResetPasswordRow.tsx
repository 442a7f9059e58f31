import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { SheetEditorRow } from '@/components/organisms/admin/SheetEditorRow';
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
  const [resetPassword] = adminApi.useResetPasswordMutation();
  return (
    <SheetEditorRow
      icon={KeyRound}
      invalidMessage={PASSWORD_POLICY_MESSAGE}
      isValid={isPasswordValid}
      onSave={(password) =>
        resetPassword({ password, userId: user.id }).unwrap()
      }
      saveLabel="Save password"
      subtitle={describePassword(user)}
      successMessage={`${user.name} has a new password`}
      title={user.hasPassword ? 'Reset password' : 'Set a password'}
    >
      {(field) => (
        <>
          <AppText color="textSecondary">
            {`This signs ${user.name} out on every phone.`}
          </AppText>
          <InitialPasswordField {...field} />
        </>
      )}
    </SheetEditorRow>
  );
}
