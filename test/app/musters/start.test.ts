import { selectOpenMusters } from '@/store/slices/musters';

import { createMuster } from '../../factories/musters';
import { flushUpdates } from '../../support/clock';
import { startRuntime } from '../../support/startRuntime';

const OPEN_ROUTE = 'GET /musters/open';

async function arrangeStart() {
  const app = await startRuntime({ role: 'staff' });
  const muster = createMuster();
  const emitNotice = (sequence = 1) =>
    app.emitEvent({
      notice: {
        body: '',
        sequence,
        subjectId: muster.id,
        title: 'Muster',
        topic: 'muster',
      },
      type: 'notice',
    });
  const getOpenMusters = () => selectOpenMusters(app.store.getState());
  return { app, emitNotice, getOpenMusters, muster };
}

test('stores a muster from its start event without a request', async () => {
  const { app, emitNotice, getOpenMusters, muster } = await arrangeStart();
  const fetchCount = app.api.getRequests(OPEN_ROUTE).length;

  await app.emitEvent({ muster, type: 'muster:start' });
  await emitNotice();

  expect(getOpenMusters()).toEqual([muster]);
  expect(app.api.getRequests(OPEN_ROUTE)).toHaveLength(fetchCount);
});

test('fetches the muster when only its notice arrives', async () => {
  const { app, emitNotice, getOpenMusters, muster } = await arrangeStart();
  app.api.records.musters = [muster];

  await emitNotice();

  expect(getOpenMusters()).toEqual([muster]);
});

test('refetches on the closing notice', async () => {
  const { app, emitNotice, getOpenMusters, muster } = await arrangeStart();
  await app.emitEvent({ muster, type: 'muster:start' });

  await emitNotice(2);

  expect(getOpenMusters()).toEqual([]);
});

test('keeps the muster when a response from before its start arrives late', async () => {
  const { app, emitNotice, getOpenMusters, muster } = await arrangeStart();
  const releaseResponse = app.api.holdNextResponse(OPEN_ROUTE);
  await app.emitEvent({ type: 'muster:update' });
  app.api.records.musters = [muster];
  await app.emitEvent({ muster, type: 'muster:start' });
  await emitNotice();

  await flushUpdates(releaseResponse);

  expect(getOpenMusters()).toEqual([muster]);
});
