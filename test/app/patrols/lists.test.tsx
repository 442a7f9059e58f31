import { screen } from '@testing-library/react-native';

import type { PatrolRun } from '@/data/services/patrols';

import { createUser } from '../../factories/accounts';
import { createAlert } from '../../factories/alerts';
import {
  createActivePatrolRun,
  createCheckIn,
  createPatrolRun,
  createRunCheckpoints,
  createRunTimes,
} from '../../factories/patrols';
import { advanceTime } from '../../support/clock';
import { pressControl, renderApp } from '../../support/renderApp';

const DAY_MIN = 24 * 60;

function renderOfficer(...patrolRuns: PatrolRun[]) {
  const user = createUser({ id: 'officer-1' });
  return renderApp({ records: { patrolRuns }, user });
}

function renderSupervisor(...patrolRuns: PatrolRun[]) {
  return renderApp({ records: { patrolRuns }, role: 'supervisor' });
}

test("groups an officer's runs by when they are due", async () => {
  const app = await renderOfficer(
    createPatrolRun({ ...createRunTimes(DAY_MIN), name: 'Run D' }),
    createPatrolRun({ ...createRunTimes(20), name: 'Run C' }),
    createPatrolRun({ name: 'Run B' }),
    createActivePatrolRun({ name: 'Run A' }),
    createPatrolRun({
      ...createRunTimes(-DAY_MIN),
      allowedActions: [],
      name: 'Run E',
      status: 'missed',
    }),
  );

  await app.navigate('Patrols');

  const texts = screen.getAllByText(
    /^(In progress|Due now|Today|Coming up|Recent|Run .)$/,
  );
  expect(texts.map(({ props }) => props.children).join(', ')).toBe(
    'In progress, Run A, Due now, Run B, Today, Run C, Coming up, Run D, Recent, Run E',
  );
});

test('offers the start once the window opens', async () => {
  await renderOfficer(createPatrolRun(createRunTimes(15.5)));
  expect(screen.queryByText('Start patrol')).toBeNull();

  await advanceTime(40_000);

  expect(screen.getByText('Start patrol')).toBeOnTheScreen();
});

test('explains a run whose schedule has changed', async () => {
  const run = createPatrolRun({ allowedActions: [], isSuperseded: true });
  const app = await renderOfficer(run);

  await app.navigate('PatrolRun', { runId: run.id });

  expect(screen.getByText(/no longer applies/)).toBeOnTheScreen();
  expect(screen.queryByText('Start patrol')).toBeNull();
});

test("shows a check-in's distance, accuracy, entry method and delay", async () => {
  const checkIn = createCheckIn({
    at: '2026-03-10T08:00:00Z',
    distanceM: 80,
    flagReason: 'too_far',
    isTyped: true,
  });
  const run = createActivePatrolRun({
    allowedActions: [],
    checkpoints: createRunCheckpoints([checkIn]),
    status: 'completed',
  });
  const app = await renderSupervisor(run);

  await app.navigate('PatrolRun', { runId: run.id });

  expect(
    screen.getByText(/80 m away · GPS ±12 m · Typed · Sent 1 h later$/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Too far')).toBeOnTheScreen();
  expect(screen.getAllByText('Missed')).toHaveLength(3);
});

test('shows the reason for missed checkpoints', async () => {
  const run = createActivePatrolRun({
    allowedActions: [],
    endedAt: new Date().toISOString(),
    finishNote: 'Yard flooded',
    status: 'completed',
  });
  const app = await renderSupervisor(run);

  await app.navigate('PatrolRun', { runId: run.id });

  expect(screen.getByText('Yard flooded')).toBeOnTheScreen();
});

test('shows the time of the last scan on a flagged run', async () => {
  const lastCheckInAt = new Date(Date.now() - 40 * 60_000).toISOString();
  const app = await renderSupervisor(
    createActivePatrolRun({
      allowedActions: [],
      flaggedCount: 1,
      lastCheckInAt,
    }),
  );

  await app.navigate('Patrols');

  expect(screen.getByText(/last scan 40 min ago/)).toBeOnTheScreen();
});

test("a supervisor's list follows the newest progress event", async () => {
  const run = createActivePatrolRun({ allowedActions: [] });
  const app = await renderSupervisor(run);
  await app.navigate('Patrols');

  for (const checkedInCount of [2, 1]) {
    await app.emitEvent({
      run: { ...run, checkedInCount, version: 1 + checkedInCount },
      type: 'patrol:progress',
    });
  }

  expect(screen.getByText('50%')).toBeOnTheScreen();
});

test("a supervisor's view of a run gains each check-in", async () => {
  const run = createActivePatrolRun({ allowedActions: [] });
  const app = await renderSupervisor(run);
  await app.navigate('PatrolRun', { runId: run.id });

  Object.assign(run, {
    checkpoints: createRunCheckpoints([createCheckIn()]),
    version: 2,
  });
  await app.emitEvent({ run, type: 'patrol:progress' });

  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
});

test('offers no call to an officer under duress', async () => {
  const run = createActivePatrolRun({ allowedActions: [] });
  const alert = createAlert({ raisedBy: run.officerId, type: 'duress' });
  const app = await renderApp({
    records: { alerts: [alert], patrolRuns: [run] },
    role: 'supervisor',
  });

  await app.navigate('PatrolRun', { runId: run.id });

  expect(screen.getByText(/^Do not call/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});

test('a supervisor can list missed runs', async () => {
  const app = await renderSupervisor(
    createPatrolRun({ allowedActions: [], status: 'missed' }),
  );
  await app.navigate('Patrols');

  await pressControl('Missed', 'radio');

  expect(
    screen.getByRole('button', {
      name: /^North perimeter.*Amaka Obi.*Missed$/,
    }),
  ).toBeOnTheScreen();
});
