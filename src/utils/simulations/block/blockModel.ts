import type { Point } from '../../../types/geometry';
import type { Medium } from '../../../types/material';
import type { SliderRange } from '../../../types/simulation';
import { atan2Deg } from '../../math/angles';
import { computeCrossProduct } from '../../math/vectors';
import { AIR_INDEX } from '../../optics/snell';
import { AIR } from '../definition/defaultMedia';
import {
  aimRayAtOrigin,
  createHorizontalSurface,
  traceLight,
  type TracedLight,
} from '../definition/modelGeometry';

export const THICKNESS_RANGE: SliderRange = { min: 2, max: 15, step: 0.1 };

/** The light comes from air, so neither face can reflect it totally. */
export interface BlockInputs {
  values: Record<'incidenceDeg' | 'thicknessCm', number>;
  media: Record<'block' | 'below', Medium>;
}

/** The ray below the block. It is `parallel` to the incident ray in air. */
export type BlockExit =
  | { kind: 'parallel'; exitDeg: number; shiftCm: number }
  | { kind: 'deviated'; exitDeg: number; deviationDeg: number };

/** The light enters at the origin, and the unit of length is the block's thickness. */
export interface BlockLight extends TracedLight {
  sourceDirection: Point;
}

export interface BlockModel extends BlockInputs, BlockLight {
  insideDeg: number;
  exit: BlockExit;
}

export function traceBlockLight(
  incidenceDeg: number,
  { above, block, below }: Record<'above' | 'block' | 'below', Medium>,
): BlockLight {
  const sourceRay = aimRayAtOrigin(90 - incidenceDeg, 1);
  const light = traceLight(sourceRay, [
    createHorizontalSurface('top', 0, above.refractiveIndex, block.refractiveIndex),
    createHorizontalSurface('bottom', 1, block.refractiveIndex, below.refractiveIndex),
  ]);
  return { ...light, sourceDirection: sourceRay.direction };
}

function measureExit(
  { values, media }: BlockInputs,
  { trace, sourceDirection }: BlockLight,
): BlockExit {
  const { origin, direction } = trace.finalRay;
  const exitDeg = atan2Deg(direction.x, direction.y);
  if (media.below.refractiveIndex !== AIR_INDEX) {
    return { kind: 'deviated', exitDeg, deviationDeg: values.incidenceDeg - exitDeg };
  }
  const shiftCm = computeCrossProduct(sourceDirection, origin) * values.thicknessCm;
  return { kind: 'parallel', exitDeg, shiftCm };
}

export function traceBlock(inputs: BlockInputs): BlockModel {
  const light = traceBlockLight(inputs.values.incidenceDeg, { ...inputs.media, above: AIR });
  const exitPoint = light.trace.finalRay.origin;
  const insideDeg = atan2Deg(exitPoint.x, exitPoint.y);
  return { ...inputs, ...light, insideDeg, exit: measureExit(inputs, light) };
}
