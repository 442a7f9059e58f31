import { selectQueuedItems } from '@/store/slices/outbox';

import { createUser } from '../../factories/accounts';
import { createQueueEntry } from '../../factories/outbox';
import { Refusal } from '../../fakes/routes';
import {
  enqueueEntry,
  getOutboxKeys,
  raiseAlert,
  signIn,
} from '../../support/actions';
import { advanceTime, flushUpdates } from '../../support/clock';
import { startRuntime, type TestPhone } from '../../support/startRuntime';

const ROUTE = 'POST /deliveries/test';

function createRequest(name: string) {
  return { data: { name }, method: 'POST', url: '/deliveries/test' } as const;
}

function getSentNames({ api }: TestPhone) {
  return api.getBodies(ROUTE).map((body) => (body as { name: string }).name);
}

describe('storing', () => {
  test('an item is stored before its request leaves', async () => {
    const phone = await startRuntime();
    let storedKeys: string[] = [];
    phone.api.setHandler(ROUTE, () => {
      storedKeys = getOutboxKeys(phone.device.storage);
    });

    await enqueueEntry(phone);

    expect(storedKeys).toHaveLength(1);
  });

  test('a sent item leaves storage', async () => {
    const phone = await startRuntime();

    await enqueueEntry(phone);

    expect(phone.api.getRequests(ROUTE)).toHaveLength(1);
    expect(getOutboxKeys(phone.device.storage)).toEqual([]);
  });

  test('a failed write rejects, and nothing is sent', async () => {
    const { api, device, runtime } = await startRuntime();
    jest
      .spyOn(device.storage, 'setItem')
      .mockRejectedValueOnce(new Error('Disk full'));

    await expect(runtime.queue.enqueue(createQueueEntry())).rejects.toThrow(
      'Disk full',
    );

    await advanceTime(60_000);
    expect(api.getRequests(ROUTE)).toEqual([]);
  });

  test('a restart sends the stored items in their order', async () => {
    const phone = await startRuntime();
    await phone.setOffline(true);
    await enqueueEntry(phone, { request: createRequest('first') });
    await enqueueEntry(phone, { request: createRequest('second') });

    await phone.restart(({ api }) => {
      api.isOffline = false;
      api.requests.length = 0;
    });

    expect(getSentNames(phone)).toEqual(['first', 'second']);
  });
});

describe('retrying', () => {
  test('the delays are 5 s, 15 s, then 60 s each', async () => {
    const phone = await startRuntime();
    const attemptTimes: number[] = [];
    phone.api.setHandler(ROUTE, () => {
      attemptTimes.push(Date.now());
      throw new Refusal(503);
    });
    const enqueuedAt = Date.now();

    await enqueueEntry(phone);
    await advanceTime(150_000);

    expect(attemptTimes.map((time) => (time - enqueuedAt) / 1000)).toEqual([
      0, 5, 20, 80, 140,
    ]);
  });

  test.each<[string, (phone: TestPhone) => void]>([
    ['reconnect', ({ device }) => device.connectivity.setConnected(true)],
    ['foreground', ({ device }) => device.lifecycle.setForeground(true)],
  ])('%s retries at once', async (_, trigger) => {
    const phone = await startRuntime();
    phone.api.refuseNext(ROUTE, 503);
    await enqueueEntry(phone);

    await flushUpdates(() => trigger(phone));

    expect(phone.api.getRequests(ROUTE)).toHaveLength(2);
  });

  test('a socket message sends a due item while timers are suspended', async () => {
    const phone = await startRuntime();
    phone.api.refuseNext(ROUTE, 503);
    await enqueueEntry(phone);
    jest.clearAllTimers();
    jest.setSystemTime(Date.now() + 5_000);

    await phone.emitEvent({ type: 'ping' });

    expect(phone.api.getRequests(ROUTE)).toHaveLength(2);
  });

  test('setting the clock back does not postpone a retry', async () => {
    const phone = await startRuntime();
    phone.api.refuseNext(ROUTE, 503);
    await enqueueEntry(phone);

    jest.setSystemTime(Date.now() - 3_600_000);
    await advanceTime(5_000);

    expect(phone.api.getRequests(ROUTE)).toHaveLength(2);
  });

  test.each([408, 429, 500])(
    'status %i keeps the item pending',
    async (status) => {
      const phone = await startRuntime();
      phone.api.refuseNext(ROUTE, status);

      await enqueueEntry(phone);

      expect(selectQueuedItems(phone.store.getState())).toMatchObject([
        { attemptCount: 1, failureReason: null },
      ]);
    },
  );
});

describe('ordering', () => {
  test('an item waits for the earlier item of its group', async () => {
    const phone = await startRuntime();
    phone.api.refuseNext(ROUTE, 503);

    await enqueueEntry(phone, {
      groupId: 'group-1',
      request: createRequest('first'),
    });
    await enqueueEntry(phone, {
      groupId: 'group-1',
      request: createRequest('second'),
    });
    await advanceTime(5_000);

    expect(getSentNames(phone)).toEqual(['first', 'first', 'second']);
  });

  test('an alert does not wait for a request in flight', async () => {
    const phone = await startRuntime();
    phone.api.holdNextResponse(ROUTE);
    await enqueueEntry(phone);

    await raiseAlert(phone, 'panic');

    expect(phone.api.getRequests('POST /alerts')).toHaveLength(1);
  });

  test('an alert does not wait for another alert', async () => {
    const phone = await startRuntime();
    phone.api.holdNextResponse('POST /alerts');

    await raiseAlert(phone, 'duress');
    await raiseAlert(phone, 'panic');

    expect(phone.api.getBodies('POST /alerts')).toMatchObject([
      { type: 'duress' },
      { type: 'panic' },
    ]);
  });

  test('an alert goes before older items, and its follow-ups after it', async () => {
    const phone = await startRuntime();
    await phone.setOffline(true);
    await enqueueEntry(phone);
    phone.runtime.alerts.markSafe(await raiseAlert(phone, 'panic'), 'panic');
    await flushUpdates();
    phone.api.requests.length = 0;

    await phone.setOffline(false);

    const routes = phone.api.requests.map(({ route }) => route);
    expect(routes.indexOf('POST /alerts')).toBeLessThan(routes.indexOf(ROUTE));
    expect(routes.filter((route) => route.startsWith('POST /alerts'))).toEqual([
      'POST /alerts',
      'POST /alerts/{id}/location',
      'POST /alerts/{id}/mark-safe',
    ]);
  });
});

describe('a permanently refused item', () => {
  async function startWithRefusedItem() {
    const phone = await startRuntime();
    phone.api.refuseNext(ROUTE, 409, { message: 'That site is archived.' });
    await enqueueEntry(phone, {
      groupId: 'group-1',
      request: createRequest('refused'),
    });
    return phone;
  }

  test('keeps its reason across a restart, and is not sent again', async () => {
    const phone = await (await startWithRefusedItem()).restart();

    expect(selectQueuedItems(phone.store.getState())).toMatchObject([
      { failureReason: 'That site is archived.' },
    ]);
    expect(getSentNames(phone)).toEqual(['refused']);
  });

  test('blocks no other item', async () => {
    const phone = await startWithRefusedItem();

    await enqueueEntry(phone, { request: createRequest('unrelated') });

    expect(getSentNames(phone)).toEqual(['refused', 'unrelated']);
  });

  test('is sent when the user retries it', async () => {
    const phone = await startWithRefusedItem();

    await flushUpdates(() => phone.runtime.queue.retryGroup('group-1'));

    expect(getSentNames(phone)).toEqual(['refused', 'refused']);
    expect(selectQueuedItems(phone.store.getState())).toEqual([]);
  });
});

describe('the item of an expired session', () => {
  async function startWithExpiredSession() {
    const phone = await startRuntime();
    phone.api.refuseNext(ROUTE, 401);
    phone.api.refuseNext('POST /auth/refresh', 401);
    await enqueueEntry(phone);
    phone.api.requests.length = 0;
    return phone;
  }

  test('is neither sent as another user nor shown to them', async () => {
    const phone = await startWithExpiredSession();

    await signIn(phone, createUser());
    await advanceTime(60_000);

    expect(phone.api.getRequests(ROUTE)).toEqual([]);
    expect(selectQueuedItems(phone.store.getState())).toEqual([]);
  });

  test('is sent when its owner signs in again', async () => {
    const phone = await startWithExpiredSession();

    await signIn(phone);

    expect(phone.api.getRequests(ROUTE)).toHaveLength(1);
  });
});
