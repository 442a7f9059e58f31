import { expect, test } from '../alerts/support/fixtures';
import { getEmergencyBanner, restartApp } from '../alerts/support/phoneActions';
import {
  expireResponseDeadline,
  getDeliveries,
} from '../alerts/support/serverState';
import { getEmergencyNotice, getIncomingAlert } from '../support/alertActions';
import {
  blockSnapshots,
  expectNotifications,
  expectSingleAlert,
  postPanic,
} from './support';

const IDLE_TIMEOUT_MS = 25_000;
const PONG_TIMEOUT_MS = 5000;

test('a recipient with a half-open socket gets the alert once the heartbeat fails', async ({
  openPhone,
  organisation,
  stack,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  await officer.page.clock.install();
  await restartApp(officer);
  const unblockSnapshots = await blockSnapshots(officer);
  officer.network.stallSockets();
  const raise = await postPanic(await organisation.createApiClient('staff'));
  expect(await getDeliveries(stack, raise.id)).toContainEqual({
    isPending: true,
    name: officer.user.name,
    sequence: 1,
  });

  await officer.page.clock.fastForward(IDLE_TIMEOUT_MS);
  await officer.page.clock.fastForward(PONG_TIMEOUT_MS);

  await expect(getIncomingAlert(officer)).toBeVisible();
  await officer.waitForSocket(3);
  await unblockSnapshots();
  await expectSingleAlert(stack, raise, [officer]);
});

test('a recipient who reconnects a minute later, having missed a reminder, is notified once', async ({
  openPhone,
  organisation,
  stack,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  await officer.page.clock.install();
  await restartApp(officer);
  await officer.setAirplaneMode(true);
  const raise = await postPanic(await organisation.createApiClient('staff'));
  await expireResponseDeadline(stack, raise.id);
  await expect
    .poll(() => getDeliveries(stack, raise.id))
    .toContainEqual({ isPending: true, name: officer.user.name, sequence: 2 });
  await officer.page.clock.fastForward(60_000);

  await officer.setAirplaneMode(false);

  await expect(getIncomingAlert(officer)).toBeVisible();
  await expectNotifications(stack, officer, raise.id, { sequence: 2 });
  await expectSingleAlert(stack, raise, []);
});

test('a recipient whose socket cannot connect gets the alert by polling', async ({
  openPhone,
  organisation,
  stack,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  officer.network.isSocketBlocked = true;
  await officer.network.closeSockets();
  await officer.page.waitForResponse('**/alerts/live');

  const raise = await postPanic(await organisation.createApiClient('staff'));

  await expect(getIncomingAlert(officer)).toBeVisible();
  await expectSingleAlert(stack, raise, [officer]);
});

test('a phone that was offline during an escalation shows the notice and the banner', async ({
  openPhone,
  organisation,
  stack,
}) => {
  const supervisor = await openPhone('supervisor', { isOnShift: true });
  const bystander = await openPhone('secondStaff');
  await bystander.setAirplaneMode(true);
  const raise = await postPanic(await organisation.createApiClient('staff'));
  await expect(getIncomingAlert(supervisor)).toBeVisible();
  await supervisor.api.post(`/alerts/${raise.id}/escalate`, {
    instruction: 'evacuate',
  });

  await bystander.setAirplaneMode(false);

  await expect(getEmergencyNotice(bystander)).toContainText('Evacuate');
  await bystander.getButton('I understand').click();
  await expect(getEmergencyBanner(bystander)).toBeVisible();
  await expectSingleAlert(stack, raise, [supervisor]);
  expect(await bystander.getNotifications()).toMatchObject([
    { title: 'Evacuate: Harbour Terminal' },
  ]);
});

test('a phone that was offline during the all-clear drops the banner', async ({
  openPhone,
  organisation,
  stack,
}) => {
  const supervisor = await openPhone('supervisor', { isOnShift: true });
  const bystander = await openPhone('secondStaff');
  const raise = await postPanic(await organisation.createApiClient('staff'));
  await expectNotifications(stack, supervisor, raise.id);
  await supervisor.api.post(`/alerts/${raise.id}/escalate`, {
    instruction: 'evacuate',
  });
  await bystander.getButton('I understand').click();
  await bystander.setAirplaneMode(true);
  await supervisor.api.post(`/alerts/${raise.id}/resolve`, { outcome: 'real' });
  await expect(getEmergencyBanner(bystander)).toBeVisible();

  await bystander.setAirplaneMode(false);

  await expect(bystander.getText('All clear')).toBeVisible();
  await expect(getEmergencyBanner(bystander)).toBeHidden();
  await expectSingleAlert(stack, raise, [supervisor]);
  expect(await bystander.getNotifications()).toMatchObject([
    { title: 'Evacuate: Harbour Terminal' },
    { title: 'All clear: Harbour Terminal' },
  ]);
});
