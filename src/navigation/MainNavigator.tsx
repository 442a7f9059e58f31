import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SOS_SLOT_WIDTH, useTheme } from '@/assets/theme';
import { useUser } from '@/hooks/account/useUser';
import { TAB_NAMES } from '@/hooks/navigation/destinations';
import { useFirstRunGuide } from '@/hooks/navigation/useFirstRunGuide';
import { useNotificationTarget } from '@/hooks/navigation/useNotificationTarget';

import { DrawerContent } from './DrawerContent';
import { getRouteComponent } from './routes';
import { renderScreenLayout } from './ScreenBoundary';
import { TabBar } from './TabBar';
import type { DrawerParams, TabParams } from './types';

const Drawer = createDrawerNavigator<DrawerParams>();
const Tabs = createBottomTabNavigator<TabParams>();

const MIN_DRAWER_WIDTH = 272;
const MAX_DRAWER_WIDTH = 340;

function TabNavigator(): ReactElement {
  const { role } = useUser();
  return (
    <Tabs.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES[role].map((name) => (
        <Tabs.Screen
          component={getRouteComponent(name)}
          key={name}
          name={name}
        />
      ))}
    </Tabs.Navigator>
  );
}

export function MainNavigator(): ReactElement {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const width = Math.min(
    Math.max(windowWidth - SOS_SLOT_WIDTH, MIN_DRAWER_WIDTH),
    MAX_DRAWER_WIDTH,
  );
  useFirstRunGuide();
  useNotificationTarget();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        drawerStyle: { backgroundColor: colors.background, width },
        drawerType: 'front',
        headerShown: false,
        overlayAccessibilityLabel: 'Close menu',
        overlayColor: colors.scrim,
      }}
    >
      <Drawer.Screen component={TabNavigator} name="Tabs" />
    </Drawer.Navigator>
  );
}
