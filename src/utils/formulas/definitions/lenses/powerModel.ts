import type { FormulaModel, Solver, SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { getSelectedOption, LENGTH_UNIT } from '../../choices';
import { defineModel } from '../../defineFormula';
import { allowInfinity } from '../../infinity';
import type { SignConvention } from '../../signConvention';
import { prependOutputs } from '../../solutions';
import { addTerm, formatTex, markIntermediateResult } from '../../steps';
import { deriveImage, DISTANCE_SOLVERS, type DistanceId } from './distanceModel';
import { createImageOutputs, createObjectHeight } from './imageOutputs';
import { convertToFocalLength, convertToPower } from './lensPowerSteps';
import {
  createFocalLength,
  createImageDistance,
  createObjectDistance,
  MAGNIFICATION,
  POWER,
} from './lensQuantities';
import { formatReciprocals } from './lensSolutions';

/** Adapts `solveDistance` to a given power, which a first step converts to the focal length. */
function solveFromPower<Values extends { power: number }>(
  solveDistance: (values: Values & { focalLength: number }, context: SolverContext) => Solution,
  values: Values,
  context: SolverContext,
): Solution {
  const unit = getSelectedOption(LENGTH_UNIT, context.choices);
  const [exactLength, step] = convertToFocalLength(values.power, unit, context.roundValue);
  const focalLength = context.roundValue(exactLength);
  const solution = solveDistance(
    { ...values, focalLength },
    addTerm(context, 'f', focalLength, unit.id),
  );
  return prependOutputs({ results: { focalLength }, steps: [step] }, solution);
}

const solvePower: Solver<DistanceId> = (values, context) => {
  const { choices, roundValue } = context;
  const unit = getSelectedOption(LENGTH_UNIT, choices);
  const focus = DISTANCE_SOLVERS.focalLength(values, {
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
      allowInfinity(createObjectDistance(choices)),
      createObjectHeight(choices),
      allowInfinity(createImageDistance(choices)),
    ],
    getOutputs: choices => [
      createFocalLength(choices),
      MAGNIFICATION,
      ...createImageOutputs(choices),
    ],
    solvers: {
      power: solvePower,
      objectDistance: (values, context) =>
        solveFromPower(DISTANCE_SOLVERS.objectDistance, values, context),
      imageDistance: (values, context) =>
        solveFromPower(DISTANCE_SOLVERS.imageDistance, values, context),
    },
    deriveOutputs: deriveImage,
  });
}
