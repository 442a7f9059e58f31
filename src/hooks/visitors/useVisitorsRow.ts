import { skipToken } from '@reduxjs/toolkit/query';
import Users from 'lucide-react-native/icons/users';

import { formatVisitTime } from '@/data/labels/visitors';
import {
  useGetVisitorCountsQuery,
  type VisitorCounts,
  type VisitorTab,
} from '@/data/services/visitors';
import { useUser } from '@/hooks/account/useUser';
import { useNow } from '@/hooks/app/useNow';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import type { TodayRow } from '@/hooks/home/types';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { hasShifts } from '@/hooks/shifts/hasShifts';
import { formatCount } from '@/utils/text';

type RowContent = Omit<TodayRow, 'icon' | 'onPress'> & { tab: VisitorTab };

/** Reports the earliest stage that has any visitors. */
function getRowContent(counts: VisitorCounts, now: number): RowContent | null {
  if (counts.firstPendingAt) {
    return {
      subtitle: `First expected ${formatVisitTime(counts.firstPendingAt, now)}`,
      tab: 'pending',
      title: `${formatCount(counts.pendingCount, 'visitor')} waiting`,
      tone: 'warning',
    };
  }
  if (counts.firstApprovedAt) {
    return {
      subtitle: `First expected ${formatVisitTime(counts.firstApprovedAt, now)}`,
      tab: 'approved',
      title: `${formatCount(counts.approvedCount, 'visitor')} approved`,
    };
  }
  return counts.onSiteCount > 0
    ? {
        subtitle: 'Check them out as they leave',
        tab: 'on_site',
        title: `${formatCount(counts.onSiteCount, 'visitor')} on site`,
      }
    : null;
}

export function useVisitorsRow(): TodayRow | null {
  const navigation = useAppNavigation();
  const now = useNow();
  const { currentSiteId, role } = useUser();
  const siteId = hasShifts(role) ? currentSiteId : null;
  const { data } = useCachedQuery(
    useGetVisitorCountsQuery(siteId ?? skipToken),
  );
  const content = siteId && data ? getRowContent(data, now) : null;
  if (!content) {
    return null;
  }
  const { tab, ...row } = content;
  return {
    ...row,
    icon: Users,
    onPress: () => navigation.navigate('Visitors', { tab }),
  };
}
