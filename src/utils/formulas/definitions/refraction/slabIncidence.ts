import type { Solver } from '../../../../types/formula';
import { asinDeg, cosDeg, sinDeg } from '../../../math/angles';
import { bisectRange } from '../../../math/bisection';
import { computeCriticalAngle, computeRefractionSine } from '../../../optics/snell';
import { roundResult } from '../../intermediateValues';
import { createIndeterminateSolution, createNoSolution } from '../../solutions';
import {
  addTerm,
  createStep,
  formatQuantity,
  formatTex,
  markIntermediateResult,
  substituteValues,
} from '../../steps';
import { getLengthUnit } from '../../choices';
import { SHIFT_EXPRESSION, type SlabVariableId } from './slabSolvers';

const TOLERANCE_DEG = 1e-14;

/** The shift rises with the angle of incidence, which has no formula and is found by bisection. */
export const solveSlabIncidence: Solver<Exclude<SlabVariableId, 'theta1'>> = (
  { n1, n2, slabThickness, lateralShift },
  context,
) => {
  const { choices, roundValue } = context;
  function computeInnerAngle(theta1: number): number {
    return asinDeg(Math.min(1, computeRefractionSine(n1, n2, theta1)));
  }
  function computeShift(theta1: number, theta2: number): number {
    return (slabThickness * sinDeg(Math.abs(theta1 - theta2))) / cosDeg(theta2);
  }

  if (n1 === n2) {
    const message = 'A block with the index of its surroundings does not shift a ray.';
    return lateralShift === 0
      ? createIndeterminateSolution('Any angle fits', message)
      : createNoSolution('No angle gives this shift', message);
  }
  if (n2 > n1 && lateralShift >= slabThickness) {
    return createNoSolution(
      'No angle gives this shift',
      'Even a ray that grazes the block is shifted by less than its thickness.',
    );
  }
  const range = { min: 0, max: lateralShift === 0 ? 0 : (computeCriticalAngle(n1, n2) ?? 90) };
  const theta1 = roundValue(
    bisectRange(
      range,
      TOLERANCE_DEG,
      angleDeg => computeShift(angleDeg, computeInnerAngle(angleDeg)) < lateralShift,
    ),
  );
  const theta2 = roundValue(computeInnerAngle(theta1));
  const angleContext = addTerm(addTerm(context, 'θ_1', theta1, '°'), 'θ_2', theta2, '°');
  const inside = formatTex`θ_2 = \sin^{-1}(${n1} · \sin ${theta1}° / ${n2})`;
  const shift = formatQuantity(roundResult(computeShift(theta1, theta2)), getLengthUnit(choices));
  const steps = [
    createStep('Formula', 's', SHIFT_EXPRESSION),
    createStep('By trial', 'θ_1', markIntermediateResult(theta1, '°')),
    createStep('Inside', inside, markIntermediateResult(theta2, '°')),
    createStep('Check', 's', substituteValues(SHIFT_EXPRESSION, angleContext), shift),
  ];
  return { kind: 'solved', results: { theta1, theta2 }, steps };
};
