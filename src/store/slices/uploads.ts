import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MediaItem, Upload } from '@/outbox/uploads/types';

interface UploadsState {
  /** Covers the time between an upload's end and the refetch of its parent. */
  recentItems: MediaItem[];
  uploads: Upload[];
}

const MAX_RECENT_ITEM_COUNT = 50;

const initialState: UploadsState = { recentItems: [], uploads: [] };

/** Mirrors the signed-in user's unfinished uploads. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    completeUpload(state, { payload }: PayloadAction<MediaItem>) {
      state.recentItems = [
        ...state.recentItems.filter(({ id }) => id !== payload.id),
        payload,
      ].slice(-MAX_RECENT_ITEM_COUNT);
    },
    setUploads(state, { payload }: PayloadAction<Upload[]>) {
      state.uploads = payload;
    },
  },
  selectors: {
    selectRecentMediaItems: (state) => state.recentItems,
    selectUploads: (state) => state.uploads,
  },
});

export const { completeUpload, setUploads } = uploadsSlice.actions;
export const { selectRecentMediaItems, selectUploads } = uploadsSlice.selectors;
