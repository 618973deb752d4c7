import type { SolverContext, Step } from '../../types/formula';
import type { Solution } from '../../types/solution';
import { asinDeg } from '../math/angles';
import { computeRefractionSine, refractRay, type Refraction } from '../optics/snell';
import { roundUntil } from './intermediateValues';
import { createTotalReflection } from './solutions';
import { formatTerm, formatTex } from './steps';
import { formatInputValue } from './valueText';

export const UNREACHABLE_ANGLE_TITLE = 'No ray gives this angle';

interface RefractionDetails {
  /** Its angle follows from `sine`, and has the sign of the angle of incidence. */
  refraction: Refraction;
  /** The sine of the refraction angle, as a step shows it. */
  sine: number;
  /** The notation of `sine`. It ends in "> 1" for a total reflection. */
  sineNotation: string;
  /** Notation such as "1.5 · sin 30° / 1 = 0.75". */
  substitution: string;
}

export function createRefractionDetails(
  n1: number,
  n2: number,
  incidenceDeg: number,
  { roundValue }: SolverContext,
): RefractionDetails {
  const refraction = refractRay(n1, n2, Math.abs(incidenceDeg));
  const exactSine = computeRefractionSine(n1, n2, incidenceDeg);
  const expression = formatTex`${n1} · \sin ${formatTerm(incidenceDeg, '°')} / ${n2}`;
  if (refraction.kind === 'totalInternalReflection') {
    const sine = roundUntil(exactSine, roundedSine => roundedSine > 1);
    const sineNotation = formatTex`${sine} > 1`;
    return { refraction, sine, sineNotation, substitution: `${expression} = ${sineNotation}` };
  }
  const sine = roundValue(exactSine);
  const refractionDeg =
    sine === exactSine ? Math.sign(incidenceDeg) * refraction.refractionDeg : asinDeg(sine);
  const sineNotation = formatTex`${sine}`;
  return {
    refraction: { kind: 'refracted', refractionDeg },
    sine,
    sineNotation,
    substitution: `${expression} = ${sineNotation}`,
  };
}

/** Formats a limit with enough digits to stay below the `exceedingDeg` that passes it. */
export function formatExceededAngle(limitDeg: number, exceedingDeg: number): string {
  return `${formatInputValue(roundUntil(limitDeg, roundedDeg => roundedDeg < exceedingDeg))}°`;
}

/** Explains why no angle on `unknownSide` (1 for incidence) matches `knownDeg` on the other. */
export function explainMissingAngle(
  unknownSide: 1 | 2,
  knownDeg: number,
  criticalAngleDeg: number,
  steps: readonly Step[],
  subject = 'light',
): Solution {
  const criticalAngle = formatExceededAngle(criticalAngleDeg, knownDeg);
  return unknownSide === 2
    ? createTotalReflection(
        `${formatInputValue(knownDeg)}° is past the critical angle of ${criticalAngle}, so no ${subject} crosses the boundary.`,
        steps,
      )
    : createTotalReflection(
        `θ₂ is at most ${criticalAngle}, and ${subject} sent back along this path meets total internal reflection.`,
        steps,
        UNREACHABLE_ANGLE_TITLE,
      );
}
