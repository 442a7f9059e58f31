import type { Schemas } from '@/data/types';

import { selectMenuItem } from '../support/accountActions';
import { expect, test } from '../support/fixtures';

const BANNER = /^Muster at Harbour Terminal/;

test('a muster accounts for three phones, one of them offline, and a visitor', async ({
  openPhone,
  stack,
}) => {
  const supervisor = await openPhone('supervisor');
  const officer = await openPhone('officer');
  const staff = await openPhone('staff');
  const { assemblyCode } = await stack.arrange<{ assemblyCode: string }>(
    'musters.create_checked_in_visitor',
    { host_id: staff.user.id, name: 'Bisi Coker' },
  );
  const expectPresentCount = (count: number) =>
    expect(
      supervisor.page.getByLabel(`${count} present`).filter({ visible: true }),
    ).toBeVisible();

  await selectMenuItem(supervisor, 'Muster');
  await supervisor.getButton('Start a muster').click();
  await supervisor.getButton('Start muster').click();
  await supervisor.getButton("I'm here").click();
  await expectPresentCount(1);

  await staff.getButton(BANNER).click();
  expect(await staff.getNotifications()).toMatchObject([
    { title: 'Muster at Harbour Terminal' },
  ]);
  await staff.setAirplaneMode(true);
  await staff.getButton("I'm at the assembly point").click();
  await expect(staff.getHeading('Not sent yet')).toBeVisible();

  await officer.getButton(BANNER).click();
  await expect
    .poll(() => officer.evaluateDevice(({ camera }) => camera.isActive))
    .toBe(true);
  await officer.evaluateDevice(
    ({ camera }, code) => camera.scanCode(code),
    assemblyCode,
  );
  await expect(officer.getHeading("You're checked in")).toBeVisible();
  await expectPresentCount(2);

  await supervisor.getButton('Mark Bisi Coker present').click();
  await supervisor.getButton('Mark present').click();
  await expectPresentCount(3);

  await supervisor.page.getByRole('searchbox').fill('ngozi');
  await expect(supervisor.getButton('Call Ngozi Eze')).toBeVisible();
  await staff.setAirplaneMode(false);
  await expect(staff.getHeading("You're checked in")).toBeVisible();
  await expectPresentCount(4);
  await expect(supervisor.getButton('Call Ngozi Eze')).toBeHidden();

  await supervisor.getButton('Close muster').click();
  await supervisor.getButton('Close anyway').click();
  await expect(officer.getHeading('You were present')).toBeVisible();
  const musters =
    await supervisor.api.get<Schemas['PaginatedMusterList']>('/musters');
  const roll = await supervisor.api.get<Schemas['PaginatedRollEntryList']>(
    `/musters/${musters.results[0]?.id}/roll?status=present`,
  );
  expect(roll.results).toMatchObject([
    { method: 'code', name: 'Amaka Obi' },
    { markedByName: 'Kemi Adeyemi', name: 'Bisi Coker' },
    { method: 'button', name: 'Kemi Adeyemi' },
    { method: 'button', name: 'Ngozi Eze' },
  ]);
});
