import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';

import type { EmptyStateProps } from '@/components/molecules/EmptyState';
import { SearchField } from '@/components/molecules/SearchField';
import { VisitorCard } from '@/components/organisms/visitors/VisitorCard';
import { ListScreen } from '@/components/templates/ListScreen';
import type { ScreenFrameProps } from '@/components/templates/ScreenFrame';
import type { Visitor } from '@/data/services/visitors';
import { useNow } from '@/hooks/app/useNow';
import type { SearchText } from '@/hooks/app/useSearchText';
import type { PagedQuery } from '@/hooks/data/usePagedQuery';
import type { VisitorActions } from '@/hooks/visitors/useVisitorActions';

interface VisitorListLayoutProps extends Omit<ScreenFrameProps, 'children'> {
  aboveSearch?: ReactNode;
  belowSearch?: ReactNode;
  cardActions?: VisitorActions;
  empty: EmptyStateProps;
  query: PagedQuery<Visitor>;
  searchText: SearchText;
}

const NO_MATCHES: EmptyStateProps = {
  hint: "Try the visitor's name, their host or the purpose of the visit.",
  icon: SearchX,
  title: 'No visitors match',
};

export function VisitorListLayout({
  aboveSearch,
  belowSearch,
  cardActions,
  empty,
  query,
  searchText,
  ...frameProps
}: VisitorListLayoutProps): ReactElement {
  const now = useNow();
  return (
    <ListScreen
      {...frameProps}
      {...query.state}
      empty={searchText.search ? NO_MATCHES : empty}
      items={query.items}
      keyExtractor={({ id }) => id}
      listHeader={
        <>
          {aboveSearch}
          <SearchField
            label="Search visitors"
            onChangeText={searchText.setText}
            value={searchText.text}
          />
          {belowSearch}
        </>
      }
      renderItem={({ item }) => (
        <VisitorCard actions={cardActions} now={now} visitor={item} />
      )}
    />
  );
}
