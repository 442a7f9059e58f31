import { createSlice } from '@reduxjs/toolkit';

export const incidentDraftSlice = createSlice({
  name: 'incidentDraft',
  initialState: {},
  reducers: {},
});
