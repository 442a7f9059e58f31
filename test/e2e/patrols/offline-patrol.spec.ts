import type { PatrolRun } from '@/data/services/patrols';

import { expect, test } from '../support/fixtures';
import {
  createDueRun,
  getCheckpointRow,
  scanCode,
  typeCode,
} from '../support/patrolActions';

test('a patrol done offline, across a restart, completes a run that was marked missed', async ({
  openPhone,
  organisation,
  stack,
}) => {
  const { codes, id, otherCode } = await createDueRun(
    stack,
    organisation.getUser('officer'),
  );
  const officer = await openPhone('officer');
  const getRun = (): Promise<PatrolRun> =>
    officer.api.get(`/patrol-runs/${id}`);
  await expect(officer.getButton('Start patrol')).toBeVisible();
  await officer.setAirplaneMode(true);

  await officer.getButton('Start patrol').click();
  await scanCode(officer, otherCode);
  await expect(officer.getText('Unknown checkpoint')).toBeVisible();
  await scanCode(officer, codes['Main gate']);
  await expect(getCheckpointRow(officer, 'Main gate')).toContainText(
    'Not sent yet',
  );
  await officer.killApp();
  await stack.arrange('patrols.expire_window', { run_id: id });
  await officer.startApp();
  await officer.getButton(/^North perimeter.*1 of 4$/).click();
  await typeCode(officer, codes['Cold store'].toLowerCase());
  await expect(officer.getText('2 of 4')).toBeVisible();
  await officer.getButton('Finish patrol').click();
  await expect(officer.getText(/Fuel depot and North fence/)).toBeVisible();
  await officer.page.getByRole('textbox', { name: 'Reason' }).fill('Flooded');
  await officer.getButton('Finish anyway').click();
  await expect(officer.getText('Partial')).toBeVisible();
  expect((await getRun()).status).toBe('missed');
  const reconnectedAt = Date.now();
  await officer.setAirplaneMode(false);

  await expect.poll(getRun).toMatchObject({
    checkpoints: [
      { checkIn: { flagged: false, isTyped: false } },
      { checkIn: null },
      { checkIn: { flagged: false, isTyped: true } },
      { checkIn: null },
    ],
    finishNote: 'Flooded',
    status: 'completed',
  });
  const { checkpoints, endedAt, startedAt } = await getRun();
  const times = [
    startedAt,
    ...checkpoints.flatMap(({ checkIn }) => checkIn?.at ?? []),
    endedAt,
  ].map((time) => Date.parse(time ?? ''));
  expect([...times, reconnectedAt].sort((a, b) => a - b)).toEqual([
    ...times,
    reconnectedAt,
  ]);
  await expect(getCheckpointRow(officer, 'Main gate')).toContainText(
    '0 m away',
  );
});
