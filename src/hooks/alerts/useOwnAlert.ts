import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppSelector } from '@/hooks/app/useStore';
import { MARK_SAFE_KIND, RAISE_KIND } from '@/runtime/alertRaising';
import { selectQueuedItems, type QueuedItem } from '@/store/slices/outbox';
import {
  selectMarkedSafeIds,
  selectRaisedAlerts,
} from '@/store/slices/raisedAlerts';

import { useAlertRecord, type AlertRecord } from './useAlertRecord';

export interface OwnAlert extends AlertRecord {
  isClosed: boolean;
  /** False while an alert from another phone, or an old one, is still loading. */
  isKnown: boolean;
  isMarkedSafe: boolean;
  markSafe(): Promise<void>;
  retryNow(): void;
  unsentMarkSafe: QueuedItem | undefined;
  unsentRaise: QueuedItem | undefined;
}

/** The user's own panic: what the outbox holds, then what the server reports. */
export function useOwnAlert(alertId: string): OwnAlert {
  const { alerts, queue } = useRuntime();
  const confirm = useConfirm();
  const items = useAppSelector(selectQueuedItems).filter(
    ({ groupId }) => groupId === alertId,
  );
  const unsentRaise = items.find(({ kind }) => kind === RAISE_KIND);
  const record = useAlertRecord(alertId, unsentRaise === undefined);
  const isRaisedHere = useAppSelector(selectRaisedAlerts).some(
    ({ id }) => id === alertId,
  );
  const status = record.alert?.status;
  const isMarkedSafe =
    useAppSelector(selectMarkedSafeIds).includes(alertId) || status === 'safe';

  return {
    ...record,
    isClosed: isMarkedSafe || status === 'resolved',
    isKnown: isRaisedHere || record.alert !== undefined,
    isMarkedSafe,
    async markSafe() {
      const isConfirmed = await confirm({
        cancelLabel: 'Not yet',
        confirmLabel: "Yes, I'm safe",
        icon: ShieldCheck,
        message: 'Responders will be told that you no longer need help.',
        title: 'Are you safe?',
        tone: 'success',
      });
      if (isConfirmed) {
        alerts.markSafe(alertId, 'panic');
      }
    },
    retryNow: () => queue.retryGroup(alertId),
    unsentMarkSafe: items.find(({ kind }) => kind === MARK_SAFE_KIND),
    unsentRaise,
  };
}
