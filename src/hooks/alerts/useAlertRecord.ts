import { useIsFocused } from '@react-navigation/native';

import {
  useGetAlertQuery,
  type Alert,
  type AlertDetail,
} from '@/data/services/alerts';
import { useAppSelector } from '@/hooks/app/useStore';
import { useCachedQuery, type CachedQuery } from '@/hooks/data/useCachedQuery';
import { selectConnectionStatus } from '@/store/slices/connection';
import { selectLiveAlertsById } from '@/store/slices/liveAlerts';

export interface AlertRecord {
  /** The newest version known. A pushed alert shows before its detail loads. */
  alert: Alert | undefined;
  detail: AlertDetail | undefined;
  state: CachedQuery<AlertDetail>['state'];
}

/** Distances change without an event. */
const CONNECTED_POLL_INTERVAL_MS = 20_000;
const DISCONNECTED_POLL_INTERVAL_MS = 3_000;

export function useAlertRecord(alertId: string, isSent = true): AlertRecord {
  const isFocused = useIsFocused();
  const isConnected = useAppSelector(selectConnectionStatus) === 'connected';
  const liveAlert = useAppSelector(
    (state) => selectLiveAlertsById(state)[alertId],
  );
  const pollIntervalMs = isConnected
    ? CONNECTED_POLL_INTERVAL_MS
    : DISCONNECTED_POLL_INTERVAL_MS;
  const { data: detail, state } = useCachedQuery(
    useGetAlertQuery(alertId, {
      pollingInterval: isFocused ? pollIntervalMs : 0,
      skip: !isSent,
    }),
  );
  const isLiveNewer = (liveAlert?.version ?? -1) > (detail?.version ?? -1);
  return { alert: isLiveNewer ? liveAlert : detail, detail, state };
}
