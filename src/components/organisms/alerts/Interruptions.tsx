import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/app/useStore';
import {
  selectEmergency,
  selectIsEmergencyNoticeOpen,
} from '@/store/slices/emergency';
import {
  selectIncomingDeliveries,
  selectLiveAlertsById,
} from '@/store/slices/liveAlerts';

import { EmergencyNotice } from './EmergencyNotice';
import { IncomingAlert } from './IncomingAlert';

/** Shows the site's emergency notice, then each incoming alert in turn. */
export function Interruptions(): ReactElement | null {
  const emergency = useAppSelector(selectEmergency);
  const isNoticeOpen = useAppSelector(selectIsEmergencyNoticeOpen);
  const [delivery, ...waitingDeliveries] = useAppSelector(
    selectIncomingDeliveries,
  );
  const alert = useAppSelector(
    (state) => delivery && selectLiveAlertsById(state)[delivery.alertId],
  );
  if (emergency && isNoticeOpen) {
    return <EmergencyNotice emergency={emergency} />;
  }
  return alert ? (
    <IncomingAlert
      alert={alert}
      isEscalationRequest={
        delivery?.reason === 'escalation_requested' &&
        alert.status !== 'escalated'
      }
      key={alert.id}
      waitingCount={waitingDeliveries.length}
    />
  ) : null;
}
