import { screen } from '@testing-library/react-native';

import type { PatrolRun } from '@/data/services/patrols';
import { FIX_TIMEOUT_MS } from '@/hooks/patrols/useCheckIn';

import { createUser } from '../../factories/accounts';
import {
  CHECKPOINT_CODES,
  createActivePatrolRun,
  createPatrolRun,
} from '../../factories/patrols';
import { advanceTime, flushUpdates } from '../../support/clock';
import {
  enterText,
  mountApp,
  pressControl,
  renderApp,
  type RenderedApp,
} from '../../support/renderApp';
import type { StartOptions } from '../../support/startRuntime';

const CHECK_IN_ROUTE = 'POST /patrol-runs/{id}/check-ins';
const FINISH_ROUTE = 'POST /patrol-runs/{id}/finish';
const MAIN_GATE_CODE = CHECKPOINT_CODES['Main gate'];

function renderHome(run: PatrolRun, arrange?: StartOptions['arrange']) {
  const user = createUser({ id: run.officerId });
  return renderApp({ arrange, records: { patrolRuns: [run] }, user });
}

async function openScanner(arrange?: StartOptions['arrange']) {
  const run = createActivePatrolRun();
  const app = await renderHome(run, arrange);
  await app.navigate('PatrolRun', { runId: run.id });
  return app;
}

async function scanCode({ device }: RenderedApp, code: string) {
  await flushUpdates(() => device.camera.scanCode(code));
}

test("sends a scan with the phone's location", async () => {
  const app = await openScanner();

  await scanCode(app, MAIN_GATE_CODE);

  expect(app.api.getBodies(CHECK_IN_ROUTE)).toEqual([
    {
      at: expect.stringMatching(/^2026-03-10T09:00/),
      code: MAIN_GATE_CODE,
      isTyped: false,
      location: { accuracyM: 12, isMocked: false, lat: 6.4433, lng: 3.3745 },
    },
  ]);
  expect(screen.getByText('Next: Fuel depot')).toBeOnTheScreen();
});

test('records a checkpoint once when it is scanned again', async () => {
  const app = await openScanner();
  await scanCode(app, MAIN_GATE_CODE);
  await advanceTime(5_000);

  await scanCode(app, MAIN_GATE_CODE);

  expect(screen.getByText('Already checked in at Main gate')).toBeOnTheScreen();
  expect(app.api.getBodies(CHECK_IN_ROUTE)).toHaveLength(1);
});

test('refuses an unknown code offline, and queues nothing', async () => {
  const app = await openScanner();
  await app.setOffline(true);

  await scanCode(app, 'https://example.com/menu');

  expect(screen.getByText('Unknown checkpoint')).toBeOnTheScreen();
  expect(app.device.haptics.history.at(-1)).toBe('error');
  expect(app.store.getState().outbox).toEqual([]);
});

test('accepts a typed code when the camera is denied', async () => {
  const app = await openScanner(({ device }) => {
    device.permissions.camera = 'blocked';
  });

  await pressControl('Type the code');
  await enterText('Checkpoint code', 'aaaaa-22222');
  await pressControl('Submit code');

  expect(app.api.getBodies(CHECK_IN_ROUTE)).toMatchObject([
    { code: MAIN_GATE_CODE, isTyped: true },
  ]);
});

test('checks in without a location when no fix arrives', async () => {
  const app = await openScanner(({ device }) => {
    device.location.fixOutcome = 'pending';
  });

  await scanCode(app, MAIN_GATE_CODE);
  expect(screen.getByRole('button', { name: 'Finish patrol' })).toBeDisabled();
  await advanceTime(FIX_TIMEOUT_MS);

  expect(app.api.getBodies(CHECK_IN_ROUTE)).toMatchObject([{ location: null }]);
});

test('warns when a check-in has no location', async () => {
  const app = await openScanner(({ device }) => {
    device.location.permission = 'blocked';
  });

  await scanCode(app, MAIN_GATE_CODE);

  expect(screen.getByText(/Main gate, without a location$/)).toBeOnTheScreen();
});

test('sends a scan after a kill during the wait for a fix', async () => {
  const app = await openScanner(({ device }) => {
    device.location.fixOutcome = 'pending';
  });
  await scanCode(app, MAIN_GATE_CODE);
  screen.unmount();

  await mountApp(await app.restart());

  expect(app.api.getBodies(CHECK_IN_ROUTE)).toMatchObject([
    { code: MAIN_GATE_CODE, location: null },
  ]);
});

test('does not send a scan while it waits for a fix', async () => {
  const app = await openScanner(({ device }) => {
    device.location.fixOutcome = 'pending';
  });

  await scanCode(app, MAIN_GATE_CODE);

  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  expect(app.api.getBodies(CHECK_IN_ROUTE)).toEqual([]);
});

test("keeps an unsent scan's location through a restart", async () => {
  const app = await openScanner();
  await app.setOffline(true);
  await scanCode(app, MAIN_GATE_CODE);
  screen.unmount();
  const restartedApp = await mountApp(await app.restart());

  await restartedApp.setOffline(false);

  expect(app.api.getBodies(CHECK_IN_ROUTE).at(-1)).toMatchObject({
    location: { accuracyM: 12 },
  });
});

test('warns that check-ins will be flagged when location is denied', async () => {
  await openScanner(({ device }) => {
    device.location.permission = 'blocked';
  });
  expect(screen.getByText(/check-ins will be flagged/)).toBeOnTheScreen();
});

test('leaves the checkpoint open when the check-in cannot be stored', async () => {
  const app = await openScanner();
  app.device.storage.isWriteFailing = true;

  await scanCode(app, MAIN_GATE_CODE);

  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByText('Next: Main gate')).toBeOnTheScreen();
});

test('lists the remaining checkpoints before an early finish', async () => {
  const app = await openScanner();
  await scanCode(app, MAIN_GATE_CODE);

  await pressControl('Finish patrol');

  expect(
    screen.getByText(/Fuel depot, Cold store and North fence as missed/),
  ).toBeOnTheScreen();
  expect(app.api.getBodies(FINISH_ROUTE)).toEqual([]);
});

test('sends the reason for an early finish', async () => {
  const app = await openScanner();
  await pressControl('Finish patrol');

  await enterText('Reason', ' Yard flooded ');
  await pressControl('Finish anyway');

  expect(app.api.getBodies(FINISH_ROUTE)).toMatchObject([
    { note: 'Yard flooded' },
  ]);
});

test('opens the incident form from a running patrol', async () => {
  await openScanner();

  await pressControl('Report an incident');

  expect(screen.getByText('Theft')).toBeOnTheScreen();
});

test('finishes a complete patrol without asking', async () => {
  const app = await openScanner();
  for (const code of Object.values(CHECKPOINT_CODES)) {
    await scanCode(app, code);
  }

  await pressControl('Finish patrol');

  expect(screen.getByText('Complete')).toBeOnTheScreen();
});

test('starts from Home after an offline restart', async () => {
  const app = await renderHome(createPatrolRun());
  await app.setOffline(true);
  screen.unmount();
  const restartedApp = await mountApp(await app.restart());

  await pressControl('Start patrol');
  await scanCode(restartedApp, MAIN_GATE_CODE);

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
});

test('keeps an accepted check-in through an offline restart', async () => {
  const app = await openScanner();
  await scanCode(app, MAIN_GATE_CODE);
  await app.setOffline(true);
  screen.unmount();

  await mountApp(await app.restart());

  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
});

test('keeps a run that the server omits while its start is unsent', async () => {
  const run = createPatrolRun();
  const app = await renderHome(run);
  app.api.refuseAll('POST /patrol-runs/{id}/start', 503);
  await pressControl('Start patrol');
  await pressControl('Back');

  Object.assign(run, { allowedActions: [], status: 'missed', version: 2 });
  await app.emitEvent({ type: 'patrol:update' });

  expect(screen.getByText('Next: Main gate')).toBeOnTheScreen();
});

test('shows a banner when the server refuses the start', async () => {
  const app = await renderHome(createPatrolRun());
  app.api.refuseNext('POST /patrol-runs/{id}/start', 409);

  await pressControl('Start patrol');

  expect(screen.getByText(/wasn't accepted/)).toBeOnTheScreen();
});
