import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';

/** A checkpoint's number in the patrol order. An `index` of -1 draws an empty ring. */
export function OrderNumber({ index }: { index: number }): ReactElement {
  const { colors, tones } = useTheme();
  return index < 0 ? (
    <View
      style={[
        styles.circle,
        styles.ring,
        { borderColor: colors.controlBorder },
      ]}
    />
  ) : (
    <View style={[styles.circle, { backgroundColor: tones.accent.fill }]}>
      <AppText
        color="onFill"
        isTabular
        maxFontSizeMultiplier={1.2}
        variant="label"
      >
        {index + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
  ring: { borderWidth: 1.5 },
});
