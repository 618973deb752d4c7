import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { INITIAL_DATA } from '../utils/records/collections';
import { boundarySlice } from './inputs/boundarySlice';
import { calculatorSlice } from './inputs/calculatorSlice';
import { experimentsSlice } from './inputs/experimentsSlice';
import { practiceRoundsSlice } from './inputs/practiceRoundsSlice';
import { prismSlice } from './inputs/prismSlice';
import { collectionRead, storageStatusSlice } from './persistence/storageStatusSlice';
import { calculationsSlice } from './records/calculationsSlice';
import { customMaterialsSlice } from './records/customMaterialsSlice';
import { lessonProgressSlice } from './records/lessonProgressSlice';
import { practiceProgressSlice } from './records/practiceProgressSlice';
import { settingsSlice } from './records/settingsSlice';
import { setupsSlice } from './records/setupsSlice';

// The slice of a stored collection has the name of that collection.
const reduceSlices = combineSlices(
  boundarySlice,
  calculatorSlice,
  experimentsSlice,
  practiceRoundsSlice,
  prismSlice,
  customMaterialsSlice,
  setupsSlice,
  calculationsSlice,
  lessonProgressSlice,
  practiceProgressSlice,
  settingsSlice,
  storageStatusSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

/** Returns the Lab, the Prism, the Calculator and Practice to their initial inputs. */
export const inputsReset = createAction('inputsReset');

/** Returns every collection in memory to its initial data, without a write. */
export const collectionsReset = createAction('collectionsReset');

export function rootReducer(
  previousState: RootState | undefined,
  action: UnknownAction,
): RootState {
  const state = reduceSlices(previousState, action);
  if (collectionRead.match(action)) {
    return { ...state, [action.payload.name]: action.payload.data };
  }
  if (collectionsReset.match(action)) {
    return { ...state, ...INITIAL_DATA };
  }
  if (inputsReset.match(action)) {
    return {
      ...state,
      boundary: boundarySlice.getInitialState(),
      experiments: experimentsSlice.getInitialState(),
      practiceRounds: practiceRoundsSlice.getInitialState(),
      prism: prismSlice.getInitialState(),
      // The Calculator's form discards its typed text when `resetCount` changes.
      calculator: {
        ...calculatorSlice.getInitialState(),
        resetCount: state.calculator.resetCount + 1,
      },
    };
  }
  return state;
}
