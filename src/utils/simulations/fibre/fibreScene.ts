import type { DrawingOptions } from '../../../types/simulationResult';
import type { Point } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import { computeArcRadius } from '../../scene/canvasLayout';
import { projectTrace } from '../../scene/projection';
import { computeSourceRadius } from '../../scene/source';
import { getPolarPoint } from '../../math/vectors';
import { formatAngle, formatInputAngle } from '../../text/formatting';
import type { RayTrace } from '../../optics/traceRay';
import { createDashedLine } from '../../scene/annotations';
import { composeScene } from '../../scene/composeScene';
import { createBanner, createLabelAround, createNameLabel } from '../../scene/labels';
import { createGlow } from '../../scene/rays';
import { formatTargetAngle } from '../definition/readouts';
import { markAnswer } from '../../scene/answers';
import { createFibrePart, type FibreLabels } from './fibreParts';
import { computeFibreProjection } from './fibreLayout';
import type { FibreModel } from './fibreModel';

function computeConeRadius(center: Point, hasHandle: boolean): number {
  return hasHandle ? computeSourceRadius(center) : Math.min(center.x, center.y) * 0.72;
}

function createAcceptanceCone(
  { values, acceptanceDeg }: FibreModel,
  center: Point,
  { viewport, precision, hasHandle }: DrawingOptions,
): ScenePart[] {
  if (acceptanceDeg === null) {
    return [];
  }
  const radius = computeConeRadius(center, hasHandle);
  const startDeg = 180 - acceptanceDeg;
  const lowerEnd = getPolarPoint(center, startDeg, radius);
  const text = `accepts ${formatTargetAngle(acceptanceDeg, values.entryDeg, precision)}`;
  return [
    {
      arcs: [
        { id: 'cone', tone: 'success', center, radius, startDeg, sweepDeg: 2 * acceptanceDeg },
      ],
    },
    createDashedLine('cone-lower', center, lowerEnd, 'success'),
    createDashedLine('cone-upper', center, getPolarPoint(center, -startDeg, radius), 'success'),
    createLabelAround(
      createNameLabel('cone', text, 'success'),
      { center: lowerEnd, radius: 0, headingDeg: 95 },
      viewport,
    ),
  ];
}

function createLabels(
  { values, trace }: FibreModel,
  { viewport, precision }: DrawingOptions,
): FibreLabels {
  const radius = Math.round(computeArcRadius(viewport) * 0.75);
  const entryText = formatInputAngle(values.entryDeg, precision);
  const wallHit = trace.hits[1];
  const wallText = wallHit && formatAngle(wallHit.incidenceDeg, precision);
  return {
    entry: { id: 'entry', tone: 'incidence', text: entryText, radius },
    wall: { id: 'wall', tone: 'refraction', text: wallText, hiddenText: '?' },
    core: createNameLabel('Core', 'Core'),
    cladding: createNameLabel('Cladding', 'Cladding'),
  };
}

function createLeakParts(
  { hits, finalRay }: RayTrace,
  { viewport, hasHandle }: DrawingOptions,
): ScenePart[] {
  const isInView = (hits[1]?.point.x ?? 0) < viewport.width;
  const text = isInView ? 'Light leaks out' : 'Light leaks out further along';
  return [
    markAnswer('ray', createGlow('jacket', finalRay.origin, viewport)),
    hasHandle ? createBanner(text, 'incidence', viewport) : {},
  ];
}

export function buildFibreScene(model: FibreModel, options: DrawingOptions): Scene {
  const { viewport, hasHandle } = options;
  const projection = computeFibreProjection(model, viewport, hasHandle);
  return composeScene([
    ...(model.outcome === 'leaking'
      ? createLeakParts(projectTrace(model.trace, projection), options)
      : []),
    createFibrePart(model, createLabels(model, options), projection, options),
    markAnswer('value', ...createAcceptanceCone(model, projection.origin, options)),
  ]);
}
