import { randomUUID } from 'node:crypto';
import type { Route } from '@playwright/test';

import { selectMenuItem } from '../e2e/support/accountActions';
import { openAlertChoice, raiseAlert } from '../e2e/support/alertActions';
import type { ApiClient } from '../e2e/support/ApiClient';
import type { Organisation, UserKey } from '../e2e/support/Organisation';
import type { Phone } from '../e2e/support/Phone';
import { expect, test } from './support/fixtures';

const ALERT_POSITION = { accuracyM: 12, lat: 6.4441, lng: 3.3752 };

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
  await openAlertChoice(staff);
  await capture(staff, '01-choice');
  await staff.getButton('Panic').click();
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
  await staff.getButton("I'm safe").click();
  await capture(staff, '04-confirm-safe');
  await staff.getButton("Yes, I'm safe").click();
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
  await staff.getButton('SOS').click();
  await capture(staff, '06-countdown');
  await staff.page.clock.resume();
  await waitForText(staff, 'Not sent yet');
  await capture(staff, '07-unsent');
  await staff.getButton('Back').click();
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
  await supervisor.getButton('View details').click();
  await waitForText(supervisor, 'Timeline');
  await capture(supervisor, '10-detail');
  await supervisor.getButton('Escalate').click();
  await supervisor.page.getByRole('radio', { name: 'Evacuate' }).click();
  await capture(supervisor, '11-escalate');
  await supervisor.getButton('Declare emergency').click();
  await waitForText(bystander, 'SITE EMERGENCY');
  await capture(bystander, '12-emergency');
  await bystander.getButton('I understand').click();
  await capture(bystander, '13-emergency-banner');
  await supervisor.getButton('Resolve').click();
  await supervisor.page.getByRole('radio', { name: 'Drill' }).click();
  await capture(supervisor, '14-resolve');
  await supervisor.getButton('Resolve alert').click();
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
  await supervisor.getButton('Acknowledge').click();
  await waitForText(supervisor, 'Timeline');
  await capture(supervisor, '18-detail-duress');
  await supervisor.getButton('Escalate').click();
  await capture(supervisor, '18b-escalate-duress');
  await supervisor.getButton('Dismiss').click({ position: { x: 8, y: 8 } });

  await selectMenuItem(staff, 'My activity');
  await waitForText(staff, 'Status note');
  await capture(staff, '19-activity');
  await staff.getButton(/^Status note/).click();
  await capture(staff, '20-status-note');
  await staff.getButton('Mark as done').click();
  await waitForText(supervisor, 'Verify in person');
  await capture(supervisor, '21-verify');

  await postAlert(await organisation.createApiClient('secondStaff'), 'panic', {
    createdAt: new Date(Date.now() - 14 * 60_000),
  });
  await waitForText(supervisor, 'PANIC ALERT');
  await capture(supervisor, '22-incoming-late');
  await supervisor.getButton('View details').click();
  await waitForText(supervisor, 'No location');
  await capture(supervisor, '23-detail-no-location');
  await supervisor.getButton('Back').click();
  await supervisor.getButton('Back').click();
  await supervisor.page.getByRole('tab', { name: 'Alerts' }).click();
  await waitForText(supervisor, 'Closed');
  await capture(supervisor, '24-list');
});

test('empty lists', async ({ capture, openPhone }) => {
  const staff = await openPhone('staff');
  await staff.page.getByRole('tab', { name: 'Alerts' }).click();
  await waitForText(staff, 'No alerts');
  await capture(staff, '25-list-empty');
  await selectMenuItem(staff, 'My activity');
  await waitForText(staff, 'Nothing yet today');
  await capture(staff, '26-activity-empty');
});

test('lists that are loading or have failed', async ({
  capture,
  openPhone,
}) => {
  const officer = await openPhone('officer');
  const requestedRoute = new Promise<Route>((resolve) => {
    void officer.page.route(/\/alerts\?.*state=closed/, resolve);
  });
  await officer.page.getByRole('tab', { name: 'Alerts' }).click();
  await capture(officer, '27-list-loading');
  await (await requestedRoute).fulfill({ status: 500 });
  await officer.getButton('Retry').waitFor();
  await capture(officer, '28-list-error');
});

test('an officer responds, with long names', async ({
  capture,
  openPhone,
  organisation,
}) => {
  const admin = await organisation.createApiClient('admin');
  await admin.patch(`/admin/users/${organisation.getUser('staff').id}`, {
    name: 'Oluwadamilare Chukwuemeka-Adebayo',
  });
  await admin.patch(
    `/admin/sites/${organisation.getSite('Harbour Terminal').id}`,
    {
      name: 'Harbour Terminal and Bonded Container Yard',
    },
  );
  const officer = await openPhone('officer', { isOnShift: true });
  await postAlert(await organisation.createApiClient('staff'), 'panic');
  await waitForText(officer, 'PANIC ALERT');
  await capture(officer, '29-incoming-long-names');
  await officer.getButton('Acknowledge').click();
  await waitForText(officer, 'Timeline');
  await capture(officer, '30-detail-officer');
  const supervisor = await openPhone('depotSupervisor');
  await officer.getButton('Request escalation').click();
  await waitForText(officer, 'Supervisors have been asked');
  await capture(officer, '31-escalation-requested');
  await waitForText(supervisor, 'asking you to escalate');
  await capture(supervisor, '31b-incoming-escalation-request');
  await officer.setAirplaneMode(true);
  await waitForText(officer, 'Last updated');
  await capture(officer, '32-detail-offline');
  await officer.getButton('Back').click();
  await capture(officer, '33-home-open-alert');
});

test('a panic that reaches nobody', async ({ capture, openPhone }) => {
  const staff = await openPhone('staff');
  await staff.page.route(/\/alerts\/[\w-]+$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      json: { ...(await response.json()), recipientCount: 0 },
    });
  });
  await raiseAlert(staff, 'Panic');
  await waitForText(staff, 'Nobody was reached');
  await capture(staff, '34-nobody-reached');
});
