import type { Point } from '../../../types/geometry';
import type { Medium } from '../../../types/material';
import type { SliderRange } from '../../../types/simulation';
import { cosDeg } from '../../math/angles';
import { scaleVector } from '../../math/vectors';
import { AIR_INDEX } from '../../optics/snell';
import type { Surface } from '../../optics/surfaces';
import { traceRay, type RayTrace } from '../../optics/traceRay';
import {
  aimRayAtOrigin,
  createHorizontalSurface,
  intersectLines,
} from '../definition/modelGeometry';

export const VIEWING_RANGE: SliderRange = { min: 0, max: 70, step: 0.1 };
export const DEPTH_RANGE: SliderRange = { min: 10, max: 60, step: 1 };
export const COIN_POSITION: Point = { x: 0, y: 1 };

// Each is the angle between the line of sight and a ray to one side of it.
const DRAWN_SPREAD_DEG = { vertical: 4.5, min: 2 };
const MEASURED_SPREAD_DEG = 0.02;

export interface DepthInputs {
  /** `viewingDeg` is between the vertical and the line of sight, in air. */
  values: Record<'viewingDeg' | 'depthCm', number>;
  media: Record<'liquid', Medium>;
}

/** A medium that reaches from `topY` down to the next layer, or past the coin. */
interface DepthLayer {
  topY: number;
  refractiveIndex: number;
}

/** The surface above the coin is the origin, and the unit of length is the coin's depth. */
export interface CoinView {
  /** The ray from the coin to the middle of the eye. */
  centralTrace: RayTrace;
  /** The rays to the two sides of the eye. */
  edgeTraces: RayTrace[];
  imagePosition: Point;
}

export interface DepthModel extends DepthInputs, CoinView {
  surfaces: Surface[];
  apparentDepthCm: number;
}

export function createLayerSurfaces(
  layers: readonly DepthLayer[],
  observerIndex = AIR_INDEX,
): Surface[] {
  return layers.map(({ topY, refractiveIndex }, index) => {
    const aboveIndex = layers[index - 1]?.refractiveIndex ?? observerIndex;
    return createHorizontalSurface('surface', topY, aboveIndex, refractiveIndex);
  });
}

/** Traces the ray from the coin that reaches the observer at `viewingDeg`. */
export function traceCoinRay(surfaces: readonly Surface[], viewingDeg: number): RayTrace {
  // Light paths are reversible, so a ray from the eye gives the direction at the coin.
  const { finalRay } = traceRay(aimRayAtOrigin(90 + viewingDeg, 1), surfaces);
  return traceRay(
    { origin: COIN_POSITION, direction: scaleVector(finalRay.direction, -1) },
    surfaces,
  );
}

export function traceCoinView(surfaces: readonly Surface[], viewingDeg: number): CoinView {
  function traceOffsetRay(offsetDeg: number): RayTrace {
    return traceCoinRay(surfaces, viewingDeg + offsetDeg);
  }

  // In an oblique view, rays that are far apart would not seem to start at one point.
  const { vertical, min } = DRAWN_SPREAD_DEG;
  const spreadDeg = Math.max(min, vertical * cosDeg(viewingDeg) ** 2);
  // The image is where two neighboring rays in the plane of the drawing seem to start.
  const imagePosition = intersectLines(
    traceOffsetRay(-MEASURED_SPREAD_DEG).finalRay,
    traceOffsetRay(MEASURED_SPREAD_DEG).finalRay,
  );
  return {
    centralTrace: traceOffsetRay(0),
    edgeTraces: [-spreadDeg, spreadDeg].map(traceOffsetRay),
    imagePosition: imagePosition ?? COIN_POSITION,
  };
}

export function traceDepth(inputs: DepthInputs): DepthModel {
  const { viewingDeg, depthCm } = inputs.values;
  const surfaces = createLayerSurfaces([{ ...inputs.media.liquid, topY: 0 }]);
  const view = traceCoinView(surfaces, viewingDeg);
  return { ...inputs, ...view, surfaces, apparentDepthCm: view.imagePosition.y * depthCm };
}
