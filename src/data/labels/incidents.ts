import { formatClockTime, formatDate } from '@/utils/time';

import type { Alert, AlertDetail } from '../services/alerts';
import type {
  IncidentCategory,
  IncidentSeverity,
  IncidentStatus,
} from '../services/incidents';
import { OUTCOME_LABELS } from './alerts';

export const CATEGORY_LABELS: Record<IncidentCategory, string> = {
  theft: 'Theft',
  injury: 'Injury',
  trespass: 'Trespass',
  fire: 'Fire',
  vandalism: 'Vandalism',
  other: 'Other',
};

export const SEVERITY_LABELS: Record<IncidentSeverity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};

export const STATUS_LABELS: Record<IncidentStatus, string> = {
  open: 'Open',
  assigned: 'Assigned',
  investigating: 'Investigating',
  escalated: 'Escalated',
  closed: 'Closed',
};

const ALERT_NAMES: Record<Alert['type'], string> = {
  duress: 'Duress alert',
  panic: 'Panic alert',
};

export function getIncidentTitle(category: IncidentCategory): string {
  return category === 'other' ? 'Other incident' : CATEGORY_LABELS[category];
}

/** Names a report outside the Incidents tab, such as in the outbox. */
export function getIncidentLabel(category: IncidentCategory): string {
  return `${category === 'other' ? 'Incident' : CATEGORY_LABELS[category]} report`;
}

/** The opening lines of an incident that is filed from `alert`. */
export function describeSourceAlert(alert: AlertDetail): string {
  const { acks, createdAt, outcome, raiserName, resolutionNote, type } = alert;
  const responderNames = acks.map(({ userName }) => userName).join(', ');
  return [
    `${ALERT_NAMES[type]} raised by ${raiserName} on ${formatDate(createdAt)} at ${formatClockTime(createdAt)}.`,
    responderNames && `Responded: ${responderNames}.`,
    outcome && `Outcome: ${OUTCOME_LABELS[outcome]}.`,
    resolutionNote,
  ]
    .filter(Boolean)
    .join('\n');
}
