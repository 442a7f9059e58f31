import { useState } from 'react';

import type { RemoteSearch } from '@/components/organisms/OptionSheet';
import { toRequestError } from '@/data/errors';
import {
  useGetOrganisationsQuery,
  type Organisation,
} from '@/data/services/accounts';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';

interface OrganisationSearch extends RemoteSearch {
  organisations: Organisation[];
}

export function useOrganisationSearch(): OrganisationSearch {
  const [query, setQuery] = useState('');
  const search = useDebouncedValue(query);
  const { data, error, isFetching, isUninitialized, refetch } =
    useGetOrganisationsQuery({ search });
  return {
    errorMessage:
      error && !isFetching ? toRequestError(error).message : undefined,
    isLoading: isFetching || isUninitialized || search !== query,
    onRetry: () => void refetch(),
    onSearch: setQuery,
    organisations: data?.results ?? [],
  };
}
