import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../types/records';
import { INITIAL_DATA } from '../../utils/records/collections';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: INITIAL_DATA.settings,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectSettings: state => state,
    selectPrecision: state => state.precision,
    selectThemePreference: state => state.theme,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectPrecision, selectThemePreference } = settingsSlice.selectors;
