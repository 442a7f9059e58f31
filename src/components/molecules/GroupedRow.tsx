import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/assets/theme';
import { Divider } from '@/components/atoms/Divider';

interface GroupedRowProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a row group, so that a virtualised list can draw the same card. */
export function GroupedRow({
  children,
  isFirst,
  isLast,
}: GroupedRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
    paddingTop: 2,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
    paddingBottom: 2,
  },
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: spacing.lg,
  },
});
