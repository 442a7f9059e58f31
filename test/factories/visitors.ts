import { v4 as createUuid } from 'uuid';

import type {
  VisitorAction,
  VisitorDetail,
  VisitorStatus,
} from '@/data/services/visitors';

import { SITE_ID, SITE_NAME } from './sites';

export const ALLOWED_ACTIONS: Record<VisitorStatus, VisitorAction[]> = {
  approved: ['check_in'],
  checked_in: ['check_out'],
  checked_out: [],
  pending: ['approve', 'reject'],
  rejected: [],
};

/** A visitor as an officer receives it, expected now. */
export function createVisitor(
  overrides: Partial<VisitorDetail> = {},
): VisitorDetail {
  const now = new Date().toISOString();
  return {
    actedAt: now,
    actedBy: 'user-2',
    actedByName: 'Ngozi Eze',
    allowedActions: ALLOWED_ACTIONS[overrides.status ?? 'pending'],
    expectedAt: now,
    host: 'Ngozi Eze',
    id: createUuid(),
    isNoShow: false,
    isWalkIn: false,
    name: 'Bola Ajayi',
    phone: '',
    purpose: 'Audit',
    rejectReason: null,
    siteId: SITE_ID,
    siteName: SITE_NAME,
    status: 'pending',
    timeline: [{ actorName: 'Ngozi Eze', at: now, status: 'pending' }],
    ...overrides,
  };
}
