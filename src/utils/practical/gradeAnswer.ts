import { roundToDecimals } from '../math/rounding';

const MAX_EXCELLENT_ERROR_PERCENT = 1;
const MAX_CLOSE_ERROR_PERCENT = 5;

export type Accuracy = 'excellent' | 'close' | 'inaccurate';

export interface AnswerGrade {
  /** Relative to the actual index, rounded to the one decimal that is shown. */
  errorPercent: number;
  accuracy: Accuracy;
}

function classifyError(errorPercent: number): Accuracy {
  if (errorPercent <= MAX_EXCELLENT_ERROR_PERCENT) {
    return 'excellent';
  }
  return errorPercent <= MAX_CLOSE_ERROR_PERCENT ? 'close' : 'inaccurate';
}

export function gradeAnswer(answer: number, actualIndex: number): AnswerGrade {
  const errorPercent = roundToDecimals((100 * Math.abs(answer - actualIndex)) / actualIndex, 1);
  return { errorPercent, accuracy: classifyError(errorPercent) };
}
