import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { TintedCircle } from '@/components/atoms/TintedCircle';
import { usePanicCountdown } from '@/hooks/alerts/usePanicCountdown';

interface PracticeCountdownProps {
  onCancel: () => void;
  onSend: () => void;
}

export function PracticeCountdown({
  onCancel,
  onSend,
}: PracticeCountdownProps): ReactElement {
  const remainingSeconds = usePanicCountdown(onSend);
  return (
    <View style={styles.countdown}>
      <TintedCircle size={88} tone="danger">
        <AppText
          allowFontScaling={false}
          isTabular
          tone="danger"
          variant="display"
        >
          {remainingSeconds}
        </AppText>
      </TintedCircle>
      <View style={styles.actions}>
        <Button
          label="Cancel"
          onPress={onCancel}
          size="small"
          variant="outline"
        />
        <Button label="Send now" onPress={onSend} size="small" tone="danger" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  countdown: { alignItems: 'center', gap: spacing.lg },
});
