import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { Notice } from '@/data/services/deliveries';
import {
  getNewerMuster,
  MUSTER_ITEM_KINDS,
  mustersApi,
  type Muster,
} from '@/data/services/musters';

import { completeOutboxItem, receiveServerEvent } from '../actions';
import { createQueuedItemsSelector } from './outbox';

const { closeMuster, getMuster, getOpenMusters } = mustersApi.endpoints;
const selectOpenMustersQuery = getOpenMusters.select();

const initialState: Muster[] = [];

function updateMuster(musters: Muster[], update: Muster): Muster[] {
  return musters.map((muster) => getNewerMuster(muster, update));
}

/**
 * The latest version of each muster that was open at the last fetch, or has started
 * since. `muster:start` and a check-in's response update it without another request.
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
    builder.addCase(receiveServerEvent, (state, { payload }) =>
      payload.type === 'muster:start' &&
      !state.some(({ id }) => id === payload.muster.id)
        ? [payload.muster, ...state]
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

/** An item's `groupId` is the id of its muster, or else of its site. */
export const selectQueuedCheckIns = createQueuedItemsSelector(
  MUSTER_ITEM_KINDS.checkIn,
);

/** An item's `groupId` is the id of its roll entry. */
export const selectQueuedMarks = createQueuedItemsSelector(
  MUSTER_ITEM_KINDS.markPresent,
);

/** Whether `notice` announces a muster that this phone has, and so needs no refetch. */
export function selectIsMusterStartStored(
  state: Parameters<typeof selectOpenMustersQuery>[0] & { musters: Muster[] },
  { sequence, subjectId }: Notice,
): boolean {
  const muster = selectStoredMuster(state, subjectId);
  return (
    sequence === 1 &&
    // The first notice that a supervisor gets can be the closing one.
    muster?.allowedActions.includes('close') === false &&
    // A pending response may predate the muster, and would remove it.
    !selectOpenMustersQuery(state).isLoading
  );
}
