// Adapts the solvers of Snell's law to angles that are measured from the surface.
import type { Solver, Step } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { removeAngleNoise } from '../../intermediateValues';
import { createStep, formatTerm, formatTex, markIntermediateResult, markResult } from '../../steps';

export const SIDES = [1, 2];

function computeComplement(angleDeg: number): number {
  return removeAngleNoise(90 - angleDeg);
}

/** Adapts the texts of `solution`, which assume angles from the normal, to surface angles. */
function clarifyAngleReference(solution: Solution): Solution {
  if (solution.kind === 'solved') {
    // `resultName` names the angle from the normal, not its complement.
    return { ...solution, resultName: undefined };
  }
  const { notice } = solution;
  const quotesAngle = notice.title.includes('°') || notice.message.includes('°');
  const message = `${notice.message} These angles are from the normal.`;
  return quotesAngle ? { ...solution, notice: { ...notice, message } } : solution;
}

/** Wraps `solve` so that it takes and gives angles from the surface, converted in steps. */
export function convertSurfaceAngles<KnownId extends string>(
  solve: Solver<KnownId>,
): Solver<KnownId> {
  return (knownValues, context) => {
    const { roundValue } = context;
    const surfaceValues: Partial<Record<string, number>> = knownValues;
    const normalAngles: Record<string, number> = {};
    const results: Record<string, number> = {};
    const steps: Step[] = [];
    const terms = { ...context.terms };

    for (const side of SIDES) {
      const surfaceDeg = surfaceValues[`theta${side}`];
      if (surfaceDeg !== undefined) {
        const normalDeg = computeComplement(surfaceDeg);
        normalAngles[`theta${side}`] = normalDeg;
        terms[`θ_${side}`] = formatTerm(normalDeg, '°');
        results[`theta${side}FromNormal`] = normalDeg;
        steps.push(
          createStep('Convert', formatTex`θ_${side} = 90° − ${surfaceDeg}° = ${normalDeg}°`),
        );
      }
    }

    const markUnknown = (value: number): string =>
      markIntermediateResult(roundValue(value), context.unknown.unit);
    const solution = solve({ ...knownValues, ...normalAngles }, { ...context, terms, markUnknown });
    steps.push(...solution.steps);

    for (const side of SIDES) {
      const solvedDeg = solution.results[`theta${side}`];
      if (solvedDeg !== undefined) {
        const normalDeg = roundValue(solvedDeg);
        const surfaceDeg = computeComplement(normalDeg);
        results[`theta${side}`] = surfaceDeg;
        results[`theta${side}FromNormal`] = normalDeg;
        const conversion = formatTex`α_${side} = 90° − ${normalDeg}°`;
        steps.push(createStep('Convert', conversion, markResult(surfaceDeg, '°')));
      }
    }
    return {
      ...clarifyAngleReference(solution),
      results: { ...solution.results, ...results },
      steps,
    };
  };
}
