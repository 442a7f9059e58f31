import type { ReactElement } from 'react';

import { TextField } from '@/components/molecules/TextField';
import type { ValueProps } from '@/hooks/forms/useField';
import { PasswordChecklist } from '@/screens/Account/PasswordChecklist';
import { MAX_PASSWORD_LENGTH } from '@/utils/passwordPolicy';

export function InitialPasswordField({
  error,
  onChange,
  value,
}: ValueProps<string>): ReactElement {
  return (
    <>
      <TextField
        // It is someone else's, so the admin's password manager must not offer or save it.
        autoComplete="off"
        error={error}
        hint="Tell them in person. They change it when they sign in."
        isSecure
        label="Initial password"
        maxLength={MAX_PASSWORD_LENGTH}
        onChangeText={onChange}
        value={value}
      />
      <PasswordChecklist password={value} />
    </>
  );
}
