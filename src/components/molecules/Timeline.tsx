import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme, type Tone } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { IconCircle } from '@/components/atoms/IconCircle';

export interface TimelineEntry {
  detail?: string;
  icon: LucideIcon;
  id: string;
  title: string;
  tone?: Tone;
}

export function Timeline({
  entries,
}: {
  entries: readonly TimelineEntry[];
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {entries.map(({ detail, icon, id, title, tone }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <View accessible key={id} style={styles.entry}>
            <View style={styles.rail}>
              <IconCircle icon={icon} size={30} tone={tone} />
              {!isLast && (
                <View
                  style={[styles.connector, { backgroundColor: colors.border }]}
                />
              )}
            </View>
            <View style={[styles.text, !isLast && styles.spaced]}>
              <AppText variant="rowTitle">{title}</AppText>
              {detail !== undefined && (
                <AppText color="textSecondary" variant="metadata">
                  {detail}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  connector: { flex: 1, marginVertical: 3, width: 2 },
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  spaced: { minHeight: 56, paddingBottom: spacing.md },
  text: { flex: 1, gap: 2, paddingTop: spacing.xs },
});
