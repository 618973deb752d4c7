import type { Segment, Viewport } from '../../../types/geometry';
import type { SceneRay } from '../../../types/scene';
import type { PrismSpectrum, SpectralRay } from '../../optics/prismSpectrum';
import { SPECTRUM } from '../../optics/spectrum';
import { computeDistance, getPolarPoint, movePoint, rotateVector } from '../../math/vectors';
import { computeDiagonal } from '../../scene/viewport';
import { computeSourceHeading, projectPrismPoint, type PrismDiagram } from './prismDiagram';

/** A smaller spread reads as 0.00°, and is drawn as one undivided beam. */
const MIN_VISIBLE_SPREAD_DEG = 0.005;
/** The distance between neighboring colors as they exit, as a multiple of `rayWidth`. */
const COLOR_SPACING_RATIO = 0.36;
/** The brightness of a reflected ray after it next meets a face. */
const LATER_PATH_BRIGHTNESS = 0.3;
/** On a shorter beam the arrowhead would touch the handle. */
const MIN_ARROW_BEAM_LENGTH = 64;

export function hasCoincidentColors({ spreadDeg }: PrismSpectrum): boolean {
  return spreadDeg !== null && spreadDeg < MIN_VISIBLE_SPREAD_DEG;
}

function createIncidentRay(diagram: PrismDiagram, viewport: Viewport): SceneRay {
  const { inputs, spectrum, placement, beamColor, source } = diagram;
  const end = projectPrismPoint(spectrum.red.entryPoint, placement);
  const start =
    source ?? getPolarPoint(end, computeSourceHeading(inputs), computeDiagonal(viewport));
  const length = computeDistance(start, end);
  const arrowRadius = Math.min(length * 0.56, placement.faceLength * 0.45);
  const arrowDistance = length < MIN_ARROW_BEAM_LENGTH ? undefined : length - arrowRadius;
  return { id: 'beam', start, end, color: beamColor, brightness: 1, arrowDistance };
}

/** Returns the path of `ray` from the entry point onward. */
function createPath({ trace }: SpectralRay, diagram: PrismDiagram, viewport: Viewport): Segment[] {
  const points = trace.hits.map(hit => projectPrismPoint(hit.point, diagram.placement));
  const segments = points.map((start, index) => ({
    start,
    end: points[index + 1] ?? movePoint(start, trace.finalRay.direction, computeDiagonal(viewport)),
  }));
  return trace.kind === 'escaped' ? segments : segments.slice(0, -1);
}

/** Returns every segment but the exit rays. Where all seven colors overlap, they are one beam. */
function createInternalRays(diagram: PrismDiagram, viewport: Viewport): SceneRay[] {
  const raysBySegmentIndex: SceneRay[][] = [];
  for (const ray of diagram.spectrum.rays) {
    const path = createPath(ray, diagram, viewport);
    (ray.kind === 'exited' ? path.slice(0, 1) : path).forEach((segment, index) => {
      (raysBySegmentIndex[index] ??= []).push({
        ...segment,
        id: `segment${index}-${ray.line.name}`,
        color: ray.line.color,
        brightness: index < 2 ? 1 : LATER_PATH_BRIGHTNESS,
        isThin: true,
      });
    });
  }
  return raysBySegmentIndex.flatMap((rays, index) => {
    const [first] = rays;
    const isOneBeam =
      first !== undefined &&
      rays.length === SPECTRUM.length &&
      rays.every(ray => computeDistance(ray.end, first.end) < viewport.rayWidth);
    return isOneBeam
      ? [{ ...first, id: `segment${index}`, color: diagram.beamColor, isThin: false }]
      : rays;
  });
}

/**
 * Each color has its true direction. The colors lie side by side across the beam's width, because
 * on a common center line the last one drawn would hide the rest.
 */
function createExitRays(diagram: PrismDiagram, viewport: Viewport): SceneRay[] {
  const { spectrum, placement, beamColor } = diagram;

  function createSegment({ trace }: SpectralRay, offset: number): Segment {
    const { origin, direction } = trace.finalRay;
    const exitPoint = projectPrismPoint(origin, placement);
    const start = movePoint(exitPoint, rotateVector(direction, 90), offset);
    return { start, end: movePoint(start, direction, computeDiagonal(viewport)) };
  }

  if (hasCoincidentColors(spectrum)) {
    const arrowDistance = placement.faceLength * 0.35;
    const segment = createSegment(spectrum.red, 0);
    return [{ ...segment, id: 'exit', color: beamColor, brightness: 1, arrowDistance }];
  }
  const middleIndex = (spectrum.exitedRays.length - 1) / 2;
  return spectrum.exitedRays.map((ray, index) => ({
    ...createSegment(ray, (index - middleIndex) * viewport.rayWidth * COLOR_SPACING_RATIO),
    id: `exit-${ray.line.name}`,
    color: ray.line.color,
    brightness: 1,
    isThin: true,
  }));
}

export function createPrismRays(diagram: PrismDiagram, viewport: Viewport): SceneRay[] {
  return [
    createIncidentRay(diagram, viewport),
    ...createInternalRays(diagram, viewport),
    ...createExitRays(diagram, viewport),
  ];
}
