import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { darkTheme } from '@/assets/theme';
import { useDevice } from '@/hooks/app/useRuntime';
import type { PlateCapture } from '@/hooks/gate/usePlateCapture';

// As fractions of the photo's width.
const OUTLINE_MARGIN = 0.035;
const OUTLINE_WIDTH = 0.006;

/** Fills its parent with the photo, and outlines the text that was read. */
export function CapturedPlate({
  capture: { photo, reading },
  isDoubtful,
}: {
  capture: PlateCapture;
  isDoubtful: boolean;
}): ReactElement {
  const { MediaImage } = useDevice();
  const { frame } = reading;
  const margin = photo.width * OUTLINE_MARGIN;
  return (
    <View style={StyleSheet.absoluteFill}>
      <MediaImage
        fit="cover"
        label="Photo of the vehicle"
        source={{ uri: photo.uri }}
        style={StyleSheet.absoluteFill}
      />
      {frame && (
        <Svg
          height="100%"
          // Crops exactly as the photo's `cover` does.
          preserveAspectRatio="xMidYMid slice"
          style={StyleSheet.absoluteFill}
          viewBox={`0 0 ${photo.width} ${photo.height}`}
          width="100%"
        >
          <Rect
            fill="none"
            height={frame.height + 2 * margin}
            rx={margin}
            stroke={darkTheme.colors[isDoubtful ? 'warning' : 'success']}
            strokeWidth={photo.width * OUTLINE_WIDTH}
            width={frame.width + 2 * margin}
            x={frame.left - margin}
            y={frame.top - margin}
          />
        </Svg>
      )}
    </View>
  );
}
