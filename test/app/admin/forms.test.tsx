import { screen } from '@testing-library/react-native';

import type { RouteName } from '@/navigation/routes';
import type { ScreenParams } from '@/navigation/types';

import { createAdminUser } from '../../factories/admin';
import { SITE_NAME } from '../../factories/sites';
import { enterText, pressControl, renderApp } from '../../support/renderApp';

async function openScreen<Name extends RouteName>(
  name: Name,
  params?: ScreenParams[Name],
) {
  const app = await renderApp({ role: 'admin' });
  await app.navigate(name, params);
  return app;
}

const openUser = () => openScreen('AdminUser', { id: 'user-2' });

describe('every form', () => {
  test('adds the saved record to its list', async () => {
    await openScreen('AdminContacts', {});
    await pressControl('Add contact');
    await enterText('Name', 'Police');
    await enterText('Number', '0112');

    await pressControl('Save contact');

    expect(screen.getByLabelText(/^Police, 0112/)).toBeOnTheScreen();
  });

  test('sends only the fields that changed', async () => {
    const { api } = await openUser();
    await enterText('Phone', '0801 234 5678');

    await pressControl('Save user');

    expect(api.getBodies('PATCH /admin/users/{id}')).toEqual([
      { phone: '0801 234 5678' },
    ]);
  });

  test("keeps typed text and takes another admin's change on a refetch", async () => {
    const app = await openUser();
    await enterText('Phone', '112');
    app.api.records.adminResources.users = [createAdminUser({ name: 'Tee' })];

    await app.setOffline(true);
    await app.setOffline(false);

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('112');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tee');
  });

  test("shows the server's error under its field", async () => {
    const { api } = await openUser();
    api.refuseNext('PATCH /admin/users/{id}', 400, {
      fieldErrors: { isActive: ['This is the only active admin.'] },
    });
    await pressControl('Active', 'switch');

    await pressControl('Save user');

    expect(
      screen.getByText('This is the only active admin.'),
    ).toBeOnTheScreen();
  });

  test('keeps typed text and gives the reason when a save fails', async () => {
    const { api } = await openUser();
    api.refuseNext('PATCH /admin/users/{id}', 409, { message: 'Not now.' });
    await enterText('Name', 'Tunde B. Bello');

    await pressControl('Save user');

    expect(screen.getByText('Not now.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tunde B. Bello');
  });

  test('cannot be saved offline, and says why', async () => {
    const app = await openUser();

    await app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Save user' })).toBeDisabled();
    expect(screen.getByText(/Reconnect to save/)).toBeOnTheScreen();
  });

  test('shows its error summary only until the field is corrected', async () => {
    await openUser();
    await enterText('Name', '');
    await pressControl('Save user');
    expect(screen.getByText(/need correcting/)).toBeOnTheScreen();

    await enterText('Name', 'Tunde');

    expect(screen.queryByText(/need correcting/)).toBeNull();
  });

  test('does not report a failed refetch as being offline', async () => {
    const app = await openUser();
    app.api.refuseAll('GET /admin/users/{id}', 500);

    await app.setOffline(true);
    await app.setOffline(false);

    expect(screen.getByText(/Couldn't refresh/)).toBeOnTheScreen();
  });

  test('asks before discarding a change', async () => {
    await openUser();
    await enterText('Name', 'Someone');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('says when its record is gone', async () => {
    await openScreen('AdminUser', { id: 'deleted-user' });

    expect(screen.getByText("This user isn't available")).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('says what it affects before sending anything', async () => {
    const { api } = await openUser();
    api.records.deletionPreview.effects = ['Their shift ends.'];

    await pressControl('Delete user');

    expect(screen.getByText(/Their shift ends/)).toBeOnTheScreen();
    expect(api.getRequests('DELETE /admin/users/{id}')).toEqual([]);
  });

  test('removes the record from its list', async () => {
    await openScreen('AdminUsers', {});
    await pressControl(/^Tunde Bello/);
    await pressControl('Delete user');

    await pressControl('Delete');

    expect(screen.getByText('No users yet')).toBeOnTheScreen();
  });

  test('is not offered when the server would refuse', async () => {
    const { api } = await openUser();
    api.records.deletionPreview.refusal = 'This is the only active admin.';

    await pressControl('Delete user');

    expect(
      screen.getByText('This is the only active admin.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Delete')).toBeNull();
  });
});

describe('a user', () => {
  test('is sent without a password after switching back to single sign-on', async () => {
    const { api } = await openScreen('AdminUser', {});
    await enterText('Name', 'Ada Obi');
    await enterText('Email', 'ada@example.com');
    await pressControl('Password', 'radio');
    await enterText('Initial password', 'first password 1');
    await pressControl('Single sign-on', 'radio');

    await pressControl('Save user');

    expect(api.getBodies('POST /admin/users')[0]).not.toHaveProperty(
      'initialPassword',
    );
  });

  test('gets a reset password', async () => {
    const { api } = await openUser();
    await pressControl(/^Reset password/);
    await enterText('Initial password', 'first password 1');

    await pressControl('Save password');

    expect(api.getBodies('POST /admin/users/{id}/reset-password')).toEqual([
      { password: 'first password 1' },
    ]);
  });

  test('is signed out after a confirmation', async () => {
    const { api } = await openUser();
    await pressControl(/^Sign out everywhere/);

    await pressControl('Sign out');

    expect(api.getRequests('POST /admin/users/{id}/sign-out')).toHaveLength(1);
  });
});

describe('a schedule', () => {
  const openSchedule = () => openScreen('AdminSchedule', { id: 'schedule-1' });

  test('can be reordered', async () => {
    const { api } = await openSchedule();

    await pressControl('Move Fuel store up');
    await pressControl('Save schedule');

    expect(api.getBodies('PATCH /admin/schedules/{id}')).toEqual([
      { checkpointIds: ['checkpoint-2', 'checkpoint-1'] },
    ]);
  });

  test('at a site without checkpoints offers to add one', async () => {
    const app = await renderApp({ role: 'admin' });
    app.api.records.adminResources.checkpoints = [];
    await app.navigate('AdminSchedule', {});
    await pressControl('Choose checkpoints');

    await pressControl('Add checkpoint');

    expect(screen.getByText('New checkpoint')).toBeOnTheScreen();
  });

  test('keeps its weekdays in order', async () => {
    const { api } = await openSchedule();

    await pressControl('Sunday', 'checkbox');
    await pressControl('Tuesday', 'checkbox');
    await pressControl('Save schedule');

    expect(api.getBodies('PATCH /admin/schedules/{id}')).toEqual([
      { weekdays: [1, 3, 4, 5, 7] },
    ]);
  });
});

describe('a QR code', () => {
  const openCheckpoint = () =>
    openScreen('AdminCheckpoint', { id: 'checkpoint-1' });

  test('shows its replacement', async () => {
    await openCheckpoint();
    await pressControl('Replace code');

    await pressControl('Replace');

    expect(screen.getByText('NEWCO-DE234')).toBeOnTheScreen();
  });

  test('cannot be replaced again while a replacement is pending', async () => {
    const { api } = await openCheckpoint();
    api.holdNextResponse('POST /admin/checkpoints/{id}/replace-code');
    await pressControl('Replace code');
    await pressControl('Replace');

    await pressControl('Replace code');

    expect(screen.queryByText('Replace this code?')).toBeNull();
  });

  test('is shared as a PDF, also after the access token expires', async () => {
    const { device } = await openCheckpoint();
    device.files.nextDownloadStatus = 401;

    await pressControl('Print QR codes');

    expect(device.sharing.history).toMatchObject([
      { mimeType: 'application/pdf', title: `${SITE_NAME} QR codes` },
    ]);
  });

  test('reports a failed download', async () => {
    const { device } = await openCheckpoint();
    device.files.nextDownloadStatus = 500;

    await pressControl('Print QR codes');

    expect(screen.getByText(/Couldn't get the QR sheet/)).toBeOnTheScreen();
  });
});
