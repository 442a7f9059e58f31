import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  SOS_BOTTOM_OFFSET,
  SOS_RIGHT_OFFSET,
  TAB_BAR_HEIGHT,
} from '@/assets/theme';
import { useIsOverlayOpen } from '@/components/overlays/OverlayContext';
import { useSos } from '@/hooks/alerts/useSos';

import { AlertChoiceSheet } from './AlertChoiceSheet';
import { Interruptions } from './Interruptions';
import { PanicCountdown } from './PanicCountdown';
import { SosButton } from './SosButton';

/** Drawn above every screen and sheet. Nothing interrupts a user who is raising an alert. */
export function SafetyLayer({
  isTabRoute,
}: {
  isTabRoute: boolean;
}): ReactElement {
  const sos = useSos();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const isAboveTabBar = !useIsOverlayOpen() && isTabRoute;
  const baseline = bottomInset + (isAboveTabBar ? TAB_BAR_HEIGHT : 0);

  if (sos.mode === 'choice') {
    return (
      <AlertChoiceSheet onChoose={sos.raiseAlert} onClose={sos.cancelAlert} />
    );
  }
  if (sos.mode === 'countdown') {
    return (
      <PanicCountdown
        onCancel={sos.cancelAlert}
        onSend={() => sos.raiseAlert('panic')}
      />
    );
  }
  return (
    <>
      <ErrorBoundary fallback={null}>
        <Interruptions />
      </ErrorBoundary>
      <KeyboardStickyView
        offset={{ opened: baseline }}
        style={[styles.button, { bottom: baseline + SOS_BOTTOM_OFFSET }]}
      >
        <SosButton
          onAction={sos.raiseAlert}
          onLongPress={sos.handleLongPress}
          onPress={sos.handlePress}
        />
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SOS_RIGHT_OFFSET },
});
