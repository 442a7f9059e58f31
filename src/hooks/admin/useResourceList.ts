import { useState } from 'react';

import type { ListState } from '@/components/templates/ListScreen';
import {
  adminApi,
  type AdminRecord,
  type RecordFilter,
  type ResourceName,
} from '@/data/services/admin';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';

interface ResourceList<Name extends ResourceName> {
  items: AdminRecord<Name>[];
  /** The debounced text that `items` match. */
  search: string;
  searchText: string;
  setSearchText: (text: string) => void;
  state: ListState;
}

export function useResourceList<Name extends ResourceName>(
  resource: Name,
  filter: RecordFilter = {},
): ResourceList<Name> {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const { items, state } = usePagedQuery(
    adminApi.useGetAdminRecordsInfiniteQuery({ ...filter, resource, search }),
  );
  return { items, search, searchText, setSearchText, state };
}
