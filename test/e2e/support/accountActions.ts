import type { FrameLocator } from '@playwright/test';

import seed from '../../../dev/seed/organisations.json';
import type { Phone } from './Phone';

export const SEED_PASSWORD = seed.password;

export function getSignInPage({ page }: Phone): FrameLocator {
  return page.getByTitle('Sign-in page').contentFrame();
}

export async function selectOrganisation(
  phone: Phone,
  name: string,
): Promise<void> {
  await phone.getButton(/^Organisation/).click();
  await phone.page.getByRole('radio', { name }).click();
}

/** Opens the drawer and presses one of its entries. */
export async function selectMenuItem(
  phone: Phone,
  name: string,
): Promise<void> {
  await phone.getButton('Open menu').click();
  await phone.getButton(name).click();
}

/** Goes from Sign-in through the real OIDC provider. */
export async function signInWithSso(
  phone: Phone,
  organisationName: string,
  email: string,
): Promise<void> {
  await selectOrganisation(phone, organisationName);
  await phone.getButton('Sign in').click();
  await getSignInPage(phone).getByLabel('Email').fill(email);
  await getSignInPage(phone).getByRole('button', { name: 'Continue' }).click();
}

/** Fills in the server's password page, which must be open. */
export async function submitPassword(
  phone: Phone,
  email: string,
  password: string,
): Promise<void> {
  const signInPage = getSignInPage(phone);
  await signInPage.getByLabel('Email').fill(email);
  await signInPage.getByLabel('Password', { exact: true }).fill(password);
  await signInPage.getByRole('button', { name: 'Sign in' }).click();
}

/** Closes the guide that follows a user's first sign-in. */
export async function skipGuide(phone: Phone): Promise<void> {
  await phone.getButton('Skip').click();
}
