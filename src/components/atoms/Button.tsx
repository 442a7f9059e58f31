import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  BUTTON_HEIGHT,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
  type ColorName,
  type Theme,
  type Tone,
} from '@/assets/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'fill' | 'inverse' | 'outline' | 'plain';

interface ButtonProps {
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  label: string;
  onPress: () => void;
  size?: 'large' | 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
  /** The fill colour, or the text colour of an outline or plain button. */
  tone?: Tone;
  variant?: ButtonVariant;
}

interface ButtonAppearance {
  container: ViewStyle;
  content: { color?: ColorName; tone?: Tone };
}

function getAppearance(
  { colors, tones }: Theme,
  variant: ButtonVariant | 'disabled',
  tone?: Tone,
): ButtonAppearance {
  switch (variant) {
    case 'disabled':
      return {
        container: { backgroundColor: colors.surfaceRaised },
        content: { color: 'textSecondary' },
      };
    case 'fill':
      return {
        container: { backgroundColor: tones[tone ?? 'accent'].fill },
        content: { color: 'onFill' },
      };
    case 'inverse':
      return {
        container: { backgroundColor: colors.onFill },
        content: { color: 'onInverse' },
      };
    case 'outline':
      return {
        container: { borderColor: colors.controlBorder, borderWidth: 1 },
        content: { tone },
      };
    case 'plain':
      return { container: {}, content: { tone } };
  }
}

export function Button({
  accessibilityLabel,
  icon,
  isDisabled = false,
  isLoading = false,
  label,
  onPress,
  size = 'regular',
  style,
  tone,
  variant = 'fill',
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { container, content } = getAppearance(
    theme,
    isDisabled ? 'disabled' : variant,
    tone,
  );
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.button, styles[size], container, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={theme.colors[content.color ?? 'text']} />
      ) : (
        icon && (
          <Icon icon={icon} size={size === 'large' ? 24 : 20} {...content} />
        )
      )}
      <AppText
        isCentered
        style={styles.label}
        variant={TEXT_VARIANTS[size]}
        {...content}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const TEXT_VARIANTS = {
  large: 'header',
  regular: 'rowTitle',
  small: 'label',
} as const;

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  large: { minHeight: 64 },
  regular: { minHeight: BUTTON_HEIGHT },
  small: { borderRadius: radii.input, minHeight: TOUCH_TARGET_SIZE },
});
