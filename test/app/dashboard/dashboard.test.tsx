import { screen } from '@testing-library/react-native';

import type { Dashboard } from '@/data/services/dashboard';

import {
  createDashboard,
  createOfficerPosition,
  createOpenShift,
} from '../../factories/dashboard';
import { createActivePatrolRun } from '../../factories/patrols';
import { createSite, SITE_ID } from '../../factories/sites';
import { advanceTime } from '../../support/clock';
import { pressControl, renderApp } from '../../support/renderApp';

async function renderDashboard(overrides: Partial<Dashboard> = {}) {
  const app = await renderApp({
    records: {
      dashboard: createDashboard(overrides),
      openShifts: [createOpenShift({ id: 'shift-1', isConnected: false })],
      sites: [createSite(), createSite({ id: 'site-2', name: 'Head Office' })],
    },
    role: 'supervisor',
  });
  await pressControl('Dashboard', 'tab');
  return app;
}

function createLocationEvent(siteId = SITE_ID) {
  const { name, userId, ...position } = createOfficerPosition();
  return { name, position, siteId, type: 'location:update' as const, userId };
}

test.each([
  ['Open alerts: 0', 'GET /alerts'],
  ['Active patrols: 0', 'GET /patrol-runs'],
  ['Officers on shift: 0', 'GET /dashboard/shifts'],
] as const)('%s opens its list for the chosen site', async (label, route) => {
  const { api } = await renderDashboard();
  await pressControl('Head Office', 'radio');

  await pressControl(label);

  expect(api.getRequests(route).at(-1)?.query.siteId).toBe('site-2');
});

test('moves a progress bar without a refetch, and never backwards', async () => {
  const run = createActivePatrolRun({ checkedInCount: 0, version: 1 });
  const app = await renderDashboard({ activeRunCount: 1, activeRuns: [run] });

  for (const checkedInCount of [2, 1]) {
    await app.emitEvent({
      run: { ...run, checkedInCount, version: checkedInCount + 1 },
      type: 'patrol:progress',
    });
  }

  expect(screen.getByText('50%')).toBeOnTheScreen();
  expect(app.api.getRequests('GET /dashboard')).toHaveLength(1);
});

test('adds an officer who starts sharing, and removes them when they stop', async () => {
  const app = await renderDashboard();
  const event = createLocationEvent();

  await app.emitEvent(event);
  expect(screen.getByText('Amaka Obi')).toBeOnTheScreen();
  await app.emitEvent({ ...event, position: null });

  expect(screen.queryByText(/Amaka Obi/)).toBeNull();
});

test('ignores a position outside the chosen site', async () => {
  const app = await renderDashboard();
  await pressControl('Head Office', 'radio');

  await app.emitEvent(createLocationEvent(SITE_ID));

  expect(screen.queryByText(/Amaka Obi/)).toBeNull();
});

test('marks a position that is five minutes old', async () => {
  const at = new Date(Date.now() - 290_000).toISOString();
  await renderDashboard({ positions: [createOfficerPosition({ at })] });
  expect(screen.queryByText('Out of date')).toBeNull();

  await advanceTime(10_000);

  expect(screen.getByText('Out of date')).toBeOnTheScreen();
});

test('equals a fresh fetch after a reconnect', async () => {
  const app = await renderDashboard();
  await app.emitEvent(createLocationEvent());
  await app.setOffline(true);
  app.api.records.dashboard = createDashboard({ openIncidentCount: 6 });

  await app.setOffline(false);

  expect(screen.getByLabelText('Open incidents: 6')).toBeOnTheScreen();
  expect(screen.queryByText(/Amaka Obi/)).toBeNull();
});

test('ends the forgotten shift of someone who is not connected', async () => {
  await renderDashboard({ disconnectedCount: 1 });
  await pressControl("Alerts can't reach 1 officer on shift");
  await pressControl(/^Amaka Obi, Not connected/);

  await pressControl(/^End their shift/);
  await pressControl('End shift');

  expect(screen.getByText('Everyone is connected')).toBeOnTheScreen();
});
