import { describeMedium } from '../../materials/media';
import { formatSpokenAngle } from '../../text/formatting';
import type { BoundaryResult } from '../../optics/boundary';
import type { BoundaryModel } from './boundaryModel';

function describeIncidence(incidenceDeg: number, topName: string, bottomName: string): string {
  return `Light in ${topName} meets ${bottomName} at ${formatSpokenAngle(incidenceDeg)}`;
}

/** Describes a boundary in one sentence for screen readers. The names are from `describeMedium`. */
export function describeBoundary(
  { n1, n2, incidenceDeg, refraction }: BoundaryResult,
  topName: string,
  bottomName: string,
): string {
  if (refraction.kind === 'totalInternalReflection') {
    const criticalAngle = formatSpokenAngle(refraction.criticalAngleDeg);
    const incidence = describeIncidence(incidenceDeg, topName, bottomName);
    return `${incidence}, past the critical angle of ${criticalAngle}, and is totally reflected.`;
  }
  const passage = `Light passes from ${topName} into ${bottomName} at ${formatSpokenAngle(incidenceDeg)}`;
  if (n1 === n2 || incidenceDeg === 0) {
    return `${passage} without bending.`;
  }
  const direction = n2 > n1 ? 'towards' : 'away from';
  const refractionAngle = formatSpokenAngle(refraction.refractionDeg);
  return `${passage} and bends ${direction} the normal, to ${refractionAngle}.`;
}

export function describeBoundaryQuestion({ values, media }: BoundaryModel): string {
  const { top, bottom } = media;
  return describeIncidence(values.incidenceDeg, describeMedium(top), describeMedium(bottom));
}

export function describeBoundaryOutcome({ result, media }: BoundaryModel): string {
  return describeBoundary(result, describeMedium(media.top), describeMedium(media.bottom));
}
