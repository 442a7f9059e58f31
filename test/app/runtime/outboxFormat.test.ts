import { selectQueuedItems } from '@/store/slices/outbox';

import type { FakeDevice } from '../../../dev/device/createFakeDevice';
import { createUser } from '../../factories/accounts';
// Phones hold items in this format. Never edit the fixture: add one per new format.
import format1 from '../../fixtures/outboxFormat1.json';
import { getOutboxKeys } from '../../support/actions';
import { startRuntime } from '../../support/startRuntime';

function storeFixture(device: FakeDevice) {
  for (const storeName of ['keychain', 'storage'] as const) {
    for (const [key, item] of Object.entries(format1[storeName])) {
      device[storeName].entries[key] = JSON.stringify(item);
    }
  }
}

function startWithFixture(arrangeDevice?: (device: FakeDevice) => void) {
  return startRuntime({
    arrange: ({ device }) => {
      storeFixture(device);
      arrangeDevice?.(device);
    },
    user: createUser({ id: 'user-1' }),
  });
}

test('an alert of format 1 is sent unchanged', async () => {
  const { api } = await startWithFixture();

  expect(api.getBodies('POST /alerts')).toEqual(
    Object.values(format1.keychain).map(({ request }) => request.data),
  );
});

test('a pending item of format 1 is sent', async () => {
  const { api } = await startWithFixture();

  expect(api.getBodies('POST /deliveries/test')).toEqual([{ name: 'pending' }]);
});

test('a failed item of format 1 keeps its reason', async () => {
  const { store } = await startWithFixture();

  expect(selectQueuedItems(store.getState())).toMatchObject([
    { failureReason: 'That site is archived.', label: 'Failed record' },
  ]);
});

test('an unreadable item stays stored and blocks no other', async () => {
  const { api, device } = await startWithFixture(({ keychain }) => {
    keychain.entries['outbox.truncated'] = '{"alertTok';
  });

  expect(api.getRequests('POST /alerts')).toHaveLength(1);
  expect(getOutboxKeys(device.keychain)).toEqual(['outbox.truncated']);
});

test('an alert is sent when the other storage cannot be read', async () => {
  const { api } = await startWithFixture(({ storage }) => {
    jest
      .spyOn(storage, 'getAllKeys')
      .mockRejectedValue(new Error('Database corrupt'));
  });

  expect(api.getRequests('POST /alerts')).toHaveLength(1);
});
