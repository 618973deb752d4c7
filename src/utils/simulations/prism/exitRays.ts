import type { Viewport } from '../../../types/geometry';
import type { ColoredSegment, ScenePart } from '../../../types/scene';
import type { PrismSpectrum, SpectralRay } from '../../optics/prismSpectrum';
import { projectRay } from '../../scene/projection';
import { createGlow } from '../../scene/rays';
import { createExitSpectrum, createOffsetSegment } from '../../scene/spectrum';
import type { PrismDiagram } from './prismDiagram';

/** A smaller spread reads as 0.00°, and is drawn as one undivided beam. */
const MIN_VISIBLE_SPREAD_DEG = 0.005;
/** In ray widths. */
const HALO_HALF_WIDTH = 3.2;

export function hasCoincidentColors({ spreadDeg }: PrismSpectrum): boolean {
  return spreadDeg !== null && spreadDeg < MIN_VISIBLE_SPREAD_DEG;
}

export function createExitRays(diagram: PrismDiagram, viewport: Viewport): ScenePart[] {
  const { spectrum, projection, beamColor } = diagram;
  const { exitedRays } = spectrum;
  const [firstRay] = exitedRays;
  const lastRay = exitedRays[exitedRays.length - 1];
  if (firstRay === undefined || lastRay === undefined) {
    return [];
  }

  function createSegment({ trace, line }: SpectralRay, offset: number): ColoredSegment {
    const ray = projectRay(trace.finalRay, projection);
    return { ...createOffsetSegment(ray, offset, viewport), color: line.color };
  }

  const axis = createSegment(firstRay, 0);
  const glow = createGlow('exit', axis.start, viewport, beamColor);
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
  return [
    { bands: [{ id: 'halo', edges: haloEdges, brightness: 0.16 }] },
    createExitSpectrum(exitedRays, projection, viewport),
    glow,
  ];
}
