import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { IconCircle } from '@/components/atoms/IconCircle';
import { ListRow } from '@/components/molecules/ListRow';
import { getIncidentTitle, SEVERITY_LABELS } from '@/data/labels/incidents';
import type { ListedIncident } from '@/hooks/incidents/useIncidentList';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { joinDetails } from '@/utils/text';
import { formatRelativeTime } from '@/utils/time';

import { CATEGORY_ICONS, getStatusBadge, SEVERITY_TONES } from './appearance';

interface IncidentCardProps {
  incident: ListedIncident;
  now: number;
}

export function IncidentCard({
  incident,
  now,
}: IncidentCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { category, excerpt, mediaCount, severity, status } = incident;
  const badge = getStatusBadge(status, incident.outboxItem);
  const title = joinDetails(
    getIncidentTitle(category),
    SEVERITY_LABELS[severity],
  );
  const subtitle = joinDetails(
    incident.siteName,
    formatRelativeTime(incident.createdAt, now),
  );
  const isClosed = status === 'closed';
  const isUrgent =
    status === 'escalated' || (severity === 'critical' && !isClosed);
  return (
    <Card
      label={[title, subtitle, badge.label, excerpt].join(', ')}
      onPress={() =>
        navigation.navigate('IncidentDetail', { incidentId: incident.id })
      }
      tone={isUrgent ? 'danger' : undefined}
    >
      <ListRow
        isFlush
        leading={
          <IconCircle
            icon={CATEGORY_ICONS[category]}
            size={44}
            tone={isClosed ? 'neutral' : SEVERITY_TONES[severity]}
          />
        }
        subtitle={subtitle}
        title={title}
      />
      <AppText color={isClosed ? 'textSecondary' : 'text'} numberOfLines={2}>
        {excerpt}
      </AppText>
      <View style={styles.footer}>
        <Badge {...badge} />
        <AppText
          color="textSecondary"
          numberOfLines={1}
          style={styles.assignee}
          variant="metadata"
        >
          {incident.assigneeName}
        </AppText>
        {mediaCount > 0 && (
          <View style={styles.mediaCount}>
            <Icon color="textSecondary" icon={Paperclip} size={14} />
            <AppText color="textSecondary" isTabular variant="metadata">
              {mediaCount}
            </AppText>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  assignee: { flex: 1 },
  footer: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  mediaCount: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});
