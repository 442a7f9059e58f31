import type { Schemas } from '@/data/types';

import { expect, test } from '../support/fixtures';
import {
  closeIncident,
  openIncidentList,
  postIncident,
} from '../support/incidentActions';

test('an incident closes only once it has a response note', async ({
  openPhone,
  organisation,
}) => {
  const api = await organisation.createApiClient('staff');
  const id = await postIncident({ api, user: organisation.getUser('staff') });
  const getStatus = async () =>
    (await api.get<Schemas['IncidentDetail']>(`/incidents/${id}`)).status;
  const supervisor = await openPhone('supervisor');
  await openIncidentList(supervisor, 'All');
  await supervisor.getButton(/^Theft/).click();

  await closeIncident(supervisor);
  await expect(
    supervisor.getText('Add a response note before you close this incident.'),
  ).toBeVisible();
  expect(await getStatus()).toBe('open');

  await supervisor.page
    .getByRole('textbox', { name: 'Note' })
    .fill('The pallet had been moved to bay 6.');
  await supervisor.getButton('Save and close').click();

  await expect(supervisor.getText(/ by Kemi Adeyemi$/)).toBeVisible();
  await expect(supervisor.getButton('Close')).toBeHidden();
  expect(await getStatus()).toBe('closed');
});
