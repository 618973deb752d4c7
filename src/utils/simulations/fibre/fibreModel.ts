import type { Point } from '../../../types/geometry';
import type { Medium } from '../../../types/material';
import { AIR_INDEX, computeCriticalAngle } from '../../optics/snell';
import type { Surface } from '../../optics/surfaces';
import { traceRay, type RayHit, type RayTrace } from '../../optics/traceRay';
import {
  aimRayAtOrigin,
  createHorizontalSurface,
  mapTraces,
  traceLight,
  type TracedLight,
} from '../definition/modelGeometry';

export const CLADDING_RADIUS = 2.2;
const JACKET_ID = 'jacket';
const MAX_HIT_COUNT = 18;
/** A guided ray is at most 45° from the axis, so its trace is at least this long. */
export const MIN_TRACED_LENGTH = 2 * (MAX_HIT_COUNT - 2);
/** Keeps the source between the walls, which are traced as unbounded. */
const SOURCE_DISTANCE = 0.5;

export interface FibreInputs {
  /** `entryDeg` is between the axis and the ray in air. */
  values: Record<'entryDeg', number>;
  media: Record<'core' | 'cladding', Medium>;
}

/** An `axial` ray never meets the wall, and a `grazing` ray meets it at the critical angle. */
export type FibreOutcome = 'axial' | 'guided' | 'grazing' | 'leaking';

/**
 * The middle of the end face is the origin, and the unit of length is the core's radius.
 * The hits are the end face, then the wall. A leaking ray's last hit is the absorbing jacket.
 */
export interface FibreModel extends FibreInputs, TracedLight {
  sourceDirection: Point;
  outcome: FibreOutcome;
  /** Both are null when the cladding's index is not below the core's. */
  criticalAngleDeg: number | null;
  acceptanceDeg: number | null;
}

function createEndFace(coreIndex: number): Surface {
  return {
    kind: 'flat',
    id: 'end',
    start: { x: 0, y: 1 },
    end: { x: 0, y: -1 },
    insideIndex: coreIndex,
    outsideIndex: AIR_INDEX,
  };
}

/** Traces the steepest guided ray backward through the end face. If it cannot leave, every ray is guided. */
function traceAcceptanceAngle(endFace: Surface, criticalAngleDeg: number): number {
  const [hit] = traceRay(aimRayAtOrigin(90 + criticalAngleDeg, SOURCE_DISTANCE), [endFace]).hits;
  return hit?.kind === 'refracted' ? hit.outgoingDeg : 90;
}

function absorbAtJacket(trace: RayTrace): RayTrace {
  return trace.hits.at(-1)?.surfaceId === JACKET_ID ? { ...trace, kind: 'absorbed' } : trace;
}

function classifyOutcome(wallHit: RayHit | undefined): FibreOutcome {
  if (wallHit === undefined) {
    return 'axial';
  }
  if (wallHit.kind === 'totalInternalReflection') {
    return 'guided';
  }
  return wallHit.outgoingDeg === 90 ? 'grazing' : 'leaking';
}

export function traceFibre(inputs: FibreInputs): FibreModel {
  const coreIndex = inputs.media.core.refractiveIndex;
  const claddingIndex = inputs.media.cladding.refractiveIndex;
  const endFace = createEndFace(coreIndex);
  const surfaces = [
    endFace,
    createHorizontalSurface('top-wall', -1, claddingIndex, coreIndex),
    createHorizontalSurface('bottom-wall', 1, coreIndex, claddingIndex),
    createHorizontalSurface(JACKET_ID, -CLADDING_RADIUS, claddingIndex, claddingIndex),
    createHorizontalSurface(JACKET_ID, CLADDING_RADIUS, claddingIndex, claddingIndex),
  ];
  const sourceRay = aimRayAtOrigin(inputs.values.entryDeg, SOURCE_DISTANCE);
  const light = mapTraces(traceLight(sourceRay, surfaces, MAX_HIT_COUNT), absorbAtJacket);
  const criticalAngleDeg = computeCriticalAngle(coreIndex, claddingIndex);
  return {
    ...inputs,
    ...light,
    sourceDirection: sourceRay.direction,
    outcome: classifyOutcome(light.trace.hits[1]),
    criticalAngleDeg,
    acceptanceDeg:
      criticalAngleDeg === null ? null : traceAcceptanceAngle(endFace, criticalAngleDeg),
  };
}
