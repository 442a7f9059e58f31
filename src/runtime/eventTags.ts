import type { CacheTag } from '@/data/api';
import type { Notice } from '@/data/services/deliveries';
import type { ServerEvent } from '@/sockets/events';

/** The cached queries that each event outdates. The inbox handles alerts. */
export const EVENT_TAGS: Partial<Record<ServerEvent['type'], CacheTag[]>> = {
  'account:update': ['Account', 'Contact', 'Muster', 'Shift', 'Site'],
  'gate:update': ['Gate'],
  'incident:update': ['Incident'],
  'muster:update': ['Muster'],
  'patrol:update': ['Patrol'],
  'shift:update': ['Dashboard'],
  'visitor:update': ['Visitor'],
};

export const NOTICE_TAGS: Record<Notice['topic'], CacheTag[]> = {
  incident: ['Incident'],
  muster: ['Muster'],
  patrol: ['Patrol'],
  test: [],
  visitor: ['Visitor'],
};
