import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  MAX_LABEL_FONT_SCALE,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
  type Tone,
} from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { IconCircle } from '@/components/atoms/IconCircle';
import { Touchable } from '@/components/atoms/Touchable';

interface ListRowProps {
  /** Defaults to the title and subtitle. Set it when `trailing` adds meaning. */
  accessibilityLabel?: string;
  /** Follows the text, and moves below it when both do not fit. Replaces the chevron. */
  badge?: ReactNode;
  icon?: LucideIcon;
  /** Removes the vertical padding, for a row inside a padded card. */
  isFlush?: boolean;
  /** Replaces the icon circle. */
  leading?: ReactNode;
  onPress?: () => void;
  subtitle?: ReactNode;
  title: string;
  titleVariant?: 'header' | 'rowTitle';
  tone?: Tone;
  /** Defaults to a chevron on a pressable row; null removes it. */
  trailing?: ReactNode;
}

/** Beyond it, a long name no longer fits beside an avatar on a narrow phone. */
const MAX_TITLE_FONT_SIZE = 23;
/** The width that the text keeps beside a badge, as a multiple of the title's font size. */
const MIN_TEXT_WIDTH_EM = 8;

interface TextWithBadgeProps {
  badge: ReactNode;
  children: ReactNode;
  titleFontSize: number;
}

function TextWithBadge({
  badge,
  children,
  titleFontSize,
}: TextWithBadgeProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis =
    MIN_TEXT_WIDTH_EM *
    Math.min(titleFontSize * fontScale, MAX_TITLE_FONT_SIZE);
  return (
    <View style={styles.wrappingRow}>
      <View style={[styles.wrappingText, { flexBasis }]}>{children}</View>
      {badge}
    </View>
  );
}

export function ListRow({
  accessibilityLabel,
  badge,
  icon,
  isFlush,
  leading,
  onPress,
  subtitle,
  title,
  titleVariant = 'rowTitle',
  tone,
  trailing = onPress && !badge && (
    <Icon color="textSecondary" icon={ChevronRight} size={18} />
  ),
}: ListRowProps): ReactElement {
  const titleFontSize = typography[titleVariant].fontSize;
  const rowStyle = [styles.row, !isFlush && styles.padded];
  const text = (
    <>
      <AppText
        maxFontSizeMultiplier={MAX_TITLE_FONT_SIZE / titleFontSize}
        variant={titleVariant}
      >
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText
          color="textSecondary"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          variant="metadata"
        >
          {subtitle}
        </AppText>
      )}
    </>
  );
  const content = (
    <>
      {leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}
      {badge ? (
        <TextWithBadge badge={badge} titleFontSize={titleFontSize}>
          {text}
        </TextWithBadge>
      ) : (
        <View style={styles.text}>{text}</View>
      )}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  const defaultLabel =
    typeof subtitle === 'string' && subtitle ? `${title}, ${subtitle}` : title;
  return (
    <Touchable
      label={accessibilityLabel ?? defaultLabel}
      onPress={onPress}
      style={[rowStyle, styles.target]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  padded: { paddingVertical: spacing.md - 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  target: { minHeight: TOUCH_TARGET_SIZE },
  text: { flex: 1, gap: 2 },
  wrappingRow: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  wrappingText: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
