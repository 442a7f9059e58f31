import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';

export interface Stat {
  label: string;
  value: string;
}

export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card isFlush style={styles.row}>
      {stats.map(({ label, value }, index) => (
        <View
          accessible
          key={label}
          style={[
            styles.stat,
            index > 0 && styles.divided,
            { borderColor: colors.border },
          ]}
        >
          <AppText
            isCentered
            isTabular
            maxFontSizeMultiplier={1}
            variant="stat"
          >
            {value}
          </AppText>
          <AppText
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.3}
            variant="caption"
          >
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divided: { borderLeftWidth: 1 },
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.lg,
  },
  stat: { flex: 1, gap: 2, paddingHorizontal: spacing.xs },
});
