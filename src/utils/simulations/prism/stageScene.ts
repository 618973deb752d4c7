import type { Point, Viewport } from '../../../types/geometry';
import type { Scene } from '../../../types/scene';
import type { PrismInputs } from '../../../types/simulation';
import { clampValue } from '../../math/rounding';
import type { PrismSpectrum } from '../../optics/prismSpectrum';
import { WHITE_LIGHT_COLOR } from '../../optics/spectrum';
import { computeDistanceToEdge, expandRectangle } from '../../math/rectangles';
import { computeDistance, interpolatePoints, movePoint } from '../../math/vectors';
import { projectPrismPoint, type PrismDiagram } from './prismDiagram';
import { computePrismLayout, computeStagePlacement, type PrismLayout } from './prismLayout';
import { buildPrismScene, type PrismAnnotations } from './prismScene';
import { computeSourcePosition } from './prismSource';
import { findVisibleEnd } from './rayLimits';

const RING_COLOR = '#8793A8';
const RING_RADIUS_FRACTION = 0.08;
const RING_MARGIN = 6;
/** A line that meets the inset ends this far under it, which clears its rounded corners. */
const INSET_OVERLAP = 6;

/** Returns a ring around the exit rays and a line from it to the inset, where they have room. */
function createInsetCallout(
  { spectrum: { exitedRays }, placement }: PrismDiagram,
  { stage, inset }: PrismLayout,
): PrismAnnotations {
  const finalRay = exitedRays[Math.floor(exitedRays.length / 2)]?.trace.finalRay;
  if (finalRay === undefined) {
    return {};
  }
  const radius = Math.round(placement.faceLength * RING_RADIUS_FRACTION);
  const margin = radius + RING_MARGIN;
  const origin = projectPrismPoint(finalRay.origin, placement);
  const availableDistance = computeDistanceToEdge(
    { origin, direction: finalRay.direction },
    { x: margin, y: margin },
    { x: stage.width - 2 * margin, y: stage.height - margin },
  );
  if (availableDistance < 2 * radius) {
    return {};
  }
  const distance = Math.min(availableDistance, placement.faceLength * 0.7);
  const center = movePoint(origin, finalRay.direction, distance);
  const { x, y, width, height } = expandRectangle(inset, -INSET_OVERLAP);
  const end = { x: clampValue(center.x, x, x + width), y: clampValue(center.y, y, y + height) };
  const start = interpolatePoints(center, end, radius / computeDistance(center, end));
  return {
    guides: [{ id: 'callout', start, end, tone: 'neutral', isDashed: false }],
    markers: [{ id: 'callout', shape: 'ring', center, radius, color: RING_COLOR }],
  };
}

/** Returns the point of the canvas at which the beam enters the prism. */
export function computeEntryPosition(
  apexDeg: number,
  spectrum: PrismSpectrum,
  viewport: Viewport,
): Point {
  const placement = computeStagePlacement(apexDeg, computePrismLayout(viewport).stage);
  return projectPrismPoint(spectrum.red.entryPoint, placement);
}

/** Draws the prism with its source, in the part of the canvas that the inset leaves free. */
export function buildStageScene(
  inputs: PrismInputs,
  spectrum: PrismSpectrum,
  precision: number,
  viewport: Viewport,
): Scene {
  const layout = computePrismLayout(viewport);
  const entryPoint = computeEntryPosition(inputs.apexDeg, spectrum, viewport);
  const diagram: PrismDiagram = {
    inputs,
    spectrum,
    precision,
    placement: computeStagePlacement(inputs.apexDeg, layout.stage),
    beamColor: WHITE_LIGHT_COLOR,
    source: computeSourcePosition(inputs, entryPoint, layout.stage),
  };
  const scene = buildPrismScene(diagram, viewport, {
    ...createInsetCallout(diagram, layout),
    coveredAreas: [layout.inset],
  });
  const hiddenArea = expandRectangle(layout.inset, -INSET_OVERLAP);
  return {
    ...scene,
    rays: scene.rays.map(ray => ({ ...ray, end: findVisibleEnd(ray, hiddenArea) })),
  };
}
