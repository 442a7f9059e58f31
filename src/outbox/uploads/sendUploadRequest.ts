import { base64 } from '@scure/base';
import type { AxiosInstance } from 'axios';

import { isPermanentError, toRequestError } from '@/data/errors';
import type { Schemas } from '@/data/types';
import type { Files } from '@/device/files';

import { getRetryDelayMs } from '../retrySchedule';
import type { MediaItem, Upload } from './types';

export interface UploadTransport {
  files: Files;
  http: AxiosInstance;
  signal: AbortSignal;
}

export type UploadResult =
  { changes: Partial<Upload> } | { uploadedItem: MediaItem };

export const CHUNK_BYTE_COUNT = 256 * 1024;
/** Allows an uplink as slow as 18 kbit/s. */
const CHUNK_TIMEOUT_MS = 120_000;
const MAX_THUMBNAIL_BYTE_COUNT = 180 * 1024;
const POLL_STEP_MS = 1_000;
const MAX_POLL_DELAY_MS = 30_000;
const UNREADABLE_FILE_MESSAGE = "This phone can't read the file any more.";

/** The video is still sent if its thumbnail is missing or too large. */
async function readThumbnail(
  files: Files,
  fileName: string | null,
): Promise<string | undefined> {
  const buffer =
    fileName === null
      ? null
      : await files
          .readChunk(fileName, 0, MAX_THUMBNAIL_BYTE_COUNT)
          .catch(() => null);
  return buffer?.byteLength && buffer.byteLength < MAX_THUMBNAIL_BYTE_COUNT
    ? base64.encode(new Uint8Array(buffer))
    : undefined;
}

function interpretStatus(
  upload: Upload,
  { item, offset }: Schemas['Upload'],
): UploadResult {
  if (item.uploadState === 'uploaded') {
    return { uploadedItem: item };
  }
  if (item.uploadState === 'failed') {
    return { changes: { failureReason: item.failureReason } };
  }
  if (offset < upload.byteCount) {
    return { changes: { nextRequest: 'chunk', offset } };
  }
  // The server holds every byte, and is still checking the file.
  const attemptCount = upload.attemptCount + 1;
  const delayMs = Math.min(attemptCount * POLL_STEP_MS, MAX_POLL_DELAY_MS);
  return {
    changes: {
      attemptCount,
      nextAttemptAt: Date.now() + delayMs,
      nextRequest: 'status',
      offset,
    },
  };
}

async function createUpload(
  upload: Upload,
  { files, http, signal }: UploadTransport,
): Promise<UploadResult> {
  const { byteCount, id, kind, parentId, parentType, userId } = upload;
  const body: Schemas['CreateUploadRequest'] = {
    bytes: byteCount,
    id,
    kind,
    parentId,
    parentType,
    // Lets the server accept evidence that was attached before its incident closed.
    queuedDurationMs: Math.max(0, Date.now() - upload.enqueuedAt),
    shouldRestart: upload.nextRequest === 'restart',
    thumbnail: await readThumbnail(files, upload.thumbnailFileName),
  };
  const response = await http.post<Schemas['Upload']>('/media', body, {
    signal,
    userId,
  });
  return interpretStatus(upload, response.data);
}

async function fetchStatus(
  upload: Upload,
  { http, signal }: UploadTransport,
): Promise<UploadResult> {
  const response = await http.get<Schemas['Upload']>(
    `/media/${upload.id}/upload`,
    { signal, userId: upload.userId },
  );
  return interpretStatus(upload, response.data);
}

async function sendChunk(
  { byteCount, fileName, id, offset, userId }: Upload,
  { files, http, signal }: UploadTransport,
): Promise<UploadResult> {
  const length = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
  const chunk = await files
    .readChunk(fileName, offset, length)
    .catch(() => null);
  if (chunk?.byteLength !== length) {
    return { changes: { failureReason: UNREADABLE_FILE_MESSAGE } };
  }
  await http.patch(`/media/${id}/upload`, chunk, {
    headers: {
      'Content-Type': 'application/offset+octet-stream',
      'Upload-Offset': offset,
    },
    signal,
    timeout: CHUNK_TIMEOUT_MS,
    userId,
  });
  const nextOffset = offset + length;
  return {
    changes: {
      attemptCount: 0,
      nextRequest: nextOffset < byteCount ? 'chunk' : 'status',
      offset: nextOffset,
    },
  };
}

function interpretError(
  upload: Upload,
  error: unknown,
  wasAborted: boolean,
): Partial<Upload> {
  const requestError = toRequestError(error);
  const isCreated = ['chunk', 'status'].includes(upload.nextRequest);
  // An interrupted chunk may have arrived, so the server's offset is read first.
  const nextRequest = isCreated ? 'status' : upload.nextRequest;
  if (wasAborted) {
    return { nextRequest };
  }
  const attemptCount = upload.attemptCount + 1;
  const retry = {
    attemptCount,
    nextAttemptAt: Date.now() + getRetryDelayMs(attemptCount),
  };
  if (isCreated && requestError.status === 404) {
    // The server has removed it as abandoned.
    return { ...retry, nextRequest: 'create', offset: 0 };
  }
  return isPermanentError(requestError) &&
    requestError.code !== 'offset_mismatch'
    ? { failureReason: requestError.message }
    : { ...retry, nextRequest };
}

const REQUESTS = {
  chunk: sendChunk,
  create: createUpload,
  restart: createUpload,
  status: fetchStatus,
};

/** Makes the one request that `upload` needs next. It never rejects. */
export function sendUploadRequest(
  upload: Upload,
  transport: UploadTransport,
): Promise<UploadResult> {
  return REQUESTS[upload.nextRequest](upload, transport).catch(
    (error: unknown) => ({
      changes: interpretError(upload, error, transport.signal.aborted),
    }),
  );
}
