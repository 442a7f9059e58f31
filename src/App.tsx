import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ThemeProvider } from '@/assets/theme';
import { AppRuntimeContext, useDevice } from '@/hooks/app/useRuntime';
import { useAppSelector } from '@/hooks/app/useStore';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Runtime } from '@/runtime/createRuntime';
import { UnreadableSessionScreen } from '@/screens/Startup/UnreadableSessionScreen';
import { selectThemePreference } from '@/store/slices/preferences';
import { selectHasRestoreFailed } from '@/store/slices/session';

function ThemedApp(): ReactElement {
  const { appearance } = useDevice();
  const hasRestoreFailed = useAppSelector(selectHasRestoreFailed);
  const preference = useAppSelector(selectThemePreference);
  useEffect(
    () => appearance.setColorScheme(preference),
    [appearance, preference],
  );
  return (
    <ThemeProvider preference={preference}>
      {hasRestoreFailed ? <UnreadableSessionScreen /> : <RootNavigator />}
    </ThemeProvider>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppRuntimeContext value={runtime}>
            <StoreProvider store={runtime.store}>
              <ThemedApp />
            </StoreProvider>
          </AppRuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
