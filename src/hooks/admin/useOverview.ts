import { adminApi, type AdminOverview } from '@/data/services/admin';
import { useCachedQuery, type CachedQuery } from '@/hooks/data/useCachedQuery';

export function useOverview(): CachedQuery<AdminOverview> {
  return useCachedQuery(adminApi.useGetAdminOverviewQuery());
}
