import type { Files } from '@/device/files';
import type { MediaKind } from '@/device/media';
import type { LocalMedia, MediaItem, Upload } from '@/outbox/uploads/types';

/** A photo, video or recording as screens show it, wherever its bytes are. */
export interface MediaEntry {
  byteCount: number;
  durationMs: number | null;
  failureReason: string | null;
  id: string;
  /** True when the URIs are files on this phone, and not paths on the API. */
  isLocal: boolean;
  kind: MediaKind;
  /** From 0 to 1. Null unless this phone is uploading the file. */
  progress: number | null;
  state: 'draft' | MediaItem['uploadState'];
  thumbnailUri: string | null;
  /** Null while the file is only on another phone. */
  uri: string | null;
}

export function toDraftEntry(file: LocalMedia, files: Files): MediaEntry {
  const { byteCount, durationMs, fileName, id, kind } = file;
  const thumbnailName = kind === 'photo' ? fileName : file.thumbnailFileName;
  return {
    byteCount,
    durationMs,
    failureReason: null,
    id,
    isLocal: true,
    kind,
    progress: null,
    state: 'draft',
    thumbnailUri: thumbnailName === null ? null : files.getUri(thumbnailName),
    uri: files.getUri(fileName),
  };
}

export function toUploadEntry(upload: Upload, files: Files): MediaEntry {
  const { byteCount, failureReason, offset } = upload;
  return {
    ...toDraftEntry(upload, files),
    failureReason,
    progress: offset === 0 ? 0 : offset / byteCount,
    state: failureReason === null ? 'pending' : 'failed',
  };
}

export function toServerEntry(item: MediaItem): MediaEntry {
  const { bytes, durationMs, failureReason, id, kind, uploadState } = item;
  return {
    byteCount: bytes,
    durationMs,
    failureReason,
    id,
    isLocal: false,
    kind,
    progress: null,
    state: uploadState,
    thumbnailUri: item.thumbnailUrl,
    uri: uploadState === 'uploaded' ? item.url : null,
  };
}
