import { useState } from 'react';

import type { RemoteSearch } from '@/components/organisms/OptionSheet';
import { toRequestError } from '@/data/errors';
import { useGetIncidentAssigneesQuery } from '@/data/services/incidents';
import type { Schemas } from '@/data/types';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';

interface AssigneeSearch extends RemoteSearch {
  assignees: Schemas['IncidentAssignee'][];
}

export function useAssigneeSearch(incidentId: string): AssigneeSearch {
  const [query, setQuery] = useState('');
  const search = useDebouncedValue(query);
  const { data, error, isFetching, refetch } = useGetIncidentAssigneesQuery({
    incidentId,
    search,
  });
  return {
    assignees: data?.results ?? [],
    errorMessage:
      error && !isFetching ? toRequestError(error).message : undefined,
    isLoading: isFetching || search !== query,
    onRetry: () => void refetch(),
    onSearch: setQuery,
  };
}
