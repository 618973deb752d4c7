import type { Viewport } from '../../../types/geometry';
import type { SceneRay } from '../../../types/scene';
import { REFERENCE_WAVELENGTH_NM } from '../../optics/dispersion';
import { getWavelengthColor } from '../../optics/spectrum';
import { DOWN_DEG, UP_DEG } from '../../math/angles';
import { getPolarPoint } from '../../math/vectors';
import { computeDiagonal } from '../../scene/viewport';
import type { BoundaryDiagram } from './boundaryDiagram';
import { computeBoundaryLayout } from './boundaryLayout';

/** A weaker reflection is still drawn this bright, so that it is visible. */
export const MIN_REFLECTION_BRIGHTNESS = 0.1;
const MIN_REFRACTION_BRIGHTNESS = 0.5;
/** A smaller reflectance is the rounding error of 0: equal media, or p light at Brewster's angle. */
const ZERO_REFLECTANCE = 1e-24;

export function getRayColor({ wavelengthNm = REFERENCE_WAVELENGTH_NM }: BoundaryDiagram): string {
  return getWavelengthColor(wavelengthNm);
}

function hasReflectedRay({ result, hidesPartialReflection }: BoundaryDiagram): boolean {
  if (result.refraction.kind === 'totalInternalReflection') {
    return true;
  }
  return !hidesPartialReflection && result.reflectance > ZERO_REFLECTANCE;
}

export function createBoundaryRays(diagram: BoundaryDiagram, viewport: Viewport): SceneRay[] {
  const { incidenceDeg, refraction, reflectance } = diagram.result;
  const { center, sourceRadius, arcRadius } = computeBoundaryLayout(viewport);
  const color = getRayColor(diagram);
  const edgeDistance = computeDiagonal(viewport) / 2;
  const incidentLength = diagram.hasSource ? sourceRadius : edgeDistance;
  const arrowRadius = Math.max(arcRadius + 12, sourceRadius * 0.62);

  function createOutgoingRay(id: string, headingDeg: number, brightness: number): SceneRay {
    const end = getPolarPoint(center, headingDeg, edgeDistance);
    return { id, start: center, end, color, brightness, arrowDistance: arrowRadius };
  }

  const rays: SceneRay[] = [
    {
      id: 'incident',
      start: getPolarPoint(center, UP_DEG - incidenceDeg, incidentLength),
      end: center,
      color,
      brightness: 1,
      arrowDistance: incidentLength - arrowRadius,
    },
  ];
  if (diagram.hidesOutcome) {
    return rays;
  }
  if (hasReflectedRay(diagram)) {
    const brightness = Math.max(MIN_REFLECTION_BRIGHTNESS, reflectance);
    rays.push(createOutgoingRay('reflected', UP_DEG + incidenceDeg, brightness));
  }
  if (refraction.kind === 'refracted') {
    const brightness = Math.max(MIN_REFRACTION_BRIGHTNESS, 1 - reflectance);
    rays.push(createOutgoingRay('refracted', DOWN_DEG - refraction.refractionDeg, brightness));
  }
  return rays;
}
