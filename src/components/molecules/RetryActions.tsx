import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';

interface RetryActionsProps {
  /** Names the failed item for screen readers. */
  label: string;
  onDiscard: () => void;
  onRetry: () => void;
}

export function RetryActions({
  label,
  onDiscard,
  onRetry,
}: RetryActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      <Button
        accessibilityLabel={`Discard ${label}`}
        label="Discard"
        onPress={onDiscard}
        size="small"
        style={styles.action}
        variant="outline"
      />
      <Button
        accessibilityLabel={`Retry ${label}`}
        icon={RotateCw}
        label="Retry"
        onPress={onRetry}
        size="small"
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
