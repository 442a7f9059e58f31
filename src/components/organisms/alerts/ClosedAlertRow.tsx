import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { ListRow } from '@/components/molecules/ListRow';
import { ALERT_TYPE_LABELS, OUTCOME_LABELS } from '@/data/labels/alerts';
import type { Alert } from '@/data/services/alerts';
import { useOpenAlert } from '@/hooks/alerts/useOpenAlert';
import { joinDetails } from '@/utils/text';
import { formatRelativeTime } from '@/utils/time';

import { ALERT_TYPE_APPEARANCES, getStatusBadge } from './appearance';

export function ClosedAlertRow({
  alert,
  now,
}: {
  alert: Alert;
  now: number;
}): ReactElement {
  const openAlert = useOpenAlert();
  const badge = getStatusBadge(alert);
  const title = joinDetails(ALERT_TYPE_LABELS[alert.type], alert.raiserName);
  const subtitle = joinDetails(
    formatRelativeTime(alert.receivedAt, now),
    alert.outcome && OUTCOME_LABELS[alert.outcome],
  );
  return (
    <ListRow
      accessibilityLabel={[title, subtitle, badge.label].join(', ')}
      icon={ALERT_TYPE_APPEARANCES[alert.type].icon}
      onPress={() => openAlert(alert)}
      subtitle={subtitle}
      title={title}
      tone="neutral"
      badge={<Badge {...badge} />}
    />
  );
}
