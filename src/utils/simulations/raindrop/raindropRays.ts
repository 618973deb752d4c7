import type { Point, Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import { computeAngleBetween, movePoint, rotateVector } from '../../math/vectors';
import { WHITE_LIGHT_COLOR } from '../../optics/spectrum';
import { createLightPath } from '../../scene/lightPath';
import { projectTrace, type Projection } from '../../scene/projection';
import {
  DEFAULT_RAY_STYLE,
  drawGlow,
  drawOutgoingRay,
  drawRayPath,
  getHitPoints,
} from '../../scene/rays';
import { markAnswer } from '../../scene/answers';
import type { RaindropModel } from './raindropModel';
import { drawSpectrumInset } from './spectrumInset';

const WHITE_RAY_STYLE = { ...DEFAULT_RAY_STYLE, color: WHITE_LIGHT_COLOR };
const THIN_RAY_STYLE = { ...WHITE_RAY_STYLE, isThin: true, hasArrow: false };
/** A smaller angle between red and violet is a rounding error. */
const MIN_SPREAD_DEG = 1e-9;
/** The colors leave side by side within the beam's width, this many ray widths apart. */
const COLOR_SPACING_RATIO = 0.3;

/** Returns the clockwise angle from the red exit ray to the violet one. */
function measureSpread({ coloredRays }: RaindropModel): number {
  const [red, violet] = [coloredRays[0], coloredRays.at(-1)].map(
    ray => ray?.trace.finalRay.direction,
  );
  return red === undefined || violet === undefined ? 0 : computeAngleBetween(red, violet);
}

/** Inside the drop the colors still overlap, so only red and violet show, at the beam's edges. */
function drawColors(
  { coloredRays }: RaindropModel,
  spreadDeg: number,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  const lastIndex = coloredRays.length - 1;
  return coloredRays.flatMap(({ line, trace: modelTrace }, index) => {
    const trace = projectTrace(modelTrace, projection);
    const { direction } = trace.finalRay;
    const offset = (index - lastIndex / 2) * COLOR_SPACING_RATIO * viewport.rayWidth;
    const origin = movePoint(
      trace.finalRay.origin,
      rotateVector(direction, 90 * Math.sign(spreadDeg)),
      offset,
    );
    const style = { ...THIN_RAY_STYLE, color: line.color };
    const isEdgeColor = index === 0 || index === lastIndex;
    return [
      isEdgeColor ? drawRayPath(line.name, getHitPoints(trace), viewport, style) : {},
      drawOutgoingRay(`${line.name}-exit`, { origin, direction }, viewport, style),
    ];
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
          ...drawColors(model, spreadDeg, projection, viewport),
          ...drawSpectrumInset(model, viewport),
        ];
  return [
    markAnswer('ray', ...exitParts, drawRayPath('white', hitPoints, viewport, THIN_RAY_STYLE)),
    drawRayPath('sunlight', [source, entry], viewport, WHITE_RAY_STYLE),
    createLightPath(source, trace, viewport, { color: WHITE_LIGHT_COLOR }),
    drawGlow('entry', entry, viewport, WHITE_LIGHT_COLOR),
  ];
}
