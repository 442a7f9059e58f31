import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ConnectionStatus = 'connected' | 'connecting' | 'offline';

/**
 * Derived from the socket and the live-state request alone. An outbox request
 * never changes it, because a duress alert must leave no trace on screen.
 */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isServerReachable: true, isSocketReady: false },
  reducers: {
    setServerReachable: (state, { payload }: PayloadAction<boolean>) => {
      state.isServerReachable = payload;
    },
    setSocketReady: (state, { payload }: PayloadAction<boolean>) => {
      state.isSocketReady = payload;
    },
  },
  selectors: {
    selectConnectionStatus: (state): ConnectionStatus => {
      if (!state.isServerReachable) {
        return 'offline';
      }
      return state.isSocketReady ? 'connected' : 'connecting';
    },
  },
});

export const { setServerReachable, setSocketReady } = connectionSlice.actions;
export const { selectConnectionStatus } = connectionSlice.selectors;
