import { describeMedium } from '../../materials/media';
import { formatSpokenAngle } from '../../text/formatting';
import type { BoundaryModel } from './boundaryModel';

export function describeBoundaryQuestion({ values, media }: BoundaryModel): string {
  return `Light in ${describeMedium(media.top)} meets ${describeMedium(media.bottom)} at ${formatSpokenAngle(values.incidenceDeg)}`;
}

export function describeBoundaryOutcome(model: BoundaryModel): string {
  const { n1, n2, incidenceDeg, refraction } = model.result;
  const { top, bottom } = model.media;
  if (refraction.kind === 'totalInternalReflection') {
    const criticalAngle = formatSpokenAngle(refraction.criticalAngleDeg);
    return `${describeBoundaryQuestion(model)}, past the critical angle of ${criticalAngle}, and is totally reflected.`;
  }
  const passage = `Light passes from ${describeMedium(top)} into ${describeMedium(bottom)} at ${formatSpokenAngle(incidenceDeg)}`;
  if (n1 === n2 || incidenceDeg === 0) {
    return `${passage} without bending.`;
  }
  const direction = n2 > n1 ? 'towards' : 'away from';
  const refractionAngle = formatSpokenAngle(refraction.refractionDeg);
  return `${passage} and bends ${direction} the normal, to ${refractionAngle}.`;
}
