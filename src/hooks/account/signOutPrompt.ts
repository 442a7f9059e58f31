import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';

import type { ConfirmOptions } from '@/components/overlays/OverlayContext';
import type { RootState } from '@/store/reducer';
import { selectConnectionStatus } from '@/store/slices/connection';
import { selectIncidentDrafts } from '@/store/slices/incidentDraft';
import { selectShift } from '@/store/slices/shift';
import { selectUnsentItems } from '@/store/unsentItems';

export type SignOutAction = 'signOut' | 'switchOrganisation';

const MAX_LISTED_ITEM_COUNT = 5;

const PROMPTS = {
  signOut: { confirmLabel: 'Sign out', icon: LogOut, title: 'Sign out?' },
  switchOrganisation: {
    confirmLabel: 'Switch',
    icon: ArrowLeftRight,
    title: 'Switch organisation?',
  },
};

const NO_ALERTS_MESSAGE =
  "This phone won't get or raise alerts until you sign in again.";
const UNSENT_MESSAGE =
  'These are not sent yet. Alerts stay on this phone and keep trying. Anything else will be lost.';
const SHIFT_ENDS_MESSAGE =
  'Your shift ends, unless you are signed in on another phone.';
const SHIFT_STAYS_OPEN_MESSAGE =
  "Your shift stays open, because you're offline. Reconnect first, or ask a supervisor to end it.";

function selectUnsentLabels(state: RootState): string[] {
  return [
    ...selectUnsentItems(state).map(({ label }) => label),
    ...selectIncidentDrafts(state)
      .filter(
        ({ description, files }) => description !== '' || files.length > 0,
      )
      .map(() => 'Draft incident report'),
  ];
}

function truncateLabels(labels: string[]): string[] {
  const unlistedCount = labels.length - MAX_LISTED_ITEM_COUNT;
  return unlistedCount > 0
    ? [...labels.slice(0, MAX_LISTED_ITEM_COUNT), `${unlistedCount} more`]
    : labels;
}

export function buildSignOutPrompt(
  action: SignOutAction,
  state: RootState,
): ConfirmOptions {
  const unsentLabels = selectUnsentLabels(state);
  const hasUnsentItems = unsentLabels.length > 0;
  const isOnShift = selectShift(state) !== null;
  const isOffline = selectConnectionStatus(state) === 'offline';
  const sentences = [
    isOnShift && (isOffline ? SHIFT_STAYS_OPEN_MESSAGE : SHIFT_ENDS_MESSAGE),
    hasUnsentItems ? UNSENT_MESSAGE : NO_ALERTS_MESSAGE,
  ];
  const isWarning = hasUnsentItems || (isOnShift && isOffline);
  return {
    ...PROMPTS[action],
    ...(isWarning && { icon: CloudOff, tone: 'danger' }),
    ...(hasUnsentItems && { details: truncateLabels(unsentLabels) }),
    message: sentences.filter(Boolean).join(' '),
  };
}
