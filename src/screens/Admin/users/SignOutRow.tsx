import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { ConfirmedActionRow } from '@/components/organisms/admin/ConfirmedActionRow';
import { adminApi, type AdminRecord } from '@/data/services/admin';

export function SignOutRow({
  user,
}: {
  user: AdminRecord<'users'>;
}): ReactElement {
  const [signOutUser] = adminApi.useSignOutUserMutation();
  return (
    <ConfirmedActionRow
      confirmation={{
        confirmLabel: 'Sign out',
        message:
          "Any shift ends, and their phones can't raise or receive alerts until they sign in again.",
        title: `Sign ${user.name} out everywhere?`,
      }}
      icon={LogOut}
      onConfirm={() => signOutUser(user.id).unwrap()}
      subtitle="If a phone is lost or stolen"
      successMessage={`${user.name} is signed out`}
      title="Sign out everywhere"
    />
  );
}
