import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import type { Phone } from '../e2e/support/Phone';
import { test } from './support/fixtures';

const POSITIONS = [
  ['officer', { lat: 6.4429, lng: 3.3733 }, 20],
  ['secondOfficer', { lat: 6.4441, lng: 3.3757 }, 70],
  ['thirdOfficer', { lat: 6.4443, lng: 3.3741 }, 540],
] as const;

function openDashboard({ page }: Phone) {
  return page.getByRole('tab', { name: 'Dashboard' }).click();
}

function scrollTo(phone: Phone, heading: RegExp) {
  return phone.getHeading(heading).evaluate((node) => node.scrollIntoView());
}

test('a busy site', async ({ capture, openPhone, organisation, stack }) => {
  await stack.seedFeature('patrols');
  for (const [key, position, ageS] of POSITIONS) {
    const api = await organisation.startShift(key);
    await api.patch('/shifts/current', { shareLocation: true });
    const at = new Date(Date.now() - ageS * 1000);
    await api.post('/location-pings', { ...position, accuracyM: 8, at });
  }
  const staff = await organisation.createApiClient('staff');
  const officer = await organisation.createApiClient('officer');
  const id = randomUUID();
  const position = { accuracyM: 12, lat: 6.4435, lng: 3.3746 };
  await staff.post('/alerts', { ...position, id, type: 'panic' });
  await officer.post(`/alerts/${id}/acknowledge`);
  const phone = await openPhone('supervisor', { isOnShift: true });
  await phone.api.post(`/alerts/${id}/acknowledge`);

  await openDashboard(phone);
  await phone.getHeading('Live patrols').waitFor();
  await capture(phone, '01-top');
  await scrollTo(phone, /^Officers sharing/);
  await capture(phone, '02-map');
  await scrollTo(phone, /^Flagged today/);
  await capture(phone, '03-exceptions');
  await phone.getButton(/^Officers on shift/).click();
  await phone.getButton(/^Amaka Obi, /).waitFor();
  await capture(phone, '04-on-shift');
  await phone.getButton(/^Amaka Obi, /).click();
  await capture(phone, '05-officer');
  await phone.getButton(/^End their shift/).click();
  await capture(phone, '06-end-shift');
  await phone.getButton('Cancel').click();
  await phone.getButton('Back').click();
  await phone.setAirplaneMode(true);
  await phone.getText(/Last updated/).scrollIntoViewIfNeeded();
  await capture(phone, '07-offline');
});

test('loading, error and empty', async ({ capture, openPhone }) => {
  const phone = await openPhone('supervisor');
  const failure = new EventEmitter();
  await phone.page.route('**/dashboard', async (route) => {
    await once(failure, 'fail');
    await route.abort();
  });
  await openDashboard(phone);
  await capture(phone, '08-loading');
  failure.emit('fail');
  await phone.getButton('Retry').waitFor();
  await capture(phone, '09-error');
  await phone.page.unroute('**/dashboard');
  await phone.getButton('Retry').click();
  await phone.getHeading('Live patrols').waitFor();
  await capture(phone, '10-empty');
  await phone.getButton(/^Officers on shift/).click();
  await phone.getHeading('Nobody is on shift').waitFor();
  await capture(phone, '11-nobody-on-shift');
});
