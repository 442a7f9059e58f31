import { screen } from '@testing-library/react-native';

import { createGateEvent } from '../../factories/gate';
import { createMediaItem } from '../../factories/media';
import { SITE_ID } from '../../factories/sites';
import { advanceTime } from '../../support/clock';
import { enterText, pressControl, renderApp } from '../../support/renderApp';

async function openVehicles() {
  const gateEvents = [
    createGateEvent({ media: [createMediaItem()], plate: 'KJA480XA' }),
    createGateEvent({ direction: 'exit', plate: 'LK67WTR' }),
  ];
  const app = await renderApp({ records: { gateEvents } });
  await app.navigate('VehicleSearch');
  return app;
}

test('On site now lists only the vehicles inside', async () => {
  await openVehicles();

  expect(screen.getByText('KJA480XA')).toBeOnTheScreen();
  expect(screen.queryByText('LK67WTR')).not.toBeOnTheScreen();
});

test("another officer's exit removes the vehicle from On site now", async () => {
  const app = await openVehicles();
  const exit = createGateEvent({ direction: 'exit', plate: 'KJA480XA' });
  app.api.records.gateEvents.unshift(exit);

  await app.emitEvent({ type: 'gate:update', vehicleId: exit.vehicleId });

  expect(screen.getByText('No vehicles on site')).toBeOnTheScreen();
});

test("a search shows the server's matches", async () => {
  const app = await openVehicles();
  app.api.records.gateEvents.push(createGateEvent({ plate: 'EKY771BD' }));

  await enterText('Search by plate', '771');
  await advanceTime(300);
  await advanceTime(100);

  expect(screen.getByText('EKY771BD')).toBeOnTheScreen();
  expect(screen.queryByText('KJA480XA')).not.toBeOnTheScreen();
});

test('an offline search matches cached vehicles, and says so', async () => {
  const app = await openVehicles();
  await app.setOffline(true);

  await enterText('Search by plate', '48o-x');
  await advanceTime(300);
  await advanceTime(100);

  expect(screen.getByText('KJA480XA')).toBeOnTheScreen();
  expect(screen.getByText(/saved on this phone/)).toBeOnTheScreen();
});

test("a history's photo opens in the viewer", async () => {
  await openVehicles();
  await pressControl(/^KJA480XA/);
  await advanceTime(100);

  await pressControl('Photo, Uploaded');

  expect(screen.getByLabelText('Full-size photo')).toBeOnTheScreen();
});

test('the history of a vehicle inside logs its exit', async () => {
  const { api } = await openVehicles();
  await pressControl(/^KJA480XA/);
  await advanceTime(100);

  await pressControl('Log exit');
  await pressControl('Save exit');

  expect(api.getBodies('POST /gate-events')).toMatchObject([
    { direction: 'exit', plate: 'KJA480XA', siteId: SITE_ID },
  ]);
});

test.each([
  ['has left', { direction: 'exit' as const }],
  ['is inside another site', { siteId: 'site-2' }],
])('the history of a vehicle that %s offers no exit', async (_, fields) => {
  const event = createGateEvent(fields);
  const app = await renderApp({ records: { gateEvents: [event] } });

  await app.navigate('VehicleHistory', { plate: event.plate });
  await advanceTime(100);

  expect(screen.getByText(/Logged by/)).toBeOnTheScreen();
  expect(screen.queryByText('Log exit')).toBeNull();
});

test('a refused entry is listed as not accepted', async () => {
  const app = await renderApp();
  app.api.refuseAll('POST /gate-events', 400);
  await app.navigate('Gate');
  await enterText('Plate number', 'AB123CD');
  await pressControl('Save entry');

  await app.navigate('VehicleSearch');
  await advanceTime(100);

  expect(
    screen.getByRole('button', { name: /^AB123CD.*Not accepted/ }),
  ).toBeOnTheScreen();
});
