import type { FormulaModel, KnownValues, Solver, SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { getSelectedOption, LENGTH_UNIT } from '../../choices';
import { defineModel } from '../../defineFormula';
import type { SignConvention } from '../../signConvention';
import { prependOutputs } from '../../solutions';
import { formatTerm, formatTex, markIntermediateResult } from '../../steps';
import {
  deriveMagnification,
  solveFocalLength,
  solveImageDistance,
  solveObjectDistance,
  type DistanceId,
} from './distanceSolvers';
import { createImageOutputs, createObjectHeight, deriveImageOutputs } from './imageOutputs';
import { convertToFocalLength, convertToPower } from './lensPowerSteps';
import {
  createFocalLength,
  createImageDistance,
  createObjectDistance,
  MAGNIFICATION,
  POWER,
} from './lensQuantities';
import { formatReciprocals } from './lensSolutions';

/** Converts the power, and passes the focal length and its notation to `solveDistance`. */
function solveFromPower(
  { power }: KnownValues<'power'>,
  { choices, roundValue }: SolverContext,
  solveDistance: (focalLength: number, term: string) => Solution,
): Solution {
  const unit = getSelectedOption(LENGTH_UNIT, choices);
  const [exactLength, step] = convertToFocalLength(power, unit, roundValue);
  const focalLength = roundValue(exactLength);
  const solution = solveDistance(focalLength, formatTerm(focalLength, unit.id));
  return prependOutputs({ results: { focalLength }, steps: [step] }, solution);
}

const solvePower: Solver<DistanceId> = (values, context) => {
  const { choices, roundValue } = context;
  const unit = getSelectedOption(LENGTH_UNIT, choices);
  const focus = solveFocalLength(values, {
    ...context,
    unknown: createFocalLength(choices),
    markUnknown: value => markIntermediateResult(roundValue(value), unit.id),
  });
  if (focus.results.focalLength === undefined) {
    return { ...focus, results: { power: 0 } };
  }
  const [power, step] = convertToPower(roundValue(focus.results.focalLength), unit);
  return prependOutputs(focus, { kind: 'solved', results: { power }, steps: [step] });
};

/** The thin lens equation in P, u and v. */
export function createPowerModel({ plus, note }: SignConvention): FormulaModel {
  return defineModel<DistanceId | 'power' | 'objectHeight', 'objectHeight'>({
    equation: formatTex`P = \frac{1}{f} = ${formatReciprocals('v', plus, 'u')}`,
    note: `${note}. A diverging lens has a negative P`,
    getVariables: choices => [
      POWER,
      createObjectDistance(choices),
      createObjectHeight(choices),
      createImageDistance(choices),
    ],
    getOutputs: choices => [
      createFocalLength(choices),
      MAGNIFICATION,
      ...createImageOutputs(choices),
    ],
    solvers: {
      power: solvePower,
      objectDistance: (values, context) =>
        solveFromPower(values, context, (focalLength, term) => {
          const terms = { ...context.terms, focalLength: term };
          return solveObjectDistance({ ...values, focalLength }, { ...context, terms });
        }),
      imageDistance: (values, context) =>
        solveFromPower(values, context, (focalLength, term) => {
          const terms = { ...context.terms, focalLength: term };
          return solveImageDistance({ ...values, focalLength }, { ...context, terms });
        }),
    },
    deriveOutputs: (values, context) =>
      deriveMagnification(values, context, magnification =>
        deriveImageOutputs({ ...values, magnification }, context),
      ),
  });
}
