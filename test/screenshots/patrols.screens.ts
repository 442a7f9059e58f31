import {
  createDueRun,
  getCheckpointRow,
  movePhoneNorth,
  scanCode,
  typeCode,
} from '../e2e/support/patrolActions';
import type { Phone } from '../e2e/support/Phone';
import { test } from './support/fixtures';

async function openPatrols(phone: Phone): Promise<void> {
  await phone.page.getByRole('tab', { name: 'Patrols' }).click();
}

async function selectView(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('radio', { exact: true, name }).click();
}

test("an officer's patrols", async ({ capture, openPhone, stack }) => {
  await stack.seedFeature('patrols');
  const phone = await openPhone('officer', { isOnShift: true });
  await phone.getText('Next: Fuel depot').scrollIntoViewIfNeeded();
  await capture(phone, '01-home');
  await openPatrols(phone);
  await phone.getButton(/^Opening check.*flagged/).waitFor();
  await capture(phone, '02-list');
  await phone.getButton(/^Opening check.*flagged/).click();
  await phone.getText('Too far').waitFor();
  await capture(phone, '03-summary');
  await phone.getButton('Back').click();
  await phone
    .getButton(/^Warehouse lock-up.*Scheduled/)
    .first()
    .click();
  await capture(phone, '04-scheduled');
});

test('running a patrol', async ({
  capture,
  openPhone,
  organisation,
  stack,
}) => {
  const run = await createDueRun(stack, organisation.getUser('officer'));
  const phone = await openPhone('officer');
  await openPatrols(phone);
  await phone.getText('Due now').waitFor();
  await capture(phone, '05-due');
  await phone.getButton('Start patrol').last().click();
  await scanCode(phone, run.otherCode);
  await capture(phone, '06-unknown-checkpoint');
  await movePhoneNorth(phone, organisation.getSite('Harbour Terminal'), 80);
  await scanCode(phone, run.codes['Main gate']);
  await phone.getText('Too far').waitFor();
  await capture(phone, '07-flagged');
  await phone.setAirplaneMode(true);
  await scanCode(phone, run.codes['Fuel depot']);
  await getCheckpointRow(phone, 'North fence').scrollIntoViewIfNeeded();
  await capture(phone, '08-offline');
  await phone.getButton('Finish patrol').click();
  await capture(phone, '09-finish-early');
  await phone.getButton('Keep going').click();
  await scanCode(phone, run.codes['Cold store']);
  await scanCode(phone, run.codes['North fence']);
  await capture(phone, '10-all-checked-in');
  await phone.getButton('Finish patrol').click();
  await capture(phone, '11-finished-offline');
});

test('camera and location denied', async ({
  capture,
  openPhone,
  organisation,
  stack,
}) => {
  const run = await createDueRun(stack, organisation.getUser('officer'));
  const phone = await openPhone('officer', {
    configureDevice: (device) => {
      device.location.permission = 'blocked';
      device.permissions.camera = 'blocked';
    },
  });
  await phone.getButton('Start patrol').click();
  await typeCode(phone, run.codes['Main gate']);
  await phone.getText('No location').waitFor();
  await capture(phone, '12-denied');
});

test('long names, a slow fix and an early finish', async ({
  capture,
  openPhone,
  organisation,
  stack,
}) => {
  const label = 'Refrigerated container stack, north-east corner';
  const run = await stack.arrange<{ codes: Record<string, string> }>(
    'patrols.create_due_run',
    {
      labels: [label, ...Array.from({ length: 7 }, (_, i) => `Berth ${i + 1}`)],
      name: 'Overnight perimeter and bonded warehouse inspection',
      officer_id: organisation.getUser('officer').id,
    },
  );
  const phone = await openPhone('officer', {
    configureDevice: (device) => {
      device.location.fixOutcome = 'pending';
    },
  });
  await phone.getButton('Start patrol').click();
  await scanCode(phone, run.codes[label] ?? '');
  await capture(phone, '21-locating');
  await phone.getText('No location').waitFor({ timeout: 20_000 });
  await capture(phone, '22-no-location');
  await phone.getButton('Finish patrol').click();
  await phone.page
    .getByRole('textbox', { name: 'Reason' })
    .fill('The quay was closed for a crane lift.');
  await capture(phone, '23-reason');
  await phone.getButton('Finish anyway').click();
  await phone.getText('Partial').waitFor();
  await capture(phone, '24-partial');
});

test("a supervisor's patrols", async ({ capture, openPhone, stack }) => {
  await stack.seedFeature('patrols');
  const phone = await openPhone('supervisor');
  await openPatrols(phone);
  await phone.getText('25%').waitFor();
  await capture(phone, '13-active');
  await phone.getButton(/^Warehouse.*25%$/).click();
  await phone.getText('Too far').waitFor();
  await capture(phone, '14-running');
  await phone.getButton('Back').click();
  await selectView(phone, 'Recent');
  await phone
    .getButton(/^Office floors.*Missed/)
    .first()
    .waitFor();
  await capture(phone, '15-recent');
  await phone
    .getButton(/^Office floors.*Missed/)
    .first()
    .click();
  await phone.getText('Reception').waitFor();
  await capture(phone, '16-missed');
  await phone.getButton('Back').click();
  await phone.page.route(/patrol-runs\/[\da-f-]+$/, (route) => route.abort());
  await phone.getButton(/^Opening check.*flagged/).click();
  await phone.getButton('Retry').waitFor();
  await capture(phone, '25-run-error');
});

test('lists without runs', async ({ capture, openPhone }) => {
  const officer = await openPhone('officer');
  await openPatrols(officer);
  await officer.getText('No patrols yet').waitFor();
  await capture(officer, '17-empty');

  const supervisor = await openPhone('supervisor');
  await openPatrols(supervisor);
  await supervisor.getText('Nobody is on patrol').waitFor();
  await capture(supervisor, '18-nobody-on-patrol');
  await supervisor.page.route(/view=missed/, () => undefined);
  await selectView(supervisor, 'Missed');
  await capture(supervisor, '19-loading');
  await supervisor.page.route(/view=flagged/, (route) => route.abort());
  await selectView(supervisor, 'Flagged');
  await supervisor.getButton('Retry').waitFor();
  await capture(supervisor, '20-error');
});
