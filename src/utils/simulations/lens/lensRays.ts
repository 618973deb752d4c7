import type { Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import type { DrawingOptions } from '../../../types/simulationResult';
import { computeDistance, movePoint } from '../../math/vectors';
import { RAY_COLOR } from '../../optics/spectrum';
import { endTrace, type RayTrace } from '../../optics/traceRay';
import { markAnswer } from '../../scene/answers';
import { createLightPath } from '../../scene/lightPath';
import {
  createOutgoingRay,
  createRayPath,
  createVirtualRay,
  DEFAULT_RAY_STYLE,
  getHitPoints,
  NO_ARROW_STYLE,
} from '../../scene/rays';
import { mapTraces, type TracedLight } from '../definition/tracedLight';
import { locateLensPoint, projectLensTrace, type LensLayout } from './lensLayout';
import { BEAM_RADIUS_CM, findAxisCrossing, type LensModel } from './lensModel';

const LAMP_X_EM = 1.6;
/** At this aperture, the waves of neighboring rays join into one beam. */
const WAVE_APERTURE_CM = 1.65;
/** The arrowheads are next to the lamp, away from a virtual focus. */
const ENTRY_RAY_STYLE = { ...DEFAULT_RAY_STYLE, arrowDistance: 18 };

/** A lens's rim is ground and blackened, so a ray that reflects onto it ends there. */
function absorbAtRim(trace: RayTrace): RayTrace {
  return endTrace(trace, 'absorbed', hit => hit.surfaceId === 'rim');
}

/** Extends a diverging ray backward to the axis. `trace` is in the model's coordinates. */
function createExtension(
  id: string,
  trace: RayTrace,
  layout: LensLayout,
  viewport: Viewport,
): ScenePart {
  const crossing = findAxisCrossing(trace);
  const passesBothFaces = trace.hits.length === 2 && trace.hits[1]?.surfaceId === 'back';
  if (!passesBothFaces || crossing === null || crossing.x >= 0) {
    return {};
  }
  const { origin, direction } = projectLensTrace(trace, layout).finalRay;
  const length = Math.min(
    computeDistance(origin, locateLensPoint(crossing, layout)),
    viewport.width,
  );
  return createVirtualRay(id, origin, movePoint(origin, direction, -length));
}

function createLensRayParts(
  id: string,
  light: TracedLight,
  sourceX: number,
  layout: LensLayout,
  viewport: Viewport,
): ScenePart[] {
  const { trace, traceReflection } = mapTraces(light, modelTrace =>
    projectLensTrace(absorbAtRim(modelTrace), layout),
  );
  const hitPoints = getHitPoints(trace);
  const [entry = trace.finalRay.origin] = hitPoints;
  const source = { x: sourceX, y: entry.y };
  return [
    createRayPath(id, [source, entry], viewport, ENTRY_RAY_STYLE),
    markAnswer(
      'ray',
      createRayPath(`${id}-inner`, hitPoints, viewport, NO_ARROW_STYLE),
      trace.kind === 'escaped'
        ? createOutgoingRay(`${id}-exit`, trace.finalRay, viewport, NO_ARROW_STYLE)
        : {},
      createExtension(`${id}-virtual`, light.trace, layout, viewport),
    ),
    createLightPath(source, trace, viewport, {
      traceReflection,
      aperture: WAVE_APERTURE_CM * layout.heightScale,
    }),
  ];
}

export function createBeamParts(
  { rays }: LensModel,
  layout: LensLayout,
  { viewport, hasHandle }: DrawingOptions,
): ScenePart[] {
  const position = { x: hasHandle ? LAMP_X_EM * viewport.labelFontSize : 0, y: layout.origin.y };
  const beamWidth = 2 * BEAM_RADIUS_CM * layout.heightScale;
  const lamp = {
    id: 'source',
    kind: 'beam',
    position,
    headingDeg: 0,
    color: RAY_COLOR,
    beamWidth,
  } as const;
  return [
    ...rays.flatMap((light, index) =>
      createLensRayParts(`light-${index}`, light, position.x, layout, viewport),
    ),
    hasHandle ? { lamps: [lamp] } : {},
  ];
}
