import type { Viewport } from '../../../types/geometry';
import type { ColoredSegment, ScenePart } from '../../../types/scene';
import { movePoint, rotateVector } from '../../math/vectors';
import type { PrismSpectrum, SpectralRay } from '../../optics/prismSpectrum';
import { computeEdgeDistance } from '../../scene/canvasLayout';
import { projectPoint } from '../../scene/projection';
import { drawGlow } from '../../scene/rays';
import { drawSpectrum } from '../../scene/spectrum';
import type { PrismDiagram } from './prismDiagram';

/** A smaller spread reads as 0.00°, and is drawn as one undivided beam. */
const MIN_VISIBLE_SPREAD_DEG = 0.005;

// These lengths are multiples of the viewport's `rayWidth`.
const COLOR_SPACING = 0.42;
const HALO_HALF_WIDTH = 3.2;
/** A ray continues this far past the edge of the canvas, which it may meet obliquely. */
const EDGE_OVERHANG = 16;

export function hasCoincidentColors({ spreadDeg }: PrismSpectrum): boolean {
  return spreadDeg !== null && spreadDeg < MIN_VISIBLE_SPREAD_DEG;
}

/**
 * Each color has its true direction. The colors lie side by side across the beam's width, because
 * on a common center line the last one drawn would hide the rest.
 */
export function drawExitRays(diagram: PrismDiagram, viewport: Viewport): ScenePart[] {
  const { spectrum, projection, beamColor } = diagram;
  const { exitedRays } = spectrum;
  const [firstRay] = exitedRays;
  const lastRay = exitedRays[exitedRays.length - 1];
  if (firstRay === undefined || lastRay === undefined) {
    return [];
  }

  function createSegment({ trace, line }: SpectralRay, offset: number): ColoredSegment {
    const { direction } = trace.finalRay;
    const origin = projectPoint(trace.finalRay.origin, projection);
    const start = movePoint(origin, rotateVector(direction, 90), offset * viewport.rayWidth);
    const length =
      computeEdgeDistance({ origin, direction }, viewport) + EDGE_OVERHANG * viewport.rayWidth;
    return { start, end: movePoint(start, direction, length), color: line.color };
  }

  const axis = createSegment(firstRay, 0);
  const glow = drawGlow('exit', axis.start, viewport, beamColor);
  if (hasCoincidentColors(spectrum)) {
    const arrowDistance = projection.scale * 0.5;
    return [
      { rays: [{ ...axis, id: 'exit', color: beamColor, brightness: 1, arrowDistance }] },
      glow,
    ];
  }
  const haloEdges = [
    createSegment(firstRay, -HALO_HALF_WIDTH),
    createSegment(lastRay, HALO_HALF_WIDTH),
  ];
  const rays = exitedRays.map((ray, index) => ({
    ...createSegment(ray, (index - (exitedRays.length - 1) / 2) * COLOR_SPACING),
    id: `exit-${ray.line.name}`,
  }));
  return [
    { bands: [{ id: 'halo', edges: haloEdges, brightness: 0.16 }] },
    drawSpectrum('exit', rays, viewport),
    glow,
  ];
}
