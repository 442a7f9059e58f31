import { expect, test } from '../alerts/support/fixtures';
import { getEventTypes } from '../alerts/support/phoneActions';
import { getEmergencyNotice } from '../support/alertActions';
import type { ApiClient } from '../support/ApiClient';
import type { Phone } from '../support/Phone';
import { expectSingleAlert, postPanic } from './support';

const WITHOUT_REDIS = { intervals: [100], timeout: 5000 };

/** No sweep resends a new position, so its event can only have come through Redis. */
async function expectPublishedPosition(
  raiserApi: ApiClient,
  alertId: string,
  viewer: Phone,
  accuracyM: number,
): Promise<void> {
  await expect(async () => {
    await raiserApi.post(`/alerts/${alertId}/location`, {
      accuracyM,
      lat: 6.44,
      lng: 3.37,
      locatedAt: new Date().toISOString(),
    });
    expect(viewer.network.receivedEvents).toContainEqual({
      alert: expect.objectContaining({ accuracyM }),
      type: 'alert:update',
    });
  }).toPass({ intervals: [250], timeout: 30_000 });
}

// Requests go to a second process, because a process reaches its own sockets without Redis.
test('an alert and its escalation arrive without Redis, and publishing resumes when it returns', async ({
  createSecondWebClient,
  openPhone,
  stack,
}) => {
  const staffApi = await createSecondWebClient('staff');
  const supervisorApi = await createSecondWebClient('supervisor');
  await stack.redis.kill();
  // A new process has no subscription from before the outage.
  await stack.web.restart();
  const officer = await openPhone('officer', { isOnShift: true });

  const raise = await postPanic(staffApi);
  await expect
    .poll(() => getEventTypes(officer), WITHOUT_REDIS)
    .toContain('alert:new');

  await supervisorApi.post(`/alerts/${raise.id}/escalate`, {
    instruction: 'evacuate',
  });
  await expect
    .poll(() => officer.network.receivedEvents, WITHOUT_REDIS)
    .toContainEqual(
      expect.objectContaining({
        emergency: expect.objectContaining({ instruction: 'evacuate' }),
      }),
    );
  await expect(getEmergencyNotice(officer)).toContainText('Evacuate');

  await stack.redis.start();
  await expectPublishedPosition(staffApi, raise.id, officer, 7);
  await expectSingleAlert(stack, raise, [officer]);
});

test('a connected phone gets instant events again after Redis restarts empty', async ({
  createSecondWebClient,
  openPhone,
  stack,
}) => {
  const staffApi = await createSecondWebClient('staff');
  const officer = await openPhone('officer', { isOnShift: true });
  const raise = await postPanic(staffApi);
  await expectSingleAlert(stack, raise, [officer]);
  await expectPublishedPosition(staffApi, raise.id, officer, 5);

  await stack.redis.restart();

  await expectPublishedPosition(staffApi, raise.id, officer, 7);
  await expectSingleAlert(stack, raise, [officer]);
});
