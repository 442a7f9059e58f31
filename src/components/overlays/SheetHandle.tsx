import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { withTiming, type SharedValue } from 'react-native-reanimated';

import { MOTION_DURATION_MS, radii, useTheme } from '@/assets/theme';

interface SheetHandleProps {
  /** The sheet's title, which drags together with the handle. */
  children: ReactNode;
  /** Receives the distance dragged down. */
  dragOffset: SharedValue<number>;
  onDismiss: () => void;
}

const DISMISS_DISTANCE = 64;

export function SheetHandle({
  children,
  dragOffset,
  onDismiss,
}: SheetHandleProps): ReactElement {
  const { colors } = useTheme();
  const startYRef = useRef(0);

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(nativeEvent.pageY - startYRef.current, 0);
  }

  function resetOffset(): void {
    dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
  }

  return (
    <View
      onResponderGrant={({ nativeEvent }) => {
        startYRef.current = nativeEvent.pageY;
      }}
      onResponderMove={(event) => dragOffset.set(getDragDistance(event))}
      onResponderRelease={(event) => {
        resetOffset();
        if (getDragDistance(event) >= DISMISS_DISTANCE) {
          onDismiss();
        }
      }}
      onResponderTerminate={resetOffset}
      onStartShouldSetResponder={() => true}
      testID="sheet-handle"
    >
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    borderRadius: radii.round,
    height: 4,
    marginBottom: 20,
    marginTop: 10,
    width: 40,
  },
});
