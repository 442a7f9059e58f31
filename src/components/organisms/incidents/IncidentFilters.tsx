import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { CHIP_ROW_MARGIN } from '@/components/atoms/Chip';
import { SearchField } from '@/components/molecules/SearchField';
import { useAppSelector } from '@/hooks/app/useStore';
import type { IncidentFilterControl } from '@/hooks/incidents/useIncidentFilter';
import { selectSites } from '@/store/selectors';

import { FilterChip } from './FilterChip';
import {
  buildSiteOptions,
  SEVERITY_OPTIONS,
  STATUS_FILTER_OPTIONS,
} from './options';

export function IncidentFilters({
  changeFilter,
  filter,
  searchText,
  setSearchText,
}: IncidentFilterControl): ReactElement {
  const sites = useAppSelector(selectSites);
  return (
    <>
      <SearchField
        label="Search incidents"
        onChangeText={setSearchText}
        placeholder="Search"
        value={searchText}
      />
      <View style={styles.chips}>
        <FilterChip
          anyLabel="Any status"
          label="Status"
          onChange={(status) => changeFilter({ status })}
          options={STATUS_FILTER_OPTIONS}
          value={filter.status}
        />
        <FilterChip
          anyLabel="Any severity"
          label="Severity"
          onChange={(severity) => changeFilter({ severity })}
          options={SEVERITY_OPTIONS}
          value={filter.severity}
        />
        <FilterChip
          anyLabel="All sites"
          label="Site"
          onChange={(siteId) => changeFilter({ siteId })}
          options={buildSiteOptions(sites)}
          value={filter.siteId}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: CHIP_ROW_MARGIN,
  },
});
