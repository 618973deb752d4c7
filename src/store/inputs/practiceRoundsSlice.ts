import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  Answer,
  PracticeState,
  ProblemResponse,
  RoundDefinition,
} from '../../types/practiceRound';
import { createRound, isFinished, isInProgress } from '../../utils/practice/practiceRound';

/** The round that was opened longest ago is dropped beyond this count. */
const MAX_ROUND_COUNT = 30;

const initialState: PracticeState = { rounds: [], missedTemplateIds: [] };

export type AttemptResult = 'correct' | 'wrong' | 'revealed';

interface Attempt {
  templateId: string;
  result: AttemptResult;
}

function findCurrentResponse({ rounds: [round] }: PracticeState): ProblemResponse | undefined {
  return round?.responses[round.currentIndex];
}

/** Every action but `roundOpened` applies to the round that was opened last. */
export const practiceRoundsSlice = createSlice({
  name: 'practiceRounds',
  initialState,
  reducers: {
    /** Resumes the round of that topic and seed, or starts it. */
    roundOpened(state, { payload }: PayloadAction<RoundDefinition>) {
      const openedRound =
        state.rounds.find(
          ({ definition }) =>
            definition.topicId === payload.topicId && definition.seed === payload.seed,
        ) ?? createRound(payload);
      const otherRounds = state.rounds.filter(round => round !== openedRound && !isFinished(round));
      const rounds = [isFinished(openedRound) ? createRound(payload) : openedRound, ...otherRounds];
      state.rounds = rounds.slice(0, MAX_ROUND_COUNT);
    },
    answerChanged(state, { payload }: PayloadAction<Answer>) {
      const response = findCurrentResponse(state);
      if (response?.outcome === null) {
        response.answer = { ...response.answer, ...payload };
        response.isChecked = false;
      }
    },
    attemptMade(state, { payload: { templateId, result } }: PayloadAction<Attempt>) {
      const response = findCurrentResponse(state);
      if (response?.outcome !== null) {
        return;
      }
      const isFirstAttempt = response.attemptCount === 0;
      if (isFirstAttempt) {
        const otherIds = state.missedTemplateIds.filter(id => id !== templateId);
        state.missedTemplateIds = result === 'correct' ? otherIds : [templateId, ...otherIds];
      }
      response.attemptCount += 1;
      response.isChecked = true;
      if (result !== 'wrong') {
        response.outcome = result === 'correct' && !isFirstAttempt ? 'corrected' : result;
      }
    },
    roundDiscarded(state) {
      state.rounds.shift();
    },
    nextProblemRequested(state) {
      const [round] = state.rounds;
      // The second tap of a double tap finds an open problem, and must not skip it.
      if (round && findCurrentResponse(state)?.outcome) {
        round.currentIndex += 1;
      }
    },
  },
  selectors: {
    selectOpenRound: state => state.rounds[0],
    selectCurrentResponse: findCurrentResponse,
    selectRoundInProgress: state => state.rounds.find(isInProgress),
    selectUnfinishedRound: (state, topicId: string) =>
      state.rounds.find(round => round.definition.topicId === topicId && !isFinished(round)),
    selectMissedTemplateIds: state => state.missedTemplateIds,
  },
});

export const { roundOpened, answerChanged, attemptMade, roundDiscarded, nextProblemRequested } =
  practiceRoundsSlice.actions;
export const {
  selectOpenRound,
  selectCurrentResponse,
  selectRoundInProgress,
  selectUnfinishedRound,
  selectMissedTemplateIds,
} = practiceRoundsSlice.selectors;
