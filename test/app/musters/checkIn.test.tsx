import { screen } from '@testing-library/react-native';

import type { Muster } from '@/data/services/musters';

import { createUser } from '../../factories/accounts';
import { ASSEMBLY_CODE, createMuster } from '../../factories/musters';
import { SITE_ID } from '../../factories/sites';
import { flushUpdates } from '../../support/clock';
import { mountApp, pressControl, renderApp } from '../../support/renderApp';

const BANNER = 'Muster at Harbour Terminal Check in at the assembly point';
const BUTTON = "I'm at the assembly point";
const ROUTE = 'POST /musters/{id}/check-in';

const queryBanner = () => screen.queryByRole('button', { name: BANNER });

function renderMuster(overrides: Partial<Muster> = {}) {
  return renderApp({
    records: { musters: [createMuster(overrides)] },
    role: 'staff',
  });
}

async function renderCheckIn() {
  const app = await renderMuster();
  await pressControl(BANNER);
  return app;
}

test("omits the banner for another site's muster", async () => {
  await renderMuster({ isOnRoll: false, siteId: 'site-2' });

  expect(queryBanner()).toBeNull();
});

test('shows the banner to someone who arrived after the start', async () => {
  await renderMuster({ isOnRoll: false });

  expect(queryBanner()).toBeOnTheScreen();
});

test('fetches no muster until the initial password is changed', async () => {
  const { api } = await renderApp({
    user: createUser({ mustChangePassword: true }),
  });

  expect(api.getRequests('GET /musters/open')).toEqual([]);
});

test('a check-in removes the banner without a refetch', async () => {
  const { api } = await renderCheckIn();
  const fetchCount = api.getRequests('GET /musters/open').length;

  await pressControl(BUTTON);
  expect(screen.getByText("You're checked in")).toBeOnTheScreen();
  await pressControl('Back');

  expect(queryBanner()).toBeNull();
  expect(api.getRequests('GET /musters/open')).toHaveLength(fetchCount);
});

test('opening the check-in screen makes no request', async () => {
  const { api } = await renderMuster();
  const fetchCount = api.getRequests('GET /musters/open').length;

  await pressControl(BANNER);

  expect(api.getRequests('GET /musters/open')).toHaveLength(fetchCount);
  expect(api.getRequests('GET /musters/{id}')).toEqual([]);
});

test('the check-in screen shows that the muster has closed', async () => {
  const app = await renderCheckIn();
  app.api.records.musters = app.api.records.musters.map((muster) => ({
    ...muster,
    allowedActions: [],
    closedAt: new Date().toISOString(),
    version: 2,
  }));

  await app.emitEvent({ type: 'muster:update' });

  expect(screen.getByText('This muster has closed')).toBeOnTheScreen();
});

test('closing the muster removes the banner', async () => {
  const app = await renderMuster();
  app.api.records.musters = [];

  await app.emitEvent({ type: 'muster:update' });

  expect(queryBanner()).toBeNull();
});

test('scanning the assembly point code checks in', async () => {
  const { api, device } = await renderCheckIn();

  await flushUpdates(() => device.camera.scanCode(ASSEMBLY_CODE));

  expect(api.getBodies(ROUTE)).toMatchObject([{ code: ASSEMBLY_CODE }]);
});

test('refuses a wrong code on the phone', async () => {
  const { api, device } = await renderCheckIn();

  await flushUpdates(() => device.camera.scanCode('ZZZZZ99999'));

  expect(screen.getByText(/isn't the assembly point code/)).toBeOnTheScreen();
  expect(api.getBodies(ROUTE)).toEqual([]);
});

test('an offline check-in shows as not sent, and is sent with its time on reconnect', async () => {
  const app = await renderCheckIn();
  await app.setOffline(true);
  const at = new Date().toISOString();

  await pressControl(BUTTON);
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  await app.setOffline(false);

  expect(app.api.records.musters[0]?.checkedInAt).toBe(at);
});

test('offers the check-in after an offline restart', async () => {
  const app = await renderMuster();
  await app.setOffline(true);

  await mountApp(await app.restart());
  await pressControl(BANNER);

  expect(screen.getByRole('button', { name: BUTTON })).toBeOnTheScreen();
});

test('a refused check-in shows its reason and can be repeated', async () => {
  const { api } = await renderCheckIn();
  api.refuseNext(ROUTE, 409, { message: 'Refused for a reason.' });

  await pressControl(BUTTON);
  expect(screen.getByText('Refused for a reason.')).toBeOnTheScreen();
  await pressControl(BUTTON);

  expect(screen.getByText("You're checked in")).toBeOnTheScreen();
});

test('a phone without the muster checks in by its site', async () => {
  const app = await renderApp({ role: 'staff' });
  await app.setOffline(true);
  app.api.records.musters = [createMuster()];
  await app.navigate('Musters');

  await pressControl(BUTTON);
  await app.setOffline(false);

  expect(app.api.getBodies('POST /musters/check-in').at(-1)).toMatchObject({
    siteId: SITE_ID,
  });
  expect(screen.getByText('Present')).toBeOnTheScreen();
});
