import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useAppSelector } from '@/hooks/app/useStore';
import { useInvestigationsRow } from '@/hooks/incidents/useInvestigationsRow';
import { useOpenDestination } from '@/hooks/navigation/useAppNavigation';
import { useVisitorsRow } from '@/hooks/visitors/useVisitorsRow';
import { selectActivePanicId } from '@/store/selectors';
import { selectConnectionStatus } from '@/store/slices/connection';
import { selectEmergency } from '@/store/slices/emergency';
import { selectActiveAlerts } from '@/store/slices/liveAlerts';
import { selectQueuedItems } from '@/store/slices/outbox';
import { formatCount } from '@/utils/text';

import type { TodayRow } from './types';

function useOutboxRow(): TodayRow | null {
  const openDestination = useOpenDestination();
  const items = useAppSelector(selectQueuedItems);
  const [oldestItem] = items;
  return oldestItem
    ? {
        icon: CloudUpload,
        onPress: () => openDestination('Outbox'),
        subtitle: oldestItem.label,
        title: `${formatCount(items.length, 'item')} not sent yet`,
        tone: 'warning',
      }
    : null;
}

function useNoAlertsRow(): TodayRow | null {
  const openDestination = useOpenDestination();
  // Offline, the phone cannot know that there are none.
  const hasNoAlerts = useAppSelector(
    (state) =>
      selectConnectionStatus(state) !== 'offline' &&
      selectActiveAlerts(state).length === 0 &&
      !selectActivePanicId(state) &&
      !selectEmergency(state),
  );
  return hasNoAlerts
    ? {
        icon: ShieldCheck,
        onPress: () => openDestination('Alerts'),
        subtitle: 'Press SOS if you need help',
        title: 'No open alerts',
        tone: 'success',
      }
    : null;
}

/** Each feature contributes one hook, which returns null when it has nothing to report. */
export function useTodayRows(): TodayRow[] {
  const rows = [
    useOutboxRow(),
    useVisitorsRow(),
    useInvestigationsRow(),
    // Shown last, after everything that needs attention.
    useNoAlertsRow(),
  ];
  return rows.filter((row) => row !== null);
}
