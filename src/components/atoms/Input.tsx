import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
  useTheme,
  type Tone,
} from '@/assets/theme';

import { InputFrame } from './InputFrame';

export interface InputProps extends TextInputProps {
  label: string;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
  tone?: Tone;
  trailing?: ReactNode;
}

export function Input({
  label,
  leading,
  onBlur,
  onFocus,
  style,
  tone,
  trailing,
  ...inputProps
}: InputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame tone={tone ?? (isFocused ? 'accent' : undefined)}>
      {leading}
      <TextInput
        aria-label={label}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: spacing.md,
  },
  multiline: { maxHeight: 200, minHeight: 84, textAlignVertical: 'top' },
});
