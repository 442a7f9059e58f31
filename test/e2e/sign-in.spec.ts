import {
  getSignInPage,
  SEED_PASSWORD,
  selectMenuItem,
  selectOrganisation,
  signInWithSso,
  skipGuide,
  submitPassword,
} from './support/accountActions';
import { expect, test } from './support/fixtures';

test('single sign-on leads to Home', async ({ installPhone, organisation }) => {
  const phone = await installPhone();

  await signInWithSso(
    phone,
    organisation.name,
    organisation.getUser('officer').email,
  );
  await skipGuide(phone);

  await expect(phone.getHeading('Harbour Terminal')).toBeVisible();
  await phone.waitForSocket();
});

test('single sign-on refuses a person without an account, and says why', async ({
  installPhone,
  organisation,
}) => {
  const phone = await installPhone();

  await signInWithSso(phone, organisation.name, 'visitor@meridian.example');

  await expect(phone.getText(/account/)).toBeVisible();
  expect(
    await phone.evaluateDevice((device) => device.keychain.entries),
  ).toEqual({});
});

test('the password page leads to Home', async ({
  installPhone,
  organisation,
}) => {
  const phone = await installPhone();
  await selectOrganisation(phone, organisation.name);
  await phone.getButton('Use a password instead').click();

  await submitPassword(
    phone,
    organisation.getUser('admin').email,
    SEED_PASSWORD,
  );
  await skipGuide(phone);

  await expect(phone.getHeading('Head Office')).toBeVisible();
});

test('the password page refuses a wrong password and keeps the email', async ({
  installPhone,
  organisation,
}) => {
  const { email } = organisation.getUser('admin');
  const phone = await installPhone();
  await selectOrganisation(phone, organisation.name);
  await phone.getButton('Use a password instead').click();

  await submitPassword(phone, email, 'not the password');

  await expect(
    getSignInPage(phone).getByText("That email or password isn't right."),
  ).toBeVisible();
  await expect(getSignInPage(phone).getByLabel('Email')).toHaveValue(email);
});

test('Sign-in offers Retry while the server is down', async ({
  installPhone,
  organisation,
  stack,
}) => {
  await stack.web.kill();
  const phone = await installPhone();
  await expect(phone.getButton(/Retry/)).toBeVisible();
  await stack.web.start();

  await phone.getButton(/Retry/).click();
  await selectOrganisation(phone, organisation.name);

  await expect(
    phone.getButton(`Organisation, ${organisation.name}`),
  ).toBeVisible();
});

test('Sign-in remembers the organisation after sign-out', async ({
  installPhone,
  organisation,
}) => {
  const phone = await installPhone();
  await signInWithSso(
    phone,
    organisation.name,
    organisation.getUser('staff').email,
  );
  await skipGuide(phone);

  await selectMenuItem(phone, 'Sign out');
  await phone.page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(
    phone.getButton(`Organisation, ${organisation.name}`),
  ).toBeVisible();
});

test('starting offline keeps the user signed in, with their site and SOS', async ({
  openPhone,
}) => {
  const phone = await openPhone('staff');
  await expect
    .poll(() =>
      phone.evaluateDevice((device) => JSON.stringify(device.storage.entries)),
    )
    .toContain('Harbour Terminal');
  await phone.setAirplaneMode(true);

  await phone.killApp();
  await phone.startApp();

  await expect(phone.getHeading('Harbour Terminal')).toBeVisible();
  await expect(phone.getButton('SOS')).toBeVisible();
});
