import {
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { fonts, useTheme, type Theme } from '@/assets/theme';
import type { Me } from '@/data/services/accounts';
import { UserContext } from '@/hooks/account/useUser';
import { useDevice } from '@/hooks/app/useRuntime';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectIsSessionLoaded, selectUser } from '@/store/slices/session';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    colors: {
      background: colors.background,
      border: colors.border,
      card: colors.surface,
      notification: colors.danger,
      primary: colors.accent,
      text: colors.text,
    },
    dark: isDark,
    fonts: {
      bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      regular: { fontFamily: fonts.medium, fontWeight: 'normal' },
    },
  };
}

function AccountNavigation({ user }: { user: Me | null }): ReactElement {
  const theme = useTheme();
  const { lifecycle } = useDevice();
  const [isTabRoute, setIsTabRoute] = useState(!user?.mustChangePassword);
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      onReady={() => lifecycle.hideSplash()}
      onStateChange={(state) =>
        setIsTabRoute(state?.routes[state.index]?.name === 'Main')
      }
      theme={createNavigationTheme(theme)}
    >
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {user ? (
        <UserContext value={user}>
          <SignedInNavigator isTabRoute={isTabRoute} />
        </UserContext>
      ) : (
        <SignedOutNavigator />
      )}
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactElement | null {
  const isSessionLoaded = useAppSelector(selectIsSessionLoaded);
  const user = useAppSelector(selectUser);
  // The key discards every screen's state when the account or its access changes.
  const key = `${user?.id}/${user?.role}/${user?.mustChangePassword}`;
  return isSessionLoaded ? <AccountNavigation key={key} user={user} /> : null;
}
