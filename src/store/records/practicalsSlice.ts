import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Practical } from '../../types/practical';
import { INITIAL_DATA } from '../../utils/records/collections';

/** The practicals, newest first. */
export const practicalsSlice = createSlice({
  name: 'practicals',
  initialState: INITIAL_DATA.practicals,
  reducers: {
    /** Replaces the practical with the same ID, or adds one. */
    practicalSaved(state, { payload }: PayloadAction<Practical>) {
      const index = state.findIndex(practical => practical.id === payload.id);
      if (index === -1) {
        state.unshift(payload);
      } else {
        state[index] = payload;
      }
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
