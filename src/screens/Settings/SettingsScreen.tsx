import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import KeyRound from 'lucide-react-native/icons/key-round';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import type { ThemePreference } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Badge } from '@/components/atoms/Badge';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { ListRow } from '@/components/molecules/ListRow';
import type { Option } from '@/components/molecules/option';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { UserRow } from '@/components/molecules/UserRow';
import { Screen } from '@/components/templates/Screen';
import { useUser } from '@/hooks/account/useUser';
import { useDevice } from '@/hooks/app/useRuntime';
import { useAppDispatch, useAppSelector } from '@/hooks/app/useStore';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useReadiness } from '@/hooks/settings/useReadiness';
import {
  selectThemePreference,
  setThemePreference,
} from '@/store/slices/preferences';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { icon: Moon, label: 'Dark', value: 'dark' },
  { icon: Sun, label: 'Light', value: 'light' },
  { icon: Smartphone, label: 'System', value: 'system' },
];

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const { appVersion } = useDevice().config;
  const themePreference = useAppSelector(selectThemePreference);
  const { failingCount } = useReadiness();

  return (
    <Screen title="Settings">
      <RowGroup>
        <UserRow subtitle={user.email} user={user} />
        {user.hasPassword && (
          <ListRow
            icon={KeyRound}
            onPress={() => navigation.navigate('ChangePassword')}
            title="Change password"
          />
        )}
      </RowGroup>

      <SectionLabel label="Appearance" />
      <SegmentedControl
        label="Theme"
        onChange={(theme) => dispatch(setThemePreference(theme))}
        options={THEME_OPTIONS}
        value={themePreference}
      />

      <SectionLabel label="Alerts" />
      <RowGroup>
        <ListRow
          accessibilityLabel={
            failingCount > 0
              ? `Alert readiness, ${failingCount} to fix`
              : undefined
          }
          icon={ShieldCheck}
          onPress={() => navigation.navigate('Readiness')}
          subtitle="Check that alerts reach you"
          title="Alert readiness"
          badge={
            failingCount > 0 ? (
              <Badge label={`${failingCount} to fix`} tone="warning" />
            ) : undefined
          }
        />
        <ListRow
          icon={GraduationCap}
          onPress={() => navigation.navigate('Guide')}
          subtitle="Try it without sending anything"
          title="Practice guide"
        />
        <ListRow
          icon={CloudUpload}
          onPress={() => navigation.navigate('Outbox')}
          subtitle="See what is waiting to send"
          title="Outbox"
        />
      </RowGroup>

      <AppText color="textSecondary" isCentered variant="metadata">
        Watchpost {appVersion}
      </AppText>
    </Screen>
  );
}
