import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../support/clock';
import { pressControl, renderApp } from '../support/renderApp';

async function openGuide() {
  const app = await renderApp();
  await app.navigate('Guide');
  return app;
}

test('the practice countdown finishes without sending an alert', async () => {
  const { api } = await openGuide();

  await pressControl('Practice button');
  for (let second = 0; second < 3; second += 1) {
    await advanceTime(1_000);
  }

  expect(screen.getByText(/That's a panic alert/)).toBeOnTheScreen();
  expect(api.getRequests('POST /alerts')).toEqual([]);
});

test('choosing Duress in practice sends no alert', async () => {
  const { api } = await openGuide();
  fireEvent(
    screen.getByRole('button', { name: 'Practice button' }),
    'longPress',
  );

  await pressControl('Duress');

  expect(screen.getByText(/That's a duress alert/)).toBeOnTheScreen();
  expect(api.getRequests('POST /alerts')).toEqual([]);
});

test('five taps on the practice title send no alert', async () => {
  const { api } = await openGuide();
  await pressControl('Next');
  await pressControl('Next');

  for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) {
    await pressControl('Practice title');
  }

  expect(screen.getByText(/That's a duress alert/)).toBeOnTheScreen();
  expect(api.getRequests('POST /alerts')).toEqual([]);
});

test.each(['Skip', 'Back'])(
  '%s requests a missing notification permission once',
  async (name) => {
    const { device } = await openGuide();
    device.readiness.failingCheckIds = ['notifications'];

    await pressControl(name);

    expect(device.prompts).toEqual(['notifications']);
  },
);

test('Skip requests nothing when notifications are allowed', async () => {
  const { device } = await openGuide();

  await pressControl('Skip');

  expect(device.prompts).toEqual([]);
});
