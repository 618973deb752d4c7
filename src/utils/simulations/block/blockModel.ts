import type { Medium } from '../../../types/material';
import type { SliderRange } from '../../../types/simulation';
import { atan2Deg } from '../../math/angles';
import { computeCrossProduct } from '../../math/vectors';
import { AIR_INDEX } from '../../optics/snell';
import { AIR } from '../definition/defaultMedia';
import { aimRayAtOrigin, createHorizontalSurface } from '../definition/modelGeometry';
import { traceLight, type TracedLight } from '../definition/tracedLight';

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

export interface BlockModel extends BlockInputs, TracedLight {
  insideDeg: number;
  exit: BlockExit;
}

/** The light enters at the origin, and the unit of length is the block's thickness. */
export function traceBlockLight(
  incidenceDeg: number,
  { above, block, below }: Record<'above' | 'block' | 'below', Medium>,
): TracedLight {
  return traceLight(aimRayAtOrigin(90 - incidenceDeg, 1), [
    createHorizontalSurface('top', 0, above.refractiveIndex, block.refractiveIndex),
    createHorizontalSurface('bottom', 1, block.refractiveIndex, below.refractiveIndex),
  ]);
}

function measureExit(
  { values, media }: BlockInputs,
  { trace, sourceDirection }: TracedLight,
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
