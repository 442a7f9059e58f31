import FileSearch from 'lucide-react-native/icons/file-search';

import { getIncidentTitle } from '@/data/labels/incidents';
import { useGetIncidentsInfiniteQuery } from '@/data/services/incidents';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import type { TodayRow } from '@/hooks/home/types';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { formatCount } from '@/utils/text';

import { useOpenIncidentList } from './useOpenIncidentList';

const OPEN_INVESTIGATIONS = { scope: 'assigned', status: 'active' } as const;

export function useInvestigationsRow(): TodayRow | null {
  const navigation = useAppNavigation();
  const openIncidentList = useOpenIncidentList();
  const { data } = useCachedQuery(
    useGetIncidentsInfiniteQuery(OPEN_INVESTIGATIONS),
  );
  const { nextCursor, results = [] } = data?.pages[0] ?? {};
  const [newest] = results;
  if (!newest) {
    return null;
  }
  const count = formatCount(results.length, 'open investigation');
  const summary = `${getIncidentTitle(newest.category)} at ${newest.siteName}`;
  const isOnlyOne = results.length === 1;
  return {
    icon: FileSearch,
    onPress: () =>
      isOnlyOne
        ? navigation.navigate('IncidentDetail', { incidentId: newest.id })
        : openIncidentList(OPEN_INVESTIGATIONS),
    subtitle: isOnlyOne ? summary : `Latest: ${summary}`,
    title: nextCursor ? `More than ${count}` : count,
  };
}
