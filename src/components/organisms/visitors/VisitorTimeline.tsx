import type { ReactElement } from 'react';

import { Timeline } from '@/components/molecules/Timeline';
import type { VisitorDetail, VisitorStatus } from '@/data/services/visitors';
import { formatExactTime } from '@/utils/time';

import { STATUS_BADGES } from './appearance';

const ENTRY_TITLES: Record<VisitorStatus, string> = {
  approved: 'Approved',
  checked_in: 'Checked in',
  checked_out: 'Checked out',
  pending: 'Requested',
  rejected: 'Rejected',
};

const WALK_IN_TITLES: Partial<Record<VisitorStatus, string>> = {
  checked_in: 'Walk-in checked in',
  checked_out: ENTRY_TITLES.checked_out,
};

export function VisitorTimeline({
  visitor,
}: {
  visitor: VisitorDetail;
}): ReactElement {
  const titles = visitor.isWalkIn ? WALK_IN_TITLES : ENTRY_TITLES;
  return (
    <Timeline
      entries={visitor.timeline
        .filter(({ status }) => status in titles)
        .map(({ actorName, at, status }) => ({
          detail: formatExactTime(at),
          icon: STATUS_BADGES[status].icon,
          id: status,
          title: `${titles[status]} by ${actorName}`,
          tone: STATUS_BADGES[status].tone,
        }))}
    />
  );
}
