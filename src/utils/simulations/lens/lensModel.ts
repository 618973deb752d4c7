import type { Point } from '../../../types/geometry';
import type { SimulationInputs, SliderRange } from '../../../types/simulation';
import { ORIGIN } from '../../math/vectors';
import type { Surface } from '../../optics/surfaces';
import type { RayTrace } from '../../optics/traceRay';
import { intersectLines, RIGHT } from '../definition/modelGeometry';
import { traceLight, type TracedLight } from '../definition/tracedLight';
import { computeLensShape, createLensSurfaces, type LensShape } from './lensShape';

export const RADIUS_RANGE: SliderRange = { min: 5, max: 40, step: 0.1 };
export const BEAM_RADIUS_CM = 1.5;

const RAY_HEIGHTS_CM = [-1, -0.5, 0, 0.5, 1].map(fraction => fraction * BEAM_RADIUS_CM);
/** A ray this near the axis has no measurable spherical aberration. */
const PARAXIAL_HEIGHT_CM = 1e-3;
const SOURCE_X_CM = -3;

export type LensValues = {
  faces: 'convex' | 'flat' | 'concave';
  /** The positive radius of both faces. A flat lens ignores it. */
  radiusCm: number;
  showRuler: boolean;
};

type LensInputs = SimulationInputs<LensValues, 'lens' | 'surroundings'>;

interface LensFocus {
  kind: 'real' | 'virtual';
  position: Point;
  /** Measured from the second principal plane. It is negative for a virtual focus. */
  focalLengthCm: number;
}

export interface LensModel extends LensInputs {
  shape: LensShape;
  rays: TracedLight[];
  /** Null when parallel rays stay parallel. */
  focus: LensFocus | null;
}

function traceParallelRay(heightCm: number, surfaces: readonly Surface[]): TracedLight {
  return traceLight({ origin: { x: SOURCE_X_CM, y: heightCm }, direction: RIGHT }, surfaces);
}

/** Returns where the line of the ray that leaves the lens crosses the axis. */
export function findAxisCrossing({ finalRay }: RayTrace): Point | null {
  return intersectLines({ origin: ORIGIN, direction: RIGHT }, finalRay);
}

function traceFocus(surfaces: readonly Surface[]): LensFocus | null {
  const { trace } = traceParallelRay(PARAXIAL_HEIGHT_CM, surfaces);
  const position = findAxisCrossing(trace);
  if (position === null) {
    return null;
  }
  const { direction } = trace.finalRay;
  const focalLengthCm = (-PARAXIAL_HEIGHT_CM * direction.x) / direction.y;
  return { kind: focalLengthCm > 0 ? 'real' : 'virtual', position, focalLengthCm };
}

export function traceLens(inputs: LensInputs): LensModel {
  const { faces, radiusCm } = inputs.values;
  const { lens, surroundings } = inputs.media;
  const shape = computeLensShape({ convex: radiusCm, flat: null, concave: -radiusCm }[faces]);
  const surfaces = createLensSurfaces(shape, lens.refractiveIndex, surroundings.refractiveIndex);
  return {
    ...inputs,
    shape,
    rays: RAY_HEIGHTS_CM.map(heightCm => traceParallelRay(heightCm, surfaces)),
    focus: traceFocus(surfaces),
  };
}
