import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/data/types';

import { expect, test } from './support/fixtures';
import { openGateTab, scanPlate } from './support/gateActions';

test('an offline entry survives a restart and arrives with its photo, before a newer exit', async ({
  openPhone,
  organisation,
}) => {
  const officer = await openPhone('officer');
  const otherApi = await organisation.createApiClient('secondOfficer');
  const { currentSiteId } = await officer.api.get<Schemas['Me']>('/me');
  await officer.waitForSocket();
  await officer.setAirplaneMode(true);
  await openGateTab(officer);
  await scanPlate(officer, 'KJA-482 XA');
  await officer.getButton('Save entry').click();
  await expect(officer.getText('Not sent yet')).toBeVisible();

  await otherApi.post('/gate-events', {
    direction: 'exit',
    id: randomUUID(),
    plate: 'kja 482 xa',
    siteId: currentSiteId,
  });
  await officer.killApp();
  await officer.network.connect();
  await officer.startApp();

  await expect
    .poll(() =>
      otherApi.get<Schemas['PaginatedGateEventList']>(
        '/gate-events?plate=KJA482XA',
      ),
    )
    .toMatchObject({
      results: [
        { direction: 'exit' },
        { direction: 'entry', photoUrl: expect.any(String) },
      ],
    });
});
