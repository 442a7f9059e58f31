import CarFront from 'lucide-react-native/icons/car-front';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import type { EmptyStateProps } from '@/components/molecules/EmptyState';
import { GroupedRow } from '@/components/molecules/GroupedRow';
import type { Option } from '@/components/molecules/option';
import { SearchField } from '@/components/molecules/SearchField';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { VehicleRow } from '@/components/organisms/gate/VehicleRow';
import { SiteFilter } from '@/components/organisms/SiteFilter';
import { ListScreen } from '@/components/templates/ListScreen';
import { useNow } from '@/hooks/app/useNow';
import { useVehicleList, type VehicleView } from '@/hooks/gate/useVehicleList';
import { MAX_PLATE_TEXT_LENGTH } from '@/utils/plateReading/plateText';

import { LocalDataBanner } from './LocalDataBanner';

const TAB_OPTIONS: Option<VehicleView>[] = [
  { label: 'On site now', value: 'onSite' },
  { label: 'All vehicles', value: 'recent' },
];

const SECTION_LABELS: Record<VehicleView, string> = {
  onSite: 'Inside',
  recent: 'Last seen',
  search: 'Matching plates',
};

const EMPTY_STATES: Record<VehicleView, EmptyStateProps> = {
  onSite: {
    hint: 'A vehicle appears here from its entry until its exit.',
    icon: CarFront,
    title: 'No vehicles on site',
  },
  recent: {
    hint: 'Vehicles appear here once they are logged at a gate.',
    icon: CarFront,
    title: 'No vehicles yet',
  },
  search: {
    hint: 'Try fewer characters. Any part of the plate will do.',
    icon: SearchX,
    title: 'No plates match',
  },
};

export function VehicleSearchScreen(): ReactElement {
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const [siteId, setSiteId] = useState<string>();
  const [tab, setTab] = useState<VehicleView>('onSite');
  const search = searchText.trim();
  const view = search === '' ? tab : 'search';
  const { count, movements, state } = useVehicleList({ search, siteId, view });
  const hasRows = movements.length > 0;

  return (
    <ListScreen
      {...state}
      empty={EMPTY_STATES[view]}
      isGrouped
      items={movements}
      keyExtractor={({ plate }) => plate}
      listHeader={
        <>
          <SearchField
            autoCapitalize="characters"
            label="Search by plate"
            maxLength={MAX_PLATE_TEXT_LENGTH}
            onChangeText={setSearchText}
            placeholder="Search plates"
            value={searchText}
          />
          {view !== 'search' && (
            <SegmentedControl
              label="Vehicles"
              onChange={setTab}
              options={TAB_OPTIONS}
              role="tab"
              value={tab}
            />
          )}
          {view === 'onSite' && (
            <SiteFilter onChange={setSiteId} siteId={siteId} />
          )}
          {hasRows && <LocalDataBanner state={state} />}
          {hasRows && (
            <SectionLabel count={count} label={SECTION_LABELS[view]} />
          )}
        </>
      }
      renderItem={({ index, item }) => (
        <GroupedRow
          isFirst={index === 0}
          isLast={index === movements.length - 1}
        >
          <VehicleRow lastMovement={item} now={now} />
        </GroupedRow>
      )}
      title="Vehicles"
    />
  );
}
