import { asinDeg } from '../math/angles';
import { computeRefractionSine, refractRay, type Refraction } from '../optics/snell';
import { roundIntermediateValue, roundUntil } from './intermediateValues';
import { formatTex } from './steps';
import { formatInputValue } from './valueText';

interface RefractionDetails {
  refraction: Refraction;
  /** The sine of the refraction angle, with the figures that its outcome needs. */
  sine: number;
  /** Notation such as "1.5 · sin 30° / 1 = 0.75". It ends in "> 1" for a total reflection. */
  substitution: string;
}

export function createRefractionDetails(
  n1: number,
  n2: number,
  incidenceDeg: number,
): RefractionDetails {
  const refraction = refractRay(n1, n2, incidenceDeg);
  const exactSine = computeRefractionSine(n1, n2, incidenceDeg);
  const expression = formatTex`${n1} · \sin ${incidenceDeg}° / ${n2}`;
  if (refraction.kind === 'totalInternalReflection') {
    const sine = roundUntil(exactSine, roundedSine => roundedSine > 1);
    return { refraction, sine, substitution: formatTex`${expression} = ${sine} > 1` };
  }
  const sine = roundIntermediateValue(exactSine, refraction.refractionDeg, asinDeg);
  return { refraction, sine, substitution: formatTex`${expression} = ${sine}` };
}

/** Formats a limit with enough figures to stay below the `exceedingDeg` that passes it. */
export function formatExceededAngle(limitDeg: number, exceedingDeg: number): string {
  return `${formatInputValue(roundUntil(limitDeg, roundedDeg => roundedDeg < exceedingDeg))}°`;
}
