import { selectConnectionStatus } from '@/store/slices/connection';
import { selectDeviceToken } from '@/store/slices/preferences';
import { selectUser } from '@/store/slices/session';

import { FakePushGateway } from '../../../dev/device/FakePushGateway';
import { signOut } from '../../support/actions';
import { advanceTime, flushUpdates } from '../../support/clock';
import { startRuntime, type TestPhone } from '../../support/startRuntime';

function getStatus({ store }: TestPhone) {
  return selectConnectionStatus(store.getState());
}

test('the first message authenticates the installation', async () => {
  const { credentials, socketServer, store } = await startRuntime();

  expect(socketServer.messages[0]).toEqual({
    accessToken: credentials.accessToken,
    deviceToken: selectDeviceToken(store.getState()),
    type: 'authenticate',
  });
});

test("the server's ping is answered", async () => {
  const phone = await startRuntime();

  await phone.emitEvent({ type: 'ping' });

  expect(phone.socketServer.getMessages('pong')).toHaveLength(1);
});

test('an idle socket that answers its pings stays open', async () => {
  const { socketServer } = await startRuntime();

  await advanceTime(120_000);

  expect(socketServer.attemptTimes).toHaveLength(1);
});

test('a half-open socket is replaced after 30 s of silence', async () => {
  const { socketServer } = await startRuntime();
  socketServer.isSilent = true;

  await advanceTime(31_000);

  expect(socketServer.attemptTimes).toHaveLength(2);
});

test('a handshake without an answer is repeated after 10 s', async () => {
  const { socketServer } = await startRuntime({
    arrange: (fakes) => (fakes.socketServer.isSilent = true),
  });

  await advanceTime(11_000);

  expect(socketServer.attemptTimes).toHaveLength(2);
});

test('the reconnect delay doubles up to 15 s, less a jitter of up to half', async () => {
  const { socketServer } = await startRuntime({
    arrange: (fakes) => (fakes.socketServer.isOffline = true),
  });

  await advanceTime(60_000);

  [1_000, 2_000, 4_000, 8_000, 15_000, 15_000, 15_000].forEach(
    (maxDelayMs, index) => {
      const [start = NaN, end = NaN] = socketServer.attemptTimes.slice(index);
      expect(end - start).toBeGreaterThanOrEqual(maxDelayMs / 2);
      expect(end - start).toBeLessThanOrEqual(maxDelayMs);
    },
  );
});

test('foreground reconnects without the backoff', async () => {
  const phone = await startRuntime({
    arrange: ({ socketServer }) => (socketServer.isOffline = true),
  });
  await advanceTime(60_000);
  phone.socketServer.isOffline = false;

  await flushUpdates(() => phone.device.lifecycle.setForeground(true));

  expect(getStatus(phone)).toBe('connected');
});

test('close code 4401 reconnects with a refreshed token', async () => {
  const { credentials, socketServer } = await startRuntime();

  socketServer.closeConnection(4401);
  await advanceTime(1_000);

  expect(socketServer.getMessages('authenticate')).toMatchObject([
    { accessToken: credentials.accessToken },
    { accessToken: expect.not.stringContaining(credentials.accessToken) },
  ]);
});

test('a revoked session signs the phone out and stops reconnecting', async () => {
  const { api, socketServer, store } = await startRuntime();
  api.refuseAll('POST /auth/refresh', 401);

  socketServer.closeConnection(4401);
  await advanceTime(60_000);

  expect(selectUser(store.getState())).toBeNull();
  expect(socketServer.attemptTimes).toHaveLength(1);
});

test('the snapshot is polled every 3 s while the socket is down', async () => {
  const { api } = await startRuntime({
    arrange: ({ socketServer }) => (socketServer.isOffline = true),
  });
  api.requests.length = 0;

  await advanceTime(9_000);

  expect(api.getRequests('GET /alerts/live')).toHaveLength(3);
});

test('nothing is polled while the socket is up', async () => {
  const { api } = await startRuntime();
  api.requests.length = 0;

  await advanceTime(60_000);

  expect(api.requests).toEqual([]);
});

test('the status follows an outage and its end', async () => {
  const phone = await startRuntime();

  await phone.setOffline(true);
  expect(getStatus(phone)).toBe('offline');

  await phone.setOffline(false);
  expect(getStatus(phone)).toBe('connected');
});

test('a wrong offline report leaves the status connected', async () => {
  const phone = await startRuntime();

  await flushUpdates(() => phone.device.connectivity.setConnected(false));

  expect(getStatus(phone)).toBe('connected');
});

test('account:update refetches the profile', async () => {
  const phone = await startRuntime();
  phone.api.records.me = { ...phone.user, role: 'supervisor' };

  await phone.emitEvent({ type: 'account:update' });

  expect(selectUser(phone.store.getState())?.role).toBe('supervisor');
});

test('the push gateway is registered from sign-in until sign-out', async () => {
  const pushGateway = new FakePushGateway();
  const phone = await startRuntime({ pushGateway });
  expect(pushGateway.deviceToken).toBe(
    selectDeviceToken(phone.store.getState()),
  );

  await signOut(phone);
  expect(pushGateway.deviceToken).toBeNull();
});
