import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { openIncidentList, postIncident } from '../support/incidentActions';

test('a photo attached offline is uploaded after its incident has closed', async ({
  openPhone,
  organisation,
}) => {
  const staff = await openPhone('staff');
  const id = await postIncident(staff);
  await openIncidentList(staff);
  await staff.getButton(/^Theft/).click();
  await staff.getButton('Take a photo').waitFor();
  await staff.setAirplaneMode(true);
  await staff.getButton('Take a photo').click();
  await staff.getButton('Photo 1, Pending').waitFor();
  const api = await organisation.createApiClient('supervisor');
  await api.post(`/incidents/${id}/notes`, {
    id: randomUUID(),
    text: 'Found.',
  });
  await api.post(`/incidents/${id}/close`, {});

  await staff.setAirplaneMode(false);

  await expect(staff.getButton('Photo 1, Uploaded')).toBeVisible({
    timeout: 30_000,
  });
});
