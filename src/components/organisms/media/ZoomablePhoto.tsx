import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom, type SwipeDirection } from 'react-native-zoom-toolkit';

import type { MediaImageProps } from '@/device/media';
import { useDevice } from '@/hooks/app/useRuntime';

interface ZoomablePhotoProps extends Pick<
  MediaImageProps,
  'onError' | 'onLoad' | 'source'
> {
  onSwipe: (step: number) => void;
}

const SWIPE_STEPS: Record<SwipeDirection, number> = {
  down: 0,
  left: 1,
  right: -1,
  up: 0,
};

/** Pinch or double-tap to zoom. */
export function ZoomablePhoto({
  onSwipe,
  ...imageProps
}: ZoomablePhotoProps): ReactElement {
  const { MediaImage } = useDevice();
  const [size, setSize] = useState({ height: 0, width: 0 });
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ height: layout.height, width: layout.width })
      }
      style={StyleSheet.absoluteFill}
    >
      <ResumableZoom onSwipe={(direction) => onSwipe(SWIPE_STEPS[direction])}>
        <MediaImage
          {...imageProps}
          fit="contain"
          label="Full-size photo"
          style={size}
        />
      </ResumableZoom>
    </View>
  );
}
