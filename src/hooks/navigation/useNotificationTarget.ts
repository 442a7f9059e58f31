import { useEffect, useEffectEvent } from 'react';

import type { NotificationTarget } from '@/device/notifier';
import { useAppDispatch, useAppSelector } from '@/hooks/app/useStore';
import { ALERT_TOPIC } from '@/runtime/notificationContent';
import { dismissIncomingAlert } from '@/store/slices/liveAlerts';
import {
  selectPendingTarget,
  setPendingTarget,
} from '@/store/slices/notifications';

import { useAppNavigation } from './useAppNavigation';

/** Opens the record of a pressed notification, from a cold start too. */
export function useNotificationTarget(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const target = useAppSelector(selectPendingTarget);

  const openTarget = useEffectEvent(
    ({ subjectId, topic }: NotificationTarget) => {
      switch (topic) {
        case ALERT_TOPIC:
          dispatch(dismissIncomingAlert(subjectId));
          navigation.navigate('AlertDetail', { alertId: subjectId });
          break;
        case 'incident':
          navigation.navigate('IncidentDetail', { incidentId: subjectId });
          break;
        case 'muster':
          navigation.navigate('MusterDetail', { musterId: subjectId });
          break;
        case 'patrol':
          navigation.navigate('PatrolRun', { runId: subjectId });
          break;
        case 'visitor':
          navigation.navigate('VisitorDetail', { visitorId: subjectId });
          break;
        case 'test':
          navigation.navigate('Readiness');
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
