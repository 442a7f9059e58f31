import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { PATROL_ITEM_KINDS, type PatrolRun } from '@/data/services/patrols';

import { completeOutboxItem } from '../actions';

const MAX_RUN_COUNT = 30;

const initialState: PatrolRun[] = [];

function addRun(runs: PatrolRun[], run: PatrolRun): PatrolRun[] {
  const otherRuns = runs.filter(({ id }) => id !== run.id);
  return [run, ...otherRuns].slice(0, MAX_RUN_COUNT);
}

/**
 * The server's last copy of each run started on this phone. It keeps an accepted
 * check-in on screen when the connection drops before the next refetch.
 */
export const patrolRunsSlice = createSlice({
  name: 'patrolRuns',
  initialState,
  reducers: {
    storeRun: (state, { payload }: PayloadAction<PatrolRun>) =>
      addRun(state, payload),
  },
  extraReducers: (builder) => {
    builder.addCase(completeOutboxItem, (state, { payload }) =>
      Object.values(PATROL_ITEM_KINDS).includes(payload.kind)
        ? addRun(state, payload.response as PatrolRun)
        : state,
    );
  },
  selectors: { selectStoredRuns: (state) => state },
});

export const { storeRun } = patrolRunsSlice.actions;
export const { selectStoredRuns } = patrolRunsSlice.selectors;
