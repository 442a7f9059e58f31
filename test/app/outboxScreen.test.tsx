import { screen } from '@testing-library/react-native';

import { createQueueEntry } from '../factories/outbox';
import { flushUpdates } from '../support/clock';
import { pressControl, pressDrawerItem, renderApp } from '../support/renderApp';

async function renderPendingItem() {
  const app = await renderApp();
  await app.setOffline(true);
  await flushUpdates(() => app.runtime.queue.enqueue(createQueueEntry()));
  return app;
}

async function openFailedItem() {
  const app = await renderApp();
  app.api.refuseNext('POST /deliveries/test', 409, {
    message: 'The site is closed.',
  });
  await flushUpdates(() => app.runtime.queue.enqueue(createQueueEntry()));
  await pressControl('Sync status: 1 failed');
  return app;
}

test("a failed item shows the server's reason", async () => {
  await openFailedItem();

  expect(screen.getByText('The site is closed.')).toBeOnTheScreen();
});

test('Retry sends a failed item', async () => {
  const { api } = await openFailedItem();

  await pressControl('Retry Test record');

  expect(api.getRequests('POST /deliveries/test')).toHaveLength(2);
  expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
});

test('Discard removes a failed item after confirmation', async () => {
  await openFailedItem();
  await pressControl('Discard Test record');

  await pressControl('Discard');

  expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
});

test('a pending item cannot be discarded', async () => {
  await renderPendingItem();

  await pressControl('Sync status: Offline · 1');

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Discard/ })).toBeNull();
});

test('signing out lists what is still unsent', async () => {
  await renderPendingItem();

  await pressDrawerItem('Sign out');

  expect(screen.getByText(/Test record/)).toBeOnTheScreen();
});
