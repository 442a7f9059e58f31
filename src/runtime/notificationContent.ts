import { describeResponse, INSTRUCTIONS } from '@/data/labels/alerts';
import type { Alert, Emergency } from '@/data/services/alerts';
import type { Notice } from '@/data/services/deliveries';
import type { Schemas } from '@/data/types';
import type { LocalNotification } from '@/device/notifier';

export const ALERT_TOPIC = 'alert';
const EMERGENCY_TOPIC = 'emergency';

export function buildAlertNotification(
  alert: Alert,
  reason: Schemas['DeliveryReason'],
): LocalNotification {
  const common = {
    canAcknowledge: true,
    id: alert.id,
    target: { subjectId: alert.id, topic: ALERT_TOPIC },
  };
  // iOS shows the text on the lock screen, where an attacker could read it.
  if (alert.type === 'duress') {
    return {
      ...common,
      body: 'Open Watchpost when you can do so privately.',
      canAcknowledge: false,
      kind: 'duress',
      title: 'New update',
    };
  }
  const isEscalationRequest = reason === 'escalation_requested';
  const summary = isEscalationRequest
    ? 'An officer is asking you to escalate'
    : describeResponse(alert);
  return {
    ...common,
    body: alert.siteName ? `${alert.siteName} · ${summary}` : summary,
    kind: alert.isAwaitingResponse || isEscalationRequest ? 'panic' : 'general',
    title: `Panic: ${alert.raiserName}`,
  };
}

export function buildEmergencyNotification(
  emergency: Emergency,
): LocalNotification {
  const { detail, title } = INSTRUCTIONS[emergency.instruction];
  return {
    body: detail,
    canAcknowledge: false,
    id: emergency.id,
    kind: 'emergency',
    target: { subjectId: emergency.id, topic: EMERGENCY_TOPIC },
    title: `${title}: ${emergency.siteName}`,
  };
}

export function buildAllClearNotification(
  emergency: Emergency,
): LocalNotification {
  return {
    ...buildEmergencyNotification(emergency),
    body: 'The emergency is over.',
    id: `${emergency.id}.allClear`,
    kind: 'general',
    title: `All clear: ${emergency.siteName}`,
  };
}

export function buildNoticeNotification(notice: Notice): LocalNotification {
  const { body, subjectId, title, topic } = notice;
  return {
    body,
    canAcknowledge: false,
    id: subjectId,
    kind: 'general',
    target: { subjectId, topic },
    title,
  };
}
