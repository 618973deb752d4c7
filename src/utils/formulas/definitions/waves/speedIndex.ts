import type { SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { roundToSignificant } from '../../../math/rounding';
import { computeLightSpeed, SPEED_OF_LIGHT } from '../../../optics/waves';
import { formatSpeed, SPEED_UNIT } from '../../../text/formatting';
import { getVacuumSpeed, TEXTBOOK_SPEED_OF_LIGHT } from '../../choices';
import { roundResult } from '../../intermediateValues';
import { createDirectSolution, createNoSolution } from '../../solutions';
import { createStep, markResult } from '../../steps';

/** Creates the solution for an index that follows from a speed. A rounded c still gives 1.000. */
export function createSpeedIndexSolution(
  refractiveIndex: number,
  expression: string,
  substitution: string,
  context: SolverContext,
): Solution {
  const solution = createDirectSolution(refractiveIndex, expression, substitution, context);
  if (roundResult(refractiveIndex) >= 1) {
    return solution;
  }
  const vacuumSpeed = getVacuumSpeed(context.choices);
  const vacuumSpeedText = `${formatSpeed(vacuumSpeed)}\u00A0${SPEED_UNIT}`;
  const isRoundedVacuumSpeed =
    roundToSignificant(computeLightSpeed(refractiveIndex), 3) === TEXTBOOK_SPEED_OF_LIGHT;
  if (vacuumSpeed === SPEED_OF_LIGHT && isRoundedVacuumSpeed) {
    return {
      kind: 'solved',
      results: { refractiveIndex: 1 },
      steps: [...solution.steps, createStep('Vacuum', `n ≈ ${markResult(1)}`)],
      notice: {
        tone: 'info',
        title: 'Taken as light in a vacuum',
        message: `Textbooks round c up to 3.00. It is really ${vacuumSpeedText}, so the working comes out just under 1.`,
      },
    };
  }
  return createNoSolution(
    'Faster than light in a vacuum',
    `Light crosses no material faster than c, which is ${vacuumSpeedText}. Check the numbers and their units.`,
  );
}
