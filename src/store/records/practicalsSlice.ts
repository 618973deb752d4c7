import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Practical } from '../../types/practical';
import { INITIAL_DATA } from '../../utils/records/collections';
import { upsertRecord } from './upsertRecord';

/** The practicals, newest first. */
export const practicalsSlice = createSlice({
  name: 'practicals',
  initialState: INITIAL_DATA.practicals,
  reducers: {
    practicalSaved(state, { payload }: PayloadAction<Practical>) {
      return upsertRecord(state, payload);
    },
    practicalDeleted(state, { payload: practicalId }: PayloadAction<string>) {
      return state.filter(practical => practical.id !== practicalId);
    },
  },
  selectors: {
    selectPracticals: state => state,
  },
});

export const { practicalSaved, practicalDeleted } = practicalsSlice.actions;
export const { selectPracticals } = practicalsSlice.selectors;
