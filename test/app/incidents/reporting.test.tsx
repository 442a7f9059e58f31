import { screen } from '@testing-library/react-native';

import { createAlert } from '../../factories/alerts';
import { SITE_ID } from '../../factories/sites';
import {
  enterText,
  mountApp,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { DESCRIPTION, fillReport, queryButton, renderForm } from './support';

describe('sending', () => {
  test('the report carries its fields and witnesses', async () => {
    const { api } = await renderForm();
    await fillReport();
    await pressControl('Add a witness');
    await enterText('Name', ' Sade Martins ');
    await pressControl('Save witness');

    await pressControl('Send report');

    expect(api.getBodies('POST /incidents')).toMatchObject([
      {
        category: 'theft',
        description: DESCRIPTION,
        severity: 'high',
        siteId: SITE_ID,
        witnesses: [{ name: 'Sade Martins' }],
      },
    ]);
  });

  test("a witness's pasted name loses its control characters", async () => {
    const { api } = await renderForm();
    await fillReport();
    await pressControl('Add a witness');
    await enterText('Name', ' Sade\u0002\tMartins ');
    await pressControl('Save witness');

    await pressControl('Send report');

    expect(api.getBodies('POST /incidents')).toMatchObject([
      { witnesses: [{ name: 'Sade Martins' }] },
    ]);
  });

  test('a witness with an invisible name is refused in the form', async () => {
    await renderForm();
    await pressControl('Add a witness');
    await enterText('Name', '\u200f \u200b');

    await pressControl('Save witness');

    expect(screen.getByText("Enter the witness's name.")).toBeOnTheScreen();
  });

  test('an abandoned witness does not prevent leaving the form', async () => {
    await renderForm();
    await fillReport();
    await pressControl('Add a witness');
    await enterText('Name', 'Sad');
    await pressControl('Dismiss');

    await pressControl('Send report');

    expect(screen.getByRole('heading', { name: 'Incident' })).toBeOnTheScreen();
  });

  test('missing fields are named, and nothing is sent', async () => {
    const { api } = await renderForm();
    await enterText('Description', '  ');

    await pressControl('Send report');

    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
    expect(screen.getByText('Choose how serious it is.')).toBeOnTheScreen();
    expect(screen.getByText('Describe what happened.')).toBeOnTheScreen();
    expect(api.getBodies('POST /incidents')).toEqual([]);
  });

  test('the incident opens while its upload is unfinished', async () => {
    const { api } = await renderForm();
    api.holdNextResponse('POST /media');
    await fillReport();
    await pressControl('Take a photo');

    await pressControl('Send report');

    expect(screen.getByText('Open')).toBeOnTheScreen();
    expect(queryButton(/^Photo 1, (Pending|0%)/)).toBeOnTheScreen();
  });

  test('a report that the phone cannot store stays in the form', async () => {
    const { device } = await renderForm();
    await fillReport();
    device.storage.isWriteFailing = true;

    await pressControl('Send report');

    expect(screen.getByText(/^Couldn't save this/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      DESCRIPTION,
    );
  });

  test("a refused report shows the server's reason", async () => {
    const { api } = await renderForm();
    api.refuseNext('POST /incidents', 409, { message: 'Resolve it first.' });
    await fillReport();

    await pressControl('Send report');

    expect(screen.getByText('Resolve it first.')).toBeOnTheScreen();
    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function sendOfflineReport() {
    const app = await renderForm();
    await app.setOffline(true);
    await fillReport();
    await pressControl('Send report');
    return app;
  }

  test('a queued report is in Mine, and opens as pending', async () => {
    const app = await sendOfflineReport();
    await app.navigate('Incidents');

    await pressControl(/^Theft.*Not sent yet/);

    expect(screen.getByText(/^Saved on this phone/)).toBeOnTheScreen();
    expect(queryButton('Escalate')).toBeNull();
  });

  test('the pending screen becomes the incident on reconnecting', async () => {
    const app = await sendOfflineReport();

    await app.setOffline(false);

    expect(screen.queryByText(/^Saved on this phone/)).toBeNull();
    expect(queryButton('Escalate')).toBeOnTheScreen();
  });

  test('a report whose response was lost is listed once', async () => {
    const app = await renderForm();
    app.api.loseNextResponse('POST /incidents');
    await fillReport();
    await pressControl('Send report');

    await app.navigate('Incidents');

    expect(screen.getAllByRole('button', { name: /^Theft/ })).toHaveLength(1);
  });
});

describe('the draft', () => {
  test('survives a restart with its media', async () => {
    const app = await renderForm();
    await fillReport();
    await pressControl('Take a photo');
    screen.unmount();

    const restartedApp = await mountApp(await app.restart());
    await restartedApp.navigate('Incidents');
    await pressControl(/^Unfinished report/);

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      DESCRIPTION,
    );
    expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
    expect(queryButton('Photo 1')).toBeOnTheScreen();
  });

  test('is gone once sent', async () => {
    const app = await renderForm();
    await fillReport();
    await pressControl('Send report');

    await app.navigate('NewIncident');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });

  test('is discarded with its files', async () => {
    const { device, store } = await renderForm();
    await pressControl('Record a video');

    await pressControl('Discard draft');
    await pressControl('Discard');

    expect(store.getState().incidentDraft.drafts).toEqual([]);
    expect(await device.files.listFileNames()).toEqual([]);
  });
});

describe('from an alert', () => {
  async function renderAlert(
    role: 'officer' | 'supervisor',
    status: 'resolved' | 'safe',
  ) {
    const alert = createAlert({
      allowedActions: [],
      id: 'alert-1',
      isActive: false,
      outcome: 'real',
      raiserName: 'Ngozi Eze',
      resolutionNote: 'Escorted off site.',
      status,
      type: 'duress',
    });
    const app = await renderApp({ records: { alerts: [alert] }, role });
    await app.navigate('AlertDetail', { alertId: alert.id });
    return app;
  }

  test('the report is prefilled and linked', async () => {
    const { api } = await renderAlert('supervisor', 'resolved');

    await pressControl('File an incident');
    await pressControl('Send report');

    expect(api.getBodies('POST /incidents')).toMatchObject([
      {
        alertId: 'alert-1',
        description: expect.stringMatching(
          /^Duress alert raised by Ngozi Eze[^]*Escorted off site\.$/,
        ),
        siteId: SITE_ID,
      },
    ]);
  });

  test('the report leaves an ordinary draft untouched', async () => {
    const app = await renderAlert('supervisor', 'resolved');
    await app.navigate('NewIncident');
    await fillReport();
    await pressControl('Back');
    await pressControl('File an incident');
    await pressControl('Send report');

    await app.navigate('NewIncident');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      DESCRIPTION,
    );
  });

  test.each([
    ['officer', 'resolved'],
    ['supervisor', 'safe'],
  ] as const)('a %s is offered none for a %s alert', async (role, status) => {
    await renderAlert(role, status);

    expect(queryButton('File an incident')).toBeNull();
  });
});
