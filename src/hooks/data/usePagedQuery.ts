import { useMemo } from 'react';

import type { ListState } from '@/components/templates/ListScreen';
import type { Page } from '@/data/types';

import { useCachedQuery, type QueryResult } from './useCachedQuery';

interface InfiniteQueryResult<Item> extends QueryResult<{
  pages: Page<Item>[];
}> {
  fetchNextPage(): unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
}

export interface PagedQuery<Item> {
  items: Item[];
  state: ListState;
}

/** `useCachedQuery` for a cursor-paged list. Its first page is kept offline. */
export function usePagedQuery<Item>(
  query: InfiniteQueryResult<Item>,
): PagedQuery<Item> {
  const { data, state } = useCachedQuery(query);
  const items = useMemo(
    () => data?.pages.flatMap((page) => page.results) ?? [],
    [data],
  );
  return {
    items,
    state: {
      ...state,
      isLoadingMore: query.isFetchingNextPage,
      onLoadMore: () => {
        if (query.hasNextPage && !query.isFetching) {
          query.fetchNextPage();
        }
      },
    },
  };
}
