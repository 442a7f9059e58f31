import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { CapturedMedia, RecordingProgress } from '@/device/media';
import { useDevice } from '@/hooks/app/useRuntime';
import { ignoreError } from '@/utils/async';
import { MEDIA_LIMITS } from '@/utils/media';

export const LEVEL_HISTORY_LENGTH = 32;

export interface RecordingMeter {
  durationMs: number;
  /** The latest input levels, oldest first. */
  levels: number[];
}

export interface AudioRecording {
  discardRecording: () => Promise<void>;
  finishRecording: () => Promise<void>;
  /** Null unless a recording is running. */
  meter: RecordingMeter | null;
  startRecording: () => Promise<void>;
}

interface AudioRecordingOptions {
  onFailure: () => void;
  onRecorded: (captured: CapturedMedia) => Promise<void>;
}

/** A recording also ends, and is kept, at the limit, in the background and on unmount. */
export function useAudioRecording({
  onFailure,
  onRecorded,
}: AudioRecordingOptions): AudioRecording {
  const { audioRecorder, files, lifecycle } = useDevice();
  const [meter, setMeter] = useState<RecordingMeter | null>(null);
  const isRecordingRef = useRef(false);

  async function stopRecorder(): Promise<CapturedMedia | null> {
    if (!isRecordingRef.current) {
      return null;
    }
    isRecordingRef.current = false;
    setMeter(null);
    return audioRecorder.stopRecording();
  }

  async function finishRecording(): Promise<void> {
    const captured = await stopRecorder().catch(onFailure);
    if (captured) {
      await onRecorded(captured);
    }
  }

  function handleProgress({ durationMs, level }: RecordingProgress): void {
    if (durationMs >= MEDIA_LIMITS.audio.maxDurationMs) {
      void finishRecording();
    } else {
      setMeter(
        (current) =>
          current && {
            durationMs,
            levels: [...current.levels, level].slice(-LEVEL_HISTORY_LENGTH),
          },
      );
    }
  }

  const handleInterruption = useEffectEvent(() => void finishRecording());
  useEffect(() => {
    const unsubscribe = lifecycle.onChange((isForeground) => {
      if (!isForeground) {
        handleInterruption();
      }
    });
    return () => {
      unsubscribe();
      handleInterruption();
    };
  }, [lifecycle]);

  return {
    async discardRecording() {
      await stopRecorder()
        .then((captured) => captured && files.deleteTemporaryFile(captured.uri))
        .catch(ignoreError);
    },
    finishRecording,
    meter,
    async startRecording() {
      await audioRecorder.startRecording(handleProgress);
      isRecordingRef.current = true;
      setMeter({ durationMs: 0, levels: [] });
    },
  };
}
