import type { PatrolRun } from '@/data/services/patrols';

import { expect, test } from '../support/fixtures';
import { createDueRun, scanCode } from '../support/patrolActions';

test('a checkpoint that is not on the run is refused, and nothing is recorded', async ({
  openPhone,
  organisation,
  stack,
}) => {
  const run = await createDueRun(stack, organisation.getUser('officer'));
  const officer = await openPhone('officer');
  await officer.getButton('Start patrol').click();

  await scanCode(officer, run.otherCode);

  await expect(officer.getText('Unknown checkpoint')).toBeVisible();
  // The outbox sends in order, so any check-in would arrive before this finish.
  await officer.getButton('Finish patrol').click();
  await officer.getButton('Finish anyway').click();
  await expect
    .poll(() => officer.api.get<PatrolRun>(`/patrol-runs/${run.id}`))
    .toMatchObject({ checkedInCount: 0, status: 'completed' });
  expect(await stack.runQuery('SELECT id FROM patrols_checkin')).toEqual([]);
});
