import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';

interface NoticeHeadingProps {
  category: string;
  subtitle: string;
  title: string;
}

export function NoticeHeading({
  category,
  subtitle,
  title,
}: NoticeHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText isCentered maxFontSizeMultiplier={1.4} style={styles.category}>
        {category}
      </AppText>
      <AppText
        isCentered
        // Any larger, and a long name breaks in the middle on a narrow phone.
        maxFontSizeMultiplier={1}
        role="heading"
        variant="display"
      >
        {title}
      </AppText>
      <AppText isCentered maxFontSizeMultiplier={1.4} variant="input">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  category: { fontFamily: fonts.bold, letterSpacing: 3 },
  heading: { gap: spacing.sm - 2 },
});
