import type { Point, Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import { computeAngleBetween } from '../../math/vectors';
import { RED_LINE, VIOLET_LINE, WHITE_LIGHT_COLOR } from '../../optics/spectrum';
import { createLightPath } from '../../scene/lightPath';
import { projectRay, projectTrace, type Projection } from '../../scene/projection';
import {
  createGlow,
  createOutgoingRay,
  createRayPath,
  getHitPoints,
  WHITE_RAY_STYLE,
} from '../../scene/rays';
import { markAnswer } from '../../scene/answers';
import { createExitSpectrum } from '../../scene/spectrum';
import type { RaindropModel } from './raindropModel';
import { createSpectrumInset } from './spectrumInset';

const THIN_RAY_STYLE = { ...WHITE_RAY_STYLE, isThin: true, hasArrow: false };
/** This light is not part of the rainbow, so it is drawn fainter than it is. */
const TRANSMITTED_RAY_STYLE = { ...THIN_RAY_STYLE, brightness: 0.2 };
/** A smaller angle between red and violet is a rounding error. */
const MIN_SPREAD_DEG = 1e-9;
/** Over this fraction of its radius, the drop's surface is nearly flat. */
const WAVE_APERTURE_RATIO = 0.45;

/** Returns the clockwise angle from the red exit ray to the violet one. */
function measureSpread({ coloredRays }: RaindropModel): number {
  const [red, violet] = [coloredRays[0], coloredRays.at(-1)].map(
    ray => ray?.trace.finalRay.direction,
  );
  return red === undefined || violet === undefined ? 0 : computeAngleBetween(red, violet);
}

/** Inside the drop the colors still overlap, so only red and violet show, at the beam's edges. */
function createInnerFringes(
  { coloredRays }: RaindropModel,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  return coloredRays
    .filter(({ line }) => line === RED_LINE || line === VIOLET_LINE)
    .map(({ line: { name, color }, trace }) =>
      createRayPath(name, getHitPoints(projectTrace(trace, projection)), viewport, {
        ...THIN_RAY_STYLE,
        color,
      }),
    );
}

export function createSunlight(
  model: RaindropModel,
  source: Point,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  const trace = projectTrace(model.referenceRay.trace, projection);
  const hitPoints = getHitPoints(trace);
  const [entry = source] = hitPoints;
  const spreadDeg = measureSpread(model);
  const exitParts =
    Math.abs(spreadDeg) < MIN_SPREAD_DEG
      ? [createOutgoingRay('white-exit', trace.finalRay, viewport, THIN_RAY_STYLE)]
      : [
          ...createInnerFringes(model, projection, viewport),
          createExitSpectrum(model.coloredRays, projection, viewport, Math.sign(spreadDeg)),
          ...createSpectrumInset(model, viewport),
        ];
  const transmittedParts = model.transmittedRays
    .map(ray => projectRay(ray, projection))
    .map((ray, index) =>
      createOutgoingRay(`transmitted${index}`, ray, viewport, TRANSMITTED_RAY_STYLE),
    );
  return [
    markAnswer(
      'ray',
      ...exitParts,
      ...transmittedParts,
      createRayPath('white', hitPoints, viewport, THIN_RAY_STYLE),
    ),
    createRayPath('sunlight', [source, entry], viewport, WHITE_RAY_STYLE),
    createLightPath(source, trace, viewport, {
      color: WHITE_LIGHT_COLOR,
      aperture: projection.scale * WAVE_APERTURE_RATIO,
    }),
    createGlow('entry', entry, viewport, WHITE_LIGHT_COLOR),
  ];
}
