import { createSelector } from '@reduxjs/toolkit';

import type { Upload } from '@/outbox/uploads/types';
import { MEDIA_KIND_LABELS } from '@/utils/media';
import { joinDetails } from '@/utils/text';

import type { RootState } from './reducer';
import { selectQueuedItems, type QueuedItem } from './slices/outbox';
import { selectUploads } from './slices/uploads';

export type UnsentItem = QueuedItem | Upload;

/** The signed-in user's outbox items, then their uploads. */
export const selectUnsentItems: (state: RootState) => UnsentItem[] =
  createSelector(selectQueuedItems, selectUploads, (items, uploads) => [
    ...items,
    ...uploads.map((upload) => ({
      ...upload,
      label: joinDetails(MEDIA_KIND_LABELS[upload.kind], upload.label),
    })),
  ]);
