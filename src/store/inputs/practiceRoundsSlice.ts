import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PracticeProblem, PracticeRound, RoundEntry } from '../../types/practice';

type RoundAction<Fields = unknown> = PayloadAction<Pick<PracticeRound, 'topicId'> & Fields>;

/** One round per topic, the last opened first. A round outlives its screen but is not stored. */
const initialState: PracticeRound[] = [];

function findRound(rounds: PracticeRound[], topicId: string | null): PracticeRound | undefined {
  return rounds.find(round => round.topicId === topicId);
}

/** Returns `round` followed by the rounds of the other topics. */
function prependRound(rounds: PracticeRound[], round: PracticeRound): PracticeRound[] {
  return [round, ...rounds.filter(({ topicId }) => topicId !== round.topicId)];
}

export const practiceRoundsSlice = createSlice({
  name: 'practiceRounds',
  initialState,
  reducers: {
    roundStarted(state, { payload }: RoundAction<{ problems: PracticeProblem[] }>) {
      const { topicId, problems } = payload;
      const entries = problems.map(problem => ({
        problem,
        answerText: '',
        lastWrongAnswer: null,
        outcome: null,
      }));
      return prependRound(state, { topicId, entries, currentIndex: 0 });
    },
    roundResumed(state, { payload }: RoundAction) {
      const round = findRound(state, payload.topicId);
      return round === undefined ? state : prependRound(state, round);
    },
    currentEntryChanged(state, { payload }: RoundAction<{ changes: Partial<RoundEntry> }>) {
      const round = findRound(state, payload.topicId);
      const entry = round?.entries[round.currentIndex];
      if (entry !== undefined) {
        Object.assign(entry, payload.changes);
      }
    },
    nextProblemRequested(state, { payload }: RoundAction) {
      const round = findRound(state, payload.topicId);
      // The second tap of a double tap finds an open problem, and must not skip it.
      if (round?.entries[round.currentIndex]?.outcome) {
        round.currentIndex += 1;
      }
    },
  },
  selectors: {
    selectPracticeRounds: state => state,
    selectPracticeRound: findRound,
  },
});

export const { roundStarted, roundResumed, currentEntryChanged, nextProblemRequested } =
  practiceRoundsSlice.actions;
export const { selectPracticeRounds, selectPracticeRound } = practiceRoundsSlice.selectors;
