import type { Point, Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import { computeAngleBetween, movePoint, rotateVector } from '../../math/vectors';
import { RED_LINE, VIOLET_LINE, WHITE_LIGHT_COLOR } from '../../optics/spectrum';
import { createLightPath } from '../../scene/lightPath';
import { projectPoint, projectTrace, type Projection } from '../../scene/projection';
import {
  drawGlow,
  drawOutgoingRay,
  drawRayPath,
  getHitPoints,
  WHITE_RAY_STYLE,
} from '../../scene/rays';
import { markAnswer } from '../../scene/answers';
import { drawSpectrum } from '../../scene/spectrum';
import { computeDiagonal } from '../../scene/viewport';
import type { RaindropModel } from './raindropModel';
import { drawSpectrumInset } from './spectrumInset';

const THIN_RAY_STYLE = { ...WHITE_RAY_STYLE, isThin: true, hasArrow: false };
/** This light is not part of the rainbow, so it is drawn fainter than it is. */
const TRANSMITTED_RAY_STYLE = { ...THIN_RAY_STYLE, brightness: 0.2 };
/** A smaller angle between red and violet is a rounding error. */
const MIN_SPREAD_DEG = 1e-9;
/** The colors leave side by side within the beam's width, this many ray widths apart. */
const COLOR_SPACING_RATIO = 0.4;
/** Over this fraction of its radius, the drop's surface is nearly flat. */
const WAVE_APERTURE_RATIO = 0.45;

/** Returns the clockwise angle from the red exit ray to the violet one. */
function measureSpread({ coloredRays }: RaindropModel): number {
  const [red, violet] = [coloredRays[0], coloredRays.at(-1)].map(
    ray => ray?.trace.finalRay.direction,
  );
  return red === undefined || violet === undefined ? 0 : computeAngleBetween(red, violet);
}

/** The colors leave side by side across the beam's width, each in its traced direction. */
function drawExitSpectrum(
  { coloredRays }: RaindropModel,
  spreadDeg: number,
  projection: Projection,
  viewport: Viewport,
): ScenePart {
  const colors = coloredRays.map(({ line, trace }, index) => {
    const { origin, direction } = projectTrace(trace, projection).finalRay;
    const offset = (index - (coloredRays.length - 1) / 2) * COLOR_SPACING_RATIO * viewport.rayWidth;
    const start = movePoint(origin, rotateVector(direction, 90 * Math.sign(spreadDeg)), offset);
    const end = movePoint(start, direction, computeDiagonal(viewport));
    return { id: `${line.name}-exit`, start, end, color: line.color };
  });
  return drawSpectrum('exit', colors, viewport);
}

/** Inside the drop the colors still overlap, so only red and violet show, at the beam's edges. */
function drawInnerFringes(
  { coloredRays }: RaindropModel,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  return coloredRays
    .filter(({ line }) => line === RED_LINE || line === VIOLET_LINE)
    .map(({ line: { name, color }, trace }) =>
      drawRayPath(name, getHitPoints(projectTrace(trace, projection)), viewport, {
        ...THIN_RAY_STYLE,
        color,
      }),
    );
}

function drawTransmittedRays(
  { transmittedRays }: RaindropModel,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  return transmittedRays.map(({ origin, direction }, index) => {
    const ray = { origin: projectPoint(origin, projection), direction };
    return drawOutgoingRay(`transmitted${index}`, ray, viewport, TRANSMITTED_RAY_STYLE);
  });
}

export function drawSunlight(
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
      ? [drawOutgoingRay('white-exit', trace.finalRay, viewport, THIN_RAY_STYLE)]
      : [
          ...drawInnerFringes(model, projection, viewport),
          drawExitSpectrum(model, spreadDeg, projection, viewport),
          ...drawSpectrumInset(model, viewport),
        ];
  return [
    markAnswer(
      'ray',
      ...exitParts,
      ...drawTransmittedRays(model, projection, viewport),
      drawRayPath('white', hitPoints, viewport, THIN_RAY_STYLE),
    ),
    drawRayPath('sunlight', [source, entry], viewport, WHITE_RAY_STYLE),
    createLightPath(source, trace, viewport, {
      color: WHITE_LIGHT_COLOR,
      aperture: projection.scale * WAVE_APERTURE_RATIO,
    }),
    drawGlow('entry', entry, viewport, WHITE_LIGHT_COLOR),
  ];
}
