import type { Page, Schemas } from '@/data/types';

import { chooseOption, fillFields } from '../e2e/admin/formActions';
import type { SignedInPhone } from '../e2e/support/fixtures';
import { Organisation } from '../e2e/support/Organisation';
import type { Phone } from '../e2e/support/Phone';
import { test } from './support/fixtures';

const CHECKPOINT_LABELS = [
  'North gate',
  'Fuel store',
  'Jetty 2',
  'Cold room behind the customs inspection shed',
];

async function pressButtons(phone: Phone, ...names: (RegExp | string)[]) {
  for (const name of names) {
    await phone.getButton(name).click();
  }
}

function openAdminTab({ page }: Phone) {
  return page.getByRole('tab', { name: 'Admin' }).click();
}

function scrollTo(phone: Phone, name: string) {
  return phone.getButton(name).scrollIntoViewIfNeeded();
}

async function createPatrols(
  { api }: SignedInPhone,
  organisation: Organisation,
) {
  const { id: siteId, lat, lng } = organisation.getSite('Harbour Terminal');
  for (const label of CHECKPOINT_LABELS) {
    await api.post('/admin/checkpoints', { label, lat, lng, siteId });
  }
  const { results } =
    await api.get<Page<Schemas['AdminCheckpoint']>>('/admin/checkpoints');
  for (const [name, startTime, user, weekdays] of [
    ['North perimeter', '08:30', 'officer', [1, 2, 3, 4, 5]],
    ['Night round', '23:00', 'secondOfficer', [1, 2, 3, 4, 5, 6, 7]],
    ['Warehouse', '14:00', 'thirdOfficer', [1, 3, 5]],
  ] as const) {
    await api.post('/admin/schedules', {
      assigneeId: organisation.getUser(user).id,
      checkpointIds: results.slice(0, 3).map(({ id }) => id),
      name,
      siteId,
      startTime,
      weekdays,
      windowMin: 30,
    });
  }
  await api.patch(`/admin/users/${organisation.getUser('thirdOfficer').id}`, {
    isActive: false,
  });
}

test('a new organisation', async ({ capture, openPhone, stack }) => {
  const organisation = await Organisation.create(stack, 'Palmgrove Estates');
  await stack.runQuery('UPDATE accounts_user SET must_change_password = false');
  const admin = await openPhone(organisation.getUserByName('Bisi Coker'));
  await admin.getHeading('Set up Watchpost').waitFor();
  await capture(admin, '01-checklist');
  await pressButtons(admin, 'Checkpoints, to do');
  await admin.getHeading('Add a site first').waitFor();
  await capture(admin, '02-needs-site');
  await pressButtons(admin, 'Back', 'Sites, to do');
  await admin.getHeading('No sites yet').waitFor();
  await capture(admin, '03-empty');
  await pressButtons(admin, 'Add site', 'Save site');
  await capture(admin, '04-invalid');
  await fillFields(admin, { Name: 'Palmgrove Estate', State: 'Lagos' });
  await chooseOption(admin, 'Time zone', 'Africa/Abidjan');
  await admin.evaluateDevice(({ location }) => {
    location.permission = 'blocked';
  });
  await pressButtons(admin, 'Use my location');
  await capture(admin, '05-location-denied');
  await admin.evaluateDevice(({ location }) => {
    location.permission = 'granted';
  });
  await pressButtons(admin, 'Type them', 'Use my location');
  await capture(admin, '06-new-site');
  await pressButtons(admin, 'Save site');
  await admin.getButton(/^Palmgrove Estate,/).waitFor();
  await pressButtons(admin, 'Back');
  await admin.getText('1 of 5 done').waitFor();
  await capture(admin, '07-checklist-progress');
  await pressButtons(admin, 'Users, to do', 'Add user');
  await fillFields(admin, { 'Initial password': 'harmattan' });
  await capture(admin, '08-new-user');
  await pressButtons(
    admin,
    'Back',
    'Discard',
    'Back',
    'Patrol schedules, to do',
    'Add schedule',
    'Save schedule',
  );
  await capture(admin, '33-schedule-invalid');
  await pressButtons(admin, 'Choose checkpoints');
  await capture(admin, '34-no-checkpoints');
  await pressButtons(admin, 'Add checkpoint');
  await fillFields(admin, { Latitude: '3.3745, 6.4433', Name: 'North gate' });
  await admin.getText(/km from Palmgrove/).scrollIntoViewIfNeeded();
  await admin.page.route('**/admin/checkpoints', () => {});
  await pressButtons(admin, 'Save checkpoint');
  await capture(admin, '35-far-checkpoint-submitting');
});

test('the resources', async ({ capture, openPhone, organisation, stack }) => {
  await stack.seedFeature('administration');
  await organisation.startShift('officer');
  const admin = await openPhone('admin');
  await createPatrols(admin, organisation);
  await openAdminTab(admin);
  await admin.getText('3 schedules').waitFor();
  await capture(admin, '09-admin');
  await pressButtons(admin, /^Users/);
  await admin.getText('Amaka Obi').waitFor();
  await capture(admin, '10-users');
  await pressButtons(admin, /^Amaka Obi/);
  await scrollTo(admin, 'Delete user');
  await capture(admin, '11-user');
  await pressButtons(admin, /^Set a password/);
  await capture(admin, '12-password');
  await admin.startApp();
  await openAdminTab(admin);

  await pressButtons(admin, /^Sites/);
  await admin.getText('Onne Depot').waitFor();
  await capture(admin, '13-sites');
  await pressButtons(admin, /^Harbour Terminal/);
  await scrollTo(admin, 'Delete site');
  await capture(admin, '14-site');
  await pressButtons(admin, 'Delete site');
  await admin.getButton('Delete').waitFor();
  await capture(admin, '15-delete');
  await pressButtons(admin, 'Cancel', 'Back', 'Back', /^Checkpoints/);
  await admin.getText('Jetty 2').waitFor();
  await capture(admin, '16-checkpoints');
  await pressButtons(admin, /^Jetty 2/);
  await admin.getButton('Replace code').waitFor();
  await capture(admin, '17-checkpoint');

  await pressButtons(admin, 'Back', 'Back', /^Patrol schedules/);
  await admin.getText('Warehouse').waitFor();
  await capture(admin, '18-schedules');
  await pressButtons(admin, /^North perimeter/);
  await scrollTo(admin, 'Add or remove');
  await capture(admin, '19-schedule');
  await pressButtons(admin, 'Add or remove');
  await capture(admin, '20-schedule-checkpoints');
  await pressButtons(admin, 'Done');
  await scrollTo(admin, 'Delete schedule');
  await capture(admin, '21-schedule-times');

  await pressButtons(admin, 'Back', 'Back', /^Emergency contacts/);
  await admin.getText('Lagos State emergency line').waitFor();
  await capture(admin, '22-contacts');
  await pressButtons(admin, 'Add contact');
  await admin.page.getByRole('radio', { name: 'One state' }).click();
  await capture(admin, '23-contact');
  await pressButtons(admin, 'Back', 'Discard', 'Back', /^Audit log/);
  await admin.getText('Ebere Nwosu').waitFor();
  await capture(admin, '24-audit-log');
  await pressButtons(admin, /^Ebere Nwosu/);
  await capture(admin, '25-audit-entry');
  await admin.getButton('Close').last().click();
  await pressButtons(admin, 'Back', /^Alert timeout/);
  await capture(admin, '26-timeout');
});

test('the states of a list', async ({ capture, openPhone }) => {
  const admin = await openPhone('admin');
  await openAdminTab(admin);
  await admin.page.route('**/admin/schedules*', () => {});
  await admin.page.route('**/admin/contacts*', (route) => route.abort());
  await pressButtons(admin, /^Patrol schedules/);
  await capture(admin, '27-loading');
  await pressButtons(admin, 'Back', /^Emergency contacts/);
  await admin.getButton('Retry').waitFor();
  await capture(admin, '28-error');
  await pressButtons(admin, 'Back', /^Users/);
  await fillFields(admin, { 'Search users': 'Zed' });
  await admin.getHeading('No users found').waitFor();
  await capture(admin, '29-no-match');
  await pressButtons(admin, 'Clear search', /^Chidi Okafor/, 'Delete user');
  await admin.getText(/only active admin/).waitFor();
  await capture(admin, '30-last-admin');
  await admin.getButton('Close').last().click();
  await admin.setAirplaneMode(true);
  await admin.getText(/Reconnect to save/).scrollIntoViewIfNeeded();
  await capture(admin, '31-offline-form');
  await pressButtons(admin, 'Back');
  await capture(admin, '32-offline-list');
});

test('a record that another admin has deleted', async ({
  capture,
  openPhone,
  stack,
}) => {
  const admin = await openPhone('admin');
  await openAdminTab(admin);
  await pressButtons(admin, /^Emergency contacts/);
  await admin.getText('Lagos State emergency line').waitFor();
  await stack.runQuery('DELETE FROM contacts_emergencycontact');
  await pressButtons(admin, /^Lagos State emergency line/);
  await admin.getButton('Go back').waitFor();
  await capture(admin, '36-not-available');
});
