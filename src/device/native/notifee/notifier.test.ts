import notifee, { EventType, type Event } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const library = jest.mocked(notifee);
const target = { subjectId: '1', topic: 'alert' };
const notification = { data: target };
const pressEvent = { detail: { notification }, type: EventType.PRESS };
const acknowledgeEvent = {
  detail: { notification, pressAction: { id: 'acknowledge' } },
  type: EventType.ACTION_PRESS,
};

function emitBackgroundEvent(event: Event) {
  return library.onBackgroundEvent.mock.lastCall?.[0](event);
}

function registerHandler() {
  const handler = jest.fn(async () => undefined);
  createNotifier().onAction(handler);
  return handler;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  library.getInitialNotification.mockResolvedValue(null);
});

test('reports Acknowledge in the background', async () => {
  const handler = registerHandler();

  await emitBackgroundEvent(acknowledgeEvent);

  expect(handler).toHaveBeenCalledWith({ target, type: 'acknowledge' });
});

test('reports a press in the foreground', async () => {
  const handler = registerHandler();

  library.onForegroundEvent.mock.lastCall?.[0](pressEvent);

  await waitFor(() =>
    expect(handler).toHaveBeenCalledWith({ target, type: 'open' }),
  );
});

test('keeps the background task pending until a late handler has finished', async () => {
  const notifier = createNotifier();
  const task = emitBackgroundEvent(acknowledgeEvent);
  let hasHandlerFinished = false;

  notifier.onAction(async () => {
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    hasHandlerFinished = true;
  });
  await task;

  expect(hasHandlerFinished).toBe(true);
});

test('reports the press that launched the app on Android', async () => {
  library.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });

  const handler = registerHandler();

  await waitFor(() =>
    expect(handler).toHaveBeenCalledWith({ target, type: 'open' }),
  );
});

test('does not open the alert when Acknowledge started the process', async () => {
  library.getInitialNotification.mockResolvedValue(acknowledgeEvent.detail);
  const handler = registerHandler();

  await emitBackgroundEvent(acknowledgeEvent);

  expect(handler.mock.calls).toEqual([[{ target, type: 'acknowledge' }]]);
});

test.each([
  ['a delivery', { ...pressEvent, type: EventType.DELIVERED }],
  ['a dismissal', { ...pressEvent, type: EventType.DISMISSED }],
  ['a press without a target', { ...pressEvent, detail: { notification: {} } }],
])('ignores %s', async (_name, event) => {
  const handler = registerHandler();

  await emitBackgroundEvent(event);

  expect(handler).not.toHaveBeenCalled();
});

test('registers the Acknowledge action on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  createNotifier();

  expect(library.setNotificationCategories).toHaveBeenCalledWith([
    {
      actions: [{ id: 'acknowledge', title: 'Acknowledge' }],
      id: 'acknowledgeable',
    },
  ]);
});
