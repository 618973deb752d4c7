import { useAppStore } from '../../store/hooks';
import {
  attemptMade,
  selectCurrentResponse,
  type AttemptResult,
} from '../../store/inputs/practiceRoundsSlice';
import { practiceAnswered } from '../../store/records/practiceProgressSlice';
import type { PracticeProblem } from '../../types/practice';

/** Returns a function that records an attempt at `problem`, the current problem. */
export function useRecordAttempt({
  topicId,
  templateId,
}: PracticeProblem): (result: AttemptResult) => void {
  const { dispatch, getState } = useAppStore();
  return result => {
    // Only the first attempt counts toward a topic's progress.
    if (selectCurrentResponse(getState())?.attemptCount === 0) {
      dispatch(practiceAnswered({ topicId, isCorrect: result === 'correct' }));
    }
    dispatch(attemptMade({ templateId, result }));
  };
}
