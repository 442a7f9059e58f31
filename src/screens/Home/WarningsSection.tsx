import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import { useAppSelector } from '@/hooks/app/useStore';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useReadiness } from '@/hooks/settings/useReadiness';
import { selectConnectionStatus } from '@/store/slices/connection';

export function WarningsSection(): ReactElement {
  const navigation = useAppNavigation();
  const isOffline = useAppSelector(selectConnectionStatus) === 'offline';
  const { checks } = useReadiness();
  const needsSetup = checks?.some(
    ({ id, isPassing }) => id !== 'connection' && !isPassing,
  );
  return (
    <>
      {isOffline && (
        <Banner
          icon={WifiOff}
          message="You're offline. An SOS is saved and sent when the signal returns."
        />
      )}
      {needsSetup && (
        <Banner
          actionLabel="Fix"
          icon={ShieldAlert}
          message="This phone isn't fully set up for alerts."
          onPress={() => navigation.navigate('Readiness')}
        />
      )}
    </>
  );
}
