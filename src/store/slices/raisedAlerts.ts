import {
  createSlice,
  prepareAutoBatched,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { AlertType } from '@/data/services/alerts';

/** What this phone knows of an alert that it raised, without the server. */
export interface RaisedAlert {
  createdAt: string;
  id: string;
  isSent: boolean;
  type: AlertType;
  userId: string;
}

interface RaisedAlertsState {
  /** Newest first. */
  alerts: RaisedAlert[];
  /** Includes alerts that the user raised on another phone. */
  markedSafeIds: string[];
}

const MAX_ALERT_COUNT = 50;

const initialState: RaisedAlertsState = { alerts: [], markedSafeIds: [] };

export const raisedAlertsSlice = createSlice({
  name: 'raisedAlerts',
  initialState,
  reducers: {
    // Batched, so that no render runs between an alert's write and its request.
    addRaisedAlert: {
      prepare: prepareAutoBatched<RaisedAlert>(),
      reducer: (state, { payload }: PayloadAction<RaisedAlert>) => {
        const otherAlerts = state.alerts.filter(({ id }) => id !== payload.id);
        state.alerts = [payload, ...otherAlerts].slice(0, MAX_ALERT_COUNT);
      },
    },
    markAlertSent: (state, { payload: alertId }: PayloadAction<string>) => {
      const alert = state.alerts.find(({ id }) => id === alertId);
      if (alert) {
        alert.isSent = true;
      }
    },
    recordMarkSafe: (state, { payload: alertId }: PayloadAction<string>) => {
      state.markedSafeIds = [alertId, ...state.markedSafeIds].slice(
        0,
        MAX_ALERT_COUNT,
      );
    },
    removeMarkSafe: (state, { payload: alertId }: PayloadAction<string>) => {
      state.markedSafeIds = state.markedSafeIds.filter((id) => id !== alertId);
    },
    removeRaisedAlert: (state, { payload: alertId }: PayloadAction<string>) => {
      state.alerts = state.alerts.filter(({ id }) => id !== alertId);
    },
  },
  selectors: {
    selectMarkedSafeIds: (state) => state.markedSafeIds,
    selectRaisedAlerts: (state) => state.alerts,
  },
});

export const {
  addRaisedAlert,
  markAlertSent,
  recordMarkSafe,
  removeMarkSafe,
  removeRaisedAlert,
} = raisedAlertsSlice.actions;
export const { selectMarkedSafeIds, selectRaisedAlerts } =
  raisedAlertsSlice.selectors;
