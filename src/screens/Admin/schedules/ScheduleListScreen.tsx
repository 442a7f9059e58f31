import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { IconCircle } from '@/components/atoms/IconCircle';
import {
  ResourceListScreen,
  type ResourceRow,
} from '@/components/organisms/admin/ResourceListScreen';
import { SiteFilter } from '@/components/organisms/SiteFilter';
import { formatWeekdays } from '@/data/labels/admin';
import type { AdminRecord } from '@/data/services/admin';
import { joinDetails } from '@/utils/text';

function findProblem(schedule: AdminRecord<'schedules'>): string | undefined {
  if (schedule.checkpointIds.length === 0) {
    return 'Needs checkpoints';
  }
  return schedule.hasEligibleAssignee ? undefined : 'Needs an officer';
}

function describeSchedule(schedule: AdminRecord<'schedules'>): ResourceRow {
  const { assigneeName, name, siteName, startTime, weekdays } = schedule;
  const problem = findProblem(schedule);
  return {
    badge: problem ? { label: 'Stopped', tone: 'warning' } : undefined,
    leading: problem && <IconCircle icon={TriangleAlert} tone="warning" />,
    subtitle: [
      joinDetails(startTime, formatWeekdays(weekdays)),
      problem ?? joinDetails(assigneeName, siteName),
    ].join('\n'),
    title: name,
  };
}

export function ScheduleListScreen(): ReactElement {
  const [siteId, setSiteId] = useState<string>();
  return (
    <ResourceListScreen
      describeRecord={describeSchedule}
      filter={{ siteId }}
      resource="schedules"
    >
      <SiteFilter onChange={setSiteId} siteId={siteId} />
    </ResourceListScreen>
  );
}
