// The outcomes that several formulas share.
import type { SolutionNotice, Solution, Step } from '../../types/formula';
import { formatSpeed, SPEED_UNIT } from '../text/formatting';
import { roundToSignificant } from '../math/rounding';
import { computeLightSpeed, SPEED_OF_LIGHT } from '../optics/waves';
import { roundResult } from './intermediateValues';
import { formatTex, markResult } from './steps';

export const TOTAL_REFLECTION_TITLE = 'Total internal reflection';

/** c to 3 significant figures, in m/s. */
const TEXTBOOK_SPEED_OF_LIGHT = 3e8;

export function createTotalReflection(message: string, steps: readonly Step[]): Solution {
  const notice: SolutionNotice = { tone: 'danger', title: TOTAL_REFLECTION_TITLE, message };
  return { kind: 'totalInternalReflection', results: {}, steps, notice };
}

export function createNoSolution(
  title: string,
  message: string,
  steps: readonly Step[] = [],
): Solution {
  return { kind: 'noSolution', results: {}, steps, notice: { tone: 'danger', title, message } };
}

/** Creates the solution for an index that follows from a speed. A rounded c still gives 1.000. */
export function createSpeedIndexSolution(
  refractiveIndex: number,
  steps: readonly Step[],
): Solution {
  if (roundResult(refractiveIndex) >= 1) {
    return { kind: 'solved', results: { refractiveIndex }, steps };
  }
  const vacuumSpeed = `${formatSpeed(SPEED_OF_LIGHT)}\u00A0${SPEED_UNIT}`;
  if (roundToSignificant(computeLightSpeed(refractiveIndex), 3) === TEXTBOOK_SPEED_OF_LIGHT) {
    return {
      kind: 'solved',
      results: { refractiveIndex: 1 },
      steps: [...steps, { label: 'Vacuum', notation: formatTex`n ≈ ${markResult(1)}` }],
      notice: {
        tone: 'info',
        title: 'Taken as light in a vacuum',
        message: `Textbooks round c up to 3.00. It is really ${vacuumSpeed}, so the working comes out just under 1.`,
      },
    };
  }
  return createNoSolution(
    'Faster than light in a vacuum',
    `Light crosses no material faster than c, which is ${vacuumSpeed}. Check the numbers and their units.`,
  );
}
