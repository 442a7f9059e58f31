import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/atoms/Avatar';
import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import { ListRow } from '@/components/molecules/ListRow';
import {
  ALERT_TYPE_LABELS,
  describeAlertAge,
  needsVerification,
  OUTCOME_LABELS,
} from '@/data/labels/alerts';
import type { Alert, AlertDetail } from '@/data/services/alerts';
import { useNow } from '@/hooks/app/useNow';
import { joinDetails } from '@/utils/text';

import { ALERT_TYPE_APPEARANCES } from './appearance';
import { DuressWarning } from './DuressWarning';

interface AlertSummaryCardProps {
  alert: Alert;
  detail: AlertDetail | undefined;
}

export function AlertSummaryCard({
  alert,
  detail,
}: AlertSummaryCardProps): ReactElement {
  const now = useNow();
  const { tone } = ALERT_TYPE_APPEARANCES[alert.type];
  const escalationRequest = detail?.allowedActions.includes('escalate')
    ? detail.timeline.find(({ kind }) => kind === 'escalation_requested')
    : undefined;
  return (
    <Card tone={alert.isActive ? tone : undefined}>
      <ListRow
        isFlush
        leading={<Avatar name={alert.raiserName} size={48} tone={tone} />}
        subtitle={joinDetails(alert.siteName, describeAlertAge(alert, now))}
        title={alert.raiserName}
        titleVariant="header"
        badge={
          <Badge
            isFilled
            label={ALERT_TYPE_LABELS[alert.type].toUpperCase()}
            tone={tone}
          />
        }
      />
      {alert.type === 'duress' && alert.isActive && <DuressWarning />}
      {needsVerification(alert) && (
        <Banner icon={Eye} message="Marked safe. Verify in person." />
      )}
      {alert.type === 'panic' && alert.status === 'safe' && (
        <Banner
          icon={ShieldCheck}
          message="They no longer need help."
          tone="success"
        />
      )}
      {alert.outcome && (
        <Banner
          icon={Check}
          message={`Outcome: ${OUTCOME_LABELS[alert.outcome]}`}
          tone="neutral"
        />
      )}
      {escalationRequest && (
        <Banner
          icon={Megaphone}
          message={`${escalationRequest.actorName} asks you to escalate.`}
        />
      )}
    </Card>
  );
}
