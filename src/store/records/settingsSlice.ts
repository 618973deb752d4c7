import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../types/records';

const initialState: Settings = {
  showLaunchFact: true,
  precision: 1,
  theme: 'system',
  openingFactId: null,
  lastFactId: null,
  lastTab: 'Lab',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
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
