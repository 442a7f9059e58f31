import { expect, test } from '../alerts/support/fixtures';
import { waitForEmptyOutbox } from '../alerts/support/phoneActions';
import { selectMenuItem } from '../support/accountActions';
import {
  getIncomingAlert,
  listActiveAlerts,
  raiseAlert,
} from '../support/alertActions';
import type { SignedInPhone } from '../support/fixtures';

let officer: SignedInPhone;
let staff: SignedInPhone;

test.beforeEach(async ({ openPhone }) => {
  officer = await openPhone('officer', { isOnShift: true });
  staff = await openPhone('staff');
});

async function openStatusNote(): Promise<void> {
  await selectMenuItem(staff, 'My activity');
  await staff.getButton(/^Status note/).click();
  await expect(staff.getHeading('Status note')).toBeVisible();
}

test('five taps on the title raise a duress, with no sign on the phone', async () => {
  await staff.page.waitForLoadState('networkidle');
  // A fixed time keeps the taps inside their 3 s window on a slow machine.
  await staff.page.clock.setFixedTime(new Date());
  const screen = staff.page.locator('#root');
  const treeBeforeTaps = await screen.ariaSnapshot();

  await staff.getHeading('Harbour Terminal').click({ clickCount: 5 });

  await expect(getIncomingAlert(officer)).toContainText('DURESS');
  await expect(getIncomingAlert(officer)).toContainText(
    'Do not call or message',
  );
  expect(await screen.ariaSnapshot()).toBe(treeBeforeTaps);
  expect(
    await staff.evaluateDevice(({ haptics, notifier, prompts }) => [
      ...haptics.history,
      ...notifier.history,
      ...prompts,
    ]),
  ).toEqual([]);
});

test('the status note reads Seen once a responder acknowledges', async () => {
  await raiseAlert(staff, 'Duress');
  await selectMenuItem(staff, 'My activity');
  await expect(staff.getButton(/^Status note.*Sent/)).toBeVisible();

  await officer.getButton('Acknowledge').click();

  await expect(staff.getButton(/^Status note.*Seen/)).toBeVisible();
});

test('the note screen uses no word that gives the alert away', async () => {
  await raiseAlert(staff, 'Duress');

  await openStatusNote();

  expect(await staff.page.locator('#root').ariaSnapshot()).not.toMatch(
    /alert|duress|panic|safe/i,
  );
});

test('Mark as done leaves the alert open for responders, to verify in person', async () => {
  await raiseAlert(staff, 'Duress');
  await officer.getButton('View details').click();
  await openStatusNote();

  await staff.getButton('Mark as done').click();

  await expect(staff.getText('Done')).toBeVisible();
  await expect(officer.getText('Marked safe. Verify in person.')).toBeVisible();
  await expect(officer.getButton('Acknowledge')).toBeVisible();
  await expect(officer.getButton(/^Call /)).toHaveCount(0);
  await waitForEmptyOutbox(staff);
  expect(await listActiveAlerts(officer.api)).toMatchObject([
    { isAwaitingResponse: true, status: 'safe', type: 'duress' },
  ]);
});
