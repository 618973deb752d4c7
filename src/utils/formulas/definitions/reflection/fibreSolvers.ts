import type { KnownValues, SolverContext } from '../../../../types/formula';
import type { DerivedOutputs, Solution, SolutionNotice } from '../../../../types/solution';
import { asinDeg, sinDeg } from '../../../math/angles';
import { computeCriticalAngle } from '../../../optics/snell';
import { createDirectSolution, createNoSolution, prependOutputs } from '../../solutions';
import {
  addTerm,
  createStep,
  formatTex,
  markIntermediateResult,
  markResult,
  substituteValues,
} from '../../steps';

type FibreIndices = KnownValues<'coreIndex' | 'claddingIndex'>;

export const NUMERICAL_APERTURE = {
  id: 'numericalAperture',
  symbol: formatTex`\text{NA}`,
  name: 'aperture',
  unit: '',
} as const;

const FULL_ACCEPTANCE_NOTICE: SolutionNotice = {
  tone: 'info',
  title: 'Every ray is guided',
  message:
    'The numerical aperture is at least the index of the surroundings, so the fibre accepts light at any angle.',
};

export function solveAperture(
  { coreIndex, claddingIndex }: FibreIndices,
  context: SolverContext,
): Solution {
  if (coreIndex <= claddingIndex) {
    return createNoSolution(
      'The fibre does not guide light',
      'Total internal reflection needs a core with a higher index than its cladding.',
    );
  }
  return createDirectSolution(
    context.roundValue(Math.sqrt(coreIndex ** 2 - claddingIndex ** 2)),
    formatTex`\sqrt{n_1^2 − n_2^2}`,
    { ...context, unknown: NUMERICAL_APERTURE, markUnknown: markIntermediateResult },
  );
}

export function solveCoreIndex(
  claddingIndex: number,
  numericalAperture: number,
  context: SolverContext,
): Solution {
  const coreIndex = Math.hypot(claddingIndex, numericalAperture);
  return createDirectSolution(coreIndex, formatTex`\sqrt{n_2^2 + \text{NA}^2}`, context);
}

export function solveCladdingIndex(
  coreIndex: number,
  numericalAperture: number,
  context: SolverContext,
): Solution {
  if (numericalAperture >= coreIndex) {
    return createNoSolution(
      'No cladding gives this aperture',
      'The numerical aperture is always below the index of the core.',
    );
  }
  const claddingIndex = Math.sqrt(coreIndex ** 2 - numericalAperture ** 2);
  return createDirectSolution(claddingIndex, formatTex`\sqrt{n_1^2 − \text{NA}^2}`, context);
}

export function solveAmbientIndex(
  values: FibreIndices & KnownValues<'acceptanceDeg'>,
  context: SolverContext,
): Solution {
  const aperture = solveAperture(values, context);
  const { numericalAperture } = aperture.results;
  if (numericalAperture === undefined) {
    return aperture;
  }
  const ambientIndex = numericalAperture / sinDeg(values.acceptanceDeg);
  const ratio = formatTex`n_0 = ${numericalAperture} / \sin ${values.acceptanceDeg}°`;
  const step = createStep('Outside', ratio, markResult(ambientIndex));
  return prependOutputs(aperture, { kind: 'solved', results: { ambientIndex }, steps: [step] });
}

/** Computes the aperture from the acceptance angle, and passes it to `solveIndex` with `knownIndex`. */
export function solveFromAcceptance(
  { ambientIndex, acceptanceDeg }: KnownValues<'ambientIndex' | 'acceptanceDeg'>,
  knownIndex: number,
  solveIndex: typeof solveCoreIndex,
  context: SolverContext,
): Solution {
  const numericalAperture = context.roundValue(ambientIndex * sinDeg(acceptanceDeg));
  const expression = substituteValues(formatTex`\text{NA} = n_0 · \sin θ_a`, context);
  const step = createStep('Aperture', expression, markIntermediateResult(numericalAperture));
  const apertureContext = addTerm(context, NUMERICAL_APERTURE.symbol, numericalAperture);
  const solution = solveIndex(knownIndex, numericalAperture, apertureContext);
  return prependOutputs({ results: { numericalAperture }, steps: [step] }, solution);
}

export function deriveAcceptance(numericalAperture: number, ambientIndex: number): DerivedOutputs {
  const ratio = formatTex`${numericalAperture} / ${ambientIndex}`;
  if (numericalAperture >= ambientIndex) {
    const step = createStep('Angle', `${ratio} ≥ 1 → θ_a`, markResult(90, '°'));
    return { results: { acceptanceDeg: 90 }, steps: [step], notice: FULL_ACCEPTANCE_NOTICE };
  }
  const acceptanceDeg = asinDeg(numericalAperture / ambientIndex);
  const inversion = formatTex`θ_a = \sin^{-1}(${ratio})`;
  return {
    results: { acceptanceDeg },
    steps: [createStep('Angle', inversion, markResult(acceptanceDeg, '°'))],
  };
}

export function deriveCriticalAngle({ coreIndex, claddingIndex }: FibreIndices): DerivedOutputs {
  const criticalAngleDeg = computeCriticalAngle(coreIndex, claddingIndex) ?? 90;
  const inversion = formatTex`θ_c = \sin^{-1}(${claddingIndex} / ${coreIndex})`;
  return {
    results: { criticalAngleDeg },
    steps: [createStep('Critical', inversion, markResult(criticalAngleDeg, '°'))],
  };
}
