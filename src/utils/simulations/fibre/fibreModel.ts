import type { Medium } from '../../../types/material';
import { tanDeg } from '../../math/angles';
import { createFlatFace } from '../../optics/faces';
import { AIR_INDEX, computeCriticalAngle, computeRefractionAngle } from '../../optics/snell';
import type { Surface } from '../../optics/surfaces';
import { endTrace, traceRay, type RayHit, type RayTrace } from '../../optics/traceRay';
import { aimRayAtOrigin, createHorizontalSurface } from '../definition/modelGeometry';
import { mapTraces, traceLight, type TracedLight } from '../definition/tracedLight';

export const CLADDING_RADIUS = 2.8;
const JACKET_ID = 'jacket';
/** A guided ray is traced beyond this length. */
export const MIN_TRACED_LENGTH = 32;
/** Keeps the source between the walls, which are traced as unbounded. */
const SOURCE_DISTANCE = 0.5;

export interface FibreInputs {
  /** `entryDeg` is between the axis and the ray outside. */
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
  outcome: FibreOutcome;
  /** Both are null when the cladding's index is not below the core's. */
  criticalAngleDeg: number | null;
  acceptanceDeg: number | null;
}

function createEndFace(coreIndex: number, ambientIndex: number): Surface {
  const face = createFlatFace({ start: { x: 0, y: 1 }, end: { x: 0, y: -1 } });
  return { id: 'end', face, insideIndex: coreIndex, outsideIndex: ambientIndex };
}

/** Traces the steepest guided ray backward through the end face. If it cannot leave, every ray is guided. */
function traceAcceptanceAngle(endFace: Surface, criticalAngleDeg: number): number {
  const [hit] = traceRay(aimRayAtOrigin(90 + criticalAngleDeg, SOURCE_DISTANCE), [endFace]).hits;
  return hit?.kind === 'refracted' ? hit.outgoingDeg : 90;
}

function absorbAtJacket(trace: RayTrace): RayTrace {
  return endTrace(trace, 'absorbed', hit => hit.surfaceId === JACKET_ID);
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

export function traceFibre(inputs: FibreInputs, ambientIndex = AIR_INDEX): FibreModel {
  const coreIndex = inputs.media.core.refractiveIndex;
  const claddingIndex = inputs.media.cladding.refractiveIndex;
  const endFace = createEndFace(coreIndex, ambientIndex);
  const surfaces = [
    endFace,
    createHorizontalSurface('top-wall', -1, claddingIndex, coreIndex),
    createHorizontalSurface('bottom-wall', 1, coreIndex, claddingIndex),
    createHorizontalSurface(JACKET_ID, -CLADDING_RADIUS, claddingIndex, claddingIndex),
    createHorizontalSurface(JACKET_ID, CLADDING_RADIUS, claddingIndex, claddingIndex),
  ];
  const sourceRay = aimRayAtOrigin(inputs.values.entryDeg, SOURCE_DISTANCE);
  const slope = tanDeg(computeRefractionAngle(ambientIndex, coreIndex, inputs.values.entryDeg));
  // The end face, the wall, and the wall again after each crossing of the core's diameter.
  const maxHitCount = 2 + Math.ceil((MIN_TRACED_LENGTH * slope) / 2);
  const light = mapTraces(traceLight(sourceRay, surfaces, maxHitCount), absorbAtJacket);
  const criticalAngleDeg = computeCriticalAngle(coreIndex, claddingIndex);
  return {
    ...inputs,
    ...light,
    outcome: classifyOutcome(light.trace.hits[1]),
    criticalAngleDeg,
    acceptanceDeg:
      criticalAngleDeg === null ? null : traceAcceptanceAngle(endFace, criticalAngleDeg),
  };
}
