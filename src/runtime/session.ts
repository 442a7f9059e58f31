import { api } from '@/data/api';
import type { Credentials } from '@/data/credentials';
import type { Organisation } from '@/data/services/accounts';
import type { Schemas } from '@/data/types';
import { isAlertItem } from '@/outbox/items';
import { clearAccountState } from '@/store/actions';
import type { AppStore } from '@/store/createStore';
import { clearIncidentDrafts } from '@/store/slices/incidentDraft';
import { setLastOrganisation } from '@/store/slices/preferences';
import { endSession, selectUser, startSession } from '@/store/slices/session';
import { ignoreError, waitAtMost } from '@/utils/async';
import { createCodeVerifier, hashText } from '@/utils/pkce';

import { watchState, type RuntimeContext } from './context';
import { revokeSession, revokeUnusedAlertToken } from './revocation';

export type SignInMethod = 'password' | 'sso';

export interface SignInAttempt {
  /** Exchanges the single-use `code` from the redirect, and signs the user in. */
  complete(code: string): Promise<void>;
  /** Single use: begin another attempt to open the page again. */
  url: string;
}

export interface Session {
  beginSignIn(
    organisation: Organisation,
    method: SignInMethod,
  ): Promise<SignInAttempt>;
  /** Ends a session that the server refused. The outbox waits for its owner. */
  expire(): Promise<void>;
  /** Tries to send what is queued. Call it before warning about the rest. */
  flushOutbox(): Promise<void>;
  /** Registers the removal of data that a feature stores outside the store. */
  onSignOut(wipe: (userId: string) => Promise<void>): void;
  /** Wipes the account from the phone, except for its unsent alerts. */
  signOut(options: { isSwitchingOrganisation: boolean }): Promise<void>;
}

const FLUSH_TIMEOUT_MS = 10_000;

export function clearStore(store: AppStore): void {
  store.dispatch(api.util.resetApiState());
  store.dispatch(clearAccountState());
}

export function createSession(context: RuntimeContext): Session {
  const { client, credentials, device, outbox, persistor, store } = context;
  const wipeHandlers: ((userId: string) => Promise<void>)[] = [];

  watchState(context, selectUser, (user, previousUser) => {
    if (user && previousUser) {
      credentials.update({ user }).catch(ignoreError);
    }
  });

  // The system may end a background process before the delayed write.
  device.lifecycle.onChange((isForeground) => {
    if (!isForeground) {
      void persistor.flush();
    }
  });

  /** Every step runs, even when another one fails. */
  async function closeSession(
    { alertToken }: Credentials,
    hasExpired: boolean,
  ): Promise<void> {
    const credentialRemoval = credentials.clear();
    store.dispatch(endSession({ hasExpired }));
    clearStore(store);
    revokeUnusedAlertToken(context, alertToken, outbox.items);
    await Promise.allSettled([
      credentialRemoval,
      device.notifier.cancelAll(),
      persistor.flush(),
    ]);
  }

  return {
    async beginSignIn(organisation, method) {
      const codeVerifier = createCodeVerifier();
      const { data } = await client.anonymous.post<{ url: string }>(
        '/auth/sso/start',
        {
          codeChallenge: hashText(codeVerifier),
          method,
          organisationId: organisation.id,
          redirectUri: device.config.signInRedirectUri,
        },
      );
      store.dispatch(setLastOrganisation(organisation));
      return {
        async complete(code) {
          const response = await client.anonymous.post<Schemas['SignInResult']>(
            '/auth/token',
            { code, codeVerifier },
          );
          await credentials.save(response.data);
          clearStore(store);
          store.dispatch(startSession(response.data.user));
          outbox.retryNow();
        },
        url: data.url,
      };
    },

    async expire() {
      if (credentials.current) {
        await closeSession(credentials.current, true);
      }
    },

    flushOutbox: () => waitAtMost(outbox.flush(), FLUSH_TIMEOUT_MS),

    onSignOut(wipe) {
      wipeHandlers.push(wipe);
    },

    async signOut({ isSwitchingOrganisation }) {
      const { current } = credentials;
      if (!current) {
        return;
      }
      const { refreshToken, user } = current;
      store.dispatch(clearIncidentDrafts());
      if (isSwitchingOrganisation) {
        store.dispatch(setLastOrganisation(null));
      }
      revokeSession(context, refreshToken);
      await Promise.allSettled([
        outbox.removeItems(
          (item) =>
            item.userId === user.id &&
            (!isAlertItem(item) || item.failureReason !== null),
        ),
        closeSession(current, false),
        ...wipeHandlers.map((wipe) => wipe(user.id)),
      ]);
    },
  };
}
