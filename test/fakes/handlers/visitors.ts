import type { VisitorDetail, VisitorStatus } from '@/data/services/visitors';

import { ALLOWED_ACTIONS, createVisitor } from '../../factories/visitors';
import { requireRecord, type Handlers } from '../routes';

const VIEWS: Record<VisitorStatus, string> = {
  approved: 'approved',
  checked_in: 'on_site',
  checked_out: 'history',
  pending: 'pending',
  rejected: 'history',
};

export function createVisitorRecords() {
  return { visitors: [] as VisitorDetail[] };
}

function createStatusHandler(status: VisitorStatus) {
  return (
    { params }: { params: Record<string, string> },
    { visitors }: { visitors: VisitorDetail[] },
  ) =>
    Object.assign(requireRecord(visitors, params.id), {
      allowedActions: ALLOWED_ACTIONS[status],
      status,
    });
}

function addVisitor(
  visitors: VisitorDetail[],
  overrides: Partial<VisitorDetail>,
): VisitorDetail {
  const visitor = createVisitor(overrides);
  visitors.push(visitor);
  return visitor;
}

export const visitorHandlers: Handlers = {
  'GET /visitors': ({ query }, { visitors }) => ({
    nextCursor: null,
    results: visitors.filter(
      ({ name, siteId, status }) =>
        siteId === query.siteId &&
        ['all', VIEWS[status]].includes(query.view as string) &&
        name.includes((query.search as string | undefined) ?? ''),
    ),
  }),
  'GET /visitors/{id}': ({ params }, { visitors }) =>
    requireRecord(visitors, params.id),
  'GET /visitors/counts': (_, { visitors }) => {
    const filterByStatus = (status: VisitorStatus) =>
      visitors.filter((visitor) => visitor.status === status);
    return {
      approvedCount: filterByStatus('approved').length,
      firstApprovedAt: filterByStatus('approved')[0]?.expectedAt ?? null,
      firstPendingAt: filterByStatus('pending')[0]?.expectedAt ?? null,
      onSiteCount: filterByStatus('checked_in').length,
      pendingCount: filterByStatus('pending').length,
    };
  },
  'GET /visitors/mine': (_, { visitors }) => ({
    nextCursor: null,
    results: visitors,
  }),
  'POST /visitors': ({ body }, { visitors }) => addVisitor(visitors, body),
  'POST /visitors/{id}/approve': createStatusHandler('approved'),
  'POST /visitors/{id}/check-in': createStatusHandler('checked_in'),
  'POST /visitors/{id}/check-out': createStatusHandler('checked_out'),
  'POST /visitors/{id}/reject': createStatusHandler('rejected'),
  'POST /visitors/walk-ins': ({ body }, { visitors }) =>
    addVisitor(visitors, { ...body, isWalkIn: true, status: 'checked_in' }),
};
