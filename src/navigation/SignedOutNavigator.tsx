import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { ScreenChromeContext } from '@/components/ScreenChromeContext';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';

import { renderScreenLayout } from './ScreenBoundary';

const Stack = createNativeStackNavigator<{ SignIn: undefined }>();

export function SignedOutNavigator(): ReactElement {
  return (
    <ScreenChromeContext value={{ hasSosButton: false }}>
      <OverlayProvider>
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen component={SignInScreen} name="SignIn" />
        </Stack.Navigator>
      </OverlayProvider>
    </ScreenChromeContext>
  );
}
