import { fireEvent, screen } from '@testing-library/react-native';

import { SITE_ID, SITE_NAME } from '../../factories/sites';
import { flushUpdates } from '../../support/clock';
import { enterText, pressControl, renderApp } from '../../support/renderApp';

async function openNewCheckpoint() {
  const app = await renderApp({ role: 'admin' });
  await app.navigate('AdminCheckpoint', {});
  await enterText('Name', 'Jetty');
  return app;
}

test("a position comes from the phone's location", async () => {
  const { api } = await openNewCheckpoint();

  await pressControl('Use my location');
  await pressControl('Save checkpoint');

  expect(api.getBodies('POST /admin/checkpoints')).toEqual([
    { label: 'Jetty', lat: 6.4433, lng: 3.3745, siteId: SITE_ID },
  ]);
});

test('an inaccurate fix gets a warning', async () => {
  const { device } = await openNewCheckpoint();
  device.location.setPosition({ accuracyM: 140 });

  await pressControl('Use my location');

  expect(screen.getByText(/Only accurate to 140 m/)).toBeOnTheScreen();
});

test('a refused location permission is explained', async () => {
  const { device } = await openNewCheckpoint();
  device.location.permission = 'blocked';

  await pressControl('Use my location');

  expect(screen.getByText('Location is turned off')).toBeOnTheScreen();
});

test('a position can be pasted as a pair', async () => {
  await openNewCheckpoint();

  await enterText('Latitude', '-1.2921, 36.8219');

  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('36.8219');
});

test('a position typed as a pair is split only when complete', async () => {
  await openNewCheckpoint();
  const field = screen.getByLabelText('Latitude');
  for (const character of '6.4433, 3.3745') {
    await enterText('Latitude', `${field.props.value}${character}`);
  }

  await flushUpdates(() => fireEvent(field, 'blur'));

  expect(field).toHaveDisplayValue('6.4433');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('3.3745');
});

test('a position far from its site gets a warning', async () => {
  await openNewCheckpoint();

  await enterText('Latitude', '3.3745, 6.4433');

  expect(
    screen.getByText(new RegExp(`km from ${SITE_NAME}`)),
  ).toBeOnTheScreen();
});

test('a position is never taken as 0 when empty', async () => {
  await openNewCheckpoint();

  await pressControl('Save checkpoint');

  expect(screen.getByText(/from -90 to 90/)).toBeOnTheScreen();
});
