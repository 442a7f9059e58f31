import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/assets/theme';
import { Divider } from '@/components/atoms/Divider';
import { Icon } from '@/components/atoms/Icon';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { UserRow } from '@/components/molecules/UserRow';
import { LocationToggle } from '@/components/organisms/shifts/LocationToggle';
import { ShiftToggle } from '@/components/organisms/shifts/ShiftToggle';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUser } from '@/hooks/account/useUser';
import { getDestinations } from '@/hooks/navigation/destinations';
import { useOpenDestination } from '@/hooks/navigation/useAppNavigation';
import { useSyncStatus } from '@/hooks/settings/useSyncStatus';
import { hasShifts } from '@/hooks/shifts/hasShifts';

import { DrawerItem } from './DrawerItem';
import type { DestinationName } from './types';

export function DrawerContent({
  navigation,
  state,
}: DrawerContentComponentProps): ReactElement {
  const user = useUser();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const openDestination = useOpenDestination();
  const syncStatus = useSyncStatus();
  const { pendingAction, signOut } = useSignOut();
  const [tabsRoute] = state.routes;
  const currentName =
    (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Home';

  function selectDestination(name: DestinationName): void {
    navigation.closeDrawer();
    openDestination(name);
  }

  return (
    <View
      aria-hidden={!isOpen}
      style={[styles.drawer, { paddingTop: insets.top }]}
    >
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <View style={styles.user}>
          <UserRow user={user} />
        </View>
        <RowGroup>
          {hasShifts(user.role) && <ShiftToggle />}
          {hasShifts(user.role) && <LocationToggle />}
          <ListRow
            accessibilityLabel={`Sync status: ${syncStatus.label}`}
            leading={
              <Icon icon={syncStatus.icon} size={22} tone={syncStatus.tone} />
            }
            onPress={() => selectDestination('Outbox')}
            subtitle={syncStatus.detail}
            title={syncStatus.label}
          />
        </RowGroup>
        <View style={styles.destinations}>
          {getDestinations(user.role).map(({ icon, label, name }) => (
            <DrawerItem
              icon={icon}
              isCurrent={name === currentName}
              key={name}
              label={label}
              onPress={() => selectDestination(name)}
            />
          ))}
        </View>
        <Divider />
        <View>
          <DrawerItem
            icon={ArrowLeftRight}
            isLoading={pendingAction === 'switchOrganisation'}
            label="Switch organisation"
            onPress={() => void signOut('switchOrganisation')}
          />
          <DrawerItem
            icon={LogOut}
            isLoading={pendingAction === 'signOut'}
            label="Sign out"
            onPress={() => void signOut('signOut')}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  destinations: { flexGrow: 1, paddingTop: spacing.xs },
  drawer: { flex: 1 },
  user: { paddingHorizontal: spacing.xs },
});
