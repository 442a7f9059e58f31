import { shiftsApi } from '@/data/services/shifts';
import { optOutOfSharing } from '@/store/slices/shift';

import { createShift } from '../../factories/sites';
import { signOut } from '../../support/actions';
import { advanceTime, flushUpdates, START_TIME } from '../../support/clock';
import { startRuntime, type TestPhone } from '../../support/startRuntime';

function startSharing() {
  return startRuntime({
    records: { shift: createShift({ shareLocation: true }) },
  });
}

function getPingCount({ api }: TestPhone) {
  return api.getRequests('POST /location-pings').length;
}

test('a shift without the opt-in sends no position', async () => {
  const phone = await startRuntime({ records: { shift: createShift() } });

  await advanceTime(120_000);

  expect(phone.device.location.isWatching).toBe(false);
  expect(getPingCount(phone)).toBe(0);
});

test('a sharing shift pings every 60 s, however often fixes come', async () => {
  const phone = await startSharing();
  phone.device.lifecycle.setForeground(false);

  setInterval(() => phone.device.location.setPosition({}), 30_000);
  await advanceTime(180_000);

  const pingTimes = phone.api
    .getBodies('POST /location-pings')
    .map(({ at }) => (Date.parse(at) - START_TIME) / 1000);
  expect(pingTimes).toEqual([0, 60, 120, 180]);
});

test('the background service declares location only while sharing', async () => {
  const { device, store } = await startSharing();
  expect(device.backgroundService).toMatchObject({
    isRunning: true,
    isSharingLocation: true,
  });

  await flushUpdates(() => store.dispatch(optOutOfSharing()));
  expect(device.backgroundService).toMatchObject({
    isRunning: true,
    isSharingLocation: false,
  });
});

test('a restart never stops the background service of a signed-in user', async () => {
  const { device } = await (
    await startSharing()
  ).restart((fakes) => jest.spyOn(fakes.device.backgroundService, 'stop'));

  expect(device.backgroundService.stop).not.toHaveBeenCalled();
});

test('foreground renews the watch', async () => {
  const { device } = await startSharing();
  const watchFixes = jest.spyOn(device.location, 'watchFixes');

  await flushUpdates(() => device.lifecycle.setForeground(true));

  expect(watchFixes).toHaveBeenCalledTimes(1);
});

describe('an offline opt-out', () => {
  async function optOutOffline() {
    const phone = await startSharing();
    await phone.setOffline(true);
    await flushUpdates(() => phone.store.dispatch(optOutOfSharing()));
    return phone;
  }

  test('stops the watch at once', async () => {
    const { device } = await optOutOffline();

    expect(device.location.isWatching).toBe(false);
  });

  test('reaches the server on reconnect', async () => {
    const phone = await optOutOffline();

    await phone.setOffline(false);

    expect(phone.api.records.shift?.shareLocation).toBe(false);
  });

  test('survives a restart', async () => {
    const { device } = await (await optOutOffline()).restart();

    expect(device.location.isWatching).toBe(false);
  });
});

test('ending the shift stops the watch', async () => {
  const { device, store } = await startSharing();

  await flushUpdates(() =>
    store.dispatch(shiftsApi.endpoints.endShift.initiate()),
  );

  expect(device.location.isWatching).toBe(false);
});

test('a refused ping stops the watch of a shift that ended on the server', async () => {
  const { api, device } = await startSharing();
  api.records.shift = null;
  api.refuseNext('POST /location-pings', 409);

  await advanceTime(60_000);

  expect(device.location.isWatching).toBe(false);
});

test('signing out stops the watch', async () => {
  const phone = await startSharing();

  await signOut(phone);

  expect(phone.device.location.isWatching).toBe(false);
});

test('a revoked permission ends sharing without a prompt', async () => {
  const { api, device } = await startSharing();
  device.location.permission = 'denied';

  await flushUpdates(() => device.lifecycle.setForeground(true));

  expect(api.records.shift?.shareLocation).toBe(false);
  expect(device.prompts).toEqual([]);
});
