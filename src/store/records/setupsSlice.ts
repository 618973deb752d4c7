import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Setup } from '../../types/records';
import { INITIAL_DATA } from '../../utils/records/collections';

/** The saved set-ups, newest first. */
export const setupsSlice = createSlice({
  name: 'setups',
  initialState: INITIAL_DATA.setups,
  reducers: {
    /** Replaces the set-up with the same ID, or adds one. */
    setupSaved(state, { payload }: PayloadAction<Setup>) {
      const index = state.findIndex(setup => setup.id === payload.id);
      if (index === -1) {
        return [payload, ...state];
      }
      state[index] = payload;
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
