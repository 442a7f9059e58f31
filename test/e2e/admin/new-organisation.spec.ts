import { DateTime } from 'luxon';

import {
  selectOrganisation,
  skipGuide,
  submitPassword,
} from '../support/accountActions';
import { getIncomingAlert, raiseAlert } from '../support/alertActions';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import type { Stack } from '../support/Stack';
import { chooseOption, fillFields } from './formActions';

const ORGANISATION_NAME = 'Kaduna Mills';
const INITIAL_PASSWORD = 'first day at work 1';
const OWN_PASSWORD = 'harmattan evening 42';
const ADMIN = { email: 'ada@mills.example', name: 'Ada Obi' };
const OFFICER = { email: 'sani@mills.example', name: 'Sani Musa' };
const SUPERVISOR = { email: 'bola@mills.example', name: 'Bola Ige' };
const CHECKPOINT_LABELS = ['North gate', 'Grain silo'];

/** Returns the admin's initial password. */
async function createOrganisation(stack: Stack): Promise<string> {
  const output = await stack.arrange<string>('administration.run_command', {
    arguments: [
      'create_organisation',
      `--name=${ORGANISATION_NAME}`,
      `--admin-name=${ADMIN.name}`,
      `--admin-email=${ADMIN.email}`,
    ],
  });
  return /Initial password: (\w+)/.exec(output)?.[1] ?? '';
}

async function signInFirstTime(phone: Phone, email: string, password: string) {
  await selectOrganisation(phone, ORGANISATION_NAME);
  await phone.getButton('Sign in').click();
  await submitPassword(phone, email, password);
  await fillFields(phone, {
    'New password': OWN_PASSWORD,
    'Repeat new password': OWN_PASSWORD,
  });
  await phone.getButton('Save password').click();
  await skipGuide(phone);
  await phone.waitForSocket();
}

/** Adds a record from its list, which must be open. */
async function addRecord(
  admin: Phone,
  noun: string,
  name: string,
  completeForm: () => Promise<void>,
) {
  await admin.getButton(`Add ${noun}`).click();
  await fillFields(admin, { Name: name });
  await completeForm();
  await admin.getButton(`Save ${noun}`).click();
  await expect(admin.getButton(new RegExp(`^${name},`))).toBeVisible();
}

async function fillPosition(admin: Phone) {
  await admin.getButton('Use my location').click();
  await admin.getText(/^Accurate to/).waitFor();
}

async function addSite(admin: Phone) {
  await admin.getButton('Sites, to do').click();
  await addRecord(admin, 'site', 'Main mill', async () => {
    await fillFields(admin, { State: 'Kaduna' });
    await admin.getButton(/^Time zone/).click();
    await fillFields(admin, { Search: 'lagos' });
    await admin.page.getByRole('radio', { name: 'Africa/Lagos' }).click();
    await fillPosition(admin);
  });
  await admin.getButton('Back').click();
}

async function addUsers(admin: Phone) {
  await admin.getButton('Users, to do').click();
  for (const [{ email, name }, role] of [
    [OFFICER, 'Security officer'],
    [SUPERVISOR, 'Supervisor'],
  ] as const) {
    await addRecord(admin, 'user', name, async () => {
      await fillFields(admin, {
        Email: email,
        'Initial password': INITIAL_PASSWORD,
      });
      await chooseOption(admin, 'Role', role);
    });
  }
  await admin.getButton('Back').click();
}

/** Returns the shared PDF as a data URI. */
async function addAndPrintCheckpoints(admin: Phone): Promise<string> {
  await admin.getButton('Checkpoints, to do').click();
  for (const label of CHECKPOINT_LABELS) {
    await addRecord(admin, 'checkpoint', label, () => fillPosition(admin));
  }
  await admin.getButton('Print QR codes').click();
  const getSharedUri = () =>
    admin.evaluateDevice(({ sharing }) => sharing.history[0]?.uri ?? '');
  await expect.poll(getSharedUri).not.toBe('');
  await admin.getButton('Back').click();
  return getSharedUri();
}

async function addScheduleDueNow(admin: Phone) {
  await admin.getButton('Patrol schedules, to do').click();
  await addRecord(admin, 'schedule', 'Perimeter', async () => {
    await admin.getButton('Choose checkpoints').click();
    for (const name of CHECKPOINT_LABELS) {
      await admin.page.getByRole('checkbox', { name }).click();
    }
    await admin.getButton('Done').click();
    await chooseOption(admin, 'Officer', OFFICER.name);
    await admin.getButton(/^Start time/).click();
    await fillFields(admin, {
      'Date and time picker': DateTime.now()
        .setZone('Africa/Lagos')
        .toFormat('HH:mm'),
    });
  });
}

test('a new organisation reaches a scanned checkpoint and a received panic', async ({
  installPhone,
  stack,
}) => {
  test.slow();
  const adminPassword = await createOrganisation(stack);
  const admin = await installPhone();
  await signInFirstTime(admin, ADMIN.email, adminPassword);
  await addSite(admin);
  await addUsers(admin);
  const sheetUri = await addAndPrintCheckpoints(admin);
  await addScheduleDueNow(admin);
  await expect.poll(() => stack.getEmails().join()).toContain(OFFICER.email);

  const printedCodes = await stack.arrange<string[]>(
    'administration.decode_sheet',
    { data_uri: sheetUri },
  );
  const officer = await installPhone();
  await signInFirstTime(officer, OFFICER.email, INITIAL_PASSWORD);
  await officer.getButton('Start patrol').click();
  await expect
    .poll(() => officer.evaluateDevice(({ camera }) => camera.isActive))
    .toBe(true);
  // The first card is the assembly point.
  await officer.evaluateDevice(
    ({ camera }, code) => camera.scanCode(code),
    printedCodes[1] ?? '',
  );
  await expect
    .poll(() => stack.runQuery('SELECT flag_reason FROM patrols_checkin'))
    .toEqual([{ flag_reason: null }]);

  const supervisor = await installPhone();
  await signInFirstTime(supervisor, SUPERVISOR.email, INITIAL_PASSWORD);
  await raiseAlert(officer, 'Panic');

  await expect(getIncomingAlert(supervisor)).toContainText(OFFICER.name);
});
