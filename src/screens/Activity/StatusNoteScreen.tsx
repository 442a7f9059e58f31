import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Screen } from '@/components/templates/Screen';
import { useUser } from '@/hooks/account/useUser';
import { useActivity } from '@/hooks/alerts/useActivity';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { ScreenProps } from '@/navigation/types';
import { formatClockTime, formatDate } from '@/utils/time';

import { NOTE_STATE_LABELS } from './noteLabels';

/** The raiser's view of a duress alert. "Mark as done" is Mark Safe. */
export function StatusNoteScreen({
  route,
}: ScreenProps<'StatusNote'>): ReactElement {
  const { noteId } = route.params;
  const { alerts } = useRuntime();
  const user = useUser();
  const { rows, state } = useActivity();
  const note = rows.find(({ id }) => id === noteId);

  function renderFallback(): ReactElement {
    return state.isLoading || state.errorMessage !== undefined ? (
      <QueryFallback state={state} />
    ) : (
      <EmptyState
        hint="My activity keeps today's entries only."
        icon={StickyNote}
        title="No longer listed"
        tone="neutral"
      />
    );
  }

  return (
    <Screen
      actions={
        note &&
        note.noteState !== 'done' && (
          <Button
            icon={Check}
            label="Mark as done"
            onPress={() => alerts.markSafe(noteId, 'duress')}
          />
        )
      }
      title="Status note"
    >
      {note?.noteState ? (
        <RowGroup>
          <ListRow
            icon={StickyNote}
            subtitle="Status"
            title={NOTE_STATE_LABELS[note.noteState]}
          />
          <ListRow
            icon={Clock}
            subtitle={formatDate(note.at)}
            title={formatClockTime(note.at)}
          />
          <ListRow icon={User} subtitle="Added by" title={user.name} />
        </RowGroup>
      ) : (
        renderFallback()
      )}
    </Screen>
  );
}
