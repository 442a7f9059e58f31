import type { IncidentDetail } from '@/data/services/incidents';
import type { Schemas } from '@/data/types';

import type { FakeRecords } from '.';
import { createIncident, createWitness } from '../../factories/incidents';
import { requireRecord, type FakeRequest, type Handlers } from '../routes';

export function createIncidentRecords() {
  return {
    incidentAssignees: [] as Schemas['IncidentAssignee'][],
    incidents: [] as IncidentDetail[],
  };
}

function createStatusHandler(status: IncidentDetail['status']) {
  return (
    { params }: Pick<FakeRequest, 'params'>,
    { incidents }: FakeRecords,
  ): IncidentDetail =>
    Object.assign(requireRecord(incidents, params.id), { status });
}

export const incidentHandlers: Handlers = {
  'GET /incidents': ({ query }, { incidents, me }) => ({
    nextCursor: null,
    results: incidents.filter(
      ({ assigneeId, reporterId }) =>
        query.scope === 'all' ||
        (query.scope === 'mine' ? reporterId : assigneeId) === me.id,
    ),
  }),
  'GET /incidents/{id}': ({ params }, { incidents }) =>
    requireRecord(incidents, params.id),
  'GET /incidents/{id}/assignees': (_, { incidentAssignees }) => ({
    results: incidentAssignees,
  }),
  'POST /incidents': ({ body }, { incidents, me }) => {
    if (!incidents.some(({ id }) => id === body.id)) {
      incidents.unshift(
        createIncident({
          ...body,
          reporterId: me.id,
          reporterName: me.name,
          witnesses: (body.witnesses ?? []).map(createWitness),
        }),
      );
    }
    return requireRecord(incidents, body.id);
  },
  'POST /incidents/{id}/assign': ({ body, params }, records) =>
    Object.assign(requireRecord(records.incidents, params.id), {
      ...body,
      assigneeName: requireRecord(records.incidentAssignees, body.assigneeId)
        .name,
      status: 'assigned',
    }),
  'POST /incidents/{id}/close': createStatusHandler('closed'),
  'POST /incidents/{id}/escalate': createStatusHandler('escalated'),
  'POST /incidents/{id}/investigate': createStatusHandler('investigating'),
  'POST /incidents/{id}/notes': ({ body, params }, { incidents, me }) => {
    const incident = requireRecord(incidents, params.id);
    const at = new Date().toISOString();
    incident.notes.push({ ...body, at, authorId: me.id, authorName: me.name });
    return incident;
  },
  'POST /incidents/{id}/witnesses': ({ body, params }, { incidents }) => {
    const incident = requireRecord(incidents, params.id);
    incident.witnesses.push(createWitness(body));
    return incident;
  },
  'POST /incidents/{id}/witnesses/{witness_id}/confirm': (
    { params },
    { incidents, me },
  ) => {
    const incident = requireRecord(incidents, params.id);
    Object.assign(requireRecord(incident.witnesses, params.witness_id), {
      confirmed: true,
      confirmedByName: me.name,
    });
    return incident;
  },
};
