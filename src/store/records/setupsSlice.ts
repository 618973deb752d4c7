import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Setup } from '../../types/records';
import { INITIAL_DATA } from '../../utils/records/collections';
import { upsertRecord } from './upsertRecord';

/** The saved set-ups, newest first. */
export const setupsSlice = createSlice({
  name: 'setups',
  initialState: INITIAL_DATA.setups,
  reducers: {
    setupSaved(state, { payload }: PayloadAction<Setup>) {
      return upsertRecord(state, payload);
    },
    setupDeleted(state, { payload: setupId }: PayloadAction<string>) {
      return state.filter(setup => setup.id !== setupId);
    },
  },
  selectors: {
    selectSetups: state => state,
  },
});

export const { setupSaved, setupDeleted } = setupsSlice.actions;
export const { selectSetups } = setupsSlice.selectors;
