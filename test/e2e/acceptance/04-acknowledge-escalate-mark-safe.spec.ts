import type { Schemas } from '@/data/types';

import {
  getEmergencyNotice,
  getIncomingAlert,
  listActiveAlerts,
  raiseAlert,
} from '../support/alertActions';
import { expect, test } from '../support/fixtures';

test('a panic is acknowledged, escalated to the whole site, and marked safe', async ({
  openPhone,
}) => {
  const raiser = await openPhone('staff');
  const bystander = await openPhone('secondStaff');
  const officer = await openPhone('officer', { isOnShift: true });
  const supervisor = await openPhone('supervisor', { isOnShift: true });
  await raiseAlert(raiser, 'Panic');
  await expect(getIncomingAlert(supervisor)).toBeVisible();
  const [alert] = await listActiveAlerts(supervisor.api);
  const getStatus = async () =>
    (await supervisor.api.get<Schemas['AlertDetail']>(`/alerts/${alert?.id}`))
      .status;
  await supervisor.getButton('View details').click();

  await test.step('the officer acknowledges', async () => {
    await officer.getButton('Acknowledge').click();

    await expect(raiser.getText('Help is on the way')).toBeVisible();
    expect(await getStatus()).toBe('acknowledged');
  });

  await test.step('the supervisor escalates', async () => {
    await supervisor.getButton('Escalate').click();
    await supervisor.page.getByRole('radio', { name: 'Evacuate' }).click();
    await supervisor.getButton('Declare emergency').click();

    for (const phone of [raiser, bystander, officer]) {
      await expect(getEmergencyNotice(phone)).toContainText('Evacuate');
      expect(await phone.getNotifications()).toContainEqual(
        expect.objectContaining({
          kind: 'emergency',
          title: 'Evacuate: Harbour Terminal',
        }),
      );
    }
    await expect(
      supervisor.getButton(/Emergency at Harbour Terminal/),
    ).toBeVisible();
    expect(await getStatus()).toBe('escalated');
  });

  await test.step('the raiser marks themselves safe', async () => {
    await raiser.getButton('I understand').click();
    await raiser.getButton("I'm safe").click();
    await raiser.getButton("Yes, I'm safe").click();

    await expect(raiser.getText("You're marked safe")).toBeVisible();
    expect(await getStatus()).toBe('safe');
  });
});
