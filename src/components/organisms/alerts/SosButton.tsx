import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fonts, radii, SOS_BUTTON_SIZE, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';
import type { AlertType } from '@/data/services/alerts';
import { PANIC_COUNTDOWN_SECONDS } from '@/hooks/alerts/usePanicCountdown';

interface SosButtonProps {
  label?: string;
  /** Receives a screen reader's Panic or Duress action. */
  onAction: (type: AlertType) => void;
  onLongPress: () => void;
  onPress: () => void;
}

const ACCESSIBILITY_ACTIONS: { label: string; name: AlertType }[] = [
  { label: 'Panic', name: 'panic' },
  { label: 'Duress', name: 'duress' },
];

const LONG_PRESS_DELAY_MS = 400;

export function SosButton({
  label = 'SOS',
  onAction,
  onLongPress,
  onPress,
}: SosButtonProps): ReactElement {
  const { fill } = useTheme().tones.danger;
  return (
    <Touchable
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      accessibilityHint={`Starts a ${PANIC_COUNTDOWN_SECONDS} second countdown to a panic alert`}
      delayLongPress={LONG_PRESS_DELAY_MS}
      label={label}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = ACCESSIBILITY_ACTIONS.find(
          ({ name }) => name === nativeEvent.actionName,
        );
        if (action) {
          onAction(action.name);
        }
      }}
      onLongPress={onLongPress}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: fill,
          boxShadow: `0 0 0 4px ${fill}40, 0 6px 14px #00000059`,
        },
      ]}
    >
      <AppText
        color="onFill"
        maxFontSizeMultiplier={1.3}
        selectable={false}
        style={styles.text}
        variant="rowTitle"
      >
        SOS
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: SOS_BUTTON_SIZE,
    justifyContent: 'center',
    width: SOS_BUTTON_SIZE,
  },
  text: { fontFamily: fonts.bold, letterSpacing: 0.5 },
});
