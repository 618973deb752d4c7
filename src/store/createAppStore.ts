import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { boundarySlice } from './inputs/boundarySlice';
import { calculatorSlice } from './inputs/calculatorSlice';
import { experimentsSlice } from './inputs/experimentsSlice';
import { prismSlice } from './inputs/prismSlice';
import { settingsSlice } from './records/settingsSlice';

const rootReducer = combineSlices(
  boundarySlice,
  calculatorSlice,
  experimentsSlice,
  prismSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

export function createAppStore(): AppStore {
  return configureStore({ reducer: rootReducer });
}
