import { screen } from '@testing-library/react-native';

import { createOverview } from '../../factories/admin';
import { advanceTime } from '../../support/clock';
import { enterText, pressControl, renderApp } from '../../support/renderApp';

function renderAdminHome(overrides?: Parameters<typeof createOverview>[0]) {
  return renderApp({
    records: { adminOverview: createOverview(overrides) },
    role: 'admin',
  });
}

test('the checklist does not count the admin as a user', async () => {
  await renderAdminHome({ userCount: 1 });

  expect(screen.getByLabelText('Users, to do')).toBeOnTheScreen();
  expect(screen.getByText('4 of 5 done')).toBeOnTheScreen();
});

test('Home shows no checklist or warning after set-up', async () => {
  await renderAdminHome();

  expect(screen.queryByText('Set up Watchpost')).toBeNull();
  expect(screen.queryByText(/supervisor/)).toBeNull();
});

test('Home warns when there is only one supervisor', async () => {
  await renderAdminHome({ supervisorCount: 1 });

  expect(screen.getByText('Add a second supervisor')).toBeOnTheScreen();
});

test('the checkpoint list sends an admin without sites to add one', async () => {
  const app = await renderApp({ records: { sites: [] }, role: 'admin' });
  app.api.records.adminResources.checkpoints = [];
  await app.navigate('AdminCheckpoints', {});

  await pressControl('Add site');

  expect(screen.getByText('New site')).toBeOnTheScreen();
});

test('a search is sent to the server, trimmed', async () => {
  const app = await renderAdminHome();
  await app.navigate('AdminUsers', {});

  await enterText('Search users', 'tunde ');
  await advanceTime(1_000);

  expect(app.api.getRequests('GET /admin/users').at(-1)?.query).toMatchObject({
    search: 'tunde',
  });
});

test.each([
  ['45', [{ acknowledgementTimeoutSeconds: 45 }]],
  ['5', []],
])('a timeout of %s s sends %j', async (text, expectedBodies) => {
  const app = await renderAdminHome();
  await pressControl('Admin', 'tab');
  await pressControl(/^Alert timeout/);

  await enterText('Seconds', text);
  await pressControl('Save timeout');

  expect(app.api.getBodies('PATCH /admin/organisation')).toEqual(
    expectedBodies,
  );
});

test('an audit entry opens with the old and new values', async () => {
  const app = await renderAdminHome();
  await app.navigate('AuditLog', {});

  await pressControl(/User changed by Chidi Okafor/);

  expect(screen.getByText('Supervisor')).toBeOnTheScreen();
  expect(screen.getByText('Was Officer')).toBeOnTheScreen();
});
