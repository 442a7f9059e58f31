import { getIncomingAlert, postAlert } from '../support/alertActions';
import { expect, test } from './support/fixtures';
import { getAlertNotifications, getEventTypes } from './support/phoneActions';

test('an alert raised on one web process reaches a phone on another', async ({
  createSecondWebClient,
  openPhone,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  const supervisorApi = await createSecondWebClient('supervisor');

  const alertId = await postAlert(
    await createSecondWebClient('staff'),
    'panic',
  );
  await expect(getIncomingAlert(officer)).toContainText('Ngozi Eze');
  await supervisorApi.post(`/alerts/${alertId}/resolve`, { outcome: 'drill' });

  // No sweep resends this event, so it has come through Redis.
  await expect.poll(() => getEventTypes(officer)).toContain('alert:resolved');
  await expect(getIncomingAlert(officer)).toBeHidden();
  expect(await getAlertNotifications(officer, alertId)).toHaveLength(1);
});
