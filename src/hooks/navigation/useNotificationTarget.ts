import { useEffect, useEffectEvent } from 'react';

import type { NotificationTarget } from '@/device/notifier';
import { useAppDispatch, useAppSelector } from '@/hooks/app/useStore';
import { ALERT_TOPIC } from '@/runtime/notificationContent';
import { dismissIncomingAlert } from '@/store/slices/liveAlerts';
import {
  selectPendingTarget,
  setPendingTarget,
} from '@/store/slices/notifications';

import { usePushScreen } from './usePushScreen';

/** Opens the record of a pressed notification, from a cold start too. */
export function useNotificationTarget(): void {
  const dispatch = useAppDispatch();
  const pushScreen = usePushScreen();
  const target = useAppSelector(selectPendingTarget);

  const openTarget = useEffectEvent(
    ({ subjectId, topic }: NotificationTarget) => {
      switch (topic) {
        case ALERT_TOPIC:
          dispatch(dismissIncomingAlert(subjectId));
          pushScreen('AlertDetail', { alertId: subjectId });
          break;
        case 'incident':
          pushScreen('IncidentDetail', { incidentId: subjectId });
          break;
        case 'muster':
          pushScreen('MusterDetail', { musterId: subjectId });
          break;
        case 'patrol':
          pushScreen('PatrolRun', { runId: subjectId });
          break;
        case 'visitor':
          pushScreen('VisitorDetail', { visitorId: subjectId });
          break;
        case 'test':
          pushScreen('Readiness', undefined);
          break;
      }
    },
  );

  useEffect(() => {
    if (target) {
      dispatch(setPendingTarget(null));
      openTarget(target);
    }
  }, [dispatch, target]);
}
