import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { IncidentFilter, IncidentScope } from '@/data/services/incidents';
import { useUser } from '@/hooks/account/useUser';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';
import type { ScreenParams, TabParams } from '@/navigation/types';

export interface IncidentFilterControl {
  canListAll: boolean;
  changeFilter: (changes: NonNullable<ScreenParams['Incidents']>) => void;
  clearFilter: () => void;
  filter: IncidentFilter & { scope: IncidentScope };
  /** Whether a search or a filter other than the scope is set. */
  isFiltered: boolean;
  searchText: string;
  setSearchText: (text: string) => void;
}

/** The filters are the route's parameters, so other screens can open a filtered list. */
export function useIncidentFilter(
  params: ScreenParams['Incidents'],
): IncidentFilterControl {
  const navigation = useNavigation<NavigationProp<TabParams, 'Incidents'>>();
  const canListAll = useUser().role === 'supervisor';
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const {
    scope = canListAll ? 'all' : 'mine',
    severity,
    siteId,
    status,
  } = params ?? {};
  const filter = useMemo(
    () => ({ scope, search, severity, siteId, status }),
    [scope, search, severity, siteId, status],
  );
  return {
    canListAll,
    changeFilter: (changes) => navigation.setParams(changes),
    clearFilter() {
      setSearchText('');
      navigation.replaceParams({ scope });
    },
    filter,
    isFiltered: [search, severity, siteId, status].some(Boolean),
    searchText,
    setSearchText,
  };
}
