import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { ActionRow } from '@/components/molecules/ActionRow';
import { Hero } from '@/components/molecules/Hero';

/** Replaces a screen that failed to render. It depends on neither the store nor the navigator. */
export function RecoveryScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingBottom: insets.bottom,
          paddingTop: insets.top,
        },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Hero
          icon={LifeBuoy}
          message="This screen stopped working. The SOS button still works, and anything waiting to send is kept."
          title="Something went wrong"
          tone="warning"
        />
      </ScrollView>
      <ActionRow>
        <Button
          icon={RotateCw}
          label="Try again"
          onPress={() => {
            onRetry();
          }}
        />
      </ActionRow>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  screen: { flex: 1, paddingHorizontal: spacing.lg },
});
