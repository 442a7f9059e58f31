import { createSelector } from '@reduxjs/toolkit';

import type { IncidentDetail, IncidentReport } from '@/data/services/incidents';
import { selectSites } from '@/store/selectors';
import {
  createQueuedItemsSelector,
  type QueuedItem,
} from '@/store/slices/outbox';
import { selectUser } from '@/store/slices/session';

export const FILE_INCIDENT_KIND = 'incident.file';

/** A report that is still in the outbox, in the shape of the incident that it will become. */
export interface QueuedIncident extends IncidentDetail {
  outboxItem: QueuedItem<IncidentReport>;
}

function buildQueuedIncident(
  outboxItem: QueuedItem<IncidentReport>,
  reporterName: string,
  siteName: string,
): QueuedIncident {
  const { alertId = null, witnesses = [], ...report } = outboxItem.request.data;
  const createdAt = new Date(outboxItem.enqueuedAt).toISOString();
  return {
    ...report,
    alertId,
    // Uploads wait in their own queue until the report has been accepted.
    allowedActions: ['add_media'],
    assigneeId: null,
    assigneeName: null,
    closedAt: null,
    createdAt,
    excerpt: report.description,
    hiddenFromName: null,
    media: [],
    mediaCount: 0,
    notes: [],
    outboxItem,
    receivedAt: createdAt,
    reporterId: outboxItem.userId,
    reporterName,
    siteName,
    status: 'open',
    timeline: [
      {
        actorName: reporterName,
        assigneeName: null,
        at: createdAt,
        id: report.id,
        kind: 'reported',
      },
    ],
    witnesses: witnesses.map(({ contact = '', ...witness }) => ({
      ...witness,
      confirmed: false,
      confirmedAt: null,
      confirmedBy: null,
      confirmedByName: null,
      contact,
    })),
  };
}

/** Newest first. */
export const selectQueuedIncidents = createSelector(
  createQueuedItemsSelector<IncidentReport>(FILE_INCIDENT_KIND),
  selectUser,
  selectSites,
  (items, user, sites): QueuedIncident[] =>
    items
      .map((item) => {
        const site = sites.find(({ id }) => id === item.request.data.siteId);
        return buildQueuedIncident(item, user?.name ?? '', site?.name ?? '');
      })
      .reverse(),
);
