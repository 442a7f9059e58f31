import type {
  AudioRecorder,
  CapturedMedia,
  RecordingProgress,
} from '@/device/media';

import { createSampleMedia } from './sampleMedia';

const PROGRESS_INTERVAL_MS = 100;

/** Times the recording with the clock, and returns the sample M4A file. */
export class FakeAudioRecorder implements AudioRecorder {
  isFailing = false;
  isRecording = false;
  private interval?: ReturnType<typeof setInterval>;
  private startTime = 0;

  async startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    if (this.isFailing || this.isRecording) {
      throw new Error(
        `Cannot record: isFailing=${this.isFailing}, isRecording=${this.isRecording}.`,
      );
    }
    this.isRecording = true;
    this.startTime = Date.now();
    this.interval = setInterval(() => {
      const durationMs = Date.now() - this.startTime;
      const wave = Math.sin(durationMs / 170) * Math.sin(durationMs / 610);
      onProgress({ durationMs, level: 0.15 + 0.75 * Math.abs(wave) });
    }, PROGRESS_INTERVAL_MS);
  }

  async stopRecording(): Promise<CapturedMedia> {
    if (!this.isRecording) {
      throw new Error('Cannot stop: isRecording is false.');
    }
    clearInterval(this.interval);
    this.isRecording = false;
    return createSampleMedia('audio', {
      durationMs: Date.now() - this.startTime,
    });
  }
}
