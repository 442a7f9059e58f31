import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';

import { useGetVisitorsInfiniteQuery } from '@/data/services/visitors';
import { useSearchText } from '@/hooks/app/useSearchText';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import type { ScreenProps } from '@/navigation/types';

import { VisitorListLayout } from './VisitorListLayout';

export function VisitorHistoryScreen({
  route,
}: ScreenProps<'VisitorHistory'>): ReactElement {
  const searchText = useSearchText();
  const query = usePagedQuery(
    useGetVisitorsInfiniteQuery({
      search: searchText.search,
      siteId: route.params.siteId,
      view: 'history',
    }),
  );
  return (
    <VisitorListLayout
      empty={{
        hint: "Visitors who left, were rejected or didn't come appear here.",
        icon: History,
        title: 'No past visitors',
      }}
      query={query}
      searchText={searchText}
      title="Visitor history"
    />
  );
}
