import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fonts, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { IconCircle } from '@/components/atoms/IconCircle';
import { useUser } from '@/hooks/account/useUser';
import { useOpenDestination } from '@/hooks/navigation/useAppNavigation';

import { QUICK_ACTIONS } from './quickActions';

const MAX_ACTION_COUNT = 4;
/** Above this scale a label no longer fits a quarter of the screen. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

export function QuickActionsSection(): ReactElement {
  const { role } = useUser();
  const openDestination = useOpenDestination();
  const isTwoColumn =
    useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  const actions = QUICK_ACTIONS.filter(
    ({ roles }) => roles?.includes(role) ?? true,
  ).slice(0, MAX_ACTION_COUNT);
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, name }) => (
        <Card
          isFlush
          key={name}
          label={label}
          onPress={() => openDestination(name)}
          style={[styles.tile, isTwoColumn && styles.wideTile]}
        >
          <IconCircle icon={icon} size={42} />
          <AppText isCentered style={styles.label} variant="caption">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semiBold },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    alignItems: 'center',
    flexBasis: '20%',
    flexGrow: 1,
    gap: 6,
    paddingVertical: spacing.md,
  },
  wideTile: { flexBasis: '40%' },
});
