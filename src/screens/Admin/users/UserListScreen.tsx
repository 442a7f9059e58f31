import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/atoms/Avatar';
import { ChipRow } from '@/components/molecules/ChipRow';
import { ResourceListScreen } from '@/components/organisms/admin/ResourceListScreen';
import { ROLE_LABELS } from '@/data/labels/accounts';
import type { Role } from '@/data/services/accounts';
import { joinDetails } from '@/utils/text';

import { ROLE_OPTIONS } from './roleOptions';

export function UserListScreen(): ReactElement {
  const [role, setRole] = useState<'' | Role>('');
  return (
    <ResourceListScreen
      describeRecord={(user) => ({
        badge: user.isActive ? undefined : { icon: UserX, label: 'Inactive' },
        leading: (
          <Avatar
            name={user.name}
            tone={user.isActive ? 'accent' : 'neutral'}
          />
        ),
        subtitle: joinDetails(ROLE_LABELS[user.role], user.siteName),
        title: user.name,
      })}
      filter={{ role: role || undefined }}
      resource="users"
    >
      <ChipRow
        label="Role"
        onChange={setRole}
        options={[{ label: 'Everyone', value: '' }, ...ROLE_OPTIONS]}
        value={role}
      />
    </ResourceListScreen>
  );
}
