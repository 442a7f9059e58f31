import { gateApi } from '@/data/services/gate';
import { completeOutboxItem } from '@/store/actions';
import { selectQueuedItems, setQueuedItems } from '@/store/slices/outbox';

import { enqueueEntry, raiseAlert } from '../../support/actions';
import { advanceTime } from '../../support/clock';
import { startRuntime, type TestPhone } from '../../support/startRuntime';

const ITEM_COUNT = 100;
const LATENCY_MS = 50;

/** Starts sending a backlog that takes 5 s, and that the server announces item by item. */
async function startSendingBacklog() {
  const phone = await startRuntime();
  void phone.store.dispatch(
    gateApi.endpoints.getVehicles.initiate({ search: '' }),
  );
  await phone.setOffline(true);
  for (let index = 0; index < ITEM_COUNT; index += 1) {
    await enqueueEntry(phone, { invalidatedTags: ['Gate'] });
  }
  phone.api.setHandler('POST /deliveries/test', async () => {
    await new Promise<void>((resolve) => setTimeout(resolve, LATENCY_MS));
    phone.socketServer.emitEvent({
      type: 'gate:update',
      vehicleId: 'vehicle-1',
    });
  });
  phone.api.requests.length = 0;
  const dispatch = jest.spyOn(phone.store, 'dispatch');
  await phone.setOffline(false);
  const countActions = ({ match }: { match: (action: unknown) => boolean }) =>
    dispatch.mock.calls.filter(([action]) => match(action)).length;
  return { countActions, phone };
}

function getQueuedItems({ store }: TestPhone) {
  return selectQueuedItems(store.getState());
}

test('a backlog refetches a list far less often than once per item', async () => {
  const { phone } = await startSendingBacklog();

  await advanceTime(10_000);

  expect(getQueuedItems(phone)).toEqual([]);
  expect(phone.api.getRequests('GET /vehicles').length).toBeLessThan(20);
});

test('a backlog updates the store in batches', async () => {
  const { countActions } = await startSendingBacklog();

  await advanceTime(4_000);

  expect(countActions(setQueuedItems)).toBeLessThan(15);
});

test('every item of a backlog is reported as complete', async () => {
  const { countActions } = await startSendingBacklog();

  await advanceTime(10_000);

  expect(countActions(completeOutboxItem)).toBe(ITEM_COUNT);
});

test('an item that is queued during a backlog shows at once', async () => {
  const { phone } = await startSendingBacklog();

  await enqueueEntry(phone, { label: 'New record' });

  expect(getQueuedItems(phone).at(-1)?.label).toBe('New record');
});

test("a panic's failure during a backlog shows at once", async () => {
  const { phone } = await startSendingBacklog();
  phone.api.refuseNext('POST /alerts', 503);

  await raiseAlert(phone, 'panic');

  expect(getQueuedItems(phone)).toContainEqual(
    expect.objectContaining({ attemptCount: 1, kind: 'alert.raise' }),
  );
});
