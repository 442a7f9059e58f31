import { selectIncomingDeliveries } from '@/store/slices/liveAlerts';
import { selectPendingTarget } from '@/store/slices/notifications';

import { createAlert } from '../../factories/alerts';
import { startRuntime, type TestPhone } from '../../support/startRuntime';

const ACKNOWLEDGE_ROUTE = 'POST /alerts/{id}/acknowledge';
const TARGET = { subjectId: 'alert-1', topic: 'alert' };

function startWithSiren() {
  return startRuntime({
    arrange: ({ device }) => device.lifecycle.setForeground(false),
    records: {
      alerts: [createAlert({ id: 'alert-1' })],
      alertSequences: { 'alert-1': 1 },
    },
  });
}

function pressAcknowledge({ device }: TestPhone) {
  return device.notifier.emitAction({ target: TARGET, type: 'acknowledge' });
}

test('Acknowledge reaches the server and stops the siren with no screen mounted', async () => {
  const phone = await startWithSiren();

  await pressAcknowledge(phone);

  expect(phone.api.getRequests(ACKNOWLEDGE_ROUTE)).toMatchObject([
    { params: { id: 'alert-1' } },
  ]);
  expect(phone.device.notifier.displayed).toEqual([]);
  expect(selectIncomingDeliveries(phone.store.getState())).toEqual([]);
});

test('Acknowledge refreshes an expired access token', async () => {
  const phone = await startWithSiren();
  phone.api.refuseNext(ACKNOWLEDGE_ROUTE, 401);

  await pressAcknowledge(phone);

  expect(phone.api.records.alerts[0]?.status).toBe('acknowledged');
});

test('an Acknowledge that was not sent says so', async () => {
  const phone = await startWithSiren();
  await phone.setOffline(true);

  await pressAcknowledge(phone);

  expect(phone.device.notifier.displayed).toMatchObject([
    { body: expect.stringContaining('not sent'), canAcknowledge: true },
  ]);
});

test('a refused Acknowledge stops the siren', async () => {
  const phone = await startWithSiren();
  phone.api.refuseNext(ACKNOWLEDGE_ROUTE, 409);

  await pressAcknowledge(phone);

  expect(phone.device.notifier.displayed).toEqual([]);
});

test('a press while signed out opens nothing', async () => {
  const { device, store } = await startRuntime({ isSignedIn: false });

  await device.notifier.emitAction({ target: TARGET, type: 'open' });

  expect(selectPendingTarget(store.getState())).toBeNull();
});
