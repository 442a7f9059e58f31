import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';

import {
  getNewerMuster,
  MUSTER_ITEM_KINDS,
  mustersApi,
  type Muster,
} from '@/data/services/musters';

import { completeOutboxItem } from '../actions';

const { closeMuster, getMuster, getOpenMusters } = mustersApi.endpoints;

const initialState: Muster[] = [];

function updateMuster(musters: Muster[], update: Muster): Muster[] {
  return musters.map((muster) => getNewerMuster(muster, update));
}

/**
 * The latest version of each muster that was open at the last fetch. A check-in's
 * response updates it, so that the banner stays away without another request.
 */
export const mustersSlice = createSlice({
  name: 'musters',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(completeOutboxItem, (state, { payload }) =>
      payload.kind === MUSTER_ITEM_KINDS.checkIn
        ? updateMuster(state, payload.response as Muster)
        : state,
    );
    builder.addMatcher(getOpenMusters.matchFulfilled, (state, { payload }) =>
      state.reduce(updateMuster, payload.results),
    );
    builder.addMatcher(
      isAnyOf(closeMuster.matchFulfilled, getMuster.matchFulfilled),
      (state, { payload }) => updateMuster(state, payload),
    );
  },
  selectors: {
    selectOpenMusters: createSelector(
      (state: Muster[]) => state,
      (musters) => musters.filter(({ closedAt }) => closedAt === null),
    ),
    selectStoredMuster: (state, musterId: string) =>
      state.find(({ id }) => id === musterId),
  },
});

export const { selectOpenMusters, selectStoredMuster } = mustersSlice.selectors;
