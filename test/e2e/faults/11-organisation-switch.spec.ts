import { expect, test } from '../alerts/support/fixtures';
import { reopenApp, waitForEmptyOutbox } from '../alerts/support/phoneActions';
import { getAlertDetail } from '../alerts/support/serverState';
import {
  selectMenuItem,
  signInWithSso,
  skipGuide,
} from '../support/accountActions';
import { getEmergencyNotice } from '../support/alertActions';
import { Organisation } from '../support/Organisation';
import { expectSingleAlert, RAISE_URL, raiseAndCapture } from './support';

test('a duress pending across an offline organisation switch arrives under the old organisation', async ({
  openPhone,
  organisation,
  stack,
}) => {
  await Organisation.create(stack, 'Savanna Energy');
  const officer = await openPhone('officer', { isOnShift: true });
  const raiser = await openPhone('secondOfficer', { isOnShift: true });
  await raiser.setAirplaneMode(true);
  const raise = await raiseAndCapture(raiser, 'Duress');

  await test.step('the switch gives no warning', async () => {
    await selectMenuItem(raiser, 'Switch organisation');

    await expect(raiser.page.getByRole('alertdialog')).toContainText(
      'Switch organisation?',
    );
    await expect(raiser.page.getByRole('alertdialog')).not.toContainText(
      /not sent|panic|duress/i,
    );
    await raiser.getButton('Switch').click();
    await expect(raiser.getButton(/Retry/)).toBeVisible();
  });
  const previousEventCount = raiser.network.receivedEvents.length;

  await test.step('the alert is sent while another account is signed in', async () => {
    await raiser.page.route(RAISE_URL, (route) => route.abort());
    await raiser.setAirplaneMode(false);
    await signInWithSso(raiser, 'Savanna Energy', raiser.user.email);
    await skipGuide(raiser);
    await raiser.page.unroute(RAISE_URL);
    await reopenApp(raiser);

    await waitForEmptyOutbox(raiser);
    await expectSingleAlert(stack, raise, [officer]);
    expect(await getAlertDetail(officer.api, raise.id)).toMatchObject({
      raisedBy: raiser.user.id,
      siteName: 'Harbour Terminal',
      type: 'duress',
    });
  });

  await test.step('the phone gets nothing more from the old organisation', async () => {
    const supervisorApi = await organisation.createApiClient('supervisor');

    await supervisorApi.post(`/alerts/${raise.id}/escalate`, {
      instruction: 'lock_down',
    });

    await expect(getEmergencyNotice(officer)).toBeVisible();
    expect(
      JSON.stringify(raiser.network.receivedEvents.slice(previousEventCount)),
    ).not.toMatch(new RegExp(`${raise.id}|${raiser.user.siteId}`));
    expect(await raiser.getNotifications()).toEqual([]);
    await expect(raiser.getText(/Harbour Terminal/)).toHaveCount(0);
  });
});
