import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

import type { AudioPlayerProps, VideoPlayerProps } from '../../media';

// Both stream without a disk cache. AppDelegate.swift sets the iOS audio category,
// because the library would take it from a running recorder on every route change.

export function VideoPlayer({
  onError,
  onLoad,
  source,
}: VideoPlayerProps): ReactElement {
  return (
    <Video
      controls
      disableAudioSessionManagement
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
      disableAudioSessionManagement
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
