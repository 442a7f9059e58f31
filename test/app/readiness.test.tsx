import { screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates } from '../support/clock';
import { pressControl, renderApp } from '../support/renderApp';

async function openReadiness() {
  const app = await renderApp({
    arrange: ({ device }) =>
      (device.readiness.failingCheckIds = ['notifications']),
  });
  await app.navigate('Readiness');
  return app;
}

test('fixing the only failing check makes the phone ready', async () => {
  await openReadiness();

  await pressControl('Fix Notifications');

  expect(screen.getByText('Ready for alerts')).toBeOnTheScreen();
});

test('the checks are read again on return from the system settings', async () => {
  const { device } = await openReadiness();
  device.readiness.failingCheckIds = ['notifications', 'doNotDisturb'];

  await flushUpdates(() => device.lifecycle.setForeground(true));

  expect(screen.getByText('2 things to fix')).toBeOnTheScreen();
});

test('the test passes when its notice arrives', async () => {
  const app = await openReadiness();
  await pressControl('Send a test');

  await app.emitEvent({
    notice: {
      body: '',
      sequence: 1,
      subjectId: app.user.id,
      title: 'Test',
      topic: 'test',
    },
    type: 'notice',
  });

  expect(screen.getByText('The test reached this phone.')).toBeOnTheScreen();
});

test('the test fails when the server accepts it and no notice arrives', async () => {
  await openReadiness();
  await pressControl('Send a test');

  await advanceTime(10_000);

  expect(screen.getByText(/The test hasn't arrived/)).toBeOnTheScreen();
});
