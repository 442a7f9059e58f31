import { AndroidVisibility } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotification } from '../../notifier';
import { buildNotification } from './buildNotification';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const panic: LocalNotification = {
  body: 'Main gate',
  canAcknowledge: true,
  id: 'alert-1',
  kind: 'panic',
  target: { subjectId: '1', topic: 'alert' },
  title: 'Panic from Ada Obi',
};

test('a panic loops the siren and opens full screen on Android', () => {
  expect(buildNotification(panic).android).toMatchObject({
    channelId: 'siren',
    fullScreenAction: { id: 'default' },
    loopSound: true,
  });
});

test('a panic is time-sensitive on iOS', () => {
  expect(buildNotification(panic).ios).toMatchObject({
    interruptionLevel: 'timeSensitive',
    sound: 'siren_long.wav',
  });
});

test('an emergency sounds the siren once', () => {
  const { android } = buildNotification({ ...panic, kind: 'emergency' });

  expect(android?.channelId).toBe('siren');
  expect(android?.loopSound).toBeUndefined();
});

test('a duress notification has no siren and does not open full screen', () => {
  const { android, ios } = buildNotification({ ...panic, kind: 'duress' });

  expect(android?.channelId).toBe('discreet');
  expect(android?.fullScreenAction).toBeUndefined();
  expect(ios?.sound).toBe('silence.wav');
});

test('a duress notification is private on the Android lock screen', () => {
  expect(
    buildNotification({ ...panic, kind: 'duress' }).android?.visibility,
  ).toBe(AndroidVisibility.PRIVATE);
});

test('Acknowledge does not launch the app', () => {
  expect(buildNotification(panic).android?.actions).toEqual([
    { pressAction: { id: 'acknowledge' }, title: 'Acknowledge' },
  ]);
});

test('omits Acknowledge when it is not allowed', () => {
  const { android, ios } = buildNotification({
    ...panic,
    canAcknowledge: false,
  });

  expect(android?.actions).toBeUndefined();
  expect(ios?.categoryId).toBeUndefined();
});

test.each([
  ['android', '&lt;b>Ada&lt;/b> &amp; Co'],
  ['ios', '<b>Ada</b> & Co'],
] as const)('keeps markup as text on %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(buildNotification({ ...panic, title: '<b>Ada</b> & Co' }).title).toBe(
    expected,
  );
});
