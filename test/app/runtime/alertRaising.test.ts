import { selectActivePanicId } from '@/store/selectors';
import { selectQueuedItems } from '@/store/slices/outbox';
import { selectMarkedSafeIds } from '@/store/slices/raisedAlerts';

import { SITE_ID } from '../../factories/sites';
import { getOutboxKeys, raiseAlert } from '../../support/actions';
import { advanceTime, flushUpdates } from '../../support/clock';
import { startRuntime, type TestPhone } from '../../support/startRuntime';

function getRaisedIds({ api }: TestPhone) {
  return api.getBodies('POST /alerts').map(({ id }) => id);
}

function restartOnline(phone: TestPhone) {
  return phone.restart(({ api }) => {
    api.isOffline = false;
    api.requests.length = 0;
  });
}

function refuseRefresh({ api, socketServer }: TestPhone) {
  api.refuseAll('POST /auth/refresh', 401);
  return flushUpdates(() => socketServer.closeConnection(4401));
}

describe('sending', () => {
  test('the request has the id, type, site, time and alert token', async () => {
    const phone = await startRuntime();
    const createdAt = new Date().toISOString();

    const id = await raiseAlert(phone, 'panic');

    expect(phone.api.getRequests('POST /alerts')).toMatchObject([
      {
        body: { createdAt, id, siteId: SITE_ID, type: 'panic' },
        token: phone.credentials.alertToken,
      },
    ]);
  });

  test('the request waits for the keychain write', async () => {
    const phone = await startRuntime();
    jest
      .spyOn(phone.device.keychain, 'setItem')
      .mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, 500)),
      );

    const alertId = await raiseAlert(phone, 'panic');
    expect(getRaisedIds(phone)).toEqual([]);

    await advanceTime(400);
    expect(getRaisedIds(phone)).toEqual([alertId]);
  });

  test('a failed write does not stop the request', async () => {
    const phone = await startRuntime();
    phone.device.keychain.isWriteFailing = true;

    const alertId = await raiseAlert(phone, 'panic');

    expect(getRaisedIds(phone)).toEqual([alertId]);
  });

  test('a write that hangs delays the request by 1 s', async () => {
    const phone = await startRuntime();
    jest
      .spyOn(phone.device.keychain, 'setItem')
      .mockReturnValue(new Promise(() => {}));

    const alertId = await raiseAlert(phone, 'panic');
    await advanceTime(900);

    expect(getRaisedIds(phone)).toEqual([alertId]);
  });

  test('a write that finishes after delivery leaves nothing stored', async () => {
    const phone = await startRuntime();
    const { keychain } = phone.device;
    jest.spyOn(keychain, 'setItem').mockImplementation(async (key, value) => {
      await new Promise<void>((resolve) => setTimeout(resolve, 3_000));
      keychain.entries[key] = value;
    });

    await raiseAlert(phone, 'panic');
    await advanceTime(3_000);

    expect(getOutboxKeys(keychain)).toEqual([]);
  });

  test('a failed write is repeated while the alert is unsent', async () => {
    const phone = await startRuntime();
    phone.device.location.permission = 'denied';
    await phone.setOffline(true);
    phone.device.keychain.isWriteFailing = true;
    await raiseAlert(phone, 'panic');

    phone.device.keychain.isWriteFailing = false;
    await advanceTime(5_000);

    expect(getOutboxKeys(phone.device.keychain)).toHaveLength(1);
  });

  test('a wrong offline report does not delay the request', async () => {
    const phone = await startRuntime();
    phone.device.connectivity.setConnected(false);

    const alertId = await raiseAlert(phone, 'panic');

    expect(getRaisedIds(phone)).toEqual([alertId]);
  });

  test('a lost response repeats the same request', async () => {
    const phone = await startRuntime();
    phone.api.loseNextResponse('POST /alerts');

    await raiseAlert(phone, 'panic');
    await advanceTime(60_000);

    const bodies = phone.api.getBodies('POST /alerts');
    expect(bodies).toEqual([bodies[0], bodies[0]]);
  });

  test('a restart before the response repeats the same request', async () => {
    const phone = await startRuntime();
    phone.api.holdNextResponse('POST /alerts');
    await raiseAlert(phone, 'panic');

    await phone.restart();

    const bodies = phone.api.getBodies('POST /alerts');
    expect(bodies).toEqual([bodies[0], bodies[0]]);
  });

  test('a restart sends an alert that the keychain never stored', async () => {
    const phone = await startRuntime();
    await phone.setOffline(true);
    phone.device.keychain.isWriteFailing = true;
    const createdAt = new Date().toISOString();
    const id = await raiseAlert(phone, 'duress');

    await restartOnline(phone);

    expect(phone.api.getBodies('POST /alerts')).toEqual([
      { createdAt, id, type: 'duress' },
    ]);
  });

  test('a restart does not repeat a delivered alert', async () => {
    const phone = await startRuntime();
    await raiseAlert(phone, 'panic');

    await restartOnline(phone);

    expect(getRaisedIds(phone)).toEqual([]);
  });

  test('a refused refresh during the countdown sends the panic at once', async () => {
    const phone = await startRuntime();
    phone.runtime.alerts.setPanicPending(true);

    await refuseRefresh(phone);

    expect(phone.api.getBodies('POST /alerts')).toMatchObject([
      { type: 'panic' },
    ]);
  });

  test('an unsent alert survives a refused refresh', async () => {
    const phone = await startRuntime();
    phone.api.refuseNext('POST /alerts', 503);
    const alertId = await raiseAlert(phone, 'panic');

    await refuseRefresh(phone);
    await advanceTime(5_000);

    expect(getRaisedIds(phone)).toEqual([alertId, alertId]);
  });
});

describe('a second raise', () => {
  test('within 10 s reuses the id', async () => {
    const phone = await startRuntime();
    const firstId = await raiseAlert(phone, 'panic');
    await advanceTime(9_800);

    expect(await raiseAlert(phone, 'panic')).toBe(firstId);
    expect(getRaisedIds(phone)).toEqual([firstId]);
  });

  test('after 10 s is a new alert', async () => {
    const phone = await startRuntime();
    const firstId = await raiseAlert(phone, 'panic');
    await advanceTime(9_900);

    expect(await raiseAlert(phone, 'panic')).not.toBe(firstId);
  });

  test('of the other type is a new alert', async () => {
    const phone = await startRuntime();
    const firstId = await raiseAlert(phone, 'panic');

    expect(await raiseAlert(phone, 'duress')).not.toBe(firstId);
  });

  test('after Mark Safe is a new alert', async () => {
    const phone = await startRuntime();
    const firstId = await raiseAlert(phone, 'panic');
    phone.runtime.alerts.markSafe(firstId, 'panic');

    expect(await raiseAlert(phone, 'panic')).not.toBe(firstId);
  });

  test('reuses the id across a restart', async () => {
    const phone = await startRuntime();
    const firstId = await raiseAlert(phone, 'duress');

    expect(await raiseAlert(await phone.restart(), 'duress')).toBe(firstId);
  });

  test('retries an unsent alert at once', async () => {
    const phone = await startRuntime();
    phone.api.refuseNext('POST /alerts', 503);
    const alertId = await raiseAlert(phone, 'panic');

    await raiseAlert(phone, 'panic');

    expect(getRaisedIds(phone)).toEqual([alertId, alertId]);
  });
});

describe('discarding', () => {
  function discardItems({ runtime, store }: TestPhone) {
    return flushUpdates(() =>
      Promise.all(
        selectQueuedItems(store.getState()).map(({ id }) =>
          runtime.queue.discardItem(id),
        ),
      ),
    );
  }

  test('a refused panic stops being the active one', async () => {
    const phone = await startRuntime();
    phone.api.refuseNext('POST /alerts', 400);
    await raiseAlert(phone, 'panic');

    await discardItems(phone);

    expect(selectActivePanicId(phone.store.getState())).toBeUndefined();
  });

  test('a refused Mark Safe no longer counts as safe', async () => {
    const phone = await startRuntime();
    phone.api.refuseNext('POST /alerts/{id}/mark-safe', 409);
    phone.runtime.alerts.markSafe(await raiseAlert(phone, 'panic'), 'panic');
    await flushUpdates();

    await discardItems(phone);

    expect(selectMarkedSafeIds(phone.store.getState())).toEqual([]);
  });
});
