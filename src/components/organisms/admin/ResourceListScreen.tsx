import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import type { EmptyStateProps } from '@/components/molecules/EmptyState';
import { GroupedRow } from '@/components/molecules/GroupedRow';
import { ListRow } from '@/components/molecules/ListRow';
import { SearchField } from '@/components/molecules/SearchField';
import { ListScreen } from '@/components/templates/ListScreen';
import type {
  AdminRecord,
  RecordFilter,
  ResourceName,
} from '@/data/services/admin';
import { RESOURCES } from '@/hooks/admin/resources';
import { useResourceList } from '@/hooks/admin/useResourceList';
import { useAppSelector } from '@/hooks/app/useStore';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { selectSites } from '@/store/selectors';

export interface ResourceRow {
  badge?: ComponentProps<typeof Badge>;
  /** Defaults to the resource's icon. */
  leading?: ReactNode;
  subtitle: string;
  title: string;
}

interface ResourceListScreenProps<Name extends ResourceName> {
  /** The controls of `filter`, below the search field. */
  children?: ReactNode;
  describeRecord: (record: AdminRecord<Name>) => ResourceRow;
  filter?: RecordFilter;
  resource: Name;
}

export function ResourceListScreen<Name extends ResourceName>({
  children,
  describeRecord,
  filter = {},
  resource,
}: ResourceListScreenProps<Name>): ReactElement {
  const { formRoute, hint, icon, needsSite, noun, title } = RESOURCES[resource];
  const navigation = useAppNavigation();
  const hasSites = useAppSelector(selectSites).length > 0;
  const { items, searchText, state } = useResourceList(resource, filter);
  const isFiltered =
    searchText.search !== undefined || Object.values(filter).some(Boolean);
  const isEmpty = items.length === 0 && !isFiltered && !state.isLoading;
  const isSiteMissing = Boolean(needsSite) && !hasSites;
  const addedResource = isSiteMissing ? RESOURCES.sites : { formRoute, noun };

  function getEmptyState(): EmptyStateProps {
    if (isFiltered) {
      return {
        hint: 'Try another search or filter.',
        icon: SearchX,
        title: `No ${noun}s found`,
        tone: 'neutral',
      };
    }
    return isSiteMissing
      ? {
          hint: `Every ${noun} belongs to a site.`,
          icon: RESOURCES.sites.icon,
          title: 'Add a site first',
        }
      : { hint, icon, title: `No ${noun}s yet` };
  }

  return (
    <ListScreen
      actions={
        !state.isForbidden && (
          <Button
            label={`Add ${addedResource.noun}`}
            onPress={() =>
              navigation.navigate(addedResource.formRoute, {
                siteId: filter.siteId,
              })
            }
          />
        )
      }
      empty={getEmptyState()}
      isGrouped
      items={items}
      keyExtractor={(record) => record.id}
      listHeader={
        !isEmpty && (
          <>
            <SearchField
              label={`Search ${noun}s`}
              onChangeText={searchText.setText}
              placeholder="Search"
              value={searchText.text}
            />
            {children}
          </>
        )
      }
      renderItem={({ index, item }) => {
        const { badge, ...row } = describeRecord(item);
        return (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            <ListRow
              accessibilityLabel={[row.title, row.subtitle, badge?.label]
                .filter(Boolean)
                .join(', ')}
              icon={icon}
              onPress={() => navigation.navigate(formRoute, { id: item.id })}
              badge={badge && <Badge {...badge} />}
              {...row}
            />
          </GroupedRow>
        );
      }}
      title={title}
      {...state}
    />
  );
}
