import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Avatar } from '@/components/atoms/Avatar';
import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { Divider } from '@/components/atoms/Divider';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { ListRow } from '@/components/molecules/ListRow';
import { ALERT_TYPE_APPEARANCES } from '@/components/organisms/alerts/appearance';
import { MapPanel, type PanelMarker } from '@/components/organisms/MapPanel';
import { describePositionAge, isPositionStale } from '@/data/labels/dashboard';
import type { Alert } from '@/data/services/alerts';
import type { OfficerPosition } from '@/data/services/dashboard';
import type { Coordinates } from '@/device/location';
import { useNow } from '@/hooks/app/useNow';
import { useAppSelector } from '@/hooks/app/useStore';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { selectActiveAlerts } from '@/store/slices/liveAlerts';
import { formatDistance, getPosition } from '@/utils/geography';
import { getInitials } from '@/utils/initials';
import { joinDetails } from '@/utils/text';

interface OfficerMapSectionProps {
  positions: OfficerPosition[];
  siteId: string | undefined;
}

const MAX_ROW_COUNT = 5;

/** Avoids `localeCompare`, because every ping sorts up to 1,000 positions again. */
function compareNames(a: OfficerPosition, b: OfficerPosition): number {
  return Number(a.name > b.name) - Number(a.name < b.name);
}

function buildAlertMarkers(alert: Alert): PanelMarker[] {
  const position = getPosition(alert);
  const { tone } = ALERT_TYPE_APPEARANCES[alert.type];
  const label = `Alert from ${alert.raiserName}`;
  return position ? [{ ...position, id: alert.id, label, tone }] : [];
}

function buildOfficerMarker(
  position: OfficerPosition,
  now: number,
): PanelMarker {
  const { lat, lng, name, userId } = position;
  return {
    id: userId,
    initials: getInitials(name),
    label: joinDetails(name, describePositionAge(position, now)),
    lat,
    lng,
    tone: isPositionStale(position, now) ? 'neutral' : 'accent',
  };
}

function getBoundsCenter(points: Coordinates[]): Coordinates {
  const getMidpoint = (values: number[]): number =>
    (Math.min(...values) + Math.max(...values)) / 2;
  return {
    lat: getMidpoint(points.map(({ lat }) => lat)),
    lng: getMidpoint(points.map(({ lng }) => lng)),
  };
}

export function OfficerMapSection({
  positions,
  siteId,
}: OfficerMapSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow(10_000);
  const alerts = useAppSelector(selectActiveAlerts);
  const officers = [...positions].sort(compareNames);
  const markers = [
    ...alerts
      .filter((alert) => !siteId || alert.siteId === siteId)
      .flatMap(buildAlertMarkers),
    ...officers.map((position) => buildOfficerMarker(position, now)),
  ];
  const hasMap = markers.length > 0;
  return (
    <>
      <SectionLabel count={officers.length} label="Officers sharing location" />
      <Card isFlush>
        {hasMap && (
          <MapPanel
            center={getBoundsCenter(markers)}
            label="Officer map"
            markers={markers}
          />
        )}
        <View style={styles.rows}>
          {officers.length === 0 && (
            <ListRow
              icon={MapPinOff}
              subtitle="Officers show here while they are on shift and choose to share."
              title="Nobody is sharing"
              tone="neutral"
            />
          )}
          {officers.slice(0, MAX_ROW_COUNT).map((position, index) => (
            <Fragment key={position.userId}>
              {index > 0 && <Divider />}
              <ListRow
                leading={<Avatar name={position.name} />}
                subtitle={joinDetails(
                  describePositionAge(position, now),
                  `±${formatDistance(position.accuracyM)}`,
                )}
                title={position.name}
                badge={
                  isPositionStale(position, now) && (
                    <Badge label="Out of date" tone="warning" />
                  )
                }
              />
            </Fragment>
          ))}
          {officers.length > MAX_ROW_COUNT && (
            <>
              <Divider />
              <ListRow
                onPress={() => navigation.navigate('OnShift', { siteId })}
                title="Everyone on shift"
              />
            </>
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.lg },
});
