import { screen } from '@testing-library/react-native';

import type { AlertDetail } from '@/data/services/alerts';
import { markGuideSeen } from '@/store/slices/preferences';

import {
  createAlert,
  createEmergency,
  createNewAlertEvent,
} from '../../factories/alerts';
import { SITE_ID } from '../../factories/sites';
import {
  enterText,
  mountApp,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { chooseAlertType, getSosButton } from '../../support/sosGestures';
import { startRuntime } from '../../support/startRuntime';

const ACKNOWLEDGE_ROUTE = 'POST /alerts/{id}/acknowledge';

function renderIncomingAlert(overrides: Partial<AlertDetail> = {}) {
  return renderApp({
    records: {
      alerts: [createAlert({ ...overrides, id: 'alert-1' })],
      alertSequences: { 'alert-1': 1 },
    },
  });
}

async function renderAlertDetail(overrides: Partial<AlertDetail> = {}) {
  const alert = createAlert(overrides);
  const app = await renderApp({
    records: { alerts: [alert] },
    role: 'supervisor',
  });
  await app.navigate('AlertDetail', { alertId: alert.id });
  return app;
}

describe('the incoming screen', () => {
  test('Acknowledge stops the siren and opens the detail', async () => {
    const { device } = await renderIncomingAlert();

    await pressControl('Acknowledge');

    expect(device.notifier.displayed).toEqual([]);
    expect(screen.getByRole('heading', { name: 'Alert' })).toBeOnTheScreen();
  });

  test('an offline Acknowledge says so and stays available', async () => {
    const app = await renderIncomingAlert();
    await app.setOffline(true);

    await pressControl('Acknowledge');

    expect(screen.getByText(/Can't reach Watchpost/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeEnabled();
  });

  test('flags a duress and warns against calling', async () => {
    await renderIncomingAlert({ type: 'duress' });

    expect(screen.getAllByText('DURESS')).not.toEqual([]);
    expect(screen.getAllByText(/Do not call or message/)).not.toEqual([]);
  });

  test('leaves the SOS button working', async () => {
    const { api } = await renderIncomingAlert();

    await chooseAlertType('Duress');

    expect(api.getRequests('POST /alerts')).toHaveLength(1);
  });
});

test('a notification pressed before the first render opens its alert', async () => {
  const phone = await startRuntime({
    records: {
      alerts: [createAlert({ id: 'alert-1' })],
      alertSequences: { 'alert-1': 1 },
    },
  });
  phone.store.dispatch(markGuideSeen(phone.user.id));
  await phone.device.notifier.emitAction({
    target: { subjectId: 'alert-1', topic: 'alert' },
    type: 'open',
  });

  await mountApp(phone);

  expect(screen.getByRole('heading', { name: 'Alert' })).toBeOnTheScreen();
  expect(phone.device.notifier.displayed).toEqual([]);
});

test('the Alerts tab reports the open alerts', async () => {
  await renderApp({ records: { alerts: [createAlert()] } });

  expect(screen.getByRole('tab', { name: 'Alerts' })).toHaveProp(
    'accessibilityHint',
    '1 open alert',
  );
});

describe('the detail', () => {
  test('offers only the allowed actions', async () => {
    await renderAlertDetail({ allowedActions: ['resolve'] });

    expect(screen.getByRole('button', { name: 'Resolve' })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Acknowledge|Escalate/ }),
    ).toBeNull();
  });

  test('escalates with the chosen instruction', async () => {
    const { api } = await renderAlertDetail({ allowedActions: ['escalate'] });

    await pressControl('Escalate');
    await pressControl(/Lock down/, 'radio');
    await pressControl('Declare emergency');

    expect(api.getBodies('POST /alerts/{id}/escalate')).toEqual([
      { instruction: 'lock_down' },
    ]);
  });

  test('resolves with the chosen outcome and note', async () => {
    const { api } = await renderAlertDetail({ allowedActions: ['resolve'] });

    await pressControl('Resolve');
    await pressControl('False alarm', 'radio');
    await enterText(/^Note/, 'Pressed by accident');
    await pressControl('Resolve alert');

    expect(api.getBodies('POST /alerts/{id}/resolve')).toEqual([
      { note: 'Pressed by accident', outcome: 'false_alarm' },
    ]);
  });

  test.each([
    [{ status: 'safe' }, 'They no longer need help.'],
    [{ outcome: 'drill', status: 'resolved' }, 'Outcome: Drill'],
  ] as const)('with %j reads %s', async (overrides, expected) => {
    await renderAlertDetail({ ...overrides, isActive: false });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("does not carry one alert's Resolve sheet over to an incoming alert", async () => {
    const app = await renderAlertDetail({ allowedActions: ['resolve'] });
    await pressControl('Resolve');
    const incomingAlert = createAlert({ allowedActions: ['resolve'] });
    app.api.records.alerts.push(incomingAlert);
    await app.emitEvent(createNewAlertEvent({ alert: incomingAlert }));

    await pressControl('View details');

    expect(screen.queryByText('What was the outcome?')).toBeNull();
  });

  test('opens once when a reminder arrives for the same alert', async () => {
    const app = await renderAlertDetail({ id: 'alert-1' });
    await app.emitEvent(
      createNewAlertEvent({ alert: createAlert({ id: 'alert-1' }) }),
    );
    await pressControl('View details');

    await pressControl('Back');

    expect(screen.queryByRole('heading', { name: 'Alert' })).toBeNull();
  });

  test('keeps the SOS button above a sheet', async () => {
    await renderAlertDetail({ allowedActions: ['resolve'] });

    await pressControl('Resolve');

    expect(getSosButton()).toBeOnTheScreen();
  });

  test("shows the server's reason for a 409", async () => {
    const { api } = await renderAlertDetail();
    api.refuseNext(ACKNOWLEDGE_ROUTE, 409, {
      message: 'This alert is already resolved.',
    });

    await pressControl('Acknowledge');

    expect(
      screen.getByText('This alert is already resolved.'),
    ).toBeOnTheScreen();
  });

  test('shows "Not allowed" for a 403', async () => {
    const app = await renderApp();
    app.api.refuseAll('GET /alerts/{id}', 403);

    await app.navigate('AlertDetail', { alertId: 'alert-1' });

    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  });

  test('opens from the cache after an offline restart', async () => {
    const phone = await renderAlertDetail({ id: 'alert-1', isActive: false });
    await phone.setOffline(true);
    screen.unmount();
    const app = await mountApp(await phone.restart());

    await app.navigate('AlertDetail', { alertId: 'alert-1' });

    expect(screen.getByText('Amaka Obi')).toBeOnTheScreen();
  });
});

describe('an emergency', () => {
  test('leaves a banner after its notice is closed', async () => {
    await renderApp({ records: { emergency: createEmergency() } });

    await pressControl('I understand');

    expect(screen.getByText('Emergency at Harbour Terminal')).toBeOnTheScreen();
  });

  test('ends with the all-clear in place of its notice', async () => {
    const app = await renderApp({ records: { emergency: createEmergency() } });

    await app.emitEvent({
      emergency: null,
      siteId: SITE_ID,
      type: 'emergency:update',
    });

    expect(screen.getByText('All clear')).toBeOnTheScreen();
    expect(screen.queryByText('SITE EMERGENCY')).toBeNull();
  });
});
