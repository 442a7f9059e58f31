import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { accountsApi, type Me } from '@/data/services/accounts';

interface SessionState {
  /** True when the server, and not the user, ended the last session. */
  hasExpired: boolean;
  isLoaded: boolean;
  user: Me | null;
}

const initialState: SessionState = {
  hasExpired: false,
  isLoaded: false,
  user: null,
};

const { changePassword, getMe, setCurrentSite } = accountsApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    endSession: (_, { payload }: PayloadAction<{ hasExpired: boolean }>) => ({
      ...payload,
      isLoaded: true,
      user: null,
    }),
    startSession: (_, { payload }: PayloadAction<Me>) => ({
      hasExpired: false,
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
    selectHasSessionExpired: (state) => state.hasExpired,
    selectIsSessionLoaded: (state) => state.isLoaded,
    selectUser: (state) => state.user,
  },
});

export const { endSession, startSession } = sessionSlice.actions;
export const { selectHasSessionExpired, selectIsSessionLoaded, selectUser } =
  sessionSlice.selectors;
