import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import type {
  AudioPlayerProps,
  MediaImageProps,
  MediaSource,
  VideoPlayerProps,
} from '@/device/media';

import { fetchDataUri } from './fetchDataUri';

const FILL = { height: '100%', position: 'absolute', width: '100%' } as const;

function useDataUri(
  source: MediaSource,
  onError?: () => void,
): string | undefined {
  const [dataUri, setDataUri] = useState<string>();
  const reportError = useEffectEvent(() => onError?.());
  const sourceJson = JSON.stringify(source);

  useEffect(() => {
    let isCurrent = true;
    fetchDataUri(JSON.parse(sourceJson)).then(
      (uri) => isCurrent && setDataUri(uri),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [sourceJson]);

  return dataUri;
}

export function BrowserImage({
  fit,
  label,
  onError,
  onLoad,
  source,
  style,
}: MediaImageProps): ReactElement {
  const dataUri = useDataUri(source, onError);
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      {dataUri && (
        <img
          alt={label}
          draggable={false}
          onError={() => onError?.()}
          onLoad={() => onLoad?.()}
          src={dataUri}
          style={{ ...FILL, objectFit: fit }}
        />
      )}
    </View>
  );
}

export function BrowserVideoPlayer({
  onError,
  onLoad,
  source,
}: VideoPlayerProps): ReactElement {
  const dataUri = useDataUri(source, onError);
  return (
    <video
      autoPlay
      controls
      data-testid="video-player"
      onError={() => onError()}
      onLoadedData={() => onLoad?.()}
      src={dataUri}
      style={FILL}
    />
  );
}

export function BrowserAudioPlayer({
  isPlaying,
  onEnd,
  onError,
  onLoad,
  onProgress,
  ref,
  source,
}: AudioPlayerProps): ReactElement {
  const dataUri = useDataUri(source, onError);
  const audioRef = useRef<HTMLAudioElement>(null);

  function seekTo(positionMs: number): void {
    if (audioRef.current) {
      audioRef.current.currentTime = positionMs / 1000;
    }
  }

  useImperativeHandle(ref, () => ({ seekTo }));
  useEffect(() => {
    if (isPlaying && dataUri) {
      // It rejects when a pause interrupts it. Load failures reach `onError`.
      audioRef.current?.play().catch(() => undefined);
    } else {
      audioRef.current?.pause();
    }
  }, [dataUri, isPlaying]);

  return (
    <audio
      data-testid="audio-player"
      onEnded={() => {
        seekTo(0);
        onEnd();
      }}
      onError={() => onError()}
      onLoadedData={(event) => onLoad?.(event.currentTarget.duration * 1000)}
      onTimeUpdate={(event) =>
        onProgress(event.currentTarget.currentTime * 1000)
      }
      ref={audioRef}
      src={dataUri}
    />
  );
}
