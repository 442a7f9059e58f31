import {
  SEED_PASSWORD,
  selectOrganisation,
  skipGuide,
  submitPassword,
} from '../support/accountActions';
import { expect, test } from '../support/fixtures';
import { Organisation } from '../support/Organisation';
import type { Phone } from '../support/Phone';

let phone: Phone;

test.beforeEach(async ({ installPhone, stack }) => {
  const organisation = await Organisation.create(stack, 'Palmgrove Estates');
  phone = await installPhone();
  await selectOrganisation(phone, organisation.name);
  await phone.getButton('Sign in').click();
  await submitPassword(
    phone,
    organisation.getUserByName('Bisi Coker').email,
    SEED_PASSWORD,
  );
  await phone.getButton('SOS').waitFor();
});

test('an admin with an initial password can reach only Change Password', async () => {
  await expect(phone.getHeading('Change password')).toBeVisible();
  await expect(phone.getButton('SOS')).toBeVisible();
  await expect(phone.getButton(/^(Back|Open menu)$/)).toHaveCount(0);
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
});

test('restarting the app does not skip Change Password', async () => {
  await phone.killApp();
  await phone.startApp();

  await expect(phone.getHeading('Change password')).toBeVisible();
});

test('a new password leads to Home', async () => {
  for (const label of ['New password', 'Repeat new password']) {
    await phone.page
      .getByLabel(label, { exact: true })
      .fill('harmattan evening 42');
  }
  await phone.getButton('Save password').click();
  await skipGuide(phone);

  await expect(
    phone.page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});
