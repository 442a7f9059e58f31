import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { api } from '@/data/api';

import { clearAccountState } from './actions';
import { connectionSlice } from './slices/connection';
import { emergencySlice } from './slices/emergency';
import { incidentDraftSlice } from './slices/incidentDraft';
import { liveAlertsSlice } from './slices/liveAlerts';
import { mustersSlice } from './slices/musters';
import { notificationsSlice } from './slices/notifications';
import { outboxSlice } from './slices/outbox';
import { patrolRunsSlice } from './slices/patrolRuns';
import { preferencesSlice } from './slices/preferences';
import { raisedAlertsSlice } from './slices/raisedAlerts';
import { responseCacheSlice } from './slices/responseCache';
import { sentGateEventsSlice } from './slices/sentGateEvents';
import { sessionSlice } from './slices/session';
import { shiftSlice } from './slices/shift';
import { uploadsSlice } from './slices/uploads';

const combinedReducer = combineSlices(
  api,
  connectionSlice,
  emergencySlice,
  incidentDraftSlice,
  liveAlertsSlice,
  mustersSlice,
  notificationsSlice,
  outboxSlice,
  patrolRunsSlice,
  preferencesSlice,
  raisedAlertsSlice,
  responseCacheSlice,
  sentGateEventsSlice,
  sessionSlice,
  shiftSlice,
  uploadsSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** The session lives in the keychain, and the outbox stores itself. */
export const PERSISTED_SLICES: (keyof RootState)[] = [
  'emergency',
  'incidentDraft',
  'liveAlerts',
  'musters',
  'notifications',
  'patrolRuns',
  'preferences',
  'raisedAlerts',
  'responseCache',
  'sentGateEvents',
  'shift',
];

export function reduceRootState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && clearAccountState.match(action)) {
    // `api` has its own reset, which also aborts its requests.
    const { api: apiState, incidentDraft, preferences, session } = state;
    return combinedReducer(
      { api: apiState, incidentDraft, preferences, session },
      action,
    );
  }
  const nextState = combinedReducer(state, action);
  // Nothing is cached while signed out, because sign-out must leave no data.
  return state?.session.user === null &&
    nextState.responseCache !== state.responseCache
    ? { ...nextState, responseCache: state.responseCache }
    : nextState;
}
