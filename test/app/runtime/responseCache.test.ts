import { accountsApi } from '@/data/services/accounts';
import { alertsApi } from '@/data/services/alerts';
import { selectEmergencyNumber, selectSites } from '@/store/selectors';
import { selectCachedResponse } from '@/store/slices/responseCache';
import { selectUser } from '@/store/slices/session';

import { createAlert } from '../../factories/alerts';
import { createContact } from '../../factories/contacts';
import { createSite } from '../../factories/sites';
import { flushUpdates } from '../../support/clock';
import { startRuntime, type TestPhone } from '../../support/startRuntime';

const LARGE_NOTE = 'x'.repeat(200_000);

async function fetchAlert({ store }: TestPhone, alertId: string) {
  await flushUpdates(() =>
    store.dispatch(
      alertsApi.endpoints.getAlert.initiate(alertId, { forceRefetch: true }),
    ),
  );
}

function isAlertCached({ store }: TestPhone, alertId: string) {
  return (
    selectCachedResponse(store.getState(), {
      endpointName: 'getAlert',
      originalArgs: alertId,
    }) !== undefined
  );
}

async function startWithFullCache() {
  const alerts = ['a', 'b', 'c', 'd', 'e'].map((id) =>
    createAlert({ id, isActive: false, resolutionNote: LARGE_NOTE }),
  );
  const phone = await startRuntime({ records: { alerts } });
  for (const { id } of alerts) {
    await fetchAlert(phone, id);
  }
  return phone;
}

test('an offline start keeps the user, the sites and the emergency number', async () => {
  const phone = await startRuntime();
  await phone.setOffline(true);

  const state = (await phone.restart()).store.getState();

  expect(selectUser(state)).toEqual(phone.user);
  expect(selectSites(state)).toEqual([createSite()]);
  expect(selectEmergencyNumber(state)?.number).toBe('112');
});

test('a full cache evicts its oldest responses', async () => {
  const phone = await startWithFullCache();

  expect(
    ['a', 'b', 'c', 'd', 'e'].filter((id) => isAlertCached(phone, id)),
  ).toEqual(['c', 'd', 'e']);
});

test('a full cache keeps the emergency number', async () => {
  const { store } = await startWithFullCache();

  expect(selectEmergencyNumber(store.getState())?.number).toBe('112');
});

test('only the first page of a list is kept', async () => {
  const { api, store } = await startRuntime();
  api.setHandler('GET /alerts', () => ({
    nextCursor: 'cursor-2',
    results: [createAlert()],
  }));
  const originalArgs = { state: 'closed' } as const;

  await store.dispatch(alertsApi.endpoints.getAlerts.initiate(originalArgs));
  await store.dispatch(
    alertsApi.endpoints.getAlerts.initiate(originalArgs, {
      direction: 'forward',
    }),
  );

  expect(api.getRequests('GET /alerts')).toHaveLength(2);
  expect(
    selectCachedResponse(store.getState(), {
      endpointName: 'getAlerts',
      originalArgs,
    })?.data,
  ).toHaveProperty('pages.length', 1);
});

test('nothing is kept while signed out', async () => {
  const { store } = await startRuntime({ isSignedIn: false });

  await store.dispatch(
    accountsApi.endpoints.getOrganisations.initiate({ search: '' }),
  );

  expect(store.getState().responseCache).toEqual({});
});

test('a search is not kept', async () => {
  const { store } = await startRuntime();
  const originalArgs = { search: 'marina' };

  await store.dispatch(
    accountsApi.endpoints.getOrganisations.initiate(originalArgs),
  );

  expect(
    selectCachedResponse(store.getState(), {
      endpointName: 'getOrganisations',
      originalArgs,
    }),
  ).toBeUndefined();
});

test.each([
  [403, false],
  [404, false],
  [503, true],
])('after status %i, isCached is %s', async (status, isCached) => {
  const phone = await startRuntime({
    records: { alerts: [createAlert({ id: 'a' })] },
  });
  await fetchAlert(phone, 'a');
  phone.api.refuseNext('GET /alerts/{id}', status);

  await fetchAlert(phone, 'a');

  expect(isAlertCached(phone, 'a')).toBe(isCached);
});

test("the emergency number is never another state's", async () => {
  const contacts = [
    createContact({ number: '199', scope: 'state', state: 'Rivers' }),
    createContact({
      number: '767',
      scope: 'state',
      service: 'police',
      state: 'Lagos',
    }),
  ];

  const { store } = await startRuntime({ records: { contacts } });

  expect(selectEmergencyNumber(store.getState())?.number).toBe('767');
});
