import type { Medium } from '../../../types/material';
import { computeDistance, ORIGIN } from '../../math/vectors';
import { createArcFace, createFlatFace } from '../../optics/faces';
import { AIR_INDEX, computeCriticalAngle } from '../../optics/snell';
import type { Surface } from '../../optics/surfaces';
import type { RayHit } from '../../optics/traceRay';
import { aimRayAtOrigin, LEFT, RIGHT } from '../definition/modelGeometry';
import { traceLight, type TracedLight } from '../definition/tracedLight';

const CENTER_TOLERANCE = 1e-3;
const FLAT_FACE = createFlatFace({ start: LEFT, end: RIGHT });
const CURVED_FACE = createArcFace({ center: ORIGIN, radius: 1, startDeg: 0, sweepDeg: 180 });

/** The side of the disc on which the lamp stands. */
type DiscSide = 'flat' | 'curved';

export interface HalfDiscInputs {
  /** `incidenceDeg` is at the flat face, which light from the curved side meets from inside. */
  values: { side: DiscSide; incidenceDeg: number };
  media: Record<'disc', Medium>;
}

/** The middle of the flat face is the origin, and the unit of length is the disc's radius. */
export interface HalfDiscModel extends HalfDiscInputs, TracedLight {
  /** Null for light along the flat face. */
  centerHit: RayHit | null;
  /** Null from the flat side, where light enters the denser medium. */
  criticalAngleDeg: number | null;
}

function createSurfaces(discIndex: number): Surface[] {
  const media = { insideIndex: discIndex, outsideIndex: AIR_INDEX };
  return [
    { id: 'flat', face: FLAT_FACE, ...media },
    { id: 'curved', face: CURVED_FACE, ...media },
  ];
}

export function traceHalfDisc(inputs: HalfDiscInputs): HalfDiscModel {
  const { side, incidenceDeg } = inputs.values;
  const discIndex = inputs.media.disc.refractiveIndex;
  const sourceRay = aimRayAtOrigin(side === 'flat' ? 90 - incidenceDeg : incidenceDeg - 90, 2);
  const light = traceLight(sourceRay, createSurfaces(discIndex));
  const centerHit = light.trace.hits.find(
    hit => computeDistance(hit.point, ORIGIN) < CENTER_TOLERANCE,
  );
  return {
    ...inputs,
    ...light,
    centerHit: centerHit ?? null,
    criticalAngleDeg: side === 'curved' ? computeCriticalAngle(discIndex, AIR_INDEX) : null,
  };
}

/** `sourceDeg` is the lamp's angle from the flat face's outward normal, in [0, 180]. */
export function convertSourceAngle(sourceDeg: number): HalfDiscInputs['values'] {
  return sourceDeg <= 90
    ? { side: 'flat', incidenceDeg: sourceDeg }
    : { side: 'curved', incidenceDeg: 180 - sourceDeg };
}
