import type { CapturedMedia, MediaKind } from '@/device/media';

interface MediaLimit {
  maxByteCount: number;
  maxDurationMs: number;
  message: string;
}

const MEGABYTE = 1024 * 1024;
/** A recorder that stops at the limit overshoots it by a few frames. */
const DURATION_TOLERANCE_MS = 1_000;

/** The server enforces the same limits, from the file's bytes. */
export const MEDIA_LIMITS: Record<MediaKind, MediaLimit> = {
  audio: {
    maxByteCount: 25 * MEGABYTE,
    maxDurationMs: 300_000,
    message: 'A recording can be up to 5 minutes and 25 MB.',
  },
  photo: {
    maxByteCount: 25 * MEGABYTE,
    maxDurationMs: 0,
    message: 'A photo can be up to 25 MB.',
  },
  video: {
    maxByteCount: 100 * MEGABYTE,
    maxDurationMs: 60_000,
    message: 'A video can be up to 60 seconds and 100 MB.',
  },
};

export const MEDIA_KIND_LABELS: Record<MediaKind, string> = {
  audio: 'Recording',
  photo: 'Photo',
  video: 'Video',
};

/** Its message is fit to show. */
export class MediaLimitError extends Error {}

export function checkMediaLimits({
  durationMs,
  kind,
  sizeBytes,
}: Pick<CapturedMedia, 'durationMs' | 'kind' | 'sizeBytes'>): void {
  const { maxByteCount, maxDurationMs, message } = MEDIA_LIMITS[kind];
  if (
    sizeBytes > maxByteCount ||
    (durationMs ?? 0) > maxDurationMs + DURATION_TOLERANCE_MS
  ) {
    throw new MediaLimitError(message);
  }
}

/** "340 KB" or "12.4 MB". */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1024);
  return kilobyteCount < 1024
    ? `${kilobyteCount} KB`
    : `${Number((byteCount / MEGABYTE).toFixed(1))} MB`;
}
