import type { Schemas } from '@/data/types';

import { createAlert } from '../../factories/alerts';
import { requireRecord, type Handlers } from '../routes';

type AlertDetail = Schemas['AlertDetail'];

export function createAlertRecords() {
  return {
    /** The alerts that the user can read. */
    alerts: [] as AlertDetail[],
    /** The user's notification sequence for each alert they received, by alert id. */
    alertSequences: {} as Record<string, number>,
    emergency: null as Schemas['Emergency'] | null,
    notices: [] as Schemas['Notice'][],
  };
}

function updateAlert(
  alert: AlertDetail,
  changes: Partial<AlertDetail>,
): AlertDetail {
  return Object.assign(alert, changes, { version: alert.version + 1 });
}

export const alertHandlers: Handlers = {
  'GET /alerts': ({ query }, { alerts }) => ({
    nextCursor: null,
    results: alerts.filter(
      ({ isActive }) => isActive === (query.state === 'active'),
    ),
  }),
  'GET /alerts/live': (
    _,
    { alerts, alertSequences, emergency, me, notices },
  ) => ({
    alerts: alerts
      .filter(({ isActive }) => isActive)
      .map((alert) => ({
        alert,
        reason: alert.id in alertSequences ? 'raised' : null,
        sequence: alertSequences[alert.id] ?? null,
      })),
    emergency,
    notices,
    siteId: me.currentSiteId,
  }),
  'GET /alerts/{id}': ({ params }, { alerts }) =>
    requireRecord(alerts, params.id),
  'POST /alerts': ({ body: { id, type } }, { alerts, me }) => {
    // The raiser of a duress can never read it, so only a panic is stored.
    if (type === 'panic' && !alerts.some((alert) => alert.id === id)) {
      alerts.unshift(
        createAlert({
          allowedActions: ['mark_safe'],
          id,
          raisedBy: me.id,
          raiserName: me.name,
        }),
      );
    }
    return { id, receivedAt: new Date().toISOString(), status: 'open' };
  },
  'POST /alerts/{id}/acknowledge': ({ params }, { alerts, me }) =>
    updateAlert(requireRecord(alerts, params.id), {
      acks: [
        { at: new Date().toISOString(), userId: me.id, userName: me.name },
      ],
      allowedActions: [],
      isAwaitingResponse: false,
      status: 'acknowledged',
    }),
  'POST /alerts/{id}/escalate': ({ body, params }, { alerts }) =>
    updateAlert(requireRecord(alerts, params.id), {
      ...body,
      isAwaitingResponse: false,
      status: 'escalated',
    }),
  'POST /alerts/{id}/location': () => undefined,
  'POST /alerts/{id}/mark-safe': ({ params }, { alerts }) => {
    const alert = alerts.find(({ id }) => id === params.id);
    if (alert) {
      updateAlert(alert, {
        allowedActions: [],
        isActive: false,
        isAwaitingResponse: false,
        status: 'safe',
      });
    }
  },
  'POST /alerts/{id}/request-escalation': ({ params }, { alerts }) =>
    updateAlert(requireRecord(alerts, params.id), {}),
  'POST /alerts/{id}/resolve': ({ body, params }, { alerts }) =>
    updateAlert(requireRecord(alerts, params.id), {
      allowedActions: [],
      isActive: false,
      isAwaitingResponse: false,
      outcome: body.outcome,
      status: 'resolved',
    }),
  'POST /deliveries/confirm': () => undefined,
  'POST /deliveries/test': () => undefined,
};
