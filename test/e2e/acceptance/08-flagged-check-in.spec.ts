import { expect, test } from '../support/fixtures';
import {
  createDueRun,
  getCheckpointRow,
  movePhoneNorth,
  scanCode,
} from '../support/patrolActions';

test('a scan from 80 m is flagged, and the dashboard shows 25% without a refresh', async ({
  openPhone,
  organisation,
  stack,
}) => {
  const run = await createDueRun(stack, organisation.getUser('officer'));
  const site = organisation.getSite('Harbour Terminal');
  const supervisor = await openPhone('supervisor');
  await supervisor.page.getByRole('tab', { name: 'Dashboard' }).click();
  const officer = await openPhone('officer');
  await officer.getButton('Start patrol').click();
  await expect(supervisor.getText('0%')).toBeVisible();
  await movePhoneNorth(officer, site, 80);

  await scanCode(officer, run.codes['Main gate']);

  await expect(supervisor.getText('25%')).toBeVisible();
  // A flag also causes a refetch. This scan shows through `patrol:progress` alone.
  await movePhoneNorth(officer, site, 0);
  await scanCode(officer, run.codes['Fuel depot']);
  await supervisor.getButton(/^North perimeter.*1 flagged, 50%$/).click();
  for (const phone of [officer, supervisor]) {
    await expect(getCheckpointRow(phone, 'Main gate')).toContainText(
      /80\sm\saway.*Too far/,
    );
  }
});
