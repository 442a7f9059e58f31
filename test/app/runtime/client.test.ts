import { accountsApi } from '@/data/services/accounts';
import { sitesApi } from '@/data/services/sites';
import { selectConnectionStatus } from '@/store/slices/connection';
import { selectHasSessionExpired } from '@/store/slices/session';

import { createUser } from '../../factories/accounts';
import { createEmergency } from '../../factories/alerts';
import { signIn, signOut } from '../../support/actions';
import { flushUpdates } from '../../support/clock';
import { startRuntime, type TestPhone } from '../../support/startRuntime';

function fetchMe({ store }: TestPhone) {
  return store.dispatch(
    accountsApi.endpoints.getMe.initiate(undefined, { forceRefetch: true }),
  );
}

function fetchSites({ store }: TestPhone) {
  return store.dispatch(
    sitesApi.endpoints.getSites.initiate(undefined, { forceRefetch: true }),
  );
}

function getStoredCredentials({ device }: TestPhone) {
  return JSON.parse(device.keychain.entries.credentials ?? 'null');
}

test('a request carries the access token', async () => {
  const { api, credentials } = await startRuntime();

  expect(api.getRequests('GET /me')[0]?.token).toBe(credentials.accessToken);
});

test('a 401 is retried with the refreshed token, which is stored', async () => {
  const phone = await startRuntime();
  phone.api.refuseNext('GET /me', 401);

  const { isSuccess } = await fetchMe(phone);

  const { accessToken } = getStoredCredentials(phone);
  expect(isSuccess).toBe(true);
  expect(accessToken).not.toBe(phone.credentials.accessToken);
  expect(phone.api.getRequests('GET /me').at(-1)?.token).toBe(accessToken);
});

test('concurrent 401s share one refresh', async () => {
  const phone = await startRuntime();
  phone.api.refuseNext('GET /me', 401);
  phone.api.refuseNext('GET /sites', 401);

  const results = await Promise.all([fetchMe(phone), fetchSites(phone)]);

  expect(results.map(({ isSuccess }) => isSuccess)).toEqual([true, true]);
  expect(phone.api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a second 401 is reported without another retry', async () => {
  const phone = await startRuntime();
  phone.api.requests.length = 0;
  phone.api.refuseAll('GET /me', 401);

  const { error } = await fetchMe(phone);

  expect(error).toMatchObject({ status: 401 });
  expect(phone.api.getRequests('GET /me')).toHaveLength(2);
});

test('a refused refresh ends the session', async () => {
  const phone = await startRuntime();
  phone.api.refuseNext('GET /me', 401);
  phone.api.refuseNext('POST /auth/refresh', 401);

  await flushUpdates(() => fetchMe(phone));

  expect(selectHasSessionExpired(phone.store.getState())).toBe(true);
  expect(getStoredCredentials(phone)).toBeNull();
});

test('a 5xx on refresh keeps the tokens', async () => {
  const phone = await startRuntime();
  phone.api.refuseNext('GET /me', 401);
  phone.api.refuseNext('POST /auth/refresh', 503);

  const { error } = await fetchMe(phone);

  expect(error).toMatchObject({ status: 503 });
  expect(getStoredCredentials(phone)).toEqual(phone.credentials);
});

test('a lost refresh response keeps the tokens', async () => {
  const phone = await startRuntime();
  phone.api.refuseNext('GET /me', 401);
  phone.api.loseNextResponse('POST /auth/refresh');

  const { error } = await fetchMe(phone);

  expect(error).toMatchObject({ code: 'unreachable' });
  expect(getStoredCredentials(phone)).toEqual(phone.credentials);
});

test('a refreshed token is used even if the keychain write fails', async () => {
  const phone = await startRuntime();
  phone.device.keychain.isWriteFailing = true;
  phone.api.refuseNext('GET /me', 401);

  expect((await fetchMe(phone)).isSuccess).toBe(true);
});

test('a refresh response that arrives after sign-out stores nothing', async () => {
  const phone = await startRuntime();
  phone.api.refuseNext('GET /me', 401);
  const releaseResponse = phone.api.holdNextResponse('POST /auth/refresh');
  await flushUpdates(() => fetchMe(phone));
  await signOut(phone);

  await flushUpdates(releaseResponse);

  expect(phone.device.keychain.entries).toEqual({});
});

describe('a snapshot that arrives after an organisation switch', () => {
  async function switchDuringSnapshot() {
    const phone = await startRuntime();
    phone.api.records.emergency = createEmergency();
    const releaseResponse = phone.api.holdNextResponse('GET /alerts/live');
    await flushUpdates(phone.runtime.connection.synchroniseState);
    phone.api.records.emergency = null;
    await signOut(phone, true);
    await signIn(phone, createUser({ organisationId: 'organisation-2' }));
    return { phone, releaseResponse };
  }

  test('is ignored', async () => {
    const { phone, releaseResponse } = await switchDuringSnapshot();

    await flushUpdates(releaseResponse);

    expect(phone.device.notifier.history).toEqual([]);
  });

  test('does not report the new account as offline', async () => {
    const { phone, releaseResponse } = await switchDuringSnapshot();
    phone.api.holdNextResponse('GET /alerts/live');

    await flushUpdates(releaseResponse);

    expect(selectConnectionStatus(phone.store.getState())).toBe('connected');
  });
});
