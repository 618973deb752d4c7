import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SolvedChallenge } from '../../types/bench';
import { INITIAL_DATA } from '../../utils/records/collections';

export const solvedChallengesSlice = createSlice({
  name: 'solvedChallenges',
  initialState: INITIAL_DATA.solvedChallenges,
  reducers: {
    challengeSolved: (state, { payload }: PayloadAction<SolvedChallenge>) =>
      state.some(({ challengeId }) => challengeId === payload.challengeId)
        ? state
        : [...state, payload],
  },
  selectors: {
    selectIsChallengeSolved: (state, id: string) =>
      state.some(({ challengeId }) => challengeId === id),
  },
});

export const { challengeSolved } = solvedChallengesSlice.actions;
export const { selectIsChallengeSolved } = solvedChallengesSlice.selectors;
