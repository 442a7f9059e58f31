import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SafetyLayer } from '@/components/organisms/alerts/SafetyLayer';
import { SiteBanners } from '@/components/organisms/SiteBanners';
import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { ScreenChromeContext } from '@/components/ScreenChromeContext';
import { useUser } from '@/hooks/account/useUser';
import { useCovertDuress } from '@/hooks/alerts/useCovertDuress';
import { TAB_NAMES } from '@/hooks/navigation/destinations';

import { MainNavigator } from './MainNavigator';
import { getAllowedRouteNames, getRouteComponent } from './routes';
import { renderScreenLayout, ScreenBoundary } from './ScreenBoundary';
import type { RootParams } from './types';

const Stack = createNativeStackNavigator<RootParams>();

export function SignedInNavigator({
  isTabRoute,
}: {
  isTabRoute: boolean;
}): ReactElement {
  const user = useUser();
  const onTitlePress = useCovertDuress();
  const tabNames: string[] = TAB_NAMES[user.role];
  const stackNames = getAllowedRouteNames(user).filter(
    (name) => !tabNames.includes(name),
  );
  return (
    <ScreenChromeContext value={{ banner: <SiteBanners />, onTitlePress }}>
      <OverlayProvider topLayer={<SafetyLayer isTabRoute={isTabRoute} />}>
        <ScreenBoundary>
          <Stack.Navigator
            screenLayout={renderScreenLayout}
            screenOptions={{ headerShown: false }}
          >
            {!user.mustChangePassword && (
              <Stack.Screen component={MainNavigator} name="Main" />
            )}
            {stackNames.map((name) => (
              <Stack.Screen
                component={getRouteComponent(name)}
                key={name}
                name={name}
              />
            ))}
          </Stack.Navigator>
        </ScreenBoundary>
      </OverlayProvider>
    </ScreenChromeContext>
  );
}
