import Siren from 'lucide-react-native/icons/siren';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { MAX_LABEL_FONT_SCALE } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Avatar } from '@/components/atoms/Avatar';
import { Card } from '@/components/atoms/Card';
import { IconCircle } from '@/components/atoms/IconCircle';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { getIncidentTitle, SEVERITY_LABELS } from '@/data/labels/incidents';
import type { IncidentDetail } from '@/data/services/incidents';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { formatClockTime, formatDate } from '@/utils/time';

import { CATEGORY_ICONS, SEVERITY_TONES } from './appearance';
import { HiddenFromBanner } from './HiddenFromBanner';

interface IncidentSummaryProps {
  incident: IncidentDetail;
  /** Undefined when the user may not assign. */
  onAssign: (() => void) | undefined;
}

export function IncidentSummary({
  incident,
  onAssign,
}: IncidentSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const { alertId, assigneeName, category, createdAt, severity } = incident;
  const tone = SEVERITY_TONES[severity];
  return (
    <>
      <Card>
        <ListRow
          isFlush
          leading={
            <IconCircle icon={CATEGORY_ICONS[category]} size={48} tone={tone} />
          }
          subtitle={
            <>
              <AppText
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                tone={tone}
                variant="metadata"
              >
                {SEVERITY_LABELS[severity]} severity
              </AppText>
              {incident.siteName && ` · ${incident.siteName}`}
            </>
          }
          title={getIncidentTitle(category)}
          titleVariant="header"
        />
        <AppText selectable>{incident.description}</AppText>
        {incident.hiddenFromName !== null && (
          <HiddenFromBanner name={incident.hiddenFromName} />
        )}
      </Card>
      <RowGroup>
        <ListRow
          leading={<Avatar name={incident.reporterName} tone="neutral" />}
          subtitle={`Reported ${formatDate(createdAt)}, ${formatClockTime(createdAt)}`}
          title={incident.reporterName}
        />
        {assigneeName === null ? (
          <ListRow
            icon={UserRound}
            onPress={onAssign}
            title="Not assigned"
            tone="neutral"
          />
        ) : (
          <ListRow
            accessibilityLabel={`Reassign from ${assigneeName}`}
            leading={<Avatar name={assigneeName} />}
            onPress={onAssign}
            subtitle={
              onAssign ? 'Investigator · Tap to reassign' : 'Investigator'
            }
            title={assigneeName}
          />
        )}
        {alertId !== null && (
          <ListRow
            icon={Siren}
            onPress={() => navigation.navigate('AlertDetail', { alertId })}
            title="Filed from an alert"
            tone="neutral"
          />
        )}
      </RowGroup>
    </>
  );
}
