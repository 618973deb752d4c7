import type { KnownValues, Solver, SolverContext } from '../../../../types/formula';
import type { Solution, SolutionNotice } from '../../../../types/solution';
import { validateIndex } from '../../../forms/numberRules';
import { atan2Deg, cosDeg, sinDeg, tanDeg } from '../../../math/angles';
import { removeAngleNoise, roundResult } from '../../intermediateValues';
import {
  createDirectSolution,
  createIndeterminateSolution,
  createNoSolution,
  prependOutputs,
} from '../../solutions';
import {
  addTerm,
  createStep,
  formatTex,
  markIntermediateResult,
  substituteValues,
} from '../../steps';
import { solveRefraction } from './snellSolvers';

export type SlabVariableId = 'n1' | 'theta1' | 'n2' | 'slabThickness' | 'lateralShift';
type SlabSolver<Unknown> = Solver<Exclude<SlabVariableId, Unknown>>;

export const SHIFT_EXPRESSION = formatTex`t · \frac{\sin |θ_1 − θ_2|}{\cos θ_2}`;
const UNBENT_RAY_MESSAGE = 'A ray that does not bend is not shifted, whatever the block.';

const TWO_BLOCKS_NOTICE: SolutionNotice = {
  tone: 'info',
  title: 'Two solutions',
  message:
    'A block of higher index than its surroundings shifts the ray to one side, and a block of lower index to the other. The diagram shows the first.',
};

/** Refracts the ray into the block, and passes its shift per unit of thickness to `solveCrossing`. */
function enterBlock(
  values: KnownValues<'n1' | 'theta1' | 'n2'>,
  context: SolverContext,
  solveCrossing: (shiftRatio: number, context: SolverContext) => Solution,
): Solution {
  const { roundValue } = context;
  const entry = solveRefraction(values, {
    ...context,
    markUnknown: angleDeg => markIntermediateResult(roundValue(angleDeg), '°'),
  });
  if (entry.results.theta2 === undefined) {
    return entry;
  }
  const theta2 = roundValue(entry.results.theta2);
  if (theta2 === 90) {
    return createNoSolution(
      'The ray does not cross the block',
      'At the critical angle it runs along the first face and never reaches the second.',
      entry.steps,
    );
  }
  const bendSine = sinDeg(Math.abs(removeAngleNoise(values.theta1 - theta2)));
  const solution = solveCrossing(bendSine / cosDeg(theta2), addTerm(context, 'θ_2', theta2, '°'));
  return prependOutputs({ results: { theta2 }, steps: entry.steps }, solution);
}

export const solveShift: SlabSolver<'lateralShift'> = (values, context) =>
  enterBlock(values, context, (shiftRatio, blockContext) =>
    createDirectSolution(values.slabThickness * shiftRatio, SHIFT_EXPRESSION, blockContext),
  );

export const solveThickness: SlabSolver<'slabThickness'> = (values, context) =>
  enterBlock(values, context, (shiftRatio, blockContext) => {
    const { lateralShift } = values;
    if (shiftRatio === 0 && lateralShift === 0) {
      return createIndeterminateSolution('Any thickness fits', UNBENT_RAY_MESSAGE);
    }
    if (shiftRatio === 0 || lateralShift === 0) {
      return createNoSolution(
        'No thickness gives this shift',
        'A ray is shifted when it bends at the first face, and only then.',
      );
    }
    const expression = formatTex`s · \frac{\cos θ_2}{\sin |θ_1 − θ_2|}`;
    return createDirectSolution(lateralShift / shiftRatio, expression, blockContext);
  });

/** `sign` is "−" for a block of higher index than its surroundings. Null when there is none. */
function solveBlockIndex(
  sign: '−' | '+',
  ...[{ n1, theta1, slabThickness, lateralShift }, context]: Parameters<SlabSolver<'n2'>>
): Solution | null {
  const { roundValue, markUnknown } = context;
  const offset = lateralShift / (slabThickness * cosDeg(theta1));
  const theta2 = roundValue(atan2Deg(tanDeg(theta1) + (sign === '+' ? offset : -offset), 1));
  if (removeAngleNoise(theta2) <= 0) {
    return null;
  }
  const n2 = (n1 * sinDeg(theta1)) / sinDeg(theta2);
  const angle = formatTex`θ_2 = \tan^{-1}(\tan θ_1 ${sign} \frac{s}{t · \cos θ_1})`;
  const index = formatTex`n_2 = ${n1} · \sin ${theta1}° / \sin ${theta2}°`;
  const steps = [
    createStep('Inside', substituteValues(angle, context), markIntermediateResult(theta2, '°')),
    createStep('Solve', index, markUnknown(n2)),
  ];
  return { kind: 'solved', results: { n2, theta2 }, steps };
}

export const solveSlabIndex: SlabSolver<'n2'> = (values, context) => {
  if (values.theta1 === 0 && values.lateralShift === 0) {
    return createIndeterminateSolution('Any index fits', UNBENT_RAY_MESSAGE);
  }
  const denserBlock = solveBlockIndex('−', values, context);
  const rarerBlock = solveBlockIndex('+', values, context);
  const isRarerPossible =
    values.lateralShift > 0 && validateIndex(roundResult(rarerBlock?.results.n2 ?? 0)) === null;
  const [first, second] = [denserBlock, isRarerPossible ? rarerBlock : null].filter(
    solution => solution !== null,
  );
  if (first === undefined) {
    return createNoSolution(
      'No block shifts the ray this far',
      'Even the highest index gives a shift below the thickness times sin θ₁.',
    );
  }
  const formula = formatTex`\tan θ_2 = \tan θ_1 ± \frac{s}{t · \cos θ_1}`;
  return {
    ...first,
    alternativeResults: second?.results,
    steps: [createStep('Formula', formula), ...first.steps, ...(second?.steps ?? [])],
    ...(second && { notice: TWO_BLOCKS_NOTICE }),
  };
};
