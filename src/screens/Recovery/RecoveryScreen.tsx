import { NavigationContext } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useContext, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { ActionRow } from '@/components/molecules/ActionRow';
import { Hero } from '@/components/molecules/Hero';
import { useScreenInsets } from '@/components/templates/useScreenInsets';

/** Replaces a screen that failed to render. It also renders outside any route. */
export function RecoveryScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { bottomInset } = useScreenInsets(true);
  const navigation = useContext(NavigationContext);
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingBottom: bottomInset,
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
        {navigation?.canGoBack() && (
          <Button
            label="Go back"
            onPress={() => navigation.goBack()}
            variant="outline"
          />
        )}
        <Button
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
