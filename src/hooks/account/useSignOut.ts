import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import type { ConfirmOptions } from '@/components/overlays/OverlayContext';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useRuntime } from '@/hooks/app/useRuntime';
import { selectIncidentDrafts } from '@/store/slices/incidentDraft';
import { selectShift } from '@/store/slices/shift';
import { selectUnsentItems } from '@/store/unsentItems';

type SignOutAction = 'signOut' | 'switchOrganisation';

interface SignOut {
  pendingAction: SignOutAction | null;
  /** Flushes the outbox, asks for confirmation and wipes the account. */
  signOut: (action: SignOutAction) => Promise<void>;
}

const MAX_LISTED_ITEM_COUNT = 5;

const PROMPTS = {
  signOut: { confirmLabel: 'Sign out', icon: LogOut, title: 'Sign out?' },
  switchOrganisation: {
    confirmLabel: 'Switch',
    icon: ArrowLeftRight,
    title: 'Switch organisation?',
  },
};

function buildPrompt(
  action: SignOutAction,
  unsentLabels: string[],
  isOnShift: boolean,
): ConfirmOptions {
  if (unsentLabels.length === 0) {
    const shiftNote = isOnShift
      ? ' Your shift ends, unless you are signed in on another phone.'
      : '';
    return {
      ...PROMPTS[action],
      message: `This phone won't get or raise alerts until you sign in again.${shiftNote}`,
    };
  }
  const unlistedCount = unsentLabels.length - MAX_LISTED_ITEM_COUNT;
  return {
    ...PROMPTS[action],
    details: [
      ...unsentLabels.slice(0, MAX_LISTED_ITEM_COUNT),
      ...(unlistedCount > 0 ? [`${unlistedCount} more`] : []),
    ],
    icon: CloudOff,
    message:
      'These are not sent yet. Alerts stay on this phone and keep trying. Anything else will be lost.',
    tone: 'danger',
  };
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
      const state = store.getState();
      const unsentLabels = [
        ...selectUnsentItems(state).map(({ label }) => label),
        ...selectIncidentDrafts(state)
          .filter(
            ({ description, files }) => description !== '' || files.length > 0,
          )
          .map(() => 'Draft incident report'),
      ];
      if (
        await confirm(
          buildPrompt(action, unsentLabels, selectShift(state) !== null),
        )
      ) {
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
