import { fireEvent } from '@testing-library/react-native';

import {
  createAlert,
  createEmergency,
  createNewAlertEvent,
} from '../../factories/alerts';
import { signOut } from '../../support/actions';
import { flushUpdates } from '../../support/clock';
import { pressControl, renderApp } from '../../support/renderApp';
import { getSosButton } from '../../support/sosGestures';
import { startRuntime } from '../../support/startRuntime';

async function renderIncomingAlert(alert = createAlert()) {
  const app = await renderApp();
  app.api.records.alerts.push(alert);
  await app.emitEvent(createNewAlertEvent({ alert }));
  return app;
}

test('a panic shows over the lock screen, with no screen mounted yet', async () => {
  const phone = await startRuntime();

  await phone.emitEvent(createNewAlertEvent());

  expect(phone.device.lockScreen.isAppVisible).toBe(true);
});

test.each(['Acknowledge', 'View details'])(
  '%s brings the lock screen back',
  async (label) => {
    const { device } = await renderIncomingAlert();

    await pressControl(label);

    expect(device.lockScreen.isAppVisible).toBe(false);
  },
);

test('the lock screen is back for as long as the SOS sheet is open', async () => {
  const { device } = await renderIncomingAlert();

  fireEvent(getSosButton(), 'longPress');
  await flushUpdates();
  expect(device.lockScreen.isAppVisible).toBe(false);

  await pressControl('Cancel');
  expect(device.lockScreen.isAppVisible).toBe(true);
});

test('sign-out brings the lock screen back', async () => {
  const app = await renderIncomingAlert();

  await signOut(app);

  expect(app.device.lockScreen.isAppVisible).toBe(false);
});

test('a panic does not reveal the duress that is on screen before it', async () => {
  const app = await renderIncomingAlert(createAlert({ type: 'duress' }));

  await app.emitEvent(createNewAlertEvent());

  expect(app.device.lockScreen.isAppVisible).toBe(false);
});

test('an emergency shows over the lock screen until its notice is closed', async () => {
  const { device } = await renderApp({
    records: { emergency: createEmergency() },
  });
  expect(device.lockScreen.isAppVisible).toBe(true);

  await pressControl('I understand');

  expect(device.lockScreen.isAppVisible).toBe(false);
});

test('a silent emergency does not show over the lock screen', async () => {
  const { device } = await startRuntime({
    records: { emergency: createEmergency({ isSilent: true }) },
  });

  expect(device.lockScreen.isAppVisible).toBe(false);
});
