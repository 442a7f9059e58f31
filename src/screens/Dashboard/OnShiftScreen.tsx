import { useIsFocused } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Shield from 'lucide-react-native/icons/shield';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState, type ReactElement } from 'react';

import type { EmptyStateProps } from '@/components/molecules/EmptyState';
import { GroupedRow } from '@/components/molecules/GroupedRow';
import { SearchField } from '@/components/molecules/SearchField';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { OpenShiftRow } from '@/components/organisms/dashboard/OpenShiftRow';
import { OpenShiftSheet } from '@/components/organisms/dashboard/OpenShiftSheet';
import { SiteFilter } from '@/components/organisms/SiteFilter';
import { ListScreen } from '@/components/templates/ListScreen';
import { useGetOpenShiftsInfiniteQuery } from '@/data/services/dashboard';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';
import { useNow } from '@/hooks/app/useNow';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import type { ScreenProps } from '@/navigation/types';

/** No event announces a lost connection. */
const POLLING_INTERVAL_MS = 10_000;

const VIEW_OPTIONS = [
  { label: 'Everyone', value: 'all' },
  { label: 'Not connected', value: 'disconnected' },
] as const;

const EMPTY_STATES = {
  all: {
    hint: 'Officers and supervisors show here when they start a shift.',
    icon: Shield,
    title: 'Nobody is on shift',
  },
  disconnected: {
    hint: 'An alert can reach everyone who is on shift.',
    icon: Wifi,
    title: 'Everyone is connected',
    tone: 'success',
  },
  search: {
    hint: 'Check the spelling, or try another site.',
    icon: SearchX,
    title: 'Nobody by that name',
  },
} satisfies Record<string, EmptyStateProps>;

export function OnShiftScreen({ route }: ScreenProps<'OnShift'>): ReactElement {
  const now = useNow(POLLING_INTERVAL_MS);
  const isFocused = useIsFocused();
  const [siteId, setSiteId] = useState(route.params?.siteId);
  const [view, setView] = useState(route.params?.view ?? 'all');
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState({ id: '', isOpen: false });
  const search = useDebouncedValue(searchText.trim());
  const { items, state } = usePagedQuery(
    useGetOpenShiftsInfiniteQuery(
      { isDisconnected: view === 'disconnected', search, siteId },
      { pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0 },
    ),
  );
  const selectedShift = items.find(({ id }) => id === selection.id);

  return (
    <>
      <ListScreen
        {...state}
        empty={EMPTY_STATES[search ? 'search' : view]}
        isGrouped
        items={items}
        keyExtractor={(shift) => shift.id}
        listHeader={
          <>
            <SiteFilter onChange={setSiteId} siteId={siteId} />
            <SegmentedControl
              label="Show"
              onChange={setView}
              options={VIEW_OPTIONS}
              role="tab"
              value={view}
            />
            <SearchField
              label="Search by name"
              onChangeText={setSearchText}
              value={searchText}
            />
          </>
        }
        renderItem={({ index, item }) => (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            <OpenShiftRow
              now={now}
              onPress={() => setSelection({ id: item.id, isOpen: true })}
              shift={item}
            />
          </GroupedRow>
        )}
        title="On shift"
      />
      {selectedShift && (
        <OpenShiftSheet
          isOpen={selection.isOpen}
          onClose={() => setSelection({ ...selection, isOpen: false })}
          shift={selectedShift}
        />
      )}
    </>
  );
}
