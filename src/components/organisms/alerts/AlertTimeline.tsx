import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Timeline, type TimelineEntry } from '@/components/molecules/Timeline';
import {
  INSTRUCTIONS,
  isLateAlert,
  OUTCOME_LABELS,
} from '@/data/labels/alerts';
import type { AlertDetail } from '@/data/services/alerts';
import { formatCount, joinDetails } from '@/utils/text';
import { formatDuration, formatExactTime, getElapsedMs } from '@/utils/time';

import { ALERT_TYPE_APPEARANCES } from './appearance';

interface AlertTimelineProps {
  alert: AlertDetail;
  /** Words the entries for the person who raised the alert. */
  isOwn?: boolean;
}

type Step = Omit<TimelineEntry, 'detail' | 'id'> & {
  note?: false | null | string;
};

function describeStep(
  { actorName, at, kind }: AlertDetail['timeline'][number],
  { alert, isOwn }: AlertTimelineProps,
): Step {
  switch (kind) {
    case 'raised': {
      const lateNote =
        isLateAlert(alert) && `raised at ${formatExactTime(alert.createdAt)}`;
      return isOwn
        ? {
            icon: Check,
            note: joinDetails(
              lateNote,
              alert.lat === null
                ? 'without your location'
                : 'with your location',
            ),
            title: 'Alert sent',
            tone: 'success',
          }
        : {
            ...ALERT_TYPE_APPEARANCES[alert.type],
            note: lateNote,
            title: `Raised by ${alert.raiserName}`,
          };
    }
    case 'expanded':
      return { icon: Users, title: 'Sent to more responders', tone: 'warning' };
    case 'acknowledged':
      return {
        icon: Footprints,
        note: `after ${formatDuration(getElapsedMs(alert.receivedAt, at))}`,
        title: `${actorName} acknowledged`,
        tone: 'success',
      };
    case 'escalation_requested':
      return {
        icon: Megaphone,
        title: `${actorName} asked to escalate`,
        tone: 'warning',
      };
    case 'escalated':
      return {
        icon: Megaphone,
        note: alert.instruction && INSTRUCTIONS[alert.instruction].title,
        title: `${actorName} declared an emergency`,
        tone: 'danger',
      };
    case 'marked_safe':
      return {
        icon: ShieldCheck,
        title: isOwn
          ? 'You marked yourself safe'
          : `${alert.raiserName} marked safe`,
        tone: 'success',
      };
    case 'resolved':
      return {
        icon: Check,
        note: joinDetails(
          alert.outcome && OUTCOME_LABELS[alert.outcome],
          alert.resolutionNote,
        ),
        title: `Resolved by ${actorName}`,
        tone: 'neutral',
      };
  }
}

export function AlertTimeline(props: AlertTimelineProps): ReactElement {
  const { deliveredCount, firstDeliveredAt, recipientCount, timeline } =
    props.alert;
  const steps = timeline.map((entry) => ({
    ...entry,
    ...describeStep(entry, props),
  }));
  const entries: TimelineEntry[] = steps.map(
    ({ at, icon, id, note, title, tone }) => ({
      detail: joinDetails(formatExactTime(at), note),
      icon,
      id,
      title,
      tone,
    }),
  );
  if (firstDeliveredAt !== null) {
    const earlierSteps = steps.filter(
      ({ at }) => Date.parse(at) < Date.parse(firstDeliveredAt),
    );
    entries.splice(Math.max(earlierSteps.length, 1), 0, {
      detail: formatExactTime(firstDeliveredAt),
      icon: CheckCheck,
      id: 'delivered',
      title: `Reached ${deliveredCount} of ${formatCount(recipientCount, 'responder')}`,
      tone: props.isOwn ? 'success' : 'accent',
    });
  }
  return <Timeline entries={entries} />;
}
