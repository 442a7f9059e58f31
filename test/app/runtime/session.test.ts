import { selectQueuedItems } from '@/store/slices/outbox';
import { selectLastOrganisation } from '@/store/slices/preferences';
import { hashText } from '@/utils/pkce';

import { createOrganisation, createUser } from '../../factories/accounts';
import { createAlert, createNewAlertEvent } from '../../factories/alerts';
import { createShift, SITE_ID } from '../../factories/sites';
import {
  enqueueEntry,
  getOutboxKeys,
  raiseAlert,
  signIn,
  signOut,
} from '../../support/actions';
import { advanceTime, flushUpdates } from '../../support/clock';
import { startRuntime, type TestPhone } from '../../support/startRuntime';

function getRevokedTokens({ api }: TestPhone) {
  return api
    .getRequests('POST /auth/alert-token/revoke')
    .map(({ token }) => token);
}

describe('signing in', () => {
  test('the code is exchanged with the verifier of the challenge', async () => {
    const phone = await startRuntime({ isSignedIn: false });

    await signIn(phone);

    const [start] = phone.api.getBodies('POST /auth/sso/start');
    const [exchange] = phone.api.getBodies('POST /auth/token');
    expect(start?.codeChallenge).toBe(hashText(exchange?.codeVerifier ?? ''));
  });

  test('no token reaches unencrypted storage', async () => {
    const phone = await startRuntime();
    await phone.setOffline(true);
    await raiseAlert(phone, 'panic');
    await enqueueEntry(phone);
    await advanceTime(1_000);

    expect(JSON.stringify(phone.device.storage.entries)).not.toMatch(
      /(access|refresh|alert)-[0-9a-f]{8}/,
    );
  });

  test('no socket opens until the initial password is changed', async () => {
    const { socketServer } = await startRuntime({
      user: createUser({ mustChangePassword: true }),
    });

    expect(socketServer.attemptTimes).toEqual([]);
  });
});

describe('signing out with nothing pending', () => {
  test('revokes the session and the alert token', async () => {
    const phone = await startRuntime();

    await signOut(phone);

    const { alertToken, refreshToken } = phone.credentials;
    expect(phone.api.getBodies('POST /auth/sign-out')).toEqual([
      { refreshToken },
    ]);
    expect(getRevokedTokens(phone)).toEqual([alertToken]);
  });

  test('leaves nothing of the account stored', async () => {
    const phone = await startRuntime({
      records: { alerts: [createAlert()], shift: createShift() },
    });
    const alertId = await raiseAlert(phone, 'duress');
    await advanceTime(1_000);

    await signOut(phone);

    expect(phone.device.keychain.entries).toEqual({});
    expect(JSON.stringify(phone.device.storage.entries)).not.toMatch(
      new RegExp([phone.user.id, alertId, SITE_ID].join('|')),
    );
  });

  test('stops the socket, the background service and the siren', async () => {
    const phone = await startRuntime();
    await phone.emitEvent(createNewAlertEvent());

    await signOut(phone);

    expect(phone.socketServer.isConnected).toBe(false);
    expect(phone.device.backgroundService.isRunning).toBe(false);
    expect(phone.device.notifier.displayed).toEqual([]);
  });

  test('continues past a failed wipe handler', async () => {
    const phone = await startRuntime();
    const wipeFiles = jest.fn().mockResolvedValue(undefined);
    phone.runtime.session.onSignOut(() =>
      Promise.reject(new Error('File locked')),
    );
    phone.runtime.session.onSignOut(wipeFiles);

    await signOut(phone);

    expect(wipeFiles).toHaveBeenCalledWith(phone.user.id);
    expect(phone.device.keychain.entries).toEqual({});
  });

  test.each([
    [false, createOrganisation()],
    [true, null],
  ])(
    'with isSwitchingOrganisation %s, the remembered organisation is %j',
    async (isSwitching, expected) => {
      const phone = await startRuntime({ isSignedIn: false });
      await signIn(phone);

      await signOut(phone, isSwitching);

      expect(selectLastOrganisation(phone.store.getState())).toEqual(expected);
    },
  );
});

describe('signing out offline', () => {
  async function signOutOffline() {
    const phone = await startRuntime();
    await phone.setOffline(true);
    await signOut(phone);
    phone.api.requests.length = 0;
    return phone;
  }

  test('leaves no token stored', async () => {
    const { device } = await signOutOffline();

    expect(device.keychain.entries).toEqual({});
  });

  test('revokes the session and the alert token once, after a reconnect', async () => {
    const phone = await signOutOffline();

    await phone.setOffline(false);
    await advanceTime(120_000);

    expect(phone.api.requests.map(({ route }) => route)).toEqual([
      'POST /auth/sign-out',
      'POST /auth/alert-token/revoke',
    ]);
  });

  test('does not repeat a revocation that the server refuses', async () => {
    const phone = await signOutOffline();
    phone.api.refuseAll('POST /auth/alert-token/revoke', 401);

    await phone.setOffline(false);
    await advanceTime(120_000);

    expect(getRevokedTokens(phone)).toHaveLength(1);
  });
});

describe('signing out with an unsent alert', () => {
  async function signOutWithUnsentDuress() {
    const phone = await startRuntime();
    await phone.setOffline(true);
    const alertId = await raiseAlert(phone, 'duress');
    await enqueueEntry(phone);
    await signOut(phone, true);
    phone.api.requests.length = 0;
    return { alertId, phone };
  }

  test('keeps only the alert and its follow-up', async () => {
    const { phone } = await signOutWithUnsentDuress();

    const storedItems = Object.values(phone.device.keychain.entries).map(
      (json) => JSON.parse(json),
    );
    expect(storedItems).toMatchObject([
      { kind: 'alert.raise' },
      { kind: 'alert.location' },
    ]);
    expect(getOutboxKeys(phone.device.storage)).toEqual([]);
  });

  test('revokes the alert token after the last follow-up', async () => {
    const { phone } = await signOutWithUnsentDuress();

    await phone.setOffline(false);

    expect(phone.api.requests.map(({ route }) => route)).toEqual([
      'POST /alerts',
      'POST /alerts/{id}/location',
      'POST /auth/alert-token/revoke',
    ]);
    expect(phone.device.keychain.entries).toEqual({});
  });

  test('leaves nothing behind when the last follow-up is refused', async () => {
    const { phone } = await signOutWithUnsentDuress();
    phone.api.refuseNext('POST /alerts/{id}/location', 400);

    await phone.setOffline(false);

    expect(getRevokedTokens(phone)).toEqual([phone.credentials.alertToken]);
    expect(phone.device.keychain.entries).toEqual({});
  });

  test('sends it after a restart, while signed out', async () => {
    const { alertId, phone } = await signOutWithUnsentDuress();

    await phone.restart(({ api }) => (api.isOffline = false));

    expect(phone.api.getBodies('POST /alerts')).toMatchObject([
      { id: alertId },
    ]);
  });

  test("sends it with its owner's token when another user has signed in", async () => {
    const { phone } = await signOutWithUnsentDuress();
    phone.api.isOffline = false;

    await signIn(phone, createUser({ organisationId: 'organisation-2' }));

    expect(phone.api.getRequests('POST /alerts')).toMatchObject([
      { token: phone.credentials.alertToken },
    ]);
  });
});

describe('flushing the outbox', () => {
  test('sends an item that is waiting for its retry', async () => {
    const phone = await startRuntime();
    phone.api.refuseNext('POST /deliveries/test', 503);
    await enqueueEntry(phone);

    await phone.runtime.session.flushOutbox();

    expect(selectQueuedItems(phone.store.getState())).toEqual([]);
  });

  test('does not wait for a duress alert', async () => {
    const phone = await startRuntime();
    phone.api.holdNextResponse('POST /alerts');
    await raiseAlert(phone, 'duress');
    const onFlushed = jest.fn();

    await flushUpdates(() =>
      phone.runtime.session.flushOutbox().then(onFlushed),
    );

    expect(onFlushed).toHaveBeenCalled();
  });

  test('gives up on a request that hangs after 10 s', async () => {
    const phone = await startRuntime();
    phone.api.holdNextResponse('POST /deliveries/test');
    await enqueueEntry(phone);
    const onFlushed = jest.fn();

    void phone.runtime.session.flushOutbox().then(onFlushed);
    await advanceTime(10_000);

    expect(onFlushed).toHaveBeenCalled();
  });
});
