import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import Route from 'lucide-react-native/icons/route';
import Siren from 'lucide-react-native/icons/siren';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { GroupedRow } from '@/components/molecules/GroupedRow';
import { ListRow } from '@/components/molecules/ListRow';
import { ListScreen } from '@/components/templates/ListScreen';
import { useActivity, type ActivityRow } from '@/hooks/alerts/useActivity';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { joinDetails } from '@/utils/text';
import { formatClockTime } from '@/utils/time';

import { NOTE_STATE_LABELS } from './noteLabels';

const KIND_ICONS: Record<ActivityRow['kind'], LucideIcon> = {
  gate: CarFront,
  incident: FileText,
  muster: ClipboardCheck,
  note: StickyNote,
  panic: Siren,
  patrol: Route,
  shift_end: Clock,
  shift_start: Clock,
  visitor: Users,
};

export function ActivityScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { rows, state } = useActivity();

  function getPressHandler({
    id,
    kind,
    title,
  }: ActivityRow): (() => void) | undefined {
    switch (kind) {
      case 'note':
        return () => navigation.navigate('StatusNote', { noteId: id });
      case 'panic':
        return () => navigation.navigate('OwnAlert', { alertId: id });
      case 'gate':
        // A gate entry's title is its plate.
        return () => navigation.navigate('VehicleHistory', { plate: title });
      case 'incident':
        return () => navigation.navigate('IncidentDetail', { incidentId: id });
      case 'patrol':
        return () => navigation.navigate('PatrolRun', { runId: id });
      case 'visitor':
        return () => navigation.navigate('VisitorDetail', { visitorId: id });
      default:
        return undefined;
    }
  }

  return (
    <ListScreen
      {...state}
      empty={{
        hint: 'What you log and check in to today appears here.',
        icon: History,
        title: 'Nothing yet today',
      }}
      isGrouped
      items={rows}
      keyExtractor={({ at, id, kind }) => `${kind}/${id}/${at}`}
      renderItem={({ index, item }) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <ListRow
            icon={KIND_ICONS[item.kind]}
            onPress={getPressHandler(item)}
            subtitle={joinDetails(
              formatClockTime(item.at),
              item.noteState ? NOTE_STATE_LABELS[item.noteState] : item.detail,
            )}
            title={item.title}
          />
        </GroupedRow>
      )}
      title="My activity"
    />
  );
}
