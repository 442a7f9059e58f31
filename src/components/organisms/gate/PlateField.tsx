import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { radii, spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { TextField } from '@/components/molecules/TextField';
import type { PlateReading } from '@/utils/plateReading/extractPlate';
import { MAX_PLATE_TEXT_LENGTH } from '@/utils/plateReading/plateText';

import { MAX_PLATE_FONT_SCALE, PLATE_TEXT_STYLE } from './appearance';

interface PlateFieldProps {
  error?: string;
  hint?: string;
  hasConfirmButton: boolean;
  onBlur: () => void;
  /** Called with the text that the officer typed, confirmed or accepted. */
  onChange: (text: string) => void;
  unconfirmedReading: PlateReading | null;
  value: string;
}

function HighlightedPlate({
  reading: { doubtfulIndexes, plate },
}: {
  reading: PlateReading;
}): ReactElement {
  const { color, tint } = useTheme().tones.warning;
  const doubtfulStyle = [styles.doubtful, { backgroundColor: tint, color }];
  return (
    <View aria-hidden style={styles.overlay}>
      <AppText
        maxFontSizeMultiplier={MAX_PLATE_FONT_SCALE}
        style={PLATE_TEXT_STYLE}
      >
        {Array.from(plate ?? '', (character, index) =>
          doubtfulIndexes.includes(index) ? (
            <Text key={index} style={doubtfulStyle} testID="doubtful-character">
              {character}
            </Text>
          ) : (
            character
          ),
        )}
      </AppText>
    </View>
  );
}

export function PlateField({
  hasConfirmButton,
  onBlur,
  onChange,
  unconfirmedReading: reading,
  value,
  ...fieldProps
}: PlateFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // An input's own text has one style, so a copy is drawn over it until it is focused.
  const isHighlighted = reading !== null && !isFocused;
  const suggestion = reading?.suggestion;
  const confirmButton = reading && hasConfirmButton && (
    <Button
      label="Confirm"
      onPress={() => onChange(value)}
      size="small"
      style={styles.confirm}
    />
  );

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        label="Plate number"
        leading={isHighlighted && <HighlightedPlate reading={reading} />}
        maxFontSizeMultiplier={MAX_PLATE_FONT_SCALE}
        maxLength={MAX_PLATE_TEXT_LENGTH}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        spellCheck={false}
        style={[PLATE_TEXT_STYLE, isHighlighted && styles.hiddenText]}
        tone={reading ? 'warning' : undefined}
        trailing={confirmButton}
        value={value}
      />
      {reading && (
        <Banner
          actionLabel="Yes"
          icon={TriangleAlert}
          message={
            suggestion
              ? `Check this against the vehicle. Is it ${suggestion}?`
              : 'Check this against the vehicle, then confirm it.'
          }
          onPress={suggestion ? () => onChange(suggestion) : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  confirm: { borderRadius: radii.round, marginRight: 2 },
  doubtful: { textDecorationLine: 'underline' },
  field: { gap: spacing.sm },
  hiddenText: { color: 'transparent' },
  overlay: { left: spacing.md, pointerEvents: 'none', position: 'absolute' },
});
