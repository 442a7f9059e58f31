import { useState } from 'react';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useRuntime } from '@/hooks/app/useRuntime';

import { buildSignOutPrompt, type SignOutAction } from './signOutPrompt';

interface SignOut {
  pendingAction: SignOutAction | null;
  /** Flushes the outbox, asks for confirmation and wipes the account. */
  signOut: (action: SignOutAction) => Promise<void>;
}

export function useSignOut(): SignOut {
  const { session, store } = useRuntime();
  const confirm = useConfirm();
  const [pendingAction, setPendingAction] = useState<SignOutAction | null>(
    null,
  );

  async function signOut(action: SignOutAction): Promise<void> {
    setPendingAction(action);
    try {
      await session.flushOutbox();
      // Read after the flush, so that only what is still unsent is listed.
      if (await confirm(buildSignOutPrompt(action, store.getState()))) {
        await session.signOut({
          isSwitchingOrganisation: action === 'switchOrganisation',
        });
      }
    } finally {
      setPendingAction(null);
    }
  }

  return { pendingAction, signOut };
}
