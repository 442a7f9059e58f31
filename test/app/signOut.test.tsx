import { screen } from '@testing-library/react-native';

import { createShift } from '../factories/sites';
import { enqueueEntry } from '../support/actions';
import { pressDrawerItem, renderApp } from '../support/renderApp';

function renderOnShift() {
  return renderApp({ records: { shift: createShift() } });
}

test('online, the prompt says that the shift ends', async () => {
  await renderOnShift();

  await pressDrawerItem('Sign out');

  expect(screen.getByText(/Your shift ends/)).toBeOnTheScreen();
});

test('offline, the prompt says that the shift stays open', async () => {
  const app = await renderOnShift();
  await app.setOffline(true);

  await pressDrawerItem('Sign out');

  expect(screen.getByText(/Your shift stays open/)).toBeOnTheScreen();
});

test('unsent items do not replace the warning about the shift', async () => {
  const app = await renderOnShift();
  await app.setOffline(true);
  await enqueueEntry(app);

  await pressDrawerItem('Sign out');

  expect(
    screen.getByText(/Your shift stays open.*These are not sent yet/),
  ).toBeOnTheScreen();
});
