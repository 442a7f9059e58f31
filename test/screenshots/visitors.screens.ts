import type { Route } from '@playwright/test';

import { fillFields } from '../e2e/admin/formActions';
import {
  selectMenuItem,
  signInWithSso,
  skipGuide,
} from '../e2e/support/accountActions';
import type { Phone } from '../e2e/support/Phone';
import { test } from './support/fixtures';

const SERVER_ERROR = 'Something went wrong on the server. Try again.';

function selectTab({ page }: Phone, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

function failRequests(
  { page }: Phone,
  url: RegExp | string,
  status: number,
  message: string,
) {
  return page.route(url, (route) =>
    route.fulfill({
      json: { code: 'error', fieldErrors: {}, message },
      status,
    }),
  );
}

test('an officer at the gate', async ({ capture, openPhone, stack }) => {
  await stack.arrange('visitors.create_sample_visitors', {});
  const phone = await openPhone('officer');
  await phone.getButton(/^2 visitors waiting/).scrollIntoViewIfNeeded();
  await capture(phone, '01-home');
  await phone.getButton(/^2 visitors waiting/).click();
  await phone.getButton('Reject Bola Ajayi').waitFor();
  await capture(phone, '02-pending');
  await phone.getButton('Reject Bola Ajayi').click();
  await phone.getButton('Reject visit').click();
  await capture(phone, '03-reject-invalid');
  await phone.getButton('Cancel').click();
  await phone.getButton(/^Bola Ajayi/).click();
  await phone.getText('Timeline').waitFor();
  await capture(phone, '04-detail');
  await phone.getButton('Back').click();
  await selectTab(phone, 'Approved');
  await capture(phone, '05-approved');
  await selectTab(phone, 'On-site');
  await capture(phone, '06-on-site');
  await phone.getButton('Check out Rita Etim').click();
  await capture(phone, '07-check-out');
  await phone.getButton('Cancel').click();
  await phone.getButton('History').click();
  await phone.getButton(/^Victor Igwe/).waitFor();
  await capture(phone, '08-history');
  await phone.getButton(/^Victor Igwe/).click();
  await phone.getText('Timeline').waitFor();
  await capture(phone, '09-rejected');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.setAirplaneMode(true);
  await capture(phone, '10-offline');
  await phone.getButton('Walk-in').click();
  await capture(phone, '11-walk-in-offline');
});

test('a supervisor searches', async ({ capture, openPhone, stack }) => {
  await stack.arrange('visitors.create_sample_visitors', {});
  const phone = await openPhone('supervisor');
  await phone.getButton(/^2 visitors waiting/).click();
  await phone.page.getByLabel('Search visitors').fill('ngo');
  await phone.getButton(/^Peter Okon/).waitFor();
  await capture(phone, '12-search');
  await phone.page.getByLabel('Search visitors').fill('');
  await phone.page.getByRole('radio', { name: 'Onne Depot' }).click();
  await phone.getText('No requests waiting').waitFor();
  await capture(phone, '13-empty');
  await phone.page.route('**/visitors?*', () => undefined);
  await phone.getButton('History').click();
  await capture(phone, '14-loading');
  await phone.getButton('Back').click();
  await failRequests(phone, '**/visitors/mine*', 500, SERVER_ERROR);
  await phone.getButton('My requests').click();
  await phone.getButton('Retry').waitFor();
  await capture(phone, '15-error');
});

test('a host requests a visit', async ({ capture, openPhone, stack }) => {
  await stack.arrange('visitors.create_sample_visitors', {});
  const phone = await openPhone('staff');
  await selectMenuItem(phone, 'Visitors');
  await phone.getButton(/^Bola Ajayi/).waitFor();
  await capture(phone, '16-my-requests');
  await phone.getButton('Request a visit').click();
  await phone.getButton('Send request').click();
  await capture(phone, '17-request-invalid');
  await fillFields(phone, { Purpose: 'Audit', "Visitor's name": 'Ife Bello' });
  await failRequests(phone, '**/visitors', 500, SERVER_ERROR);
  await phone.getButton('Send request').click();
  await phone.getText(SERVER_ERROR).waitFor();
  await capture(phone, '21-request-failed');
  await phone.page.route('**/visitors', () => undefined);
  await phone.getButton('Send request').click();
  await capture(phone, '22-request-submitting');
  await phone.getButton('Back').click();
  await phone.getButton('Discard').click();
  await failRequests(phone, /\/visitors\/[\da-f-]{36}$/, 404, 'Not found.');
  await phone.getButton(/^Bola Ajayi/).click();
  await phone.getButton('Go back').waitFor();
  await capture(phone, '23-not-allowed');
});

test('emergency contacts', async ({ capture, openPhone }) => {
  const phone = await openPhone('staff', {
    configureDevice: (device) => (device.links.canDial = false),
  });
  await selectTab(phone, 'Contacts');
  await phone.getButton(/^Call 767/).waitFor();
  await capture(phone, '18-contacts');
  await phone.getButton(/^Call 112/).click();
  await capture(phone, '19-contacts-no-dialler');
  const depotPhone = await openPhone('depotOfficer');
  await depotPhone.setAirplaneMode(true);
  await selectMenuItem(depotPhone, 'Contacts');
  await capture(depotPhone, '20-contacts-offline-no-local');
});

test('a walk-in with long and right-to-left names', async ({
  capture,
  openPhone,
}) => {
  const phone = await openPhone('officer');
  await selectMenuItem(phone, 'Visitors');
  await phone.getButton('Walk-in').click();
  await fillFields(phone, {
    Host: 'محمد عبد الرحمن',
    Purpose:
      '2 pallets 📦 for the cold room behind the customs inspection shed',
    "Visitor's name": 'Oluwadamilare Chukwuemeka-Abdulrahman',
    "Visitor's phone": '+234 (801) 555-0177',
  });
  await capture(phone, '24-walk-in');
  await phone.getButton('Approve and check in').click();
  await phone.getText('Timeline').waitFor();
  await capture(phone, '25-walk-in-detail');
  await phone.getButton('Back').click();
  await selectTab(phone, 'On-site');
  await capture(phone, '26-long-names');
});

test('an organisation without contacts', async ({
  capture,
  openPhone,
  stack,
}) => {
  await stack.runQuery('DELETE FROM contacts_emergencycontact');
  const phone = await openPhone('admin');
  await selectMenuItem(phone, 'Contacts');
  await phone.getButton('Add contact').waitFor();
  await capture(phone, '27-contacts-empty');
});

test('contacts before their first response', async ({
  capture,
  installPhone,
  organisation,
}) => {
  const phone = await installPhone();
  const pendingRoutes: Route[] = [];
  await phone.page.route('**/contacts*', (route) => pendingRoutes.push(route));
  const { email } = organisation.getUser('staff');
  await signInWithSso(phone, organisation.name, email);
  await skipGuide(phone);
  await selectTab(phone, 'Contacts');
  await capture(phone, '28-contacts-loading');
  await failRequests(phone, '**/contacts*', 500, SERVER_ERROR);
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await phone.getButton('Retry').waitFor();
  await capture(phone, '29-contacts-error');
});
