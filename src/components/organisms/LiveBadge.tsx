import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectConnectionStatus } from '@/store/slices/connection';

/** Says whether the screen is receiving changes as they happen. */
export function LiveBadge(): ReactElement {
  const status = useAppSelector(selectConnectionStatus);
  if (status === 'offline') {
    return <Badge icon={WifiOff} label="Offline" tone="warning" />;
  }
  return status === 'connecting' ? (
    <Badge icon={RefreshCw} label="Connecting" tone="neutral" />
  ) : (
    <Badge icon={Radio} label="Live" tone="success" />
  );
}
