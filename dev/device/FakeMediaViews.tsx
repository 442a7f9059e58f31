import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';

import type {
  AudioPlayerProps,
  MediaImageProps,
  VideoPlayerProps,
} from '@/device/media';

// For Jest, which decodes no media. A test reads the element's props, and calls
// `fireEvent(element, 'load' | 'error' | 'progress' | 'end', value)`.

export function FakeMediaImage({
  label,
  ...props
}: MediaImageProps): ReactElement {
  return <View {...props} accessible aria-label={label} role="img" />;
}

export function FakeVideoPlayer(props: VideoPlayerProps): ReactElement {
  return <View {...props} testID="video-player" />;
}

export function FakeAudioPlayer({
  ref,
  ...props
}: AudioPlayerProps): ReactElement {
  useImperativeHandle(ref, () => ({ seekTo: props.onProgress }));
  return <View {...props} testID="audio-player" />;
}
