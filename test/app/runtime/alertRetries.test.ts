import { selectQueuedItems } from '@/store/slices/outbox';

import { enqueueEntry, raiseAlert } from '../../support/actions';
import { advanceTime, flushUpdates } from '../../support/clock';
import { startRuntime, type TestPhone } from '../../support/startRuntime';

const ROUTE = 'POST /alerts';

function reportReconnect({ device }: TestPhone) {
  return flushUpdates(() => device.connectivity.setConnected(true));
}

async function startWithPanicInFlight(firstStatus?: number) {
  const phone = await startRuntime();
  phone.device.location.permission = 'denied';
  const releaseFirstResponse = phone.api.holdNextResponse(ROUTE, firstStatus);
  await raiseAlert(phone, 'panic');
  await advanceTime(2_000);
  return { phone, releaseFirstResponse };
}

describe('an alert in flight', () => {
  test.each<[string, (phone: TestPhone) => void]>([
    ['reconnect', ({ device }) => device.connectivity.setConnected(true)],
    ['foreground', ({ device }) => device.lifecycle.setForeground(true)],
  ])('is repeated at once on %s', async (_, trigger) => {
    const { phone } = await startWithPanicInFlight();

    await flushUpdates(() => trigger(phone));

    const bodies = phone.api.getBodies(ROUTE);
    expect(bodies).toEqual([bodies[0], bodies[0]]);
    expect(selectQueuedItems(phone.store.getState())).toEqual([]);
  });

  test('is repeated at most once a second', async () => {
    const { phone } = await startWithPanicInFlight();
    phone.api.holdNextResponse(ROUTE);

    await reportReconnect(phone);
    await reportReconnect(phone);
    await reportReconnect(phone);
    expect(phone.api.getRequests(ROUTE)).toHaveLength(2);

    await advanceTime(1_000);
    expect(phone.api.getRequests(ROUTE)).toHaveLength(3);
  });

  test('is completed by the first response while the repeat hangs', async () => {
    const { phone, releaseFirstResponse } = await startWithPanicInFlight();
    phone.api.holdNextResponse(ROUTE);
    await reportReconnect(phone);

    await flushUpdates(releaseFirstResponse);

    expect(selectQueuedItems(phone.store.getState())).toEqual([]);
  });

  test('is completed once when both requests succeed', async () => {
    const { phone, releaseFirstResponse } = await startWithPanicInFlight();
    await reportReconnect(phone);
    const dispatch = jest.spyOn(phone.store, 'dispatch');

    await flushUpdates(releaseFirstResponse);

    expect(dispatch).not.toHaveBeenCalled();
  });

  test('counts the failure of the first request, and keeps sending', async () => {
    const { phone, releaseFirstResponse } = await startWithPanicInFlight(503);
    phone.api.holdNextResponse(ROUTE);
    await reportReconnect(phone);

    await flushUpdates(releaseFirstResponse);

    expect(selectQueuedItems(phone.store.getState())).toMatchObject([
      { attemptCount: 1, isSending: true },
    ]);
  });
});

test('another item in flight is not repeated on reconnect', async () => {
  const phone = await startRuntime();
  phone.api.holdNextResponse('POST /deliveries/test');
  await enqueueEntry(phone);

  await reportReconnect(phone);

  expect(phone.api.getRequests('POST /deliveries/test')).toHaveLength(1);
});
