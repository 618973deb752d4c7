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
import { createStep, formatTex, markIntermediateResult } from '../../steps';
import { solveRefraction } from './snellSolvers';

export type SlabVariableId = 'n1' | 'theta1' | 'n2' | 'slabThickness' | 'lateralShift';
type SlabSolver<Unknown> = Solver<Exclude<SlabVariableId, Unknown>>;
type EntryId = 'n1' | 'theta1' | 'n2';

const UNBENT_RAY_MESSAGE = 'A ray that does not bend is not shifted, whatever the block.';

const TWO_BLOCKS_NOTICE: SolutionNotice = {
  tone: 'info',
  title: 'Two solutions',
  message:
    'A block of higher index than its surroundings shifts the ray to one side, and a block of lower index to the other. The diagram shows the first.',
};

/** Refracts the ray into the block, and passes its angle there to `solveCrossing`. */
function enterBlock(
  values: KnownValues<EntryId>,
  context: SolverContext<EntryId>,
  solveCrossing: (theta2: number, bendSine: number, bendNotation: string) => Solution,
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
  const bendNotation = formatTex`\sin |${values.theta1}° − ${theta2}°|`;
  const solution = solveCrossing(theta2, bendSine, bendNotation);
  return prependOutputs({ results: { theta2 }, steps: entry.steps }, solution);
}

export const solveShift: SlabSolver<'lateralShift'> = (values, context) =>
  enterBlock(values, context, (theta2, bendSine, bendNotation) =>
    createDirectSolution(
      (values.slabThickness * bendSine) / cosDeg(theta2),
      formatTex`t · \frac{\sin |θ_1 − θ_2|}{\cos θ_2}`,
      formatTex`${context.terms.slabThickness} · \frac{${bendNotation}}{\cos ${theta2}°}`,
      context,
    ),
  );

export const solveThickness: SlabSolver<'slabThickness'> = (values, context) =>
  enterBlock(values, context, (theta2, bendSine, bendNotation) => {
    const { lateralShift } = values;
    if (bendSine === 0 && lateralShift === 0) {
      return createIndeterminateSolution('Any thickness fits', UNBENT_RAY_MESSAGE);
    }
    if (bendSine === 0 || lateralShift === 0) {
      return createNoSolution(
        'No thickness gives this shift',
        'A ray is shifted when it bends at the first face, and only then.',
      );
    }
    return createDirectSolution(
      (lateralShift * cosDeg(theta2)) / bendSine,
      formatTex`s · \frac{\cos θ_2}{\sin |θ_1 − θ_2|}`,
      formatTex`${context.terms.lateralShift} · \frac{\cos ${theta2}°}{${bendNotation}}`,
      context,
    );
  });

/** `sign` is "−" for a block of higher index than its surroundings. Null when there is none. */
function solveBlockIndex(
  sign: '−' | '+',
  ...[{ n1, theta1, slabThickness, lateralShift }, context]: Parameters<SlabSolver<'n2'>>
): Solution | null {
  const { terms, roundValue, markUnknown } = context;
  const offset = lateralShift / (slabThickness * cosDeg(theta1));
  const theta2 = roundValue(atan2Deg(tanDeg(theta1) + (sign === '+' ? offset : -offset), 1));
  if (removeAngleNoise(theta2) <= 0) {
    return null;
  }
  const n2 = (n1 * sinDeg(theta1)) / sinDeg(theta2);
  const offsetNotation = formatTex`\frac{${terms.lateralShift}}{${terms.slabThickness} · \cos ${theta1}°}`;
  const steps = [
    createStep(
      'Inside',
      formatTex`θ_2 = \tan^{-1}(\tan ${theta1}° ${sign} ${offsetNotation})`,
      markIntermediateResult(theta2, '°'),
    ),
    createStep(
      'Solve',
      formatTex`n_2 = ${n1} · \sin ${theta1}° / \sin ${theta2}°`,
      markUnknown(n2),
    ),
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
