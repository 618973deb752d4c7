import type { Point, Size, Viewport } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import type { PrismSpectrum } from '../../optics/prismSpectrum';
import { WHITE_LIGHT_COLOR } from '../../optics/spectrum';
import { clampPoint, computeDistanceToEdge } from '../../math/rectangles';
import { computeDistance, interpolatePoints, movePoint } from '../../math/vectors';
import { markAnswer } from '../../scene/answers';
import { composeScene } from '../../scene/composeScene';
import { clampValue } from '../../math/rounding';
import { projectPoint } from '../../scene/projection';
import type { PrismDiagram, PrismParameters } from './prismDiagram';
import { computePrismLayout, computePrismProjection, type PrismLayout } from './prismLayout';
import { buildPrismScene } from './prismScene';
import { computeSourcePosition } from './prismSource';
import { buildInsetScene } from './insetScene';

const RING_COLOR = '#8793A8';
const RING_RADIUS_FRACTION = 0.08;
const RING_MARGIN = 6;
/** A lower inset gets smaller text, which leaves space for the fan. */
const MIN_INSET_HEIGHT_EM = 9;
const MIN_FONT_SIZE = 13;

/** Draws a ring around the exit rays and a line from it to the inset, where they fit. */
function drawInsetCallout(
  { spectrum: { exitedRays }, projection }: PrismDiagram,
  { mainArea, inset }: PrismLayout,
): ScenePart {
  const finalRay = exitedRays[Math.floor(exitedRays.length / 2)]?.trace.finalRay;
  if (finalRay === undefined) {
    return {};
  }
  const radius = Math.round(projection.scale * RING_RADIUS_FRACTION);
  const margin = radius + RING_MARGIN;
  const origin = projectPoint(finalRay.origin, projection);
  const availableDistance = computeDistanceToEdge(
    { origin, direction: finalRay.direction },
    { x: margin, y: margin },
    { x: mainArea.width - 2 * margin, y: mainArea.height - margin },
  );
  if (availableDistance < 2 * radius) {
    return {};
  }
  const distance = Math.min(availableDistance, projection.scale * 0.7);
  const center = movePoint(origin, finalRay.direction, distance);
  const end = clampPoint(center, inset);
  const start = interpolatePoints(center, end, radius / computeDistance(center, end));
  return {
    guides: [{ id: 'callout', start, end, tone: 'neutral', isDashed: false }],
    markers: [{ id: 'callout', shape: 'ring', center, radius, color: RING_COLOR }],
  };
}

/** Without the inset, the prism has the whole canvas. */
function getMainArea(viewport: Viewport, hasInset: boolean): Size {
  return hasInset ? computePrismLayout(viewport).mainArea : viewport;
}

/** Returns the point of the canvas at which the beam enters the prism. */
export function computeEntryPosition(
  apexDeg: number,
  spectrum: PrismSpectrum,
  viewport: Viewport,
  hasInset = true,
): Point {
  const projection = computePrismProjection(apexDeg, getMainArea(viewport, hasInset));
  return projectPoint(spectrum.red.entryPoint, projection);
}

function drawInset(diagram: PrismDiagram, viewport: Viewport): ScenePart {
  const layout = computePrismLayout(viewport);
  const frame = layout.inset;
  const labelFontSize = Math.floor(
    clampValue(frame.height / MIN_INSET_HEIGHT_EM, MIN_FONT_SIZE, viewport.labelFontSize),
  );
  const insetViewport = { ...viewport, width: frame.width, height: frame.height, labelFontSize };
  const scene = buildInsetScene(diagram.spectrum, diagram.inputs.medium, insetViewport);
  return markAnswer('ray', drawInsetCallout(diagram, layout), {
    insets: [{ id: 'spectrum', frame, labelFontSize, scene }],
  });
}

/** Draws the prism with its lamp, above an inset that magnifies the spectrum. */
export function buildPrismCanvasScene(
  inputs: PrismParameters,
  spectrum: PrismSpectrum,
  precision: number,
  viewport: Viewport,
  hasInset = true,
): Scene {
  const mainArea = getMainArea(viewport, hasInset);
  const entryPoint = computeEntryPosition(inputs.apexDeg, spectrum, viewport, hasInset);
  const diagram: PrismDiagram = {
    inputs,
    spectrum,
    precision,
    projection: computePrismProjection(inputs.apexDeg, mainArea),
    beamColor: WHITE_LIGHT_COLOR,
    source: computeSourcePosition(inputs, entryPoint, mainArea),
  };
  return composeScene([
    buildPrismScene(diagram, { ...viewport, ...mainArea }),
    hasInset ? drawInset(diagram, viewport) : {},
  ]);
}
