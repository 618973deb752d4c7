import type { Point } from '../../../types/geometry';
import type { Medium } from '../../../types/material';
import type { SliderRange } from '../../../types/simulation';
import type { Surface } from '../../optics/surfaces';
import { traceRay, type RayTrace } from '../../optics/traceRay';
import { intersectLines, ORIGIN, RIGHT } from '../definition/modelGeometry';
import { computeLensShape, createLensSurfaces, type LensShape } from './lensShape';

export const CURVATURE_RANGE: SliderRange = { min: -20, max: 20, step: 0.1 };

const RAY_HEIGHTS_CM = [-1.5, -0.75, 0, 0.75, 1.5];
/** A ray this near the axis has no measurable spherical aberration. */
const PARAXIAL_HEIGHT_CM = 1e-3;
const SOURCE_X_CM = -3;

export interface LensInputs {
  /** `curvature` is per meter, and positive for a convex lens. */
  values: Record<'curvature', number>;
  media: Record<'lens' | 'surroundings', Medium>;
}

export interface LensFocus {
  kind: 'real' | 'virtual';
  position: Point;
  /** Measured from the second principal plane. It is negative for a virtual focus. */
  focalLengthCm: number;
}

export interface LensModel extends LensInputs {
  shape: LensShape;
  traces: RayTrace[];
  /** Null when parallel rays stay parallel. */
  focus: LensFocus | null;
}

function traceParallelRay(heightCm: number, surfaces: readonly Surface[]): RayTrace {
  return traceRay({ origin: { x: SOURCE_X_CM, y: heightCm }, direction: RIGHT }, surfaces);
}

/** Returns where the line of the ray that leaves the lens crosses the axis. */
export function findAxisCrossing({ finalRay }: RayTrace): Point | null {
  return intersectLines({ origin: ORIGIN, direction: RIGHT }, finalRay);
}

function traceFocus(surfaces: readonly Surface[]): LensFocus | null {
  const trace = traceParallelRay(PARAXIAL_HEIGHT_CM, surfaces);
  const position = findAxisCrossing(trace);
  if (position === null) {
    return null;
  }
  const { direction } = trace.finalRay;
  const focalLengthCm = (-PARAXIAL_HEIGHT_CM * direction.x) / direction.y;
  return { kind: focalLengthCm > 0 ? 'real' : 'virtual', position, focalLengthCm };
}

export function traceLens(inputs: LensInputs): LensModel {
  const { lens, surroundings } = inputs.media;
  const shape = computeLensShape(inputs.values.curvature);
  const surfaces = createLensSurfaces(shape, lens.refractiveIndex, surroundings.refractiveIndex);
  return {
    ...inputs,
    shape,
    traces: RAY_HEIGHTS_CM.map(heightCm => traceParallelRay(heightCm, surfaces)),
    focus: traceFocus(surfaces),
  };
}
