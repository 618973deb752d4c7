import type { Point } from '../../../types/geometry';
import type { Medium } from '../../../types/material';
import type { SliderRange } from '../../../types/simulation';
import { computeAngleBetween, computeCrossProduct } from '../../math/vectors';
import type { RayTrace } from '../../optics/traceRay';
import {
  aimRayAtOrigin,
  createHorizontalSurface,
  traceLight,
  type TracedLight,
} from '../definition/modelGeometry';

export const THICKNESS_RANGE: SliderRange = { min: 2, max: 15, step: 0.1 };

export interface BlockInputs {
  values: Record<'incidenceDeg' | 'thicknessCm', number>;
  media: Record<'above' | 'block' | 'below', Medium>;
}

/** The ray below the block. It is `parallel` to the incident ray between equal media. */
export type BlockExit =
  | { kind: 'parallel'; exitDeg: number; shiftCm: number }
  | { kind: 'deviated'; exitDeg: number; deviationDeg: number };

/** The light enters at the origin, and the unit of length is the block's thickness. */
export interface BlockModel extends BlockInputs, TracedLight {
  sourceDirection: Point;
  /** Null when the top face reflects all the light. */
  insideDeg: number | null;
  /** Null when no light passes the bottom face. */
  exit: BlockExit | null;
}

function measureExit(
  { values, media }: BlockInputs,
  sourceDirection: Point,
  trace: RayTrace,
): BlockExit | null {
  const hit = trace.hits[1];
  if (hit?.kind !== 'refracted') {
    return null;
  }
  if (media.above.refractiveIndex === media.below.refractiveIndex) {
    const shift = Math.abs(computeCrossProduct(sourceDirection, hit.point));
    return { kind: 'parallel', exitDeg: hit.outgoingDeg, shiftCm: shift * values.thicknessCm };
  }
  const deviationDeg = Math.abs(computeAngleBetween(sourceDirection, hit.outgoingDirection));
  return { kind: 'deviated', exitDeg: hit.outgoingDeg, deviationDeg };
}

export function traceBlock(inputs: BlockInputs): BlockModel {
  const { above, block, below } = inputs.media;
  const sourceRay = aimRayAtOrigin(90 - inputs.values.incidenceDeg, 1);
  const light = traceLight(sourceRay, [
    createHorizontalSurface('top', 0, above.refractiveIndex, block.refractiveIndex),
    createHorizontalSurface('bottom', 1, block.refractiveIndex, below.refractiveIndex),
  ]);
  const [entryHit] = light.trace.hits;
  return {
    ...inputs,
    ...light,
    sourceDirection: sourceRay.direction,
    insideDeg: entryHit?.kind === 'refracted' ? entryHit.outgoingDeg : null,
    exit: measureExit(inputs, sourceRay.direction, light.trace),
  };
}
