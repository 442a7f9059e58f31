import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { useGetOwnVisitorsInfiniteQuery } from '@/data/services/visitors';
import { useSearchText } from '@/hooks/app/useSearchText';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { VisitorListLayout } from './VisitorListLayout';

export function OwnVisitorsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const searchText = useSearchText();
  const query = usePagedQuery(
    useGetOwnVisitorsInfiniteQuery({ search: searchText.search }),
  );
  return (
    <VisitorListLayout
      actions={
        <Button
          icon={Plus}
          label="Request a visit"
          onPress={() => navigation.navigate('NewVisitor')}
        />
      }
      empty={{
        hint: "Expecting someone? Request a visit. You'll be told when it's approved and when they arrive.",
        icon: Users,
        title: 'No visits requested',
      }}
      query={query}
      searchText={searchText}
      title="My requests"
    />
  );
}
