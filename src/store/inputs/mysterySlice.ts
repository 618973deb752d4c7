import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Medium } from '../../types/material';
import type { MysteryRound } from '../../types/practical';
import { countSchema, flagSchema, type Schema } from '../../utils/forms/valueSchemas';
import { hasUnansweredReadings } from '../../utils/practical/mystery/mysteryRound';
import { mysteryRoundSchema } from '../../utils/practical/practicalSchemas';

const INITIAL_INCIDENCE_DEG = 30;

export interface MysteryState {
  /** Null until the screen first opens. */
  round: MysteryRound | null;
  /** Stored rounds that were read only after `round` had started. */
  otherRounds: MysteryRound[];
  roundCount: number;
  /** θ2 is traced instead of typed. */
  isAssisted: boolean;
}

export const mysteryStateSchema: Schema<MysteryState> = v.object({
  round: v.nullable(mysteryRoundSchema),
  otherRounds: v.optional(v.array(mysteryRoundSchema), []),
  roundCount: countSchema,
  isAssisted: flagSchema,
});

const initialState: MysteryState = {
  round: null,
  otherRounds: [],
  roundCount: 0,
  isAssisted: false,
};

export const mysterySlice = createSlice({
  name: 'mystery',
  initialState,
  reducers: {
    mysteryRoundStarted(state, { payload: medium }: PayloadAction<Medium>) {
      state.round = { medium, incidenceDeg: INITIAL_INCIDENCE_DEG, readings: [], answer: null };
      state.roundCount += 1;
    },
    /** The displayed round joins `otherRounds` if it has unanswered readings. */
    otherRoundResumed(state) {
      if (state.round !== null && hasUnansweredReadings(state.round)) {
        state.otherRounds.push(state.round);
      }
      state.round = state.otherRounds.shift() ?? state.round;
      state.roundCount += 1;
    },
    mysteryRoundChanged(state, { payload }: PayloadAction<Partial<MysteryRound>>) {
      state.round &&= { ...state.round, ...payload };
    },
    mysteryRoundDiscarded(state) {
      state.round = null;
    },
    mysteryAssistanceToggled(state, { payload }: PayloadAction<boolean>) {
      state.isAssisted = payload;
    },
  },
  selectors: {
    selectMystery: state => state,
  },
});

export const {
  mysteryRoundStarted,
  otherRoundResumed,
  mysteryRoundChanged,
  mysteryRoundDiscarded,
  mysteryAssistanceToggled,
} = mysterySlice.actions;
export const { selectMystery } = mysterySlice.selectors;
