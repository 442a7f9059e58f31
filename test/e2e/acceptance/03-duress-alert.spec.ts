import {
  getIncomingAlert,
  openAlertChoice,
  raiseAlert,
} from '../support/alertActions';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

/** Returns what the phone shows and has emitted. It clears the haptics history. */
async function readVisibleState(phone: Phone) {
  await expect(phone.getButton('SOS')).toBeVisible();
  return {
    screen: await phone.page.locator('#root').ariaSnapshot(),
    ...(await phone.evaluateDevice((device) => ({
      haptics: device.haptics.history.splice(0),
      notifications: device.notifier.history,
      prompts: device.prompts,
    }))),
  };
}

test("choosing Duress leaves the raiser's phone as Cancel does", async ({
  openPhone,
}) => {
  const staff = await openPhone('staff');
  const officer = await openPhone('officer', { isOnShift: true });
  await staff.page.waitForLoadState('networkidle');
  await openAlertChoice(staff);
  await staff.getButton('Cancel').click();
  const stateAfterCancel = await readVisibleState(staff);

  await raiseAlert(staff, 'Duress');
  await expect(getIncomingAlert(officer)).toBeVisible();

  expect(await readVisibleState(staff)).toEqual(stateAfterCancel);
});

test('the recipient sees the DURESS flag, and is notified without the siren', async ({
  openPhone,
}) => {
  const staff = await openPhone('staff');
  const officer = await openPhone('officer', { isOnShift: true });

  await raiseAlert(staff, 'Duress');

  await expect(getIncomingAlert(officer)).toContainText('DURESS');
  await expect(getIncomingAlert(officer)).toContainText(staff.user.name);
  expect(await officer.getNotifications()).toMatchObject([{ kind: 'duress' }]);
});
