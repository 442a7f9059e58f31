import { createSlice } from '@reduxjs/toolkit';

import { GATE_EVENT_KIND, type GateEvent } from '@/data/services/gate';

import { completeOutboxItem } from '../actions';

const MAX_EVENT_COUNT = 50;

const initialState: GateEvent[] = [];

/**
 * The events that this phone sent last, newest first. The signal can drop after
 * an event has left the outbox and before any list has been refetched.
 */
export const sentGateEventsSlice = createSlice({
  name: 'sentGateEvents',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(completeOutboxItem, (state, { payload }) => {
      if (payload.kind === GATE_EVENT_KIND) {
        state.unshift({ ...(payload.response as GateEvent), ocrText: null });
        state.splice(MAX_EVENT_COUNT);
      }
    });
  },
  selectors: { selectSentGateEvents: (state) => state },
});

export const { selectSentGateEvents } = sentGateEventsSlice.selectors;
