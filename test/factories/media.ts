import { v4 as createUuid } from 'uuid';

import type { MediaItem } from '@/outbox/uploads/types';

/** An uploaded photo. */
export function createMediaItem(overrides: Partial<MediaItem> = {}): MediaItem {
  const { id = createUuid(), kind = 'photo', uploadState } = overrides;
  const hasThumbnail =
    kind !== 'audio' && (uploadState ?? 'uploaded') === 'uploaded';
  return {
    bytes: 245_000,
    createdAt: '2026-03-10T08:55:00Z',
    durationMs: kind === 'photo' ? null : 42_000,
    failureReason: null,
    id,
    kind,
    parentId: createUuid(),
    parentType: 'incident',
    thumbnailUrl: hasThumbnail ? `/media/${id}/thumbnail` : null,
    uploaderId: createUuid(),
    uploadState: 'uploaded',
    url: `/media/${id}`,
    ...overrides,
  };
}
