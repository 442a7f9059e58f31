import type { Schemas } from '@/data/types';

import { expect, test } from '../support/fixtures';
import { openGateTab, scanPlate } from '../support/gateActions';

test('a photographed plate is stored normalised, with the officer, the time and the photo', async ({
  openPhone,
}) => {
  const officer = await openPhone('officer');

  await openGateTab(officer);
  await scanPlate(officer, 'ab-123 cd');
  await officer.getButton('Save entry').click();

  await expect(officer.getHeading('AB123CD')).toBeVisible();
  await expect(
    officer.getText(/, \d\d:\d\d\sLogged by Amaka Obi$/),
  ).toBeVisible();
  await officer.getButton('Photo, Uploaded').click();
  await expect(
    officer.page.getByRole('img', { name: 'Full-size photo' }).first(),
  ).toBeVisible();
  const { results } = await officer.api.get<Schemas['PaginatedGateEventList']>(
    '/gate-events?plate=AB123CD',
  );
  expect(results).toMatchObject([
    {
      direction: 'entry',
      ocrText: 'ab-123 cd',
      officerName: 'Amaka Obi',
      photoUrl: expect.stringMatching(/^\/media\//),
      plate: 'AB123CD',
    },
  ]);
});
