import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type MediaKind = 'audio' | 'photo' | 'video';

/** A temporary file, which the system may delete. `Files.importFile` keeps it. */
export interface CapturedMedia {
  /** Null for a photo. */
  durationMs: number | null;
  kind: MediaKind;
  mimeType: string;
  sizeBytes: number;
  uri: string;
}

/** A local file, or a server URL with the headers that authorise it. */
export interface MediaSource {
  headers?: Record<string, string>;
  uri: string;
}

export type PickRequest =
  | {
      kind: 'photo' | 'video';
      /** Some camera apps ignore it, so check the result too. */
      maxDurationMs?: number;
      source: 'camera';
    }
  | {
      kind: 'photo' | 'photoOrVideo' | 'video';
      /** Older Android pickers ignore it, so check the result too. */
      maxCount: number;
      source: 'library';
    };

export interface MediaPicker {
  /** Returns the URI of a temporary JPEG of the local video's first frame. */
  createVideoThumbnail(videoUri: string): Promise<string>;
  /**
   * Resolves to an empty array on cancel. The `camera` source needs the camera
   * permission, and the `library` source needs none.
   */
  pickMedia(request: PickRequest): Promise<CapturedMedia[]>;
}

export interface RecordingProgress {
  durationMs: number;
  /** The input level, from 0 (silence) to 1. */
  level: number;
}

/** Records AAC in an M4A file. Needs the microphone permission. */
export interface AudioRecorder {
  startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  stopRecording(): Promise<CapturedMedia>;
}

export interface MediaImageProps {
  fit: 'contain' | 'cover';
  label: string;
  onError?: () => void;
  onLoad?: () => void;
  source: MediaSource;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent, shows the system's controls and starts at once. */
export interface VideoPlayerProps {
  onError: () => void;
  onLoad?: () => void;
  source: MediaSource;
}

export interface AudioPlayerHandle {
  seekTo(positionMs: number): void;
}

/** Draws nothing: the caller supplies the controls. */
export interface AudioPlayerProps {
  isPlaying: boolean;
  /** The player has rewound. Set `isPlaying` to false. */
  onEnd: () => void;
  onError: () => void;
  onLoad?: (durationMs: number) => void;
  onProgress: (positionMs: number) => void;
  ref?: Ref<AudioPlayerHandle>;
  source: MediaSource;
}
