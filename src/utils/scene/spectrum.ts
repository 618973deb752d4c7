import type { Segment, Viewport } from '../../types/geometry';
import type { ColoredSegment, SceneElement, ScenePart } from '../../types/scene';
import { computeDistance, movePoint, rotateVector } from '../math/vectors';
import type { SpectralLine } from '../optics/spectrum';
import type { Ray } from '../optics/surfaces';
import type { RayTrace } from '../optics/traceRay';
import { computeEdgeDistance } from './canvasLayout';
import { projectRay, type Projection } from './projection';

const BAND_BRIGHTNESS = 0.8;
/** Rays that end within this many ray widths of each other leave no gap for a band to fill. */
const MIN_GAP_RATIO = 1;
/** The distance between the colors of one beam, in ray widths. */
const COLOR_SPACING_RATIO = 0.42;
/** A ray continues this many ray widths past the edge of the canvas, which it may meet obliquely. */
const EDGE_OVERHANG_RATIO = 16;

/** Draws a ray for each color, in spectral order, over a continuous band that joins them. */
export function createSpectrumPart(
  id: string,
  colors: (SceneElement & ColoredSegment)[],
  { rayWidth }: Viewport,
): ScenePart {
  const hasGaps = colors.some(
    ({ end }, index) =>
      computeDistance(end, colors[index + 1]?.end ?? end) > rayWidth * MIN_GAP_RATIO,
  );
  return {
    bands: hasGaps ? [{ id, edges: colors, brightness: BAND_BRIGHTNESS }] : [],
    rays: colors.map(color => ({ ...color, brightness: 1, isThin: true, isSpectral: true })),
  };
}

/** Returns `ray` up to beyond the canvas, moved to its right by `offset` ray widths. */
export function createOffsetSegment(ray: Ray, offset: number, viewport: Viewport): Segment {
  const start = movePoint(ray.origin, rotateVector(ray.direction, 90), offset * viewport.rayWidth);
  const length = computeEdgeDistance(ray, viewport) + EDGE_OVERHANG_RATIO * viewport.rayWidth;
  return { start, end: movePoint(start, ray.direction, length) };
}

/**
 * Draws each color in its true direction. The colors lie side by side across the beam's width,
 * because on a common center line the last one drawn would hide the rest. `side` is −1 when the
 * later colors turn counterclockwise from the first.
 */
export function createExitSpectrum(
  colors: readonly { line: SpectralLine; trace: RayTrace }[],
  projection: Projection,
  viewport: Viewport,
  side = 1,
): ScenePart {
  const segments = colors.map(({ line, trace }, index) => {
    const offset = side * (index - (colors.length - 1) / 2) * COLOR_SPACING_RATIO;
    const segment = createOffsetSegment(projectRay(trace.finalRay, projection), offset, viewport);
    return { ...segment, id: `exit-${line.name}`, color: line.color };
  });
  return createSpectrumPart('exit', segments, viewport);
}
