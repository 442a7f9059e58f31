import { contactsApi } from '@/data/services/contacts';
import { selectConnectionStatus } from '@/store/slices/connection';
import { selectActiveAlerts } from '@/store/slices/liveAlerts';

import { createAlert } from '../../factories/alerts';
import { advanceTime, flushUpdates } from '../../support/clock';
import { startRuntime } from '../../support/startRuntime';

test('a burst of events refetches at its start and after its end', async () => {
  const phone = await startRuntime();
  phone.api.requests.length = 0;

  for (let index = 0; index < 5; index += 1) {
    await phone.emitEvent({ type: 'account:update' });
  }
  expect(phone.api.getRequests('GET /me')).toHaveLength(1);

  await advanceTime(10_000);
  expect(phone.api.getRequests('GET /me')).toHaveLength(2);
});

test('a slow query does not delay the refetch of another', async () => {
  const phone = await startRuntime();
  phone.api.holdNextResponse('GET /contacts');
  await flushUpdates(() =>
    phone.store.dispatch(contactsApi.endpoints.getContacts.initiate()),
  );
  phone.api.requests.length = 0;

  await phone.emitEvent({ type: 'account:update' });

  expect(phone.api.getRequests('GET /me')).toHaveLength(1);
});

test('a reconnect does not wait for a snapshot request that hangs', async () => {
  const phone = await startRuntime();
  await phone.setOffline(true);
  phone.api.isOffline = false;
  phone.api.holdNextResponse('GET /alerts/live');
  await advanceTime(3_000);

  await phone.setOffline(false);

  expect(selectConnectionStatus(phone.store.getState())).toBe('connected');
});

test('a snapshot that a later request has replaced is ignored', async () => {
  const { api, device, store } = await startRuntime();
  api.records.alerts = [createAlert()];
  const releaseResponse = api.holdNextResponse('GET /alerts/live');
  await flushUpdates(() => device.lifecycle.setForeground(true));
  api.records.alerts = [];
  await flushUpdates(() => device.lifecycle.setForeground(true));

  await flushUpdates(releaseResponse);

  expect(selectActiveAlerts(store.getState())).toEqual([]);
});
