import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LogOut from 'lucide-react-native/icons/log-out';
import { useRef, useState } from 'react';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { toRequestError } from '@/data/errors';
import {
  ACTION_LABELS,
  ACTION_RESULTS,
  formatVisitTime,
} from '@/data/labels/visitors';
import {
  useApplyVisitorActionMutation,
  type Visitor,
  type VisitorAction,
} from '@/data/services/visitors';
import type { Schemas } from '@/data/types';
import { useAppSelector } from '@/hooks/app/useStore';
import { useErrorToast } from '@/hooks/data/useErrorToast';
import { selectConnectionStatus } from '@/store/slices/connection';
import { isSameDay } from '@/utils/time';

export interface VisitorActions {
  cancelRejection: () => void;
  isOffline: boolean;
  isSubmitting: (visitor: Visitor, action: VisitorAction) => boolean;
  rejectVisitor: (visitor: Visitor, reason: string) => void;
  /** Sends `action`, after asking for a reason or a confirmation where it needs one. */
  startAction: (visitor: Visitor, action: VisitorAction) => void;
  visitorToReject: Visitor | null;
}

/** A card leaves its list after an action, so a double tap can land on the next card. */
const DOUBLE_TAP_INTERVAL_MS = 600;

/** The question for an action that is costly if mistaken. No action can be undone. */
function getConfirmMessage(
  { expectedAt }: Visitor,
  action: VisitorAction,
): string | null {
  const now = Date.now();
  if (action === 'check_out') {
    return "They'll no longer be counted as on site in a muster.";
  }
  return action === 'check_in' && !isSameDay(expectedAt, now)
    ? `They aren't expected today. Their visit is for ${formatVisitTime(expectedAt, now)}.`
    : null;
}

export function useVisitorActions(): VisitorActions {
  const [applyVisitorAction] = useApplyVisitorActionMutation();
  const isOffline = useAppSelector(selectConnectionStatus) === 'offline';
  const confirm = useConfirm();
  const displayToast = useToast();
  const displayError = useErrorToast();
  const [visitorToReject, setVisitorToReject] = useState<Visitor | null>(null);
  // An entry outlives its request, so its button stays busy until the refetch removes it.
  const [actionsById, setActionsById] = useState<
    Partial<Record<string, VisitorAction>>
  >({});
  const lastSendRef = useRef({ sentAt: 0, visitorId: '' });

  function recordAction({ id }: Visitor, action?: VisitorAction): void {
    setActionsById((previous) => ({ ...previous, [id]: action }));
  }

  function closeRejection({ id }: Visitor): void {
    setVisitorToReject((current) => (current?.id === id ? null : current));
  }

  async function sendAction(
    visitor: Visitor,
    action: VisitorAction,
    data?: Schemas['RejectVisitorRequest'],
  ): Promise<void> {
    lastSendRef.current = { sentAt: Date.now(), visitorId: visitor.id };
    recordAction(visitor, action);
    try {
      await applyVisitorAction({
        action,
        data,
        visitorId: visitor.id,
      }).unwrap();
      closeRejection(visitor);
      displayToast({ message: `${visitor.name} ${ACTION_RESULTS[action]}` });
    } catch (error) {
      recordAction(visitor, undefined);
      if (toRequestError(error).status === 409) {
        closeRejection(visitor);
      }
      displayError(error);
    }
  }

  async function confirmAndSend(
    visitor: Visitor,
    action: VisitorAction,
  ): Promise<void> {
    const message = getConfirmMessage(visitor, action);
    const label = ACTION_LABELS[action];
    const title = `${label} ${visitor.name}?`;
    const icon = action === 'check_out' ? LogOut : CalendarClock;
    if (
      !message ||
      (await confirm({ confirmLabel: label, icon, message, title }))
    ) {
      await sendAction(visitor, action);
    }
  }

  function startAction(visitor: Visitor, action: VisitorAction): void {
    const { sentAt, visitorId } = lastSendRef.current;
    const elapsedMs = Math.abs(Date.now() - sentAt);
    if (visitorId !== visitor.id && elapsedMs < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    if (action === 'reject') {
      setVisitorToReject(visitor);
    } else {
      void confirmAndSend(visitor, action);
    }
  }

  return {
    cancelRejection: () => setVisitorToReject(null),
    isOffline,
    isSubmitting: ({ id }, action) => !isOffline && actionsById[id] === action,
    rejectVisitor: (visitor, reason) =>
      void sendAction(visitor, 'reject', { reason }),
    startAction,
    visitorToReject,
  };
}
