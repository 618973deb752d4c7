import { useCallback, useLayoutEffect } from 'react';
import { getBuiltInMedium } from '../../store/builtInMedia';
import { useAppSelector, useAppStore } from '../../store/hooks';
import {
  currentEntryChanged,
  nextProblemRequested,
  roundResumed,
  roundStarted,
  selectPracticeRound,
} from '../../store/inputs/practiceRoundsSlice';
import { practiceAnswered } from '../../store/records/practiceProgressSlice';
import type { PracticeRound, RoundEntry } from '../../types/practice';
import { generateRoundProblems } from '../../utils/practice/generateProblems';
import { applyAnswer, isAttempted, isFinished } from '../../utils/practice/practiceRound';
import { createProblemSource } from '../../utils/practice/problemSource';
import { useDependencies } from '../shared/DependenciesContext';

/** Continues the unfinished round of `topicId` or starts one. The function starts another. */
export function usePracticeRound(topicId: string | null): [PracticeRound | undefined, () => void] {
  const store = useAppStore();
  const { generateRandom } = useDependencies();

  const startRound = useCallback(() => {
    const source = createProblemSource(generateRandom, getBuiltInMedium);
    store.dispatch(roundStarted({ topicId, problems: generateRoundProblems(topicId, source) }));
  }, [store, topicId, generateRandom]);

  useLayoutEffect(() => {
    const latestRound = selectPracticeRound(store.getState(), topicId);
    if (latestRound === undefined || isFinished(latestRound)) {
      startRound();
    } else {
      store.dispatch(roundResumed({ topicId }));
    }
  }, [store, topicId, startRound]);

  return [useAppSelector(state => selectPracticeRound(state, topicId)), startRound];
}

export interface EntryActions {
  changeAnswerText(answerText: string): void;
  submitAnswer(value: number): void;
  revealSolution(): void;
  showNextProblem(): void;
}

/** `entry` is the current entry of the round of `topicId`. */
export function useEntryActions(topicId: string | null, entry: RoundEntry): EntryActions {
  const { dispatch } = useAppStore();

  function recordAttempt(changes: Partial<RoundEntry>): void {
    if (!isAttempted(entry)) {
      const isCorrect = changes.outcome === 'correct';
      dispatch(practiceAnswered({ topicId: entry.problem.inputs.formulaId, isCorrect }));
    }
    dispatch(currentEntryChanged({ topicId, changes }));
  }

  return {
    changeAnswerText: answerText =>
      dispatch(currentEntryChanged({ topicId, changes: { answerText } })),
    submitAnswer: value => recordAttempt(applyAnswer(entry, value)),
    revealSolution: () => recordAttempt({ outcome: 'revealed' }),
    showNextProblem: () => dispatch(nextProblemRequested({ topicId })),
  };
}
