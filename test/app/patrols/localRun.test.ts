import { buildLocalRun, matchesCode } from '@/data/patrolRuns';
import { PATROL_ITEM_KINDS, type PatrolRun } from '@/data/services/patrols';

import {
  CHECKPOINT_CODES,
  createActivePatrolRun,
  createCheckIn,
  createPatrolRun,
  createRunCheckpoints,
} from '../../factories/patrols';

function createItem(run: PatrolRun, kind: string, data: object = {}) {
  return {
    failureReason: null,
    groupId: run.id,
    kind,
    request: {
      data: { at: run.scheduledAt, ...data },
      method: 'POST' as const,
      url: '',
    },
  };
}

test.each([
  ['AAAAA22222', true],
  [' aaaaa-22222 ', true],
  ['AAAAA – 22222', true],
  ['AAAAA22223', false],
  ['', false],
])('matches the code "%s": %s', (code, expected) => {
  const checkpoints = createRunCheckpoints();
  expect(checkpoints.some((item) => matchesCode(item, code))).toBe(expected);
});

test.each([
  [-16, 'scheduled', []],
  [-15, 'scheduled', ['start']],
  [30, 'scheduled', ['start']],
  [31, 'missed', []],
])('applies the window at %i min', (offsetMin, status, allowedActions) => {
  const run = createPatrolRun();
  const now = Date.parse(run.scheduledAt) + offsetMin * 60_000;
  expect(buildLocalRun(run, [], now)).toMatchObject({ allowedActions, status });
});

test('an unsent start overrides a missed status', () => {
  const run = createPatrolRun({ allowedActions: [], status: 'missed' });
  const items = [createItem(run, PATROL_ITEM_KINDS.start)];
  expect(buildLocalRun(run, items, Date.now()).status).toBe('in_progress');
});

test('counts a check-in once when it is both queued and stored', () => {
  const run = createActivePatrolRun({
    checkpoints: createRunCheckpoints([createCheckIn()]),
  });
  const code = CHECKPOINT_CODES['Main gate'];
  const items = [createItem(run, PATROL_ITEM_KINDS.checkIn, { code })];
  expect(buildLocalRun(run, items, Date.now()).checkedInCount).toBe(1);
});

test("ignores another run's items", () => {
  const items = [createItem(createPatrolRun(), PATROL_ITEM_KINDS.start)];
  const run = buildLocalRun(createPatrolRun(), items, Date.now());
  expect(run.status).toBe('scheduled');
});
