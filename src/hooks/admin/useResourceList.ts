import {
  adminApi,
  type AdminRecord,
  type RecordFilter,
  type ResourceName,
} from '@/data/services/admin';
import { useSearchText, type SearchText } from '@/hooks/app/useSearchText';
import { usePagedQuery, type PagedQuery } from '@/hooks/data/usePagedQuery';

export function useResourceList<Name extends ResourceName>(
  resource: Name,
  filter: RecordFilter = {},
): PagedQuery<AdminRecord<Name>> & { searchText: SearchText } {
  const searchText = useSearchText();
  const { search = '' } = searchText;
  const query = usePagedQuery(
    adminApi.useGetAdminRecordsInfiniteQuery({ ...filter, resource, search }),
  );
  return { ...query, searchText };
}
