import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { IconCircle } from '@/components/atoms/IconCircle';
import { ListRow } from '@/components/molecules/ListRow';
import {
  ALERT_TYPE_LABELS,
  describeAlertAge,
  describeResponse,
  needsVerification,
} from '@/data/labels/alerts';
import type { Alert } from '@/data/services/alerts';
import { useOpenAlert } from '@/hooks/alerts/useOpenAlert';
import { useNow } from '@/hooks/app/useNow';
import { joinDetails } from '@/utils/text';

import { ALERT_TYPE_APPEARANCES, getStatusBadge } from './appearance';

function describeProgress(alert: Alert): string {
  if (needsVerification(alert)) {
    return 'Marked safe. Verify in person';
  }
  return alert.status === 'safe'
    ? 'The site emergency has not ended'
    : describeResponse(alert);
}

export function OpenAlertCard({ alert }: { alert: Alert }): ReactElement {
  const now = useNow();
  const openAlert = useOpenAlert();
  const appearance = ALERT_TYPE_APPEARANCES[alert.type];
  const badge = getStatusBadge(alert);
  const title = joinDetails(ALERT_TYPE_LABELS[alert.type], alert.raiserName);
  const subtitle = joinDetails(alert.siteName, describeAlertAge(alert, now));
  const progress = describeProgress(alert);
  const isUrgent = alert.isAwaitingResponse || alert.status === 'escalated';
  return (
    <Card
      label={[title, subtitle, badge.label, progress].join(', ')}
      onPress={() => openAlert(alert)}
      tone={isUrgent ? appearance.tone : undefined}
    >
      <ListRow
        isFlush
        leading={<IconCircle {...appearance} size={44} />}
        subtitle={subtitle}
        title={title}
      />
      <View style={styles.progress}>
        <Badge {...badge} />
        <AppText color="textSecondary" style={styles.text} variant="metadata">
          {progress}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
