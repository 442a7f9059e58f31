import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import { useGetVisitorsInfiniteQuery } from '@/data/services/visitors';
import { useSearchText } from '@/hooks/app/useSearchText';
import { useAppSelector } from '@/hooks/app/useStore';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import type { ScreenProps } from '@/navigation/types';
import { selectSites } from '@/store/selectors';

import { VisitorListLayout } from './VisitorListLayout';

export function VisitorHistoryScreen({
  route,
}: ScreenProps<'VisitorHistory'>): ReactElement {
  const { siteId } = route.params;
  const site = useAppSelector(selectSites).find(({ id }) => id === siteId);
  const searchText = useSearchText();
  const query = usePagedQuery(
    useGetVisitorsInfiniteQuery({
      search: searchText.search,
      siteId,
      view: 'history',
    }),
  );
  return (
    <VisitorListLayout
      belowSearch={site && <SectionLabel label={site.name} />}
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
