import type { PracticeRound, RoundEntry } from '../../types/practice';
import type { PracticeProgress } from '../../types/records';
import { isCorrectAnswer } from './gradeAnswer';

/** Only the first attempt at a problem counts toward a topic's progress. */
export function isAttempted({ lastWrongAnswer, outcome }: RoundEntry): boolean {
  return lastWrongAnswer !== null || outcome !== null;
}

export function isFinished({ entries, currentIndex }: PracticeRound): boolean {
  return currentIndex === entries.length;
}

export function isInProgress(round: PracticeRound): boolean {
  return !isFinished(round) && round.entries.some(isAttempted);
}

/** Returns the changes to `entry` after the user submits `value`. */
export function applyAnswer(entry: RoundEntry, value: number): Partial<RoundEntry> {
  if (!isCorrectAnswer(entry.problem, value)) {
    return { lastWrongAnswer: value };
  }
  return { outcome: isAttempted(entry) ? 'corrected' : 'correct' };
}

export function describePosition({ entries, currentIndex }: PracticeRound): string {
  return `Problem ${currentIndex + 1} of ${entries.length}`;
}

export function describeScore({
  correctCount,
  answerCount,
}: Omit<PracticeProgress, 'topicId'>): string {
  return `${correctCount} of ${answerCount} right first time`;
}
