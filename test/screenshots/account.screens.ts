import {
  getSignInPage,
  SEED_PASSWORD,
  selectMenuItem,
  selectOrganisation,
  submitPassword,
} from '../e2e/support/accountActions';
import { Organisation } from '../e2e/support/Organisation';
import { test } from './support/fixtures';

test('signing in', async ({ capture, installPhone, organisation, stack }) => {
  await Organisation.create(stack, 'Savanna Energy');
  const phone = await installPhone();
  await capture(phone, '01-sign-in');
  await phone.getButton('Sign in').click();
  await capture(phone, '01b-no-organisation');
  await phone.getButton(/^Organisation/).click();
  await capture(phone, '02-organisations');
  await phone.page.getByRole('radio', { name: organisation.name }).click();
  await phone.getButton('Use a password instead').click();
  await getSignInPage(phone).getByLabel('Email').waitFor();
  await capture(phone, '03-password-page');
  await submitPassword(phone, organisation.getUser('admin').email, 'mistyped');
  await getSignInPage(phone).getByRole('alert').waitFor();
  await capture(phone, '03b-wrong-password');
  await phone.getButton('Use my browser instead').click();
  await phone.getText(/Carry on in your browser/).waitFor();
  await capture(phone, '04-browser');
  await phone.setAirplaneMode(true);
  await phone.getButton('Sign in').click();
  await phone.getText(/Can't reach/).waitFor();
  await capture(phone, '05-unreachable');
});

test('replacing an initial password', async ({
  capture,
  installPhone,
  stack,
}) => {
  const organisation = await Organisation.create(stack, 'Palmgrove Estates');
  const phone = await installPhone();
  await selectOrganisation(phone, organisation.name);
  await phone.getButton('Sign in').click();
  await submitPassword(
    phone,
    organisation.getUserByName('Bisi Coker').email,
    SEED_PASSWORD,
  );
  await phone.page
    .getByLabel('New password', { exact: true })
    .fill('harmattan');
  await capture(phone, '06-initial-password');
});

test('changing a password from Settings', async ({ capture, openPhone }) => {
  const phone = await openPhone('admin');
  await selectMenuItem(phone, 'Settings');
  await capture(phone, '07-settings');
  await phone.getButton('Change password').click();
  await phone.page.getByLabel('New password', { exact: true }).fill('short 1');
  await phone.getButton('Save password').click();
  await capture(phone, '08-invalid-password');
  await phone.getButton('Back').click();
  await capture(phone, '09-discard-changes');
});
