import { expect, test } from '../support/fixtures';

test('an officer with location sharing off is absent from the map', async ({
  openPhone,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  const sharing = officer.page.getByRole('switch', {
    name: 'Share my location',
  });
  const supervisor = await openPhone('supervisor');
  const map = supervisor.page.getByRole('img', { name: 'Officer map' });

  await supervisor.page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(supervisor.getButton('Officers on shift: 1')).toBeVisible();
  await expect(supervisor.getText('Nobody is sharing')).toBeVisible();
  await expect(map).toBeHidden();

  await sharing.click();
  await expect(map).toContainText('AO');
  await expect(supervisor.getText(officer.user.name)).toBeVisible();

  await sharing.click();
  await expect(map).toBeHidden();
  await expect(supervisor.getText(officer.user.name)).toBeHidden();
});
