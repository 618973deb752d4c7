import type { KnownValues, Solver, SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { atan2Deg, cosDeg, sinDeg } from '../../../math/angles';
import { solveIndexFromMinimumDeviation } from '../../../optics/prism';
import { removeAngleNoise } from '../../intermediateValues';
import { createRefractionDetails, formatExceededAngle } from '../../refractionDetails';
import {
  createDirectSolution,
  createInconsistentSolution,
  createIndeterminateSolution,
  createNoSolution,
  createTotalReflection,
} from '../../solutions';
import { createStep, formatTex } from '../../steps';

export type DeviationVariableId = 'refractiveIndex' | 'deviationDeg' | 'apexDeg' | 'ambientIndex';
type DeviationSolver<Unknown> = Solver<Exclude<DeviationVariableId, Unknown>>;
type AngleId = 'apexDeg' | 'deviationDeg';

const SINE_RATIO = formatTex`\frac{\sin((A + δ_{min})/2)}{\sin(A/2)}`;

/** Passes n/n₀, and its notation in numbers, to `solveIndex`. */
function solveFromRelativeIndex(
  { apexDeg, deviationDeg }: KnownValues<AngleId>,
  { terms }: SolverContext<AngleId>,
  solveIndex: (relativeIndex: number, notation: string) => Solution,
): Solution {
  const relativeIndex = solveIndexFromMinimumDeviation(deviationDeg, apexDeg);
  if (relativeIndex === null) {
    return createNoSolution(
      'No prism bends light this far',
      'The ray enters at half the sum of the apex angle and the deviation, so that sum must be above 0° and at most 180°.',
    );
  }
  const notation = formatTex`\frac{\sin((${apexDeg}° + ${terms.deviationDeg})/2)}{\sin(${apexDeg}°/2)}`;
  return solveIndex(relativeIndex, notation);
}

export const solveRefractiveIndex: DeviationSolver<'refractiveIndex'> = (values, context) =>
  solveFromRelativeIndex(values, context, (relativeIndex, notation) =>
    createDirectSolution(
      values.ambientIndex * relativeIndex,
      `n_0 · ${SINE_RATIO}`,
      `${context.terms.ambientIndex} · ${notation}`,
      context,
    ),
  );

export const solveAmbientIndex: DeviationSolver<'ambientIndex'> = (values, context) =>
  solveFromRelativeIndex(values, context, (relativeIndex, notation) =>
    createDirectSolution(
      values.refractiveIndex / relativeIndex,
      `n / ${SINE_RATIO}`,
      `${context.terms.refractiveIndex} / ${notation}`,
      context,
    ),
  );

export const solveApexAngle: DeviationSolver<'apexDeg'> = (values, context) => {
  const { refractiveIndex, ambientIndex, deviationDeg } = values;
  if (deviationDeg === 0 && refractiveIndex === ambientIndex) {
    return createIndeterminateSolution(
      'Any apex angle fits',
      'A prism with the index of its surroundings does not bend light.',
    );
  }
  const sign = Math.sign(deviationDeg);
  const denominator = refractiveIndex / ambientIndex - cosDeg(deviationDeg / 2);
  const apexDeg = 2 * atan2Deg(sign * sinDeg(deviationDeg / 2), sign * denominator);
  const entryDeg = removeAngleNoise((apexDeg + deviationDeg) / 2);
  if (sign * denominator <= 0 || entryDeg > 90) {
    return createInconsistentSolution();
  }
  const halfDeviation = `(${context.terms.deviationDeg}/2)`;
  const tangent = formatTex`\frac{\sin${halfDeviation}}{${refractiveIndex}/${ambientIndex} − \cos${halfDeviation}}`;
  return createDirectSolution(
    apexDeg,
    formatTex`2 · \tan^{-1}\frac{\sin(δ_{min}/2)}{n/n_0 − \cos(δ_{min}/2)}`,
    formatTex`2 · \tan^{-1}${tangent}`,
    context,
  );
};

export const solveDeviation: DeviationSolver<'deviationDeg'> = (values, context) => {
  const { refractiveIndex, ambientIndex, apexDeg } = values;
  const details = createRefractionDetails(refractiveIndex, ambientIndex, apexDeg / 2, context);
  const { refraction, sine, sineNotation } = details;
  const substitution = formatTex`${refractiveIndex} · \sin(${apexDeg}°/2) / ${ambientIndex}`;
  const steps = [
    createStep('Formula', 'δ_{min} = 2θ_{in} − A'),
    createStep('Face 1', formatTex`\sin θ_{in} = \frac{n · \sin(A/2)}{n_0}`),
    createStep('Substitute', substitution, sineNotation),
  ];
  if (refraction.kind === 'totalInternalReflection') {
    const maxApex = formatExceededAngle(2 * refraction.criticalAngleDeg, apexDeg);
    const message = `No ray leaves the second face unless the apex angle is below ${maxApex}.`;
    return createTotalReflection(message, steps);
  }
  const deviationDeg = removeAngleNoise(2 * refraction.refractionDeg - apexDeg);
  const expression = formatTex`δ_{min} = 2 · \sin^{-1}(${sine}) − ${apexDeg}°`;
  steps.push(createStep('Solve', expression, context.markUnknown(deviationDeg)));
  return { kind: 'solved', results: { deviationDeg }, steps };
};
