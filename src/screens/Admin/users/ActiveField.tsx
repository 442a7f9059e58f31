import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Banner } from '@/components/molecules/Banner';
import { ToggleRow } from '@/components/molecules/ToggleRow';
import type { ValueProps } from '@/hooks/forms/useField';

export function ActiveField({
  error,
  onChange,
  value,
}: ValueProps<boolean>): ReactElement {
  return (
    <>
      <ToggleRow
        isOn={value}
        label="Active"
        onChange={onChange}
        subtitle={
          value
            ? 'Can sign in and raise alerts'
            : "Signed out, and can't sign in or raise alerts"
        }
      />
      {error !== undefined && (
        <View style={styles.error}>
          <Banner icon={CircleAlert} message={error} tone="danger" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.md },
});
