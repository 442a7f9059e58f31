import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
  type Tone,
} from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';

interface BannerProps {
  /** Shown in place of the chevron of a pressable banner. */
  actionLabel?: string;
  icon: LucideIcon;
  isFilled?: boolean;
  message: string;
  onPress?: () => void;
  title?: string;
  tone?: Tone;
}

export function Banner({
  actionLabel,
  icon,
  isFilled,
  message,
  onPress,
  title,
  tone = 'warning',
}: BannerProps): ReactElement {
  const { fill, tint } = useTheme().tones[tone];
  const foreground = isFilled ? { color: 'onFill' as const } : { tone };
  const bannerStyle = [
    styles.banner,
    { backgroundColor: isFilled ? fill : tint },
  ];
  const content = (
    <>
      <Icon icon={icon} size={18} {...foreground} />
      <View style={styles.body}>
        <View style={styles.text}>
          {title !== undefined && (
            <AppText variant="rowTitle" {...foreground}>
              {title}
            </AppText>
          )}
          <AppText variant="label" {...foreground}>
            {message}
          </AppText>
        </View>
        {onPress && actionLabel !== undefined && (
          <AppText style={styles.action} variant="label" {...foreground}>
            {actionLabel}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-live="polite" style={bannerStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={[title, message, actionLabel].filter(Boolean).join(' ')}
      onPress={onPress}
      style={[bannerStyle, styles.target]}
    >
      {content}
      {actionLabel === undefined && (
        <Icon icon={ChevronRight} size={18} {...foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { textDecorationLine: 'underline' },
  banner: {
    alignItems: 'center',
    borderRadius: radii.input,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  body: {
    alignItems: 'center',
    columnGap: spacing.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
  },
  target: { minHeight: TOUCH_TARGET_SIZE },
  // The action moves below the text when it needs more than the remaining width.
  text: { flexBasis: '60%', flexGrow: 1 },
});
