import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Emergency } from '@/data/services/alerts';

interface EmergencyState {
  /** The emergency that has just ended, until the user dismisses its all-clear. */
  cleared: Emergency | null;
  current: Emergency | null;
  isNoticeOpen: boolean;
}

export interface SiteEmergency {
  emergency: Emergency | null;
  siteId: string | null;
}

const initialState: EmergencyState = {
  cleared: null,
  current: null,
  isNoticeOpen: false,
};

export const emergencySlice = createSlice({
  name: 'emergency',
  initialState,
  reducers: {
    closeEmergencyNotice: (state) => {
      state.isNoticeOpen = false;
    },
    dismissAllClear: (state) => {
      state.cleared = null;
    },
    openEmergencyNotice: (state) => {
      state.isNoticeOpen = true;
    },
    setSiteEmergency: (state, { payload }: PayloadAction<SiteEmergency>) => {
      const { emergency, siteId } = payload;
      const previous = state.current;
      if (emergency?.id === previous?.id) {
        return;
      }
      // Moving to another site also removes the emergency, but is no all-clear.
      const hasEnded = emergency === null && previous?.siteId === siteId;
      state.cleared = hasEnded && !previous.isSilent ? previous : null;
      state.current = emergency;
      state.isNoticeOpen = emergency !== null && !emergency.isSilent;
    },
  },
  selectors: {
    selectClearedEmergency: (state) => state.cleared,
    selectEmergency: (state) => state.current,
    selectIsEmergencyNoticeOpen: (state) => state.isNoticeOpen,
  },
});

export const {
  closeEmergencyNotice,
  dismissAllClear,
  openEmergencyNotice,
  setSiteEmergency,
} = emergencySlice.actions;
export const {
  selectClearedEmergency,
  selectEmergency,
  selectIsEmergencyNoticeOpen,
} = emergencySlice.selectors;
