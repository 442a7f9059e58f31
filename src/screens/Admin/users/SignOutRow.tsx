import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { adminApi, type AdminRecord } from '@/data/services/admin';
import { useErrorToast } from '@/hooks/data/useErrorToast';

export function SignOutRow({
  user,
}: {
  user: AdminRecord<'users'>;
}): ReactElement {
  const confirm = useConfirm();
  const displayToast = useToast();
  const displayError = useErrorToast();
  const [signOutUser] = adminApi.useSignOutUserMutation();

  async function confirmAndSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: 'Sign out',
      icon: LogOut,
      message:
        "Any shift ends, and their phones can't raise or receive alerts until they sign in again.",
      title: `Sign ${user.name} out everywhere?`,
      tone: 'danger',
    });
    if (isConfirmed) {
      await signOutUser(user.id).unwrap();
      displayToast({ message: `${user.name} is signed out` });
    }
  }

  return (
    <ListRow
      icon={LogOut}
      onPress={() => void confirmAndSignOut().catch(displayError)}
      subtitle="If a phone is lost or stolen"
      title="Sign out everywhere"
    />
  );
}
