import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/atoms/Avatar';
import { ROLE_LABELS } from '@/data/labels/accounts';
import type { Me } from '@/data/services/accounts';
import { joinDetails } from '@/utils/text';

import { ListRow } from './ListRow';

interface UserRowProps {
  /** Defaults to the role and organisation. */
  subtitle?: string;
  user: Me;
}

export function UserRow({ subtitle, user }: UserRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <ListRow
        leading={<Avatar name={user.name} size={52} />}
        subtitle={
          subtitle ?? joinDetails(ROLE_LABELS[user.role], user.organisationName)
        }
        title={user.name}
        titleVariant="header"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 3 },
});
