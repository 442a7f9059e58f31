import { matchesCode } from '@/data/patrolRuns';
import type { PatrolRun, PatrolView } from '@/data/services/patrols';

import { createCheckIn } from '../../factories/patrols';
import { requireRecord, type Handlers } from '../routes';

const VIEW_PREDICATES: Record<PatrolView, (run: PatrolRun) => boolean> = {
  active: ({ status }) => status === 'in_progress',
  flagged: ({ flaggedCount }) => flaggedCount > 0,
  missed: ({ status }) => status === 'missed',
  recent: ({ status }) => status === 'completed' || status === 'missed',
  upcoming: ({ status }) => status === 'scheduled',
};

export function createPatrolRecords() {
  return { patrolRuns: [] as PatrolRun[] };
}

function updateRun(run: PatrolRun, changes: Partial<PatrolRun>): PatrolRun {
  return Object.assign(run, changes, { version: run.version + 1 });
}

export const patrolHandlers: Handlers = {
  'GET /patrol-runs': ({ query }, { patrolRuns }) => ({
    nextCursor: null,
    results: patrolRuns.filter(VIEW_PREDICATES[query.view as PatrolView]),
  }),
  'GET /patrol-runs/current': (_, { patrolRuns }) => ({
    results: patrolRuns.filter((run) => run.allowedActions.length > 0),
  }),
  'GET /patrol-runs/{id}': ({ params }, { patrolRuns }) =>
    requireRecord(patrolRuns, params.id),
  'POST /patrol-runs/{id}/check-ins': ({ body, params }, { patrolRuns }) => {
    const run = requireRecord(patrolRuns, params.id);
    const checkIn = createCheckIn({ at: body.at, isTyped: body.isTyped });
    const checkpoints = run.checkpoints.map((checkpoint) =>
      matchesCode(checkpoint, body.code)
        ? { ...checkpoint, checkIn }
        : checkpoint,
    );
    const checkedInCount = checkpoints.filter((item) => item.checkIn).length;
    return updateRun(run, { checkedInCount, checkpoints });
  },
  'POST /patrol-runs/{id}/finish': ({ body, params }, { patrolRuns }) =>
    updateRun(requireRecord(patrolRuns, params.id), {
      allowedActions: [],
      endedAt: body.at,
      finishNote: body.note ?? '',
      status: 'completed',
    }),
  'POST /patrol-runs/{id}/start': ({ body, params }, { patrolRuns }) =>
    updateRun(requireRecord(patrolRuns, params.id), {
      allowedActions: ['check_in', 'finish'],
      startedAt: body.at,
      status: 'in_progress',
    }),
};
