import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { HaloIcon } from '@/components/atoms/HaloIcon';

interface HeroProps extends ComponentProps<typeof HaloIcon> {
  message: string;
  title: string;
}

/** The halo, headline and sentence that open a status screen. */
export function Hero({
  message,
  title,
  ...haloProps
}: HeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <HaloIcon {...haloProps} />
      <View aria-live="polite" style={styles.text}>
        <AppText isCentered role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 14, paddingBottom: 10, paddingTop: 6 },
  text: { gap: spacing.xs + 2 },
});
