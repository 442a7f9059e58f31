import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Divider } from '@/components/atoms/Divider';
import { ListRow } from '@/components/molecules/ListRow';
import { MapPanel, type PanelMarker } from '@/components/organisms/MapPanel';
import type { Alert, Responder } from '@/data/services/alerts';
import { useNow } from '@/hooks/app/useNow';
import { formatDistance, getPosition } from '@/utils/geography';
import { getInitials } from '@/utils/initials';
import { joinDetails } from '@/utils/text';

import { ALERT_TYPE_APPEARANCES } from './appearance';
import { ResponderRow } from './ResponderRow';

interface ResponderMapProps {
  alert: Alert;
  responders: Responder[];
}

const COLLAPSED_ROW_COUNT = 5;

function toMarkers({ name, userId, ...responder }: Responder): PanelMarker[] {
  const position = getPosition(responder);
  return position
    ? [{ ...position, id: userId, initials: getInitials(name), label: name }]
    : [];
}

/** The alert's pin above its responders, nearest first. */
export function ResponderMap({
  alert,
  responders,
}: ResponderMapProps): ReactElement {
  const now = useNow(5000);
  const [isExpanded, setIsExpanded] = useState(false);
  const position = getPosition(alert);
  const shownResponders = responders.filter(
    ({ deliveryState }, index) =>
      isExpanded ||
      index < COLLAPSED_ROW_COUNT ||
      deliveryState === 'acknowledged',
  );
  return (
    <Card isFlush>
      {position && (
        <MapPanel
          center={position}
          height={140}
          label={`Position of ${alert.raiserName}`}
          markers={[
            {
              ...position,
              id: alert.id,
              label: joinDetails(
                alert.raiserName,
                alert.accuracyM !== null &&
                  `±${formatDistance(alert.accuracyM)}`,
              ),
              tone: ALERT_TYPE_APPEARANCES[alert.type].tone,
            },
            ...shownResponders.flatMap(toMarkers),
          ]}
        />
      )}
      <View style={styles.rows}>
        {!position && (
          <ListRow
            icon={MapPinOff}
            subtitle="The phone did not send a position."
            title="No location"
            tone="warning"
          />
        )}
        {shownResponders.map((responder, index) => (
          <Fragment key={responder.userId}>
            {(index > 0 || !position) && <Divider />}
            <ResponderRow
              isAlertActive={alert.isActive}
              now={now}
              responder={responder}
            />
          </Fragment>
        ))}
        {shownResponders.length < responders.length && (
          <Button
            label={`Show all ${responders.length} responders`}
            onPress={() => setIsExpanded(true)}
            size="small"
            tone="accent"
            variant="plain"
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.lg },
});
