import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Tone } from '@/assets/theme';
import { useAppSelector } from '@/hooks/app/useStore';
import {
  selectConnectionStatus,
  type ConnectionStatus,
} from '@/store/slices/connection';
import { selectUnsentItems } from '@/store/unsentItems';

interface SyncStatus {
  detail: string;
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

export const CONNECTION_STATUSES: Record<ConnectionStatus, SyncStatus> = {
  connected: {
    detail: 'Live updates are on',
    icon: Wifi,
    label: 'Connected',
    tone: 'success',
  },
  connecting: {
    detail: 'Updates may be a little late',
    icon: RefreshCw,
    label: 'Connecting',
    tone: 'neutral',
  },
  offline: {
    detail: "Alerts can't reach this phone",
    icon: WifiOff,
    label: 'Offline',
    tone: 'warning',
  },
};

/** The most pressing fact about the connection, the outbox and the uploads. */
export function useSyncStatus(): SyncStatus {
  const connectionStatus = useAppSelector(selectConnectionStatus);
  const items = useAppSelector(selectUnsentItems);
  const failedCount = items.filter(
    (item) => item.failureReason !== null,
  ).length;
  const pendingCount = items.length - failedCount;
  const connection = CONNECTION_STATUSES[connectionStatus];

  if (connectionStatus === 'offline') {
    return items.length === 0
      ? connection
      : {
          ...connection,
          detail: `${items.length} not sent yet`,
          label: `Offline · ${items.length}`,
        };
  }
  if (failedCount > 0) {
    return {
      detail: 'Open to see why',
      icon: CircleAlert,
      label: `${failedCount} failed`,
      tone: 'danger',
    };
  }
  if (pendingCount > 0) {
    return {
      detail: 'Saved on this phone',
      icon: CloudUpload,
      label: `${pendingCount} to send`,
      tone: 'warning',
    };
  }
  return connection;
}
