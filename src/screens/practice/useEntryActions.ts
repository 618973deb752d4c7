import { useAppStore } from '../../store/hooks';
import { currentEntryChanged, nextProblemRequested } from '../../store/inputs/practiceRoundsSlice';
import { practiceAnswered } from '../../store/records/practiceProgressSlice';
import type { RoundEntry } from '../../types/practice';
import { applyAnswer, isAttempted } from '../../utils/practice/practiceRound';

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
