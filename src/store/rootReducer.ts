import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { benchSlice } from './inputs/benchSlice';
import { calculatorSlice } from './inputs/calculatorSlice';
import { currentPracticalSlice } from './inputs/currentPracticalSlice';
import { mysterySlice } from './inputs/mysterySlice';
import { incomingLinkSlice } from './inputs/incomingLinkSlice';
import { lessonTaskSlice } from './inputs/lessonTaskSlice';
import { practiceRoundsSlice } from './inputs/practiceRoundsSlice';
import { simulationsSlice } from './inputs/simulationsSlice';
import { allKeysRemoved, storageStatusSlice } from './persistence/storageStatusSlice';
import { calculationsSlice } from './records/calculationsSlice';
import { customMaterialsSlice } from './records/customMaterialsSlice';
import { lessonProgressSlice } from './records/lessonProgressSlice';
import {
  applyRevision,
  prependRecords,
  recordReverted,
  recordsImported,
} from './records/listActions';
import { practicalsSlice } from './records/practicalsSlice';
import { practiceProgressSlice } from './records/practiceProgressSlice';
import { sequencesSlice } from './records/sequencesSlice';
import { settingsSlice } from './records/settingsSlice';
import { setupsSlice } from './records/setupsSlice';
import { solvedChallengesSlice } from './records/solvedChallengesSlice';

// The slice of a stored collection has the name of that collection.
const reduceSlices = combineSlices(
  benchSlice,
  calculatorSlice,
  currentPracticalSlice,
  mysterySlice,
  incomingLinkSlice,
  lessonTaskSlice,
  practiceRoundsSlice,
  simulationsSlice,
  customMaterialsSlice,
  setupsSlice,
  sequencesSlice,
  calculationsSlice,
  practicalsSlice,
  lessonProgressSlice,
  practiceProgressSlice,
  solvedChallengesSlice,
  settingsSlice,
  storageStatusSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

/** Replaces the state of whole slices, without a write. */
export const slicesReplaced = createAction<Partial<RootState>>('slicesReplaced');

export function rootReducer(
  previousState: RootState | undefined,
  action: UnknownAction,
): RootState {
  const state = reduceSlices(previousState, action);
  if (slicesReplaced.match(action)) {
    return { ...state, ...action.payload };
  }
  if (recordReverted.match(action)) {
    const { name } = action.payload;
    return { ...state, [name]: applyRevision(state[name], action.payload) };
  }
  if (recordsImported.match(action)) {
    const { name } = action.payload;
    return { ...state, [name]: prependRecords(state[name], action.payload) };
  }
  if (allKeysRemoved.match(action)) {
    return { ...reduceSlices(undefined, action), storageStatus: state.storageStatus };
  }
  return state;
}
