import type { NotificationAction } from '@/device/notifier';

import { selectMenuItem } from '../support/accountActions';
import { getIncomingAlert, postAlert } from '../support/alertActions';
import type { Phone } from '../support/Phone';
import { expect, test } from './support/fixtures';
import { getAlertDetail } from './support/serverState';

async function pressNotification(
  phone: Phone,
  type: NotificationAction['type'],
): Promise<void> {
  await phone.page.waitForFunction(
    () => window.device.notifier.displayed.length > 0,
  );
  await phone.evaluateDevice(async ({ notifier }, actionType) => {
    for (const { target } of notifier.displayed) {
      await notifier.emitAction({ target, type: actionType });
    }
  }, type);
}

test('pressing a notification opens its alert', async ({
  openPhone,
  organisation,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  await postAlert(await organisation.createApiClient('staff'), 'panic');

  await pressNotification(officer, 'open');

  await expect(officer.getHeading('Alert')).toBeVisible();
  await expect(officer.getButton(/^Call Ngozi Eze/)).toBeVisible();
  await expect(getIncomingAlert(officer)).toBeHidden();
});

test('a notification that starts the app opens its alert', async ({
  openPhone,
  organisation,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  const alertId = await postAlert(
    await organisation.createApiClient('staff'),
    'panic',
  );
  await expect(getIncomingAlert(officer)).toBeVisible();
  // Storage is written in batches, and the receipt prevents a second notification.
  await expect
    .poll(() =>
      officer.evaluateDevice(
        ({ storage }) =>
          JSON.parse(storage.entries['persist:root'] ?? '{}').notifications,
      ),
    )
    .toContain(alertId);
  await officer.killApp();
  await officer.page.addInitScript((subjectId) => {
    // Like Notifee, reports the launch notification as soon as the handler is set.
    window.configureDevice = ({ notifier }) => {
      notifier.onAction = (handler) => {
        void handler({ target: { subjectId, topic: 'alert' }, type: 'open' });
        return () => {};
      };
    };
  }, alertId);

  await officer.startApp();

  await expect(officer.getHeading('Alert')).toBeVisible();
  await expect(officer.getButton(/^Call Ngozi Eze/)).toBeVisible();
});

test('Acknowledge on the notification responds from the background and stops the siren', async ({
  openPhone,
  organisation,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  await officer.evaluateDevice(({ lifecycle }) =>
    lifecycle.setForeground(false),
  );
  const alertId = await postAlert(
    await organisation.createApiClient('staff'),
    'panic',
  );

  await pressNotification(officer, 'acknowledge');

  expect(await getAlertDetail(officer.api, alertId)).toMatchObject({
    acks: [{ userId: officer.user.id }],
    status: 'acknowledged',
  });
  expect(
    await officer.evaluateDevice(({ notifier }) => notifier.displayed),
  ).toEqual([]);
});

test('Alert readiness sends a test notification through the server', async ({
  openPhone,
}) => {
  const officer = await openPhone('officer');
  await selectMenuItem(officer, 'Settings');
  await officer.getButton(/^Alert readiness/).click();

  await officer.getButton('Send a test').click();

  await expect(officer.getText('The test reached this phone.')).toBeVisible();
  expect(await officer.getNotifications()).toMatchObject([
    { kind: 'general', target: { topic: 'test' } },
  ]);
});
