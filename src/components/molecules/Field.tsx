import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';

export interface FieldProps {
  error?: string;
  hint?: string;
  isOptional?: boolean;
  label: string;
}

/** A label above any control, with its hint or error below. */
export function Field({
  children,
  error,
  hint,
  isOptional,
  label,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <AppText style={styles.label}>
        {label}
        {isOptional && <AppText color="textSecondary"> (optional)</AppText>}
      </AppText>
      {children}
      {error ? (
        <View accessible aria-live="polite" role="alert" style={styles.error}>
          <Icon icon={CircleAlert} size={17} tone="danger" />
          <AppText style={styles.errorText} tone="danger" variant="metadata">
            {error}
          </AppText>
        </View>
      ) : (
        hint !== undefined && (
          <AppText color="textSecondary" variant="metadata">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  errorText: { flex: 1, fontFamily: fonts.semiBold },
  field: { gap: 6 },
  label: { fontFamily: fonts.semiBold },
});
