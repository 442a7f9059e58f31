import { expect, test } from '../alerts/support/fixtures';
import {
  getOutboxKeys,
  restartApp,
  waitForEmptyOutbox,
  waitForRaise,
} from '../alerts/support/phoneActions';
import {
  expireResponseDeadline,
  getEmailAddresses,
} from '../alerts/support/serverState';
import { postAlert } from '../support/alertActions';
import type { ApiClient } from '../support/ApiClient';
import type { SignedInPhone } from '../support/fixtures';
import {
  EMERGENCY_BANNER_SELECTOR,
  hideAllowedDifferences,
  observePhone,
  type Observation,
} from './observePhone';
import { TrafficRecorder } from './TrafficRecorder';

const ROLES = ['staff', 'officer', 'supervisor', 'admin'] as const;

const RESPONSES = [
  { action: 'acknowledge', body: {}, hasEmergency: false },
  {
    action: 'escalate',
    body: { instruction: 'lock_down' },
    hasEmergency: true,
  },
  { action: 'resolve', body: { outcome: 'real' }, hasEmergency: false },
];

/** Home does not claim "No open alerts" under an emergency banner, for any user. */
const NO_ALERTS_PATTERN = /^.*(No open alerts|heading "Today").*\n/gm;

function removeNoAlertsRow({ device, screens }: Observation): Observation {
  const entries = Object.entries(screens).map(([name, tree]) => [
    name,
    tree.replace(NO_ALERTS_PATTERN, ''),
  ]);
  return { device, screens: Object.fromEntries(entries) };
}

test.describe.configure({ timeout: 600_000 });

for (const role of ROLES) {
  test.describe(`the phone of a duress raiser with the ${role} role`, () => {
    let phone: SignedInPhone;
    let responderApi: ApiClient;
    let traffic: TrafficRecorder;

    async function setOnline(isOnline: boolean): Promise<void> {
      await phone.setAirplaneMode(!isOnline);
      await expect(
        phone.getButton(`Sync status: ${isOnline ? 'Connected' : 'Offline'}`),
      ).toBeVisible();
    }

    async function expectSamePhone(
      baseline: Observation,
      hasEmergency: boolean,
    ): Promise<void> {
      const observation = await observePhone(phone, traffic, 'Cancel');
      expect(
        hasEmergency ? removeNoAlertsRow(observation) : observation,
      ).toEqual(hasEmergency ? removeNoAlertsRow(baseline) : baseline);
    }

    async function respondToAlert(
      alertId: string,
      { action, body, hasEmergency }: (typeof RESPONSES)[number],
    ): Promise<void> {
      await responderApi.post(`/alerts/${alertId}/${action}`, body);
      await expect
        .poll(
          async () =>
            (await phone.page.locator(EMERGENCY_BANNER_SELECTOR).count()) > 0,
        )
        .toBe(hasEmergency);
    }

    test.beforeEach(async ({ openPhone, organisation }) => {
      responderApi = await organisation.createApiClient('depotSupervisor');
      await organisation.startShift('secondOfficer');
      // An earlier panic gives the lists a row, so that no empty state hides a difference.
      const panicId = await postAlert(
        await organisation.createApiClient(role),
        'panic',
      );
      await responderApi.post(`/alerts/${panicId}/resolve`, {
        outcome: 'drill',
      });

      phone = await openPhone(role, {
        isOnShift: role === 'officer' || role === 'supervisor',
      });
      await phone.page.clock.setFixedTime(new Date());
      await restartApp(phone);
      await hideAllowedDifferences(phone);
      traffic = new TrafficRecorder(phone);
      // The first visit to each screen fills its cache and shows its one-time prompts.
      await observePhone(phone, traffic, 'Cancel');
    });

    test('is unchanged online, at every stage of the alert', async ({
      stack,
    }) => {
      const baseline = await observePhone(phone, traffic, 'Cancel');
      const baselineMessages = await traffic.getMessages();

      const [{ id }, observation] = await Promise.all([
        waitForRaise(phone),
        observePhone(phone, traffic, 'Duress'),
      ]);
      expect(observation).toEqual(baseline);

      await waitForEmptyOutbox(phone);
      await expireResponseDeadline(stack, id);
      await stack.arrange('alerts.run_periodic_tasks');
      await expect.poll(() => getEmailAddresses(stack)).not.toEqual([]);
      for (const response of RESPONSES) {
        await test.step(response.action, async () => {
          await respondToAlert(id, response);
          await expectSamePhone(baseline, response.hasEmergency);
        });
      }

      expect(await traffic.getMessages()).toEqual(baselineMessages);
      expect(getEmailAddresses(stack)).not.toContain(phone.user.email);
    });

    test('is unchanged offline, at every stage of the alert', async () => {
      await setOnline(false);
      const baseline = await observePhone(phone, traffic, 'Cancel');
      const baselineMessages = await traffic.getMessages();

      const [{ id }, observation] = await Promise.all([
        waitForRaise(phone),
        observePhone(phone, traffic, 'Duress'),
      ]);
      expect(await getOutboxKeys(phone)).not.toEqual([]);
      expect(observation).toEqual(baseline);

      for (const response of RESPONSES) {
        await test.step(response.action, async () => {
          await setOnline(true);
          await waitForEmptyOutbox(phone);
          await respondToAlert(id, response);
          await setOnline(false);
          await expectSamePhone(baseline, response.hasEmergency);
        });
      }

      expect(await traffic.getMessages()).toEqual(baselineMessages);
    });
  });
}
