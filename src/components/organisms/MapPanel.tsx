import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import type { Coordinates } from '@/device/location';
import { useDevice } from '@/hooks/app/useRuntime';
import { formatCoordinates } from '@/utils/geography';

import { PolarPlot, type PlotMarker } from './PolarPlot';

export interface PanelMarker extends PlotMarker {
  label: string;
}

interface MapPanelProps {
  /** The centre of the fallback plot. The map fits the markers instead. */
  center: Coordinates;
  height?: number;
  label: string;
  markers: PanelMarker[];
}

const MAX_LISTED_MARKER_COUNT = 8;

/** The map, or the polar plot and coordinates when it has no tiles. Place it in a flush Card. */
export function MapPanel({
  center,
  height = 168,
  label,
  markers,
}: MapPanelProps): ReactElement {
  const { MapView } = useDevice();
  const { colors, isDark, tones } = useTheme();
  const [hasTiles, setHasTiles] = useState(true);

  if (hasTiles) {
    return (
      <View accessible aria-label={label} role="img" style={{ height }}>
        <MapView
          isDark={isDark}
          markers={markers.map(({ tone = 'accent', ...marker }) => ({
            ...marker,
            color: tones[tone].fill,
          }))}
          onTilesUnavailable={() => setHasTiles(false)}
        />
      </View>
    );
  }
  const unlistedCount = markers.length - MAX_LISTED_MARKER_COUNT;
  return (
    <View style={{ backgroundColor: colors.surfaceRaised }}>
      <PolarPlot
        center={center}
        height={height}
        label={label}
        markers={markers}
      />
      <View style={[styles.list, { borderColor: colors.border }]}>
        {markers.slice(0, MAX_LISTED_MARKER_COUNT).map((marker) => (
          <View accessible key={marker.id} style={styles.row}>
            <AppText
              color="textSecondary"
              style={styles.name}
              variant="caption"
            >
              {marker.label}
            </AppText>
            <AppText
              color="textSecondary"
              isTabular
              selectable
              variant="caption"
            >
              {formatCoordinates(marker)}
            </AppText>
          </View>
        ))}
        {unlistedCount > 0 && (
          <AppText color="textSecondary" variant="caption">
            and {unlistedCount} more
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    borderTopWidth: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  name: { flexShrink: 1 },
  row: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
