import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type {
  IncidentCategory,
  IncidentSeverity,
  NewWitness,
} from '@/data/services/incidents';
import type { LocalMedia } from '@/outbox/uploads/types';

import { startSession } from './session';

/** The stored format of an unfinished report. A later release must still read it. */
export interface IncidentDraft {
  /** The alert that the report is filed from. */
  alertId: string | null;
  category: IncidentCategory | null;
  description: string;
  files: LocalMedia[];
  /** The raiser of that alert, if it is a duress alert. */
  hiddenFromName: string | null;
  /** Becomes the incident's id, so submitting twice files one incident. */
  id: string;
  severity: IncidentSeverity | null;
  siteId: string | null;
  witnesses: NewWitness[];
}

interface IncidentDraftState {
  drafts: IncidentDraft[];
  userId: string | null;
}

const initialState: IncidentDraftState = { drafts: [], userId: null };

/**
 * Holds one draft without an alert, and one for each alert. Drafts outlast an
 * expired session, until their author signs out or another user signs in.
 */
export const incidentDraftSlice = createSlice({
  name: 'incidentDraft',
  initialState,
  reducers: {
    clearIncidentDrafts: () => initialState,
    removeIncidentDraft(state, { payload: draftId }: PayloadAction<string>) {
      state.drafts = state.drafts.filter(({ id }) => id !== draftId);
    },
    saveIncidentDraft(state, { payload }: PayloadAction<IncidentDraft>) {
      state.drafts = [
        ...state.drafts.filter(({ alertId }) => alertId !== payload.alertId),
        payload,
      ];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(startSession, (state, { payload: user }) =>
      state.userId === user.id ? state : { drafts: [], userId: user.id },
    );
  },
  selectors: {
    selectIncidentDraft: ({ drafts }, alertId: string | null) =>
      drafts.find((draft) => draft.alertId === alertId),
    selectIncidentDrafts: ({ drafts }) => drafts,
  },
});

export const { clearIncidentDrafts, removeIncidentDraft, saveIncidentDraft } =
  incidentDraftSlice.actions;
export const { selectIncidentDraft, selectIncidentDrafts } =
  incidentDraftSlice.selectors;
