import FileSearch from 'lucide-react-native/icons/file-search';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import type { EmptyStateProps } from '@/components/molecules/EmptyState';
import { DraftBanners } from '@/components/organisms/incidents/DraftBanners';
import { IncidentCard } from '@/components/organisms/incidents/IncidentCard';
import { IncidentFilters } from '@/components/organisms/incidents/IncidentFilters';
import { ScopeTabs } from '@/components/organisms/incidents/ScopeTabs';
import { ListScreen } from '@/components/templates/ListScreen';
import type { IncidentScope } from '@/data/services/incidents';
import { useNow } from '@/hooks/app/useNow';
import { useIncidentFilter } from '@/hooks/incidents/useIncidentFilter';
import { useIncidentList } from '@/hooks/incidents/useIncidentList';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { ScreenProps } from '@/navigation/types';

const EMPTY_STATES: Record<IncidentScope, EmptyStateProps> = {
  all: {
    hint: 'Reports from every site appear here.',
    icon: FileText,
    title: 'No incidents',
  },
  assigned: {
    hint: 'Incidents that a supervisor assigns to you appear here.',
    icon: FileSearch,
    title: 'Nothing to investigate',
  },
  mine: {
    hint: 'Report a theft, an injury or damage, and follow it here.',
    icon: FileText,
    title: 'No reports yet',
  },
};

export function IncidentsScreen({
  route,
}: ScreenProps<'Incidents'>): ReactElement {
  const navigation = useAppNavigation();
  const filterControl = useIncidentFilter(route.params);
  const { clearFilter, filter, isFiltered, searchText } = filterControl;
  const { items, state } = useIncidentList(filter);
  // An empty list has nothing to filter, and its hint needs the room.
  const hasFilters =
    items.length > 0 || state.isLoading || isFiltered || searchText !== '';
  const now = useNow();
  const noMatchState: EmptyStateProps = {
    action: { label: 'Clear filters', onPress: clearFilter },
    hint: 'Try other words or fewer filters.',
    icon: SearchX,
    title: 'No incidents match',
    tone: 'neutral',
  };

  return (
    <ListScreen
      {...state}
      actions={
        <Button
          icon={Plus}
          accessibilityLabel="Report an incident"
          label="Report"
          onPress={() => navigation.navigate('NewIncident')}
        />
      }
      empty={isFiltered ? noMatchState : EMPTY_STATES[filter.scope]}
      items={items}
      keyExtractor={({ id }) => id}
      listHeader={
        <>
          <DraftBanners />
          <ScopeTabs {...filterControl} />
          {hasFilters && <IncidentFilters {...filterControl} />}
        </>
      }
      renderItem={({ item }) => <IncidentCard incident={item} now={now} />}
      title="Incidents"
    />
  );
}
