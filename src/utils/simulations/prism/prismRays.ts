import type { Point, Segment, Viewport } from '../../../types/geometry';
import type { ScenePart, SceneRay } from '../../../types/scene';
import { computeDistance, getPolarPoint, movePoint } from '../../math/vectors';
import type { SpectralRay } from '../../optics/prismSpectrum';
import { SPECTRUM } from '../../optics/spectrum';
import { markAnswer } from '../../scene/answers';
import { computeEdgeDistance } from '../../scene/canvasLayout';
import { createLightPath } from '../../scene/lightPath';
import { projectPoint, projectTrace } from '../../scene/projection';
import { createGlow } from '../../scene/rays';
import { computeDiagonal } from '../../scene/viewport';
import { tracePrism } from '../../optics/prism';
import type { RayTrace } from '../../optics/traceRay';
import { createExitRays } from './exitRays';
import { computeSourceHeading, type PrismDiagram } from './prismDiagram';

/** The brightness of a reflected ray after it next meets a face. */
const LATER_PATH_BRIGHTNESS = 0.3;
/** On a shorter beam, the arrowhead would touch the lamp. */
const MIN_ARROW_BEAM_LENGTH = 64;
/** The most of a face that the waves cover. */
const WAVE_APERTURE_FRACTION = 0.34;
/** In a fan of fewer ray widths, violet is drawn last and would hide the other colors. */
const MIN_FAN_WIDTH = 3;

function createIncidentRay(diagram: PrismDiagram, viewport: Viewport): SceneRay {
  const { spectrum, projection, beamColor, source } = diagram;
  const end = projectPoint(spectrum.red.entryPoint, projection);
  const start =
    source ?? getPolarPoint(end, computeSourceHeading(spectrum), computeDiagonal(viewport));
  const length = computeDistance(start, end);
  const arrowRadius = Math.min(length * 0.56, projection.scale * 0.45);
  const arrowDistance = length < MIN_ARROW_BEAM_LENGTH ? undefined : length - arrowRadius;
  return { id: 'beam', start, end, color: beamColor, brightness: 1, arrowDistance };
}

/** Returns the path of `ray` from the entry point onward. */
function createPath({ trace }: SpectralRay, diagram: PrismDiagram, viewport: Viewport): Segment[] {
  const { hits, finalRay } = projectTrace(trace, diagram.projection);
  const end = movePoint(
    finalRay.origin,
    finalRay.direction,
    computeEdgeDistance(finalRay, viewport),
  );
  const segments = hits.map((hit, index) => ({
    start: hit.point,
    end: hits[index + 1]?.point ?? end,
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
      rays.every(ray => computeDistance(ray.end, first.end) < viewport.rayWidth * MIN_FAN_WIDTH);
    return isOneBeam
      ? [{ ...first, id: `segment${index}`, color: diagram.beamColor, isThin: false }]
      : rays;
  });
}

/** The instruments use yellow, the nearest color to the wavelength for which an index is quoted. */
function createYellowPath(source: Point, diagram: PrismDiagram, viewport: Viewport): ScenePart {
  const { spectrum, projection, beamColor: color } = diagram;
  const { trace, refractiveIndex, entryPoint } =
    spectrum.rays.find(ray => ray.line.name === 'yellow') ?? spectrum.red;

  function traceReflection(hitIndex: number): RayTrace {
    const { apexDeg, entryDeg } = spectrum;
    const entryFraction = Math.hypot(entryPoint.x, entryPoint.y);
    const ray = tracePrism(refractiveIndex, apexDeg, entryDeg, entryFraction, [hitIndex]);
    return projectTrace(ray.trace, projection);
  }

  return createLightPath(source, projectTrace(trace, projection), viewport, {
    color,
    traceReflection,
    aperture: projection.scale * WAVE_APERTURE_FRACTION,
  });
}

export function createPrismLight(diagram: PrismDiagram, viewport: Viewport): ScenePart[] {
  const beam = createIncidentRay(diagram, viewport);
  return [
    { rays: [beam] },
    createGlow('entry', beam.end, viewport, diagram.beamColor),
    markAnswer(
      'ray',
      { rays: createInternalRays(diagram, viewport) },
      ...createExitRays(diagram, viewport),
    ),
    createYellowPath(beam.start, diagram, viewport),
  ];
}
