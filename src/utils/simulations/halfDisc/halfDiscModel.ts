import type { Point } from '../../../types/geometry';
import type { Medium } from '../../../types/material';
import { computeDistance } from '../../math/vectors';
import { AIR_INDEX, computeCriticalAngle } from '../../optics/snell';
import type { Surface } from '../../optics/surfaces';
import { traceRay, type RayHit, type RayTrace } from '../../optics/traceRay';
import { aimRayAtOrigin, LEFT, ORIGIN, RIGHT } from '../definition/modelGeometry';

const CENTER_TOLERANCE = 1e-3;

export interface HalfDiscInputs {
  /** `sourceDeg` is counterclockwise from above the flat face. The curved face spans 90 to 270. */
  values: Record<'sourceDeg', number>;
  media: Record<'disc', Medium>;
}

/** The middle of the flat face is the origin, and the unit of length is the disc's radius. */
export interface HalfDiscModel extends HalfDiscInputs {
  sourceDirection: Point;
  trace: RayTrace;
  /** Null for light along the flat face. */
  centerHit: RayHit | null;
  /** The light reaches the flat face from inside the disc. */
  isLeaving: boolean;
  criticalAngleDeg: number | null;
}

function createSurfaces(discIndex: number): Surface[] {
  const media = { insideIndex: discIndex, outsideIndex: AIR_INDEX };
  return [
    { ...media, kind: 'flat', id: 'flat', start: LEFT, end: RIGHT },
    {
      ...media,
      kind: 'curved',
      id: 'curved',
      center: ORIGIN,
      radius: 1,
      startDeg: 0,
      sweepDeg: 180,
    },
  ];
}

export function traceHalfDisc(inputs: HalfDiscInputs): HalfDiscModel {
  const discIndex = inputs.media.disc.refractiveIndex;
  const surfaces = createSurfaces(discIndex);
  const sourceRay = aimRayAtOrigin(90 - inputs.values.sourceDeg, 2);
  const trace = traceRay(sourceRay, surfaces);
  const centerIndex = trace.hits.findIndex(
    hit => computeDistance(hit.point, ORIGIN) < CENTER_TOLERANCE,
  );
  const centerHit = trace.hits[centerIndex] ?? null;
  const isLeaving = centerIndex > 0;

  return {
    ...inputs,
    sourceDirection: sourceRay.direction,
    trace,
    centerHit,
    isLeaving,
    criticalAngleDeg: computeCriticalAngle(discIndex, AIR_INDEX),
  };
}

/** Returns the nearer of the two values of `sourceDeg` that give the critical angle. */
export function getCriticalSourceDeg({ values, criticalAngleDeg }: HalfDiscModel): number | null {
  if (criticalAngleDeg === null) {
    return null;
  }
  return values.sourceDeg <= 180 ? 180 - criticalAngleDeg : 180 + criticalAngleDeg;
}
