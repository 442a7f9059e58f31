import {
  getIncomingAlert,
  postAlert,
  raiseAlert,
} from '../support/alertActions';
import { expect, test } from './support/fixtures';

test("an officer's escalation request reaches a supervisor at another site", async ({
  openPhone,
  organisation,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  const supervisor = await openPhone('depotSupervisor');
  await postAlert(await organisation.createApiClient('staff'), 'panic');
  await officer.getButton('Acknowledge').click();

  await officer.getButton('Request escalation').click();

  await expect(getIncomingAlert(supervisor)).toContainText(
    'An officer is asking you to escalate',
  );
  await supervisor.getButton('View details').click();
  await expect(
    supervisor.getText('Amaka Obi asks you to escalate.'),
  ).toBeVisible();
  await expect(supervisor.getButton('Escalate')).toBeVisible();
});

test('Alert Detail lists the nearest officer first, and those without a position last', async ({
  openPhone,
  organisation,
}) => {
  await organisation.startShift('officer');
  // The raiser's phone is at latitude 6.4433. 0.001 degrees is 111 m.
  for (const [user, lat] of [
    ['secondOfficer', 6.4443],
    ['thirdOfficer', 6.4483],
  ] as const) {
    const api = await organisation.startShift(user);
    await api.patch('/shifts/current', { shareLocation: true });
    await api.post('/location-pings', {
      accuracyM: 5,
      at: new Date().toISOString(),
      lat,
      lng: 3.3745,
    });
  }
  const supervisor = await openPhone('supervisor', { isOnShift: true });

  await raiseAlert(await openPhone('staff'), 'Panic');
  await supervisor.getButton('View details').click();

  await expect
    .poll(() => supervisor.page.locator('#root').ariaSnapshot())
    .toMatch(
      /Tunde Bello 11\d m · seen.*Musa Danjuma 5[56]\d m · seen.*Amaka Obi [^·]+ · no position/s,
    );
});
