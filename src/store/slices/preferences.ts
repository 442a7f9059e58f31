import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

import type { ThemePreference } from '@/assets/theme';
import type { Organisation } from '@/data/services/accounts';
import { hashText } from '@/utils/pkce';

/** Belongs to the installation, so it survives sign-out. */
interface PreferencesState {
  deviceToken: string;
  /** Hashed, so that no account's id stays on the phone after sign-out. */
  guideReaderHashes: string[];
  lastOrganisation: Organisation | null;
  theme: ThemePreference;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): PreferencesState => ({
    deviceToken: createUuid(),
    guideReaderHashes: [],
    lastOrganisation: null,
    theme: 'dark',
  }),
  reducers: {
    markGuideSeen: (state, { payload: userId }: PayloadAction<string>) => {
      state.guideReaderHashes = [
        ...new Set([...state.guideReaderHashes, hashText(userId)]),
      ];
    },
    setLastOrganisation: (
      state,
      { payload }: PayloadAction<Organisation | null>,
    ) => {
      state.lastOrganisation = payload;
    },
    setThemePreference: (
      state,
      { payload }: PayloadAction<ThemePreference>,
    ) => {
      state.theme = payload;
    },
  },
  selectors: {
    selectDeviceToken: (state) => state.deviceToken,
    selectHasSeenGuide: (state, userId: string) =>
      state.guideReaderHashes.includes(hashText(userId)),
    selectLastOrganisation: (state) => state.lastOrganisation,
    selectThemePreference: (state) => state.theme,
  },
});

export const { markGuideSeen, setLastOrganisation, setThemePreference } =
  preferencesSlice.actions;
export const {
  selectDeviceToken,
  selectHasSeenGuide,
  selectLastOrganisation,
  selectThemePreference,
} = preferencesSlice.selectors;
