import {
  endSession,
  recordRestoreFailure,
  selectIsSessionLoaded,
  startSession,
} from '@/store/slices/session';
import { ignoreError } from '@/utils/async';

import type { RuntimeContext } from './context';
import { createRetryLoop } from './retryLoop';
import { clearStore } from './session';

export interface Restoration {
  /** Opens Sign-in if the credentials are still unreadable. The outbox is kept. */
  abandon(): Promise<void>;
  /** Reads the session and the queues. Whatever fails is read again later. */
  restore(): Promise<void>;
}

export function createRestoration(context: RuntimeContext): Restoration {
  const { credentials, device, outbox, store, uploadQueue } = context;
  let isOutboxLoaded = false;
  let uploadLoading: Promise<void> | undefined;

  const isSessionLoaded = (): boolean =>
    selectIsSessionLoaded(store.getState());

  function applyCredentials(): void {
    if (credentials.current) {
      store.dispatch(startSession(credentials.current.user));
    } else {
      // The process may have died between clearing the keychain and the store.
      clearStore(store);
      store.dispatch(endSession({ hasExpired: false }));
    }
  }

  const restore = createRetryLoop(device.lifecycle, async () => {
    const [credentialRead] = await Promise.allSettled([
      isSessionLoaded() ? null : credentials.load(),
      context.rehydration,
    ]);
    isOutboxLoaded ||= await outbox.load();
    // After the outbox, in which an upload's parent may be waiting.
    await (uploadLoading ??= uploadQueue.load().catch(ignoreError));
    if (credentialRead.status === 'rejected') {
      store.dispatch(recordRestoreFailure());
    } else if (!isSessionLoaded()) {
      applyCredentials();
    }
    outbox.retryNow();
    return isOutboxLoaded && isSessionLoaded();
  });

  return {
    async abandon() {
      await restore();
      if (!isSessionLoaded()) {
        applyCredentials();
      }
    },
    restore,
  };
}
