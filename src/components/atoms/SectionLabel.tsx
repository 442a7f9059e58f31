import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';

import { AppText } from './AppText';

interface SectionLabelProps {
  count?: number;
  label: string;
}

export function SectionLabel({
  count,
  label,
}: SectionLabelProps): ReactElement {
  return (
    <AppText
      color="textSecondary"
      role="heading"
      style={styles.label}
      variant="section"
    >
      {count === undefined ? label : `${label} · ${String(count)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs + 2 },
});
