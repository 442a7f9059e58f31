import type { ReactElement } from 'react';

import { Timeline, type TimelineEntry } from '@/components/molecules/Timeline';
import type { IncidentDetail, IncidentStatus } from '@/data/services/incidents';
import { joinDetails } from '@/utils/text';
import { formatExactTime } from '@/utils/time';

import { STATUS_APPEARANCES } from './appearance';

type Entry = IncidentDetail['timeline'][number];

const STEPS: Record<Entry['kind'], { status: IncidentStatus; title: string }> =
  {
    assigned: { status: 'assigned', title: 'Assigned' },
    closed: { status: 'closed', title: 'Closed' },
    escalated: { status: 'escalated', title: 'Escalated' },
    investigating: { status: 'investigating', title: 'Investigation started' },
    reassigned: { status: 'assigned', title: 'Reassigned' },
    reported: { status: 'open', title: 'Reported' },
  };

function buildEntry({
  actorName,
  assigneeName,
  at,
  id,
  kind,
}: Entry): TimelineEntry {
  const { status, title } = STEPS[kind];
  return {
    ...STATUS_APPEARANCES[status],
    detail: joinDetails(formatExactTime(at), `by ${actorName}`),
    id,
    title: assigneeName === null ? title : `${title} to ${assigneeName}`,
  };
}

export function IncidentTimeline({
  incident,
}: {
  incident: IncidentDetail;
}): ReactElement {
  return <Timeline entries={incident.timeline.map(buildEntry)} />;
}
