import { screen } from '@testing-library/react-native';

import type { RollEntry } from '@/data/services/musters';

import { createAlert } from '../../factories/alerts';
import { createMuster, createRollEntry } from '../../factories/musters';
import { SITE_ID } from '../../factories/sites';
import { advanceTime } from '../../support/clock';
import { enterText, pressControl, renderApp } from '../../support/renderApp';

const MUSTER_ID = 'muster-1';
const ROLL_ROUTE = 'GET /musters/{id}/roll';

async function renderRoll(entry: Partial<RollEntry> = {}) {
  const muster = createMuster({
    allowedActions: ['mark_present', 'close'],
    id: MUSTER_ID,
  });
  const app = await renderApp({
    records: { musters: [muster], rollEntries: [createRollEntry(entry)] },
    role: 'supervisor',
  });
  await app.navigate('MusterDetail', { musterId: MUSTER_ID });
  return app;
}

function createProgress(presentCount: number) {
  return {
    missingCount: 100 - presentCount,
    musterId: MUSTER_ID,
    presentCount,
    type: 'muster:progress' as const,
    version: presentCount + 1,
  };
}

test('keeps the newest counts when events arrive out of order', async () => {
  const app = await renderRoll();

  await app.emitEvent(createProgress(40));
  await app.emitEvent(createProgress(30));

  expect(screen.getByLabelText('60 missing')).toBeOnTheScreen();
});

test('refetches the roll once for a burst of check-ins', async () => {
  const app = await renderRoll();
  const fetchCount = app.api.getRequests(ROLL_ROUTE).length;

  for (const presentCount of [1, 2, 3]) {
    await app.emitEvent(createProgress(presentCount));
  }
  await advanceTime(3_000);

  expect(app.api.getRequests(ROLL_ROUTE)).toHaveLength(fetchCount + 1);
});

test('calls someone who is missing', async () => {
  const { device } = await renderRoll({ phone: '+2348030000009' });

  await pressControl('Call Ngozi Eze');

  expect(device.links.dialledNumbers).toEqual(['+2348030000009']);
});

test('offers no call to someone under duress', async () => {
  await renderRoll({ hasDuressAlert: true, phone: null });

  expect(screen.getByText(/Do not call or message/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call Ngozi Eze' })).toBeNull();
});

test('a mark made offline shows as not sent', async () => {
  const app = await renderRoll();
  await app.setOffline(true);

  await pressControl('Mark Ngozi Eze present');
  await pressControl('Mark present');

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
});

test.each([
  ['eze NGO', 1],
  ['musa', 0],
])(
  'an offline search for "%s" has %i results',
  async (search, expectedCount) => {
    const app = await renderRoll();
    await app.setOffline(true);

    await enterText('Search by name', search);
    await advanceTime(1_000);

    expect(screen.queryAllByText('Ngozi Eze')).toHaveLength(expectedCount);
  },
);

test('shows the duration of a closed muster', async () => {
  const muster = createMuster({
    allowedActions: [],
    closedAt: new Date().toISOString(),
    startedAt: new Date(Date.now() - 12 * 60_000).toISOString(),
  });
  const app = await renderApp({
    records: { musters: [muster] },
    role: 'supervisor',
  });

  await app.navigate('MusterDetail', { musterId: muster.id });

  expect(screen.getByText(/^Closed after 12 min/)).toBeOnTheScreen();
});

test('undoes a mark', async () => {
  const { api } = await renderRoll({
    checkedInAt: new Date().toISOString(),
    markedByName: 'Kemi Adeyemi',
    method: 'supervisor',
  });
  await pressControl('Present', 'tab');

  await pressControl('Mark Ngozi Eze missing');
  await pressControl('Mark missing');

  expect(
    api.getRequests('POST /musters/{id}/roll/{entry_id}/mark-missing'),
  ).toHaveLength(1);
});

test('asks before closing with people missing', async () => {
  const { api } = await renderRoll();

  await pressControl('Close muster');
  expect(screen.getByText('2 people are still missing')).toBeOnTheScreen();
  await pressControl('Keep it open');

  expect(api.getRequests('POST /musters/{id}/close')).toEqual([]);
});

test('a failed start shows an error and keeps the sheet open', async () => {
  const app = await renderApp({ role: 'supervisor' });
  await app.navigate('Musters');
  await pressControl('Start a muster');
  await app.setOffline(true);

  await pressControl('Start muster');

  expect(screen.getByText("The muster hasn't started")).toBeOnTheScreen();
});

test('starts a muster at the site of an escalated alert', async () => {
  const alert = createAlert({ instruction: 'evacuate', status: 'escalated' });
  const app = await renderApp({
    records: { alerts: [alert] },
    role: 'supervisor',
  });
  await app.navigate('AlertDetail', { alertId: alert.id });

  await pressControl('Start a muster, See who may still be inside');
  await pressControl('Start muster');

  expect(app.api.getBodies('POST /musters')).toEqual([{ siteId: SITE_ID }]);
  expect(screen.getByLabelText('2 missing')).toBeOnTheScreen();
});
