import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { checkPasswordRules } from '@/utils/passwordPolicy';

export function PasswordChecklist({
  password,
}: {
  password: string;
}): ReactElement {
  return (
    <View style={styles.list}>
      {checkPasswordRules(password).map(({ isMet, label }) => (
        <View
          accessible
          aria-label={`${label}: ${isMet ? 'done' : 'not yet'}`}
          key={label}
          style={styles.rule}
        >
          <Icon
            icon={isMet ? CircleCheck : Circle}
            size={16}
            tone={isMet ? 'success' : 'neutral'}
          />
          <AppText tone={isMet ? 'success' : 'neutral'} variant="metadata">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: spacing.xs,
    rowGap: spacing.xs,
  },
  rule: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
