import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { accountsApi, type Me } from '@/data/services/accounts';

interface SessionState {
  /** True when the server, and not the user, ended the last session. */
  hasExpired: boolean;
  /** True while the keychain cannot be read, so the session is unknown. */
  hasRestoreFailed: boolean;
  isLoaded: boolean;
  user: Me | null;
}

const initialState: SessionState = {
  hasExpired: false,
  hasRestoreFailed: false,
  isLoaded: false,
  user: null,
};

const { changePassword, getMe, setCurrentSite } = accountsApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    endSession: (_, { payload }: PayloadAction<{ hasExpired: boolean }>) => ({
      ...initialState,
      ...payload,
      isLoaded: true,
      user: null,
    }),
    recordRestoreFailure: (state) => {
      state.hasRestoreFailed = true;
    },
    startSession: (_, { payload }: PayloadAction<Me>) => ({
      ...initialState,
      isLoaded: true,
      user: payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(
        changePassword.matchFulfilled,
        getMe.matchFulfilled,
        setCurrentSite.matchFulfilled,
      ),
      (state, { payload }) => {
        if (state.user?.id === payload.id) {
          state.user = payload;
        }
      },
    );
  },
  selectors: {
    selectHasRestoreFailed: (state) => state.hasRestoreFailed,
    selectHasSessionExpired: (state) => state.hasExpired,
    selectIsSessionLoaded: (state) => state.isLoaded,
    selectUser: (state) => state.user,
  },
});

export const { endSession, recordRestoreFailure, startSession } =
  sessionSlice.actions;
export const {
  selectHasRestoreFailed,
  selectHasSessionExpired,
  selectIsSessionLoaded,
  selectUser,
} = sessionSlice.selectors;
