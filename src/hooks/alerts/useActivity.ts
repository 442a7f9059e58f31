import { useIsFocused } from '@react-navigation/native';

import type { ListState } from '@/components/templates/ListScreen';
import {
  useGetActivityQuery,
  type ActivityEntry,
} from '@/data/services/activity';
import { useNow } from '@/hooks/app/useNow';
import { useAppSelector } from '@/hooks/app/useStore';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import {
  selectMarkedSafeIds,
  selectRaisedAlerts,
  type RaisedAlert,
} from '@/store/slices/raisedAlerts';
import { getElapsedMs } from '@/utils/time';

/** `pending` is a note that has not left the phone. */
export type NoteState = 'pending' | NonNullable<ActivityEntry['noteState']>;

export interface ActivityRow extends Omit<ActivityEntry, 'noteState'> {
  noteState: NoteState | null;
}

/** No event reports a duress alert to its raiser, so the list is always polled. */
const POLL_INTERVAL_MS = 5_000;
/** How long the phone's own record stands in for a list that it cannot refresh. */
const LOCAL_ROW_LIFETIME_MS = 12 * 3_600_000;

function toRow({ createdAt, id, isSent, type }: RaisedAlert): ActivityRow {
  const row = { at: createdAt, detail: '', id };
  return type === 'duress'
    ? {
        ...row,
        kind: 'note',
        noteState: isSent ? 'sent' : 'pending',
        title: 'Status note',
      }
    : { ...row, kind: 'panic', noteState: null, title: 'Panic alert' };
}

export function useActivity(): { rows: ActivityRow[]; state: ListState } {
  const now = useNow();
  const isFocused = useIsFocused();
  const raisedAlerts = useAppSelector(selectRaisedAlerts);
  const markedSafeIds = useAppSelector(selectMarkedSafeIds);
  const { data, state } = useCachedQuery(
    useGetActivityQuery(undefined, {
      pollingInterval: isFocused ? POLL_INTERVAL_MS : 0,
    }),
  );
  const entries = data?.results ?? [];
  const localRows = raisedAlerts
    .filter(
      ({ createdAt, id, isSent }) =>
        (!isSent || getElapsedMs(createdAt, now) < LOCAL_ROW_LIFETIME_MS) &&
        !entries.some((entry) => entry.id === id),
    )
    .map(toRow);
  const rows = [...localRows, ...entries]
    .map((row): ActivityRow =>
      row.kind === 'note' && markedSafeIds.includes(row.id)
        ? { ...row, noteState: 'done' }
        : row,
    )
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  return { rows, state };
}
