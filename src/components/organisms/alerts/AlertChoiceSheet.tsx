import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LABEL_FONT_SCALE, radii, spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { Portal } from '@/components/overlays/Portal';
import { SheetSurface } from '@/components/overlays/SheetSurface';
import { ScreenChromeContext } from '@/components/ScreenChromeContext';
import type { AlertType } from '@/data/services/alerts';

import { ALERT_TYPE_APPEARANCES } from './appearance';

interface AlertChoiceSheetProps {
  onChoose: (type: AlertType) => void;
  onClose: () => void;
}

/** Duress has no description, because an attacker may be reading the screen. */
export function AlertChoiceSheet({
  onChoose,
  onClose,
}: AlertChoiceSheetProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Portal>
      <ScreenChromeContext value={{ hasSosButton: false }}>
        <SheetSurface
          actions={<Button label="Cancel" onPress={onClose} variant="plain" />}
          isTitleHidden
          onClose={onClose}
          title="Raise an alert"
        >
          <Touchable
            label="Panic"
            onPress={() => onChoose('panic')}
            style={[
              styles.choice,
              styles.panic,
              { backgroundColor: tones.danger.fill },
            ]}
          >
            <Icon
              color="onFill"
              icon={ALERT_TYPE_APPEARANCES.panic.icon}
              size={34}
            />
            <View style={styles.text}>
              <AppText color="onFill" variant="stat">
                Panic
              </AppText>
              <AppText
                color="onFill"
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                Get help now and see who is coming
              </AppText>
            </View>
          </Touchable>
          <Touchable
            label="Duress"
            onPress={() => onChoose('duress')}
            style={[styles.choice, { backgroundColor: colors.surfaceRaised }]}
          >
            <View style={styles.smallIcon}>
              <Icon
                color="textSecondary"
                icon={ALERT_TYPE_APPEARANCES.duress.icon}
                size={24}
              />
            </View>
            <AppText variant="header">Duress</AppText>
          </Touchable>
        </SheetSurface>
      </ScreenChromeContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  choice: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.lg,
    padding: spacing.lg + 2,
  },
  panic: { minHeight: 100 },
  smallIcon: { alignItems: 'center', width: 34 },
  text: { flex: 1, gap: 2 },
});
