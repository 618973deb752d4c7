import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppStore } from '../../store/hooks';
import {
  answerChanged,
  attemptMade,
  selectCurrentResponse,
  type AttemptResult,
} from '../../store/inputs/practiceRoundsSlice';
import { practiceAnswered } from '../../store/records/practiceProgressSlice';
import type { PracticeProblem } from '../../types/practice';
import type { Answer, ProblemResponse } from '../../types/practiceRound';
import { gradeAnswer } from '../../utils/practice/gradeAnswer';

export interface AnswerFormState {
  /** Why the answer could not be graded. */
  error: string | undefined;
  changeAnswer(changes: Answer): void;
  checkAnswer(): void;
  revealSolution(): void;
}

/** `problem` and `response` must be the current ones of the open round. */
export function useAnswerForm(
  problem: PracticeProblem,
  response: ProblemResponse,
): AnswerFormState {
  const { dispatch, getState } = useAppStore();
  const [error, setError] = useState<string>();

  function recordAttempt(result: AttemptResult): void {
    // Only the first attempt counts toward a topic's progress.
    if (selectCurrentResponse(getState())?.attemptCount === 0) {
      dispatch(practiceAnswered({ topicId: problem.topicId, isCorrect: result === 'correct' }));
    }
    dispatch(attemptMade({ templateId: problem.templateId, result }));
  }

  function changeAnswer(changes: Answer): void {
    setError(undefined);
    dispatch(answerChanged(changes));
  }

  function checkAnswer(): void {
    const result = gradeAnswer(problem, response.answer);
    if (result.kind === 'invalid') {
      setError(result.message);
      return;
    }
    // The keyboard would cover the feedback.
    Keyboard.dismiss();
    recordAttempt(result.kind);
  }

  return { error, changeAnswer, checkAnswer, revealSolution: () => recordAttempt('revealed') };
}
