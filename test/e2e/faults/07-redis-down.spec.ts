import { expect, test } from '../alerts/support/fixtures';
import { getEventTypes } from '../alerts/support/phoneActions';
import { getEmergencyNotice } from '../support/alertActions';
import type { ApiClient } from '../support/ApiClient';
import type { SignedInPhone } from '../support/fixtures';
import { blockSnapshots, expectSingleAlert, postPanic } from './support';

const WITHOUT_REDIS = { intervals: [100], timeout: 5000 };

/** No sweep resends `location:update`, so one from another process has come through Redis. */
async function expectPublishedEvent(
  officerApi: ApiClient,
  supervisor: SignedInPhone,
): Promise<void> {
  await officerApi.post('/shifts', { siteId: supervisor.user.siteId });
  await officerApi.patch('/shifts/current', { shareLocation: true });
  const eventCount = getEventTypes(supervisor).length;
  await expect(async () => {
    await officerApi.post('/location-pings', {
      accuracyM: 5,
      at: new Date().toISOString(),
      lat: 6.44,
      lng: 3.37,
    });
    expect(getEventTypes(supervisor).slice(eventCount)).toContain(
      'location:update',
    );
  }).toPass({ intervals: [500], timeout: 30_000 });
}

// Requests go to a second process, because a process reaches its own sockets without Redis.
test('an alert and its escalation arrive without Redis, and publishing resumes when it returns', async ({
  createSecondWebClient,
  openPhone,
  stack,
}) => {
  const staffApi = await createSecondWebClient('staff');
  const officerApi = await createSecondWebClient('officer');
  const supervisorApi = await createSecondWebClient('depotSupervisor');
  await stack.redis.kill();
  // A new process has no subscription from before the outage.
  await stack.web.restart();
  const supervisor = await openPhone('supervisor', { isOnShift: true });
  const unblockSnapshots = await blockSnapshots(supervisor);

  const raise = await postPanic(staffApi);
  await expect
    .poll(() => getEventTypes(supervisor), WITHOUT_REDIS)
    .toContain('alert:new');

  await supervisorApi.post(`/alerts/${raise.id}/escalate`, {
    instruction: 'evacuate',
  });
  await expect
    .poll(() => supervisor.network.receivedEvents, WITHOUT_REDIS)
    .toContainEqual(
      expect.objectContaining({
        emergency: expect.objectContaining({ instruction: 'evacuate' }),
      }),
    );
  await expect(getEmergencyNotice(supervisor)).toContainText('Evacuate');

  await unblockSnapshots();
  await stack.redis.start();
  await expectPublishedEvent(officerApi, supervisor);
  await expectSingleAlert(stack, raise, [supervisor]);
});

test('a connected phone gets instant events again after Redis restarts empty', async ({
  createSecondWebClient,
  openPhone,
  stack,
}) => {
  const staffApi = await createSecondWebClient('staff');
  const officerApi = await createSecondWebClient('officer');
  const supervisor = await openPhone('supervisor', { isOnShift: true });
  const raise = await postPanic(staffApi);
  await expectPublishedEvent(officerApi, supervisor);

  await stack.redis.restart();

  await expectPublishedEvent(officerApi, supervisor);
  await expectSingleAlert(stack, raise, [supervisor]);
});
