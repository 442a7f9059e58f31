import { randomUUID } from 'node:crypto';

import type { ApiClient } from '../e2e/support/ApiClient';
import type { Organisation, UserKey } from '../e2e/support/Organisation';
import type { Phone } from '../e2e/support/Phone';
import { expect, test } from './support/fixtures';

const ALERT_POSITION = { accuracyM: 12, lat: 6.4441, lng: 3.3752 };

function pressButton({ page }: Phone, name: RegExp | string) {
  return page.getByRole('button', { exact: true, name }).click();
}

function waitForText({ page }: Phone, text: RegExp | string) {
  return expect(
    page.getByText(text).filter({ visible: true }).last(),
  ).toBeVisible();
}

async function postAlert(
  api: ApiClient,
  type: string,
  fields: object = ALERT_POSITION,
) {
  const id = randomUUID();
  await api.post('/alerts', { ...fields, id, type });
  return id;
}

async function startSharingShift(
  organisation: Organisation,
  user: UserKey,
  position: { lat: number; lng: number },
) {
  const api = await organisation.startShift(user);
  await api.patch('/shifts/current', { shareLocation: true });
  await api.post('/location-pings', {
    ...position,
    accuracyM: 8,
    at: new Date(),
  });
  return api;
}

test('raising a panic', async ({ capture, openPhone, organisation }) => {
  const officer = await startSharingShift(organisation, 'secondOfficer', {
    lat: 6.4441,
    lng: 3.3752,
  });
  await organisation.startShift('thirdOfficer');
  const staff = await openPhone('staff');
  await staff.page
    .getByRole('button', { exact: true, name: 'SOS' })
    .click({ delay: 600 });
  await capture(staff, '01-choice');
  await pressButton(staff, 'Panic');
  await waitForText(staff, 'It has not reached a responder yet');
  await capture(staff, '02-sent');

  const { results } = await staff.api.get<{ results: { id: string }[] }>(
    '/alerts?state=active',
  );
  const alertId = results[0]?.id;
  await officer.post('/deliveries/confirm', {
    deliveries: [{ sequence: 1, subjectId: alertId }],
  });
  await officer.post(`/alerts/${alertId}/acknowledge`);
  await waitForText(staff, 'Help is on the way');
  await capture(staff, '03-responding');
  await pressButton(staff, "I'm safe");
  await capture(staff, '04-confirm-safe');
  await pressButton(staff, "Yes, I'm safe");
  await waitForText(staff, "You're marked safe");
  await capture(staff, '05-safe');
});

test('raising a panic offline', async ({ capture, openPhone, stack }) => {
  await stack.seedFeature('alerts');
  const staff = await openPhone('staff');
  await staff.page.getByRole('tab', { name: 'Alerts' }).click();
  await waitForText(staff, 'Closed');
  await staff.setAirplaneMode(true);
  await staff.page.clock.install();
  await staff.page.clock.pauseAt(Date.now() + 1000);
  await pressButton(staff, 'SOS');
  await capture(staff, '06-countdown');
  await staff.page.clock.resume();
  await waitForText(staff, 'Not sent yet');
  await capture(staff, '07-unsent');
  await pressButton(staff, 'Back');
  await capture(staff, '08-list-offline');
});

test('responding to a panic', async ({ capture, openPhone, organisation }) => {
  await startSharingShift(organisation, 'officer', {
    lat: 6.4434,
    lng: 3.3732,
  });
  const supervisor = await openPhone('supervisor', { isOnShift: true });
  const bystander = await openPhone('secondStaff');
  await postAlert(await organisation.createApiClient('staff'), 'panic');
  await waitForText(supervisor, 'PANIC ALERT');
  await capture(supervisor, '09-incoming');
  await pressButton(supervisor, 'View details');
  await waitForText(supervisor, 'Timeline');
  await capture(supervisor, '10-detail');
  await pressButton(supervisor, 'Escalate');
  await supervisor.page.getByRole('radio', { name: 'Evacuate' }).click();
  await capture(supervisor, '11-escalate');
  await pressButton(supervisor, 'Declare emergency');
  await waitForText(bystander, 'SITE EMERGENCY');
  await capture(bystander, '12-emergency');
  await pressButton(bystander, 'I understand');
  await capture(bystander, '13-emergency-banner');
  await pressButton(supervisor, 'Resolve');
  await supervisor.page.getByRole('radio', { name: 'Drill' }).click();
  await capture(supervisor, '14-resolve');
  await pressButton(supervisor, 'Resolve alert');
  await waitForText(bystander, 'All clear');
  await capture(bystander, '15-all-clear');
  await capture(supervisor, '16-resolved');
});

test('a duress alert', async ({ capture, openPhone, organisation, stack }) => {
  await stack.seedFeature('alerts');
  const officer = await startSharingShift(organisation, 'secondOfficer', {
    lat: 6.4447,
    lng: 3.3761,
  });
  await startSharingShift(organisation, 'officer', {
    lat: 6.4434,
    lng: 3.3732,
  });
  const supervisor = await openPhone('supervisor', { isOnShift: true });
  const staff = await openPhone('staff');
  const alertId = await postAlert(staff.api, 'duress');
  await waitForText(supervisor, 'DURESS');
  await capture(supervisor, '17-incoming-duress');
  await officer.post(`/alerts/${alertId}/acknowledge`);
  await pressButton(supervisor, 'Acknowledge');
  await waitForText(supervisor, 'Timeline');
  await capture(supervisor, '18-detail-duress');

  await pressButton(staff, 'Open menu');
  await staff.page.getByLabel('My activity').click();
  await waitForText(staff, 'Status note');
  await capture(staff, '19-activity');
  await pressButton(staff, /^Status note/);
  await capture(staff, '20-status-note');
  await pressButton(staff, 'Mark as done');
  await waitForText(supervisor, 'Verify in person');
  await capture(supervisor, '21-verify');

  await postAlert(await organisation.createApiClient('secondStaff'), 'panic', {
    createdAt: new Date(Date.now() - 14 * 60_000),
  });
  await waitForText(supervisor, 'PANIC ALERT');
  await capture(supervisor, '22-incoming-late');
  await pressButton(supervisor, 'View details');
  await waitForText(supervisor, 'No location');
  await capture(supervisor, '23-detail-no-location');
  await pressButton(supervisor, 'Back');
  await supervisor.page.getByRole('tab', { name: 'Alerts' }).click();
  await waitForText(supervisor, 'Closed');
  await capture(supervisor, '24-list');
});

test('empty lists', async ({ capture, openPhone }) => {
  const staff = await openPhone('staff');
  await staff.page.getByRole('tab', { name: 'Alerts' }).click();
  await waitForText(staff, 'No alerts');
  await capture(staff, '25-list-empty');
  await pressButton(staff, 'Open menu');
  await staff.page.getByLabel('My activity').click();
  await waitForText(staff, 'Nothing yet today');
  await capture(staff, '26-activity-empty');
});
