import type { Alert } from '@/data/services/alerts';
import { selectEmergency } from '@/store/slices/emergency';
import {
  dismissIncomingAlert,
  selectActiveAlerts,
  selectIncomingDeliveries,
} from '@/store/slices/liveAlerts';

import { FakePushGateway } from '../../../dev/device/FakePushGateway';
import {
  createAlert,
  createEmergency,
  createNewAlertEvent,
  createNotice,
} from '../../factories/alerts';
import { SITE_ID } from '../../factories/sites';
import { advanceTime, flushUpdates } from '../../support/clock';
import { startRuntime, type TestPhone } from '../../support/startRuntime';

const OTHER_ACK = {
  at: '2026-03-10T09:00:05Z',
  userId: 'officer-2',
  userName: 'Ngozi Eze',
};

function createResolvedAlert(alert: Alert): Alert {
  return {
    ...alert,
    isActive: false,
    isAwaitingResponse: false,
    status: 'resolved',
    version: alert.version + 1,
  };
}

async function startWithIncomingAlert(alert = createAlert()) {
  const phone = await startRuntime();
  phone.api.records.alerts = [alert];
  phone.api.records.alertSequences = { [alert.id]: 1 };
  await phone.emitEvent(createNewAlertEvent({ alert }));
  return { alert, notifier: phone.device.notifier, phone };
}

describe('an incoming alert', () => {
  test('sounds the siren through the push gateway', async () => {
    const pushGateway = new FakePushGateway();
    const { device } = await startRuntime({ pushGateway });

    await flushUpdates(() => pushGateway.emitMessage(createNewAlertEvent()));

    expect(device.notifier.displayed).toMatchObject([
      { canAcknowledge: true, kind: 'panic', title: 'Panic: Amaka Obi' },
    ]);
  });

  test('of type duress shows neither type nor name', async () => {
    const { notifier } = await startWithIncomingAlert(
      createAlert({ type: 'duress' }),
    );

    const [notification] = notifier.displayed;
    expect(notification?.kind).toBe('duress');
    expect(`${notification?.title} ${notification?.body}`).not.toMatch(
      /duress|panic|alert|Amaka/i,
    );
  });

  test('is confirmed on the socket', async () => {
    const { alert, phone } = await startWithIncomingAlert();

    expect(phone.socketServer.getMessages('confirm')).toEqual([
      { sequence: 1, subjectId: alert.id, type: 'confirm' },
    ]);
  });

  test('arrives and is confirmed by HTTP while the socket is down', async () => {
    const { api, device } = await startRuntime({
      arrange: ({ socketServer }) => (socketServer.isOffline = true),
    });
    api.records.alerts = [createAlert({ id: 'alert-1' })];
    api.records.alertSequences = { 'alert-1': 1 };

    await advanceTime(3_000);

    expect(device.notifier.history).toHaveLength(1);
    expect(api.getBodies('POST /deliveries/confirm')).toEqual([
      { deliveries: [{ sequence: 1, subjectId: 'alert-1' }] },
    ]);
  });

  test('does not notify a viewer who is no recipient', async () => {
    const { device, store } = await startRuntime({
      records: { alerts: [createAlert()] },
    });

    expect(selectActiveAlerts(store.getState())).toHaveLength(1);
    expect(device.notifier.history).toEqual([]);
  });

  test('opens its screen when notifications are refused', async () => {
    const phone = await startRuntime();
    jest
      .spyOn(phone.device.notifier, 'show')
      .mockRejectedValue(new Error('Permission denied'));

    await phone.emitEvent(createNewAlertEvent());

    expect(selectIncomingDeliveries(phone.store.getState())).toHaveLength(1);
  });
});

describe('deduplication', () => {
  test('a resend is confirmed again but notifies once', async () => {
    const { alert, notifier, phone } = await startWithIncomingAlert();

    await phone.emitEvent(createNewAlertEvent({ alert }));

    expect(notifier.history).toHaveLength(1);
    expect(phone.socketServer.getMessages('confirm')).toHaveLength(2);
  });

  test('a snapshot does not repeat a pushed alert', async () => {
    const { notifier, phone } = await startWithIncomingAlert();

    await flushUpdates(phone.runtime.connection.synchroniseState);

    expect(notifier.history).toHaveLength(1);
  });

  test('a restart does not repeat a notification', async () => {
    const { phone } = await startWithIncomingAlert();

    const { device } = await phone.restart();

    expect(device.notifier.history).toEqual([]);
  });

  test('a reminder notifies again, and an older sequence does not', async () => {
    const { alert, notifier, phone } = await startWithIncomingAlert();

    await phone.emitEvent(
      createNewAlertEvent({ alert, reason: 'reminder', sequence: 3 }),
    );
    await phone.emitEvent(
      createNewAlertEvent({ alert, reason: 'reminder', sequence: 2 }),
    );

    expect(notifier.history).toHaveLength(2);
  });

  test('a repeated notice notifies once, without the siren', async () => {
    const phone = await startRuntime();
    const notice = createNotice();

    await phone.emitEvent({ notice, type: 'notice' });
    await phone.emitEvent({ notice, type: 'notice' });

    expect(phone.device.notifier.history).toMatchObject([{ kind: 'general' }]);
  });
});

describe('the siren', () => {
  test('stops when another responder acknowledges', async () => {
    const { alert, notifier, phone } = await startWithIncomingAlert();

    await phone.emitEvent({
      alert: {
        ...alert,
        acks: [OTHER_ACK],
        isAwaitingResponse: false,
        version: 2,
      },
      type: 'alert:ack',
    });

    expect(notifier.displayed).toEqual([]);
  });

  test('stops after a reconnect if the alert closed meanwhile', async () => {
    const { notifier, phone } = await startWithIncomingAlert();
    await phone.setOffline(true);
    phone.api.records.alerts = [];

    await phone.setOffline(false);

    expect(notifier.displayed).toEqual([]);
    expect(selectIncomingDeliveries(phone.store.getState())).toEqual([]);
  });

  test('stops when the incoming screen is dismissed', async () => {
    const { alert, notifier, phone } = await startWithIncomingAlert();

    await flushUpdates(() =>
      phone.store.dispatch(dismissIncomingAlert(alert.id)),
    );

    expect(notifier.displayed).toEqual([]);
  });

  test('sounds for an escalation request on an acknowledged alert', async () => {
    const phone = await startRuntime({ role: 'supervisor' });
    const alert = createAlert({
      acks: [{ ...OTHER_ACK, userId: phone.user.id }],
      isAwaitingResponse: false,
    });

    await phone.emitEvent(
      createNewAlertEvent({
        alert,
        reason: 'escalation_requested',
        sequence: 2,
      }),
    );

    expect(phone.device.notifier.displayed).toMatchObject([{ kind: 'panic' }]);
  });
});

describe('the notification of an alert that was already acknowledged', () => {
  const startWithAnsweredAlert = () =>
    startWithIncomingAlert(
      createAlert({ acks: [OTHER_ACK], isAwaitingResponse: false }),
    );

  test('has no siren', async () => {
    const { notifier } = await startWithAnsweredAlert();

    expect(notifier.displayed).toMatchObject([{ kind: 'general' }]);
  });

  test('is removed when the alert is resolved', async () => {
    const { alert, notifier, phone } = await startWithAnsweredAlert();

    await phone.emitEvent({
      alert: createResolvedAlert(alert),
      type: 'alert:resolved',
    });

    expect(notifier.displayed).toEqual([]);
  });

  test('is removed when a snapshot lacks the alert', async () => {
    const { notifier, phone } = await startWithAnsweredAlert();
    phone.api.records.alerts = [];

    await flushUpdates(phone.runtime.connection.synchroniseState);

    expect(notifier.displayed).toEqual([]);
  });
});

describe('a snapshot that is older than an event', () => {
  async function holdSnapshot({ api, runtime }: TestPhone) {
    const releaseResponse = api.holdNextResponse('GET /alerts/live');
    await flushUpdates(runtime.connection.synchroniseState);
    return releaseResponse;
  }

  test('keeps a new alert', async () => {
    const phone = await startRuntime();
    const releaseSnapshot = await holdSnapshot(phone);
    await phone.emitEvent(createNewAlertEvent());

    await flushUpdates(releaseSnapshot);

    expect(phone.device.notifier.displayed).toHaveLength(1);
  });

  test('does not reopen a resolved alert', async () => {
    const { alert, phone } = await startWithIncomingAlert();
    const releaseSnapshot = await holdSnapshot(phone);
    await phone.emitEvent({
      alert: createResolvedAlert(alert),
      type: 'alert:resolved',
    });

    await flushUpdates(releaseSnapshot);

    expect(selectActiveAlerts(phone.store.getState())).toEqual([]);
  });

  test('does not end a new emergency', async () => {
    const phone = await startRuntime();
    const emergency = createEmergency();
    const releaseSnapshot = await holdSnapshot(phone);
    await phone.emitEvent({
      emergency,
      siteId: SITE_ID,
      type: 'emergency:update',
    });

    await flushUpdates(releaseSnapshot);

    expect(selectEmergency(phone.store.getState())).toEqual(emergency);
  });
});
