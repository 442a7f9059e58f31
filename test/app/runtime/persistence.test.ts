import { RESPONSE_CACHE_KEY } from '@/store/persistence';
import { selectSites } from '@/store/selectors';
import {
  selectThemePreference,
  setThemePreference,
} from '@/store/slices/preferences';

import { createUser } from '../../factories/accounts';
// Phones hold state in this format. Never edit the fixture: add one per new format.
import format1 from '../../fixtures/persistedStateFormat1.json';
import { enqueueEntry } from '../../support/actions';
import { advanceTime } from '../../support/clock';
import { startRuntime } from '../../support/startRuntime';

function startOfflineWithFormat1() {
  const entries = Object.entries(format1).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  return startRuntime({
    arrange: ({ api, device, socketServer }) => {
      api.isOffline = true;
      socketServer.isOffline = true;
      device.storage.entries['persist:root'] = JSON.stringify(
        Object.fromEntries(entries),
      );
    },
    user: createUser({ id: 'user-1' }),
  });
}

test('state of format 1 opens whole', async () => {
  const { store } = await startOfflineWithFormat1();

  expect(store.getState()).toMatchObject(format1);
});

test('state of format 1 is whole after it has been rewritten', async () => {
  const { store } = await (await startOfflineWithFormat1()).restart();

  expect(store.getState()).toMatchObject(format1);
});

test('a change to another slice does not rewrite the response cache', async () => {
  const { device, store } = await startRuntime();
  await advanceTime(1_000);
  const setItem = jest.spyOn(device.storage, 'setItem');

  store.dispatch(setThemePreference('light'));
  await advanceTime(1_000);

  expect(setItem.mock.calls).toEqual([
    ['persist:root', expect.not.stringContaining('getSites')],
  ]);
});

test('a corrupt response cache loses no other slice', async () => {
  const phone = await startRuntime();
  phone.store.dispatch(setThemePreference('light'));
  await phone.setOffline(true);

  const { store } = await phone.restart(({ device }) => {
    device.storage.entries[RESPONSE_CACHE_KEY] = '{"getSi';
  });

  expect(selectSites(store.getState())).toEqual([]);
  expect(selectThemePreference(store.getState())).toBe('light');
});

test('queueing an item stores the cached records without delay', async () => {
  const phone = await startRuntime();

  await enqueueEntry(phone);

  expect(phone.device.storage.entries[RESPONSE_CACHE_KEY]).toContain(
    'getSites',
  );
});
