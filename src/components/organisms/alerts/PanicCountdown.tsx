import Siren from 'lucide-react-native/icons/siren';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkTheme, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { usePanicCountdown } from '@/hooks/alerts/usePanicCountdown';
import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';
import { useDevice } from '@/hooks/app/useRuntime';

import { FullScreenNotice } from './FullScreenNotice';
import { NoticeHeading } from './NoticeHeading';

interface PanicCountdownProps {
  onCancel: () => void;
  onSend: () => void;
}

export function PanicCountdown({
  onCancel,
  onSend,
}: PanicCountdownProps): ReactElement {
  const { haptics, lifecycle } = useDevice();
  const isCompact = useIsCompactHeight();
  const remainingSeconds = usePanicCountdown(onSend);
  const sendPanic = useEffectEvent(onSend);

  useEffect(() => {
    haptics.trigger('impact');
  }, [haptics, remainingSeconds]);

  // Locking or pocketing the phone suspends timers, and must not lose the alert.
  useEffect(
    () => lifecycle.onChange((isForeground) => !isForeground && sendPanic()),
    [lifecycle],
  );

  return (
    <FullScreenNotice
      actions={
        // Send now lies under the SOS button, so that a second tap cannot cancel.
        <View style={styles.actions}>
          <Button label="Cancel" onPress={onCancel} variant="outline" />
          <Button
            icon={Siren}
            label="Send now"
            onPress={onSend}
            style={styles.send}
            size="large"
            variant="inverse"
          />
        </View>
      }
      isUrgent
      label="Panic countdown"
      onClose={onCancel}
    >
      <View style={[styles.ring, isCompact && styles.compactRing]}>
        <View style={[styles.disc, isCompact && styles.compactDisc]}>
          <AppText
            allowFontScaling={false}
            isTabular
            style={styles.digit}
            variant="display"
          >
            {remainingSeconds}
          </AppText>
        </View>
      </View>
      <NoticeHeading
        category="PANIC ALERT"
        subtitle="Cancel if you pressed by mistake."
        title="Calling for help"
      />
    </FullScreenNotice>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xl, paddingBottom: spacing.md },
  compactDisc: { height: 96, width: 96 },
  compactRing: { padding: 0 },
  digit: { color: darkTheme.tones.danger.fill, fontSize: 76, lineHeight: 92 },
  disc: {
    alignItems: 'center',
    backgroundColor: darkTheme.colors.onFill,
    borderRadius: radii.round,
    height: 140,
    justifyContent: 'center',
    width: 140,
  },
  ring: {
    alignSelf: 'center',
    backgroundColor: `${darkTheme.colors.onFill}1F`,
    borderRadius: radii.round,
    padding: spacing.xl,
  },
  send: { minHeight: 124 },
});
