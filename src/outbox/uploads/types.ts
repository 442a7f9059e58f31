import type { Schemas } from '@/data/types';
import type { MediaKind } from '@/device/media';

export type MediaItem = Schemas['MediaItem'];

/** A file in the app's media directory. Drafts and uploads store it as JSON. */
export interface LocalMedia {
  byteCount: number;
  durationMs: number | null;
  fileName: string;
  /** Becomes the id of the server's item. */
  id: string;
  kind: MediaKind;
  /** A frame of a video. */
  thumbnailFileName: string | null;
}

export interface UploadTarget {
  /** Names the parent record on the outbox screen. */
  label: string;
  parentId: string;
  parentType: MediaItem['parentType'];
}

/** The stored format. A later release must read every earlier `formatVersion`. */
export interface StoredUpload extends LocalMedia, UploadTarget {
  enqueuedAt: number;
  /** The reason for a permanent refusal. Null while the upload is pending. */
  failureReason: string | null;
  formatVersion: 1;
  sequence: number;
  userId: string;
}

export interface Upload extends StoredUpload {
  /** Requests since the upload last advanced. */
  attemptCount: number;
  nextAttemptAt: number;
  nextRequest: 'chunk' | 'create' | 'restart' | 'status';
  /** The number of bytes that the server is known to hold. */
  offset: number;
}

export function getFileNames(file: LocalMedia): string[] {
  return [file.fileName, file.thumbnailFileName].filter(
    (name) => name !== null,
  );
}
