import { randomUUID } from 'node:crypto';

import { postAlert } from '../e2e/support/alertActions';
import {
  addEveryMediaKind,
  closeIncident,
  fillReport,
  openIncidentList,
  postIncident,
} from '../e2e/support/incidentActions';
import type { Phone } from '../e2e/support/Phone';
import { test } from './support/fixtures';

function isIncidentsUrl({ pathname }: URL): boolean {
  return pathname.startsWith('/incidents');
}

function scrollToText(phone: Phone, text: RegExp | string): Promise<void> {
  return phone
    .getText(text)
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('supervising', async ({ capture, openPhone, stack }) => {
  await stack.seedFeature('incidents');
  const phone = await openPhone('supervisor');
  await openIncidentList(phone, 'All');
  await phone.getButton(/^Trespass/).waitFor();
  await capture(phone, '01-list');
  await phone.getButton(/^Status,/).click();
  await capture(phone, '02-status-filter');
  await phone.page.getByRole('radio', { name: 'Not closed' }).click();
  await phone.page.getByRole('searchbox').fill('ladder');
  await phone.getText('No incidents match').waitFor();
  await capture(phone, '03-no-match');
  await phone.getButton('Clear filters').click();

  await phone.getButton(/^Trespass/).click();
  await phone.getText('Timeline').waitFor();
  await capture(phone, '04-detail-open');
  await phone.getButton('Assign').click();
  await phone.page.getByRole('radio', { name: 'Amaka Obi' }).waitFor();
  await capture(phone, '05-assign');
  await phone.page.getByRole('radio', { name: 'Amaka Obi' }).click();
  await phone.getButton('Start investigation').waitFor();
  await closeIncident(phone);
  await phone.getText('Not closed').last().waitFor();
  await capture(phone, '06-close-refused');
  await phone.page.getByRole('textbox', { name: 'Note' }).fill('Duplicate.');
  await phone.getButton('Save and close').click();
  await phone.getButton('Close').waitFor({ state: 'hidden' });
  await capture(phone, '07-detail-closed');
  await phone.getButton('Back').click();

  await phone.getButton(/^Theft/).click();
  await phone.getText('Timeline').waitFor();
  await capture(phone, '08-detail');
  await scrollToText(phone, /^Witnesses/);
  await capture(phone, '09-detail-witnesses');
  await scrollToText(phone, 'Timeline');
  await phone.getButton('Escalate').click();
  await capture(phone, '10-escalate');
});

test('reporting offline', async ({ capture, openPhone }) => {
  const phone = await openPhone('staff');
  await openIncidentList(phone);
  await phone.getText('No reports yet').waitFor();
  await capture(phone, '11-empty');
  await phone.getButton('Report an incident').click();
  await phone.getButton('Send report').click();
  await capture(phone, '12-form-invalid');
  await fillReport(phone);
  await phone.getText('Some details are missing.').waitFor({ state: 'hidden' });
  await scrollToText(phone, 'Category');
  await capture(phone, '13-form');
  await addEveryMediaKind(phone);
  await phone.getButton('Record audio').click();
  await phone.getText('0:02').waitFor();
  await capture(phone, '14-recording');
  await phone.getButton('Discard').click();
  await phone.getButton('Add a witness').click();
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Sade Martins');
  await capture(phone, '15-witness');
  await phone.getButton('Save witness').click();
  await phone.evaluateDevice(({ mediaPicker, permissions }) => {
    mediaPicker.nextItems = [{ durationMs: 95_000, kind: 'video' }];
    permissions.camera = 'blocked';
  });
  await phone.getButton('Take a photo').click();
  await capture(phone, '16-camera-denied');
  await phone.getButton('Use the library instead').click();
  await scrollToText(phone, /^Evidence/);
  await capture(phone, '17-form-media-limit');
  await phone.setAirplaneMode(true);
  await phone.getButton('Send report').click();
  await phone.getText(/^Saved on this phone/).waitFor();
  await capture(phone, '18-detail-pending');
  await phone.getButton('Back').click();
  await phone.getButton('Report an incident').click();
  await fillReport(phone);
  await phone.getButton('Back').click();
  await capture(phone, '19-list-offline');
});

test('filing from a duress alert', async ({
  capture,
  openPhone,
  organisation,
}) => {
  const alertId = await postAlert(
    await organisation.createApiClient('staff'),
    'duress',
  );
  const api = await organisation.createApiClient('supervisor');
  await api.post(`/alerts/${alertId}/resolve`, {
    note: 'A driver threatened her at the weighbridge.',
    outcome: 'real',
  });
  const phone = await openPhone('supervisor');
  await phone.page.getByRole('tab', { name: 'Alerts' }).click();
  await phone.getButton(/Ngozi Eze/).click();
  await phone.getButton('File an incident').click();
  await phone.getText('Category').waitFor();
  await capture(phone, '20-form-from-alert');
  await phone.getButton('Send report').click();
  await phone.getButton('Assign').waitFor();
  await capture(phone, '21-detail-from-alert');
  await phone.getButton('Back').click();
  await phone.getButton('File another incident').scrollIntoViewIfNeeded();
  await capture(phone, '22-alert-with-incident');
});

test('investigating', async ({ capture, openPhone, stack }) => {
  await stack.seedFeature('incidents');
  const phone = await openPhone('officer');
  await phone.getButton(/^2 open investigations/).scrollIntoViewIfNeeded();
  await capture(phone, '23-home');
  await phone.getButton(/^2 open investigations/).click();
  await phone.getButton(/^Vandalism/).click();
  await phone.getButton('Start investigation').waitFor();
  await capture(phone, '24-detail-assignee');
  await phone.getButton('Back').click();

  await phone.page.route(isIncidentsUrl, (route) => route.abort());
  await phone.getButton(/^Theft/).click();
  await phone.getButton('Retry').waitFor();
  await capture(phone, '25-detail-error');
  await phone.getButton('Back').click();
  await phone.page.route(isIncidentsUrl, () => undefined);
  await phone.page.getByRole('tab', { name: 'Mine' }).click();
  await capture(phone, '26-loading');
});

test('long text and failures', async ({ capture, openPhone, organisation }) => {
  const api = await organisation.createApiClient('staff');
  const id = await postIncident(
    { api, user: organisation.getUser('staff') },
    {
      category: 'vandalism',
      description:
        'تم كسر القفل في الرصيف 4 🔒\nReference WB-2027-000418-HARBOUR-TERMINAL-NORTH-GATE',
      severity: 'critical',
      witnesses: [
        {
          contact: 'oluwadamilola.featherstonehaugh@contractors.example',
          id: randomUUID(),
          name: 'Oluwadamilola Featherstonehaugh-Adeyinka',
        },
      ],
    },
  );
  const phone = await openPhone('supervisor');
  await openIncidentList(phone, 'All');
  await phone.getButton(/^Vandalism/).click();
  await phone.getText('Timeline').waitFor();
  await capture(phone, '27-detail-long-text');
  await phone.setAirplaneMode(true);
  await scrollToText(phone, /^Witnesses/);
  await capture(phone, '28-witness-long-name');
  await phone.getButton('Add a note').click();
  await phone.page
    .getByRole('textbox', { name: 'Note' })
    .fill('Lock replaced.');
  await phone.getButton('Save note').click();
  await phone.getText(/^Can't reach/).scrollIntoViewIfNeeded();
  await capture(phone, '29-note-offline');

  const supervisorApi = await organisation.createApiClient('depotSupervisor');
  const assignTo = (key: 'officer' | 'secondOfficer') =>
    supervisorApi.post(`/incidents/${id}/assign`, {
      assigneeId: organisation.getUser(key).id,
    });
  await assignTo('officer');
  const officer = await openPhone('officer');
  await officer.waitForSocket();
  await officer.getButton(/^1 open investigation/).click();
  await officer.getText('Timeline').waitFor();
  await assignTo('secondOfficer');
  await officer.getText('Timeline').waitFor({ state: 'hidden' });
  await capture(officer, '30-detail-reassigned');

  await officer.getButton('Back').first().click();
  await openIncidentList(officer);
  await officer.page.route(/\/incidents$/, (route) =>
    route.continue({ postData: '{}' }),
  );
  await officer.getButton('Report an incident').click();
  await fillReport(officer);
  await officer.getButton('Send report').click();
  await officer.getText("This report wasn't accepted").waitFor();
  await capture(officer, '31-detail-refused');
});
