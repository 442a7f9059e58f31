import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { shiftsApi, type Shift } from '@/data/services/shifts';

interface ShiftState {
  current: Shift | null;
  /** An opt-out takes effect on the phone at once, before the server knows. */
  optedOutShiftId: string | null;
}

const initialState: ShiftState = { current: null, optedOutShiftId: null };

const { endShift, getCurrentShift, setLocationSharing, startShift } =
  shiftsApi.endpoints;

export const shiftSlice = createSlice({
  name: 'shift',
  initialState,
  reducers: {
    clearSharingOptOut: (state) => {
      state.optedOutShiftId = null;
    },
    optOutOfSharing: (state) => {
      state.optedOutShiftId = state.current?.id ?? null;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(
        endShift.matchFulfilled,
        getCurrentShift.matchFulfilled,
        setLocationSharing.matchFulfilled,
        startShift.matchFulfilled,
      ),
      (state, { payload }) => {
        state.current = payload.shift;
      },
    );
  },
  selectors: {
    selectIsOptOutUnsent: ({ current, optedOutShiftId }) =>
      current !== null &&
      current.shareLocation &&
      current.id === optedOutShiftId,
    selectIsSharingLocation: ({ current, optedOutShiftId }) =>
      current !== null &&
      current.shareLocation &&
      current.id !== optedOutShiftId,
    selectShift: (state) => state.current,
  },
});

export const { clearSharingOptOut, optOutOfSharing } = shiftSlice.actions;
export const { selectIsOptOutUnsent, selectIsSharingLocation, selectShift } =
  shiftSlice.selectors;
