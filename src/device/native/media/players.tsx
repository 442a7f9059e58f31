import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

import type { AudioPlayerProps, VideoPlayerProps } from '../../media';

// The library streams with no disk cache unless one is configured.

export function VideoPlayer({
  onError,
  onLoad,
  source,
}: VideoPlayerProps): ReactElement {
  return (
    <Video
      controls
      ignoreSilentSwitch="ignore"
      onError={() => onError()}
      onLoad={() => onLoad?.()}
      resizeMode="contain"
      source={source}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function AudioPlayer({
  isPlaying,
  onEnd,
  onError,
  onLoad,
  onProgress,
  ref,
  source,
}: AudioPlayerProps): ReactElement {
  const playerRef = useRef<VideoRef>(null);
  useImperativeHandle(ref, () => ({
    seekTo: (positionMs) => playerRef.current?.seek(positionMs / 1000),
  }));

  return (
    <Video
      ignoreSilentSwitch="ignore"
      onEnd={() => {
        playerRef.current?.pause();
        playerRef.current?.seek(0);
        onEnd();
      }}
      onError={() => onError()}
      onLoad={({ duration }) => onLoad?.(duration * 1000)}
      onProgress={({ currentTime }) => onProgress(currentTime * 1000)}
      paused={!isPlaying}
      ref={playerRef}
      source={source}
      style={styles.hidden}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { height: 0, position: 'absolute', width: 0 },
});
