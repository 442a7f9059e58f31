import type { Page as ResultPage, Schemas } from '@/data/types';

import { selectMenuItem } from '../support/accountActions';
import { expect, test } from '../support/fixtures';

test('a pending visitor cannot be rejected without a reason, then is approved, checked in and checked out', async ({
  openPhone,
}) => {
  const host = await openPhone('staff');
  const officer = await openPhone('officer');
  const getStatus = async () =>
    (await host.api.get<ResultPage<Schemas['Visitor']>>('/visitors/mine'))
      .results[0]?.status;
  const getNoticeTitles = async () =>
    (await host.getNotifications()).map(({ title }) => title);
  const selectTab = (name: string) =>
    officer.page.getByRole('tab', { name }).click();

  await test.step('the host requests a visit', async () => {
    await selectMenuItem(host, 'Visitors');
    await host.getButton('Request a visit').click();
    await host.page.getByLabel("Visitor's name").fill('Bola Ajayi');
    await host.page.getByLabel('Purpose').fill('Customs audit');
    await host.getButton(/^Expected/).click();
    // Today at 23:59, because checking in a visitor due on another day asks first.
    const today = await host.page.evaluate(() =>
      new Date().toLocaleDateString('en-CA'),
    );
    await host.page.getByLabel('Date and time picker').fill(`${today} 23:59`);
    await host.getButton('Send request').click();

    await officer.getButton(/^1 visitor waiting/).click();
    expect(await getStatus()).toBe('pending');
  });

  await test.step('rejecting without a reason is blocked', async () => {
    await officer.getButton('Reject Bola Ajayi').click();
    await officer.page.getByRole('textbox', { name: 'Reason' }).fill('   ');
    await officer.getButton('Reject visit').click();

    await expect(officer.getText('Give a reason.')).toBeVisible();
    expect(await getStatus()).toBe('pending');
    await officer.getButton('Cancel').click();
  });

  await test.step('the officer approves', async () => {
    await officer.getButton('Approve Bola Ajayi').click();

    await expect(host.getText('Approved by Amaka Obi')).toBeVisible();
    await expect.poll(getNoticeTitles).toContain('Visit approved');
    expect(await getStatus()).toBe('approved');
  });

  await test.step('the officer checks the visitor in', async () => {
    await selectTab('Approved 1');
    await officer.getButton('Check in Bola Ajayi').click();

    await expect.poll(getNoticeTitles).toContain('Your visitor has arrived');
    expect(await getStatus()).toBe('checked_in');
  });

  await test.step('the officer checks the visitor out', async () => {
    await selectTab('On-site 1');
    await officer.getButton('Check out Bola Ajayi').click();
    await officer.getButton('Check out').click();

    await expect(officer.getText('No visitors on site')).toBeVisible();
    expect(await getStatus()).toBe('checked_out');
    await officer.getButton('History').click();
    await expect(officer.getButton(/^Bola Ajayi.*Departed/)).toBeVisible();
  });
});
