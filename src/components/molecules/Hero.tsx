import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { HaloIcon } from '@/components/atoms/HaloIcon';
import { IconCircle } from '@/components/atoms/IconCircle';
import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';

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
  const isCompact = useIsCompactHeight();
  return (
    <View style={styles.hero}>
      {isCompact ? (
        <IconCircle icon={haloProps.icon} size={48} tone={haloProps.tone} />
      ) : (
        <HaloIcon {...haloProps} />
      )}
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
  hero: { alignItems: 'center', gap: 14, paddingBottom: 10, paddingTop: 6 },
  text: { alignSelf: 'stretch', gap: spacing.xs + 2 },
});
