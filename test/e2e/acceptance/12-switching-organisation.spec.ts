import {
  selectMenuItem,
  signInWithSso,
  skipGuide,
} from '../support/accountActions';
import { postAlert } from '../support/alertActions';
import { expect, test, type SignedInPhone } from '../support/fixtures';
import { Organisation } from '../support/Organisation';

let phone: SignedInPhone;
let alertId: string;

test.beforeEach(async ({ openPhone, organisation, stack }) => {
  await Organisation.create(stack, 'Savanna Energy');
  phone = await openPhone('secondOfficer', { isOnShift: true });
  alertId = await postAlert(
    await organisation.createApiClient('staff'),
    'panic',
  );
  await phone.getButton('View details').click();
  await phone.getButton('Back').click();
  await expect.poll(readStoredData).toContain(alertId);

  await selectMenuItem(phone, 'Switch organisation');
  await phone.getButton('Switch').click();
});

function readStoredData(): Promise<string> {
  return phone.evaluateDevice(({ keychain, storage }) =>
    JSON.stringify([keychain.entries, storage.entries]),
  );
}

test('switching returns to Sign-in with no organisation chosen, and ends the session', async () => {
  await expect(
    phone.getButton('Organisation, Choose your organisation'),
  ).toBeVisible();
  await expect
    .poll(async () => (await phone.api.sendRequest('GET', '/me')).status)
    .toBe(401);
});

test('no data of the previous organisation remains on the phone', async ({
  organisation,
}) => {
  const previousData = [
    alertId,
    organisation.id,
    organisation.name,
    phone.user.id,
    phone.user.name,
    'Harbour Terminal',
    'Ngozi Eze',
  ];

  await expect
    .poll(readStoredData)
    .not.toMatch(new RegExp(previousData.join('|')));
  expect(
    await phone.evaluateDevice(({ backgroundService, keychain, notifier }) => ({
      isServiceRunning: backgroundService.isRunning,
      keychain: keychain.entries,
      notifications: notifier.displayed,
    })),
  ).toEqual({ isServiceRunning: false, keychain: {}, notifications: [] });
});

test('the user signs in to their other organisation and sees only its data', async () => {
  await signInWithSso(phone, 'Savanna Energy', phone.user.email);
  await skipGuide(phone);
  await expect(phone.getHeading('Idu Substation')).toBeVisible();

  await phone.page.getByRole('tab', { name: 'Alerts' }).click();

  await expect(phone.getText('No alerts')).toBeVisible();
});
