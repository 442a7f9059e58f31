import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Alert } from '@/data/services/alerts';
import type { Schemas } from '@/data/types';

interface LiveAlertsState {
  /** A closed alert stays until the next snapshot, so a stale one cannot reopen it. */
  byId: Record<string, Alert>;
  /** The alerts that the incoming screen has yet to show, oldest first. */
  incoming: IncomingDelivery[];
}

export interface IncomingDelivery {
  alertId: string;
  reason: Schemas['DeliveryReason'];
}

const initialState: LiveAlertsState = { byId: {}, incoming: [] };

function removeIncoming(state: LiveAlertsState, alertId: string): void {
  state.incoming = state.incoming.filter((item) => item.alertId !== alertId);
}

export const liveAlertsSlice = createSlice({
  name: 'liveAlerts',
  initialState,
  reducers: {
    addIncomingAlert: (state, { payload }: PayloadAction<IncomingDelivery>) => {
      const existing = state.incoming.find(
        ({ alertId }) => alertId === payload.alertId,
      );
      if (existing) {
        existing.reason = payload.reason;
      } else {
        state.incoming.push(payload);
      }
    },
    dismissIncomingAlert: (state, { payload }: PayloadAction<string>) => {
      removeIncoming(state, payload);
    },
    removeLiveAlert: (state, { payload: alertId }: PayloadAction<string>) => {
      Reflect.deleteProperty(state.byId, alertId);
      removeIncoming(state, alertId);
    },
    storeLiveAlert: (state, { payload: alert }: PayloadAction<Alert>) => {
      if (alert.version <= (state.byId[alert.id]?.version ?? -1)) {
        return;
      }
      state.byId[alert.id] = alert;
      if (!alert.isActive) {
        removeIncoming(state, alert.id);
      }
    },
  },
  selectors: {
    selectActiveAlerts: createSelector(
      (state: LiveAlertsState) => state.byId,
      (byId) =>
        Object.values(byId)
          .filter((alert) => alert.isActive)
          .sort((a, b) => b.receivedAt.localeCompare(a.receivedAt)),
    ),
    selectIncomingDeliveries: (state) => state.incoming,
    selectLiveAlertsById: (state) => state.byId,
  },
});

export const {
  addIncomingAlert,
  dismissIncomingAlert,
  removeLiveAlert,
  storeLiveAlert,
} = liveAlertsSlice.actions;
export const {
  selectActiveAlerts,
  selectIncomingDeliveries,
  selectLiveAlertsById,
} = liveAlertsSlice.selectors;
