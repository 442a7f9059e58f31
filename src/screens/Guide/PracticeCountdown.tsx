import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { TintedCircle } from '@/components/atoms/TintedCircle';

interface PracticeCountdownProps {
  onCancel: () => void;
  onSend: () => void;
}

const COUNTDOWN_SECONDS = 3;

export function PracticeCountdown({
  onCancel,
  onSend,
}: PracticeCountdownProps): ReactElement {
  const [remainingSeconds, setRemainingSeconds] = useState(COUNTDOWN_SECONDS);
  const advanceCountdown = useEffectEvent(() =>
    remainingSeconds > 1 ? setRemainingSeconds(remainingSeconds - 1) : onSend(),
  );
  useEffect(() => {
    const timer = setInterval(() => advanceCountdown(), 1000);
    return () => clearInterval(timer);
  }, []);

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
