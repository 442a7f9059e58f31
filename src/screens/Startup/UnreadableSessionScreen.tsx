import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { Hero } from '@/components/molecules/Hero';
import { useRuntime } from '@/hooks/app/useRuntime';

/** Replaces the navigator while the keychain cannot be read. */
export function UnreadableSessionScreen(): ReactElement {
  const { colors, isDark } = useTheme();
  const { device, restoration } = useRuntime();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  useEffect(() => device.lifecycle.hideSplash(), [device]);

  async function retryRestore(): Promise<void> {
    await restoration.restore();
    // A success has unmounted this screen.
    setHasRetryFailed(true);
  }

  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <Hero
          icon={LockKeyhole}
          message="This phone can't read your saved sign-in, so it can't get or raise alerts. Watchpost keeps trying, and anything waiting to send is kept."
          title={
            hasRetryFailed
              ? "Still can't open your account"
              : "Can't open your account"
          }
          tone="warning"
        />
      </ScrollView>
      <View style={styles.actions}>
        <Button label="Try again" onPress={() => void retryRestore()} />
        <Button
          label="Sign in again"
          onPress={() => void restoration.abandon()}
          variant="outline"
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, padding: spacing.lg },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  screen: { flex: 1 },
});
