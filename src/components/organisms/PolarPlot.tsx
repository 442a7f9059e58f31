import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';

import { fonts, useTheme, type Tone } from '@/assets/theme';
import type { Coordinates } from '@/device/location';
import { getOffset, getRingStep } from '@/utils/polarProjection';

export interface PlotMarker extends Coordinates {
  id: string;
  /** A marker without initials is drawn as a dot with a halo. */
  initials?: string;
  tone?: Tone;
}

interface PolarPlotProps {
  center: Coordinates;
  height?: number;
  label: string;
  markers: readonly PlotMarker[];
}

const RING_SPACING = 44;
const RING_INDEXES = [1, 2, 3, 4, 5, 6];
const SCALE_RING_INDEX = 2;
const MARKER_RADIUS = 14;
const EDGE_PADDING = MARKER_RADIUS + 4;

/** Positions around a centre, north up. Stands in for the map when it has no tiles. */
export function PolarPlot({
  center,
  height = 132,
  label,
  markers,
}: PolarPlotProps): ReactElement {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(320);
  const points = markers.map((marker) => ({
    ...marker,
    ...getOffset(center, marker),
  }));
  const requiredMetresPerPoint = Math.max(
    0,
    ...points.map(({ eastM, northM }) =>
      Math.max(
        Math.abs(eastM) / (width / 2 - EDGE_PADDING),
        Math.abs(northM) / (height / 2 - EDGE_PADDING),
      ),
    ),
  );
  const ringStepM = getRingStep(requiredMetresPerPoint * RING_SPACING);
  const pointsPerMetre = RING_SPACING / ringStepM;
  const scaleM = ringStepM * SCALE_RING_INDEX;

  return (
    <View
      accessible
      aria-label={label}
      onLayout={({ nativeEvent }) => {
        setWidth(Math.max(nativeEvent.layout.width, height));
      }}
      role="img"
      style={[styles.plot, { backgroundColor: colors.surfaceRaised, height }]}
    >
      <Svg height={height} width={width}>
        {RING_INDEXES.map((index) => (
          <Circle
            cx={width / 2}
            cy={height / 2}
            fill="none"
            key={index}
            r={index * RING_SPACING}
            stroke={colors.controlBorder}
            strokeOpacity={0.35}
          />
        ))}
        <SvgText
          fill={colors.textSecondary}
          fontFamily={fonts.medium}
          fontSize={10}
          x={width / 2 + SCALE_RING_INDEX * RING_SPACING + 4}
          y={height / 2 - 4}
        >
          {scaleM < 1000
            ? `${String(scaleM)} m`
            : `${String(scaleM / 1000)} km`}
        </SvgText>
        <SvgText
          fill={colors.textSecondary}
          fontFamily={fonts.bold}
          fontSize={11}
          textAnchor="middle"
          x={width - 18}
          y={21}
        >
          N
        </SvgText>
        {points.map(({ eastM, id, initials, northM, tone = 'accent' }) => {
          const x = width / 2 + eastM * pointsPerMetre;
          const y = height / 2 - northM * pointsPerMetre;
          return initials === undefined ? (
            <G key={id}>
              <Circle
                cx={x}
                cy={y}
                fill={tones[tone].color}
                fillOpacity={0.22}
                r={20}
              />
              <Circle
                cx={x}
                cy={y}
                fill={tones[tone].color}
                r={8}
                stroke={colors.onFill}
                strokeWidth={2}
              />
            </G>
          ) : (
            <G key={id}>
              <Circle
                cx={x}
                cy={y}
                fill={tones[tone].fill}
                r={MARKER_RADIUS}
                stroke={colors.onFill}
                strokeWidth={1.5}
              />
              <SvgText
                fill={colors.onFill}
                fontFamily={fonts.bold}
                fontSize={10}
                textAnchor="middle"
                x={x}
                y={y + 3.5}
              >
                {initials}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden' },
});
