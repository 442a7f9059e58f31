import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';

import { Hero } from '@/components/molecules/Hero';
import { describeResponse } from '@/data/labels/alerts';
import type { OwnAlert } from '@/hooks/alerts/useOwnAlert';
import { useNow } from '@/hooks/app/useNow';
import type { QueuedItem } from '@/store/slices/outbox';
import { formatDistance } from '@/utils/geography';

type Status = ComponentProps<typeof Hero>;

function describeUnsentItem(
  item: QueuedItem,
  subject: string,
  now: number,
): Status {
  if (item.failureReason !== null) {
    return {
      icon: TriangleAlert,
      message: item.failureReason,
      title: 'Not sent',
      tone: 'danger',
    };
  }
  if (item.attemptCount === 0) {
    return { icon: Send, isPulsing: true, message: subject, title: 'Sending' };
  }
  const seconds = Math.ceil((item.nextAttemptAt - now) / 1000);
  const retry =
    item.isSending || seconds <= 0
      ? 'Retrying now'
      : `Retrying in ${seconds} s`;
  return {
    icon: CloudOff,
    message: `${retry}. ${subject}`,
    title: 'Not sent yet',
    tone: 'warning',
  };
}

/** Claims no more than the server has confirmed. */
function describeOwnAlert(ownAlert: OwnAlert, now: number): Status {
  const { alert, detail, isMarkedSafe, unsentMarkSafe, unsentRaise } = ownAlert;
  if (unsentRaise) {
    return describeUnsentItem(unsentRaise, 'Nobody has been told yet.', now);
  }
  if (alert?.status === 'resolved') {
    return {
      icon: Check,
      message: 'A supervisor has closed it. Press SOS if you still need help.',
      title: 'Alert resolved',
      tone: 'neutral',
    };
  }
  if (unsentMarkSafe) {
    const subject = "Responders don't know that you are safe yet.";
    return describeUnsentItem(unsentMarkSafe, subject, now);
  }
  if (isMarkedSafe) {
    return {
      icon: ShieldCheck,
      message: 'Responders can see that you no longer need help.',
      title: "You're marked safe",
      tone: 'success',
    };
  }
  if (alert && alert.acks.length > 0) {
    const distanceM = detail?.responders[0]?.distanceM ?? null;
    const prefix = alert.acks.length > 1 ? 'the nearest about' : 'about';
    return {
      icon: ShieldCheck,
      message:
        describeResponse(alert) +
        (distanceM === null
          ? ''
          : `, ${prefix} ${formatDistance(distanceM)} away`),
      title: 'Help is on the way',
      tone: 'success',
    };
  }
  if (alert?.status === 'escalated') {
    return {
      icon: Megaphone,
      isPulsing: true,
      message: 'A supervisor has seen your alert and warned the whole site.',
      title: 'Emergency declared',
      tone: 'danger',
    };
  }
  if (detail?.recipientCount === 0) {
    return {
      icon: TriangleAlert,
      message: 'There is nobody to receive your alert. Call for help by phone.',
      title: 'Nobody was reached',
      tone: 'danger',
    };
  }
  const waiting = { icon: Siren, isPulsing: true, tone: 'danger' } as const;
  if (!detail) {
    return {
      ...waiting,
      message: 'Checking who it has reached.',
      title: 'Alert sent',
    };
  }
  return detail.deliveredCount === 0
    ? {
        ...waiting,
        message: 'It has not reached a responder yet. Still trying.',
        title: 'Alert sent',
      }
    : {
        ...waiting,
        message: 'Your alert has arrived. Nobody has responded yet.',
        title: 'Waiting for a response',
      };
}

export function OwnAlertStatus({
  ownAlert,
}: {
  ownAlert: OwnAlert;
}): ReactElement {
  const now = useNow(500);
  return <Hero {...describeOwnAlert(ownAlert, now)} />;
}
