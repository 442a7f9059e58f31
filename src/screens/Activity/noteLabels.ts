import type { NoteState } from '@/hooks/alerts/useActivity';

/** A status note stands for a duress alert, so every word must be ordinary. */
export const NOTE_STATE_LABELS: Record<NoteState, string> = {
  done: 'Done',
  pending: 'Saved',
  seen: 'Seen',
  sent: 'Sent',
};
