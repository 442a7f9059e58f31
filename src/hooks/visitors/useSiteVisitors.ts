import { skipToken } from '@reduxjs/toolkit/query';

import {
  useGetVisitorsInfiniteQuery,
  type Visitor,
  type VisitorTab,
} from '@/data/services/visitors';
import { usePagedQuery, type PagedQuery } from '@/hooks/data/usePagedQuery';

/** The first page of a list is what stays readable offline. */
const TAB_PAGE_SIZE = 100;

function useTabQuery(siteId: string, view: VisitorTab): PagedQuery<Visitor> {
  return usePagedQuery(
    useGetVisitorsInfiniteQuery({ limit: TAB_PAGE_SIZE, siteId, view }),
  );
}

function matchesSearch(visitor: Visitor, search: string): boolean {
  const text = [visitor.name, visitor.host, visitor.purpose]
    .join(' ')
    .toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

/** The visitors of `tab`, or the matches for `search` in any status. */
export function useSiteVisitors(
  siteId: string,
  tab: VisitorTab,
  search: string | undefined,
): PagedQuery<Visitor> {
  // Every tab is loaded, so that one that was never opened is also cached.
  const tabs = {
    approved: useTabQuery(siteId, 'approved'),
    on_site: useTabQuery(siteId, 'on_site'),
    pending: useTabQuery(siteId, 'pending'),
  };
  const { state } = tabs[tab];
  const serverMatches = usePagedQuery(
    useGetVisitorsInfiniteQuery(
      search && !state.isOffline ? { search, siteId, view: 'all' } : skipToken,
    ),
  );
  if (!search) {
    return tabs[tab];
  }
  if (!state.isOffline) {
    return serverMatches;
  }
  // Tabs fetched at different times can both hold a visitor. The later status wins.
  const visitorsById = new Map(
    [tabs.pending, tabs.approved, tabs.on_site]
      .flatMap(({ items }) => items)
      .map((visitor) => [visitor.id, visitor]),
  );
  return {
    items: [...visitorsById.values()].filter((visitor) =>
      matchesSearch(visitor, search),
    ),
    state: { ...state, onLoadMore: undefined },
  };
}
