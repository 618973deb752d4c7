// The outcomes that several formulas share.
import type { Remark, Solution, Step } from '../../types/formula';
import { formatSpeed, SPEED_UNIT } from '../numbers/formatting';
import { SPEED_OF_LIGHT } from '../optics/waves';
import { roundResult } from './carriedValues';

export const TOTAL_REFLECTION_TITLE = 'Total internal reflection';

export function createTotalReflection(message: string, steps: readonly Step[]): Solution {
  const remark: Remark = { tone: 'danger', title: TOTAL_REFLECTION_TITLE, message };
  return { kind: 'totalInternalReflection', results: {}, steps, remark };
}

export function createNoSolution(
  title: string,
  message: string,
  steps: readonly Step[] = [],
): Solution {
  return { kind: 'noSolution', results: {}, steps, remark: { tone: 'danger', title, message } };
}

/** Creates the solution for an index that follows from a speed. A rounded c still gives 1.000. */
export function createSpeedIndexSolution(
  refractiveIndex: number,
  steps: readonly Step[],
): Solution {
  if (roundResult(refractiveIndex) >= 1) {
    return { kind: 'solved', results: { refractiveIndex }, steps };
  }
  return createNoSolution(
    'Faster than light in a vacuum',
    `Light crosses no material faster than c, which is ${formatSpeed(SPEED_OF_LIGHT)} ${SPEED_UNIT}. Check the numbers and their units.`,
  );
}
