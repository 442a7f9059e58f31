import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ThemeProvider } from '@/assets/theme';
import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { AppRuntimeContext } from '@/hooks/app/useRuntime';
import type { Runtime } from '@/runtime/createRuntime';

import type { FakeDevice } from '../../dev/device/createFakeDevice';
import { flushUpdates } from './clock';

type Routes = { Cover: undefined; Subject: undefined };

const Stack = createNativeStackNavigator<Routes>();

/** Renders a component that needs only the device. `coverScreen` takes its focus. */
export async function renderOnScreen(
  element: ReactElement,
  device: FakeDevice,
) {
  const navigation = createNavigationContainerRef<Routes>();
  render(
    <AppRuntimeContext value={{ device } as unknown as Runtime}>
      <ThemeProvider preference="dark">
        <NavigationContainer ref={navigation}>
          <OverlayProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Subject">{() => element}</Stack.Screen>
              <Stack.Screen name="Cover">{() => null}</Stack.Screen>
            </Stack.Navigator>
          </OverlayProvider>
        </NavigationContainer>
      </ThemeProvider>
    </AppRuntimeContext>,
  );
  await flushUpdates();
  return {
    coverScreen: () => flushUpdates(() => navigation.navigate('Cover')),
  };
}
