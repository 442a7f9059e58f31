import { screen } from '@testing-library/react-native';

import { createUser } from '../factories/accounts';
import {
  createShift,
  createSite,
  SITE_ID,
  SITE_NAME,
} from '../factories/sites';
import { pressControl, renderApp } from '../support/renderApp';

function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

test.each(['staff', 'admin'] as const)(
  '%s has no shift toggles',
  async (role) => {
    await renderApp({ role });

    expect(screen.queryByRole('switch')).toBeNull();
  },
);

test('choosing a site makes it the title', async () => {
  await renderApp({
    records: {
      sites: [createSite(), createSite({ id: 'site-2', name: 'Head Office' })],
    },
  });
  await pressControl(/^Current site/);

  await pressControl('Head Office', 'radio');

  expect(
    screen.getByRole('heading', { name: 'Head Office' }),
  ).toBeOnTheScreen();
});

test('without a current site, Home says that alerts go to supervisors', async () => {
  await renderApp({ user: createUser({ currentSiteId: null }) });

  expect(screen.getByText('Your alerts go to supervisors')).toBeOnTheScreen();
});

test('starting a shift without a current site asks for one', async () => {
  const { api } = await renderApp({
    user: createUser({ currentSiteId: null }),
  });
  await pressControl('On shift', 'switch');

  await pressControl(SITE_NAME, 'radio');

  expect(api.getBodies('POST /shifts')).toEqual([{ siteId: SITE_ID }]);
});

test('starting a shift offline leaves the toggle off and says why', async () => {
  const app = await renderApp();
  await app.setOffline(true);

  await pressControl('On shift', 'switch');

  expect(getSwitch('On shift')).not.toBeChecked();
  expect(screen.getByText(/Can't reach Watchpost/)).toBeOnTheScreen();
});

test('starting a shift warns when a readiness check fails', async () => {
  await renderApp({
    arrange: ({ device }) =>
      (device.readiness.failingCheckIds = ['notifications']),
  });

  await pressControl('On shift', 'switch');

  expect(screen.getByText('You may miss an alert')).toBeOnTheScreen();
});

test('location sharing is disabled off shift', async () => {
  await renderApp();

  expect(getSwitch('Share my location')).toBeDisabled();
});

test('denied location permission leaves sharing off, with an explanation', async () => {
  const { device } = await renderApp({ records: { shift: createShift() } });
  device.location.permission = 'blocked';

  await pressControl('Share my location', 'switch');
  expect(screen.getByText('Location is turned off')).toBeOnTheScreen();
  await pressControl('Not now');

  expect(getSwitch('Share my location')).not.toBeChecked();
});

test('sharing can be turned off offline', async () => {
  const app = await renderApp({
    records: { shift: createShift({ shareLocation: true }) },
  });
  await app.setOffline(true);

  await pressControl('Share my location', 'switch');

  expect(getSwitch('Share my location')).not.toBeChecked();
});

test('offline, Home does not claim that there are no open alerts', async () => {
  const app = await renderApp();
  expect(screen.getByText('No open alerts')).toBeOnTheScreen();

  await app.setOffline(true);

  expect(screen.queryByText('No open alerts')).toBeNull();
});
