import type { DrawingOptions } from '../../../types/simulationResult';
import type { Point, Viewport } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import { atan2Deg, DOWN_DEG } from '../../math/angles';
import { createChords } from '../../math/chords';
import { createArcPath } from '../../scene/paths';
import { computeSourceRadius, createSourceLamp, HANDLE_RADIUS } from '../../scene/source';
import { createDirection } from '../../math/vectors';
import { getMediumLabel } from '../../materials/media';
import {
  createIncidenceMark,
  createNormalLine,
  createRadialLine,
  createRefractionMark,
} from '../../scene/annotations';
import { createBody } from '../../scene/bodies';
import { computeArcRadius } from '../../scene/canvasLayout';
import { composeScene } from '../../scene/composeScene';
import { createBanner, createLabelAround, createNameLabel } from '../../scene/labels';
import { projectPoint, type Projection } from '../../scene/projection';
import { createOutgoingRay } from '../../scene/rays';
import { LEFT, RIGHT } from '../definition/modelGeometry';
import {
  createIncidenceLabel,
  createRefractionLabel,
  formatTargetAngle,
} from '../definition/readouts';
import { markAnswer } from '../../scene/answers';
import { createAimedLight, locateSource, projectLight } from '../definition/tracedLight';
import { convertSourceAngle, type HalfDiscModel } from './halfDiscModel';

/** Separates the lamp's handle from that of a protractor on the curved face. */
const LAMP_GAP = 2 * HANDLE_RADIUS;

function computeProjection({ width, height }: Viewport, hasHandle: boolean): Projection {
  if (!hasHandle) {
    return {
      origin: { x: width / 2, y: height * 0.43 },
      scale: Math.min(width * 0.36, height * 0.45),
    };
  }
  const origin = { x: width / 2, y: height / 2 };
  const sourceRadius = computeSourceRadius(origin);
  return { origin, scale: Math.max(sourceRadius * 0.6, sourceRadius - LAMP_GAP) };
}

/** The lamp stays to the left of the normal, and changes sides past the end of the flat face. */
export function computeDraggedSource(point: Point, viewport: Viewport): HalfDiscModel['values'] {
  const { origin } = computeProjection(viewport, true);
  return convertSourceAngle(atan2Deg(Math.max(0, origin.x - point.x), origin.y - point.y));
}

function createDiscParts(
  { media }: HalfDiscModel,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  const arc = { center: projection.origin, radius: projection.scale, startDeg: 0, sweepDeg: 180 };
  const flatFace = { start: projectPoint(LEFT, projection), end: projectPoint(RIGHT, projection) };
  const text = getMediumLabel(media.disc);
  return [
    createBody('disc', `${createArcPath(arc)}Z`, media.disc),
    { outlines: [flatFace, ...createChords(arc)] },
    createLabelAround(
      { ...createNameLabel('disc', text), maxWidth: viewport.width * 0.42 },
      { ...arc, headingDeg: 40 },
      viewport,
    ),
  ];
}

function createLightParts(
  model: HalfDiscModel,
  projection: Projection,
  options: DrawingOptions,
): ScenePart[] {
  const { centerHit, sourceDirection: direction } = model;
  if (centerHit === null) {
    const origin = locateSource(projection.origin, direction, options);
    const ray = createOutgoingRay('light', { origin, direction }, options.viewport);
    return options.hasHandle ? [ray, createSourceLamp(origin, direction)] : [ray];
  }
  const light = projectLight(model, projection);
  const mainHitIndex = model.trace.hits.indexOf(centerHit);
  return createAimedLight(light, projection.origin, options, { mainHitIndex });
}

function createAngleMarks(
  { values, centerHit, sourceDirection }: HalfDiscModel,
  center: Point,
  { viewport, precision, hasHandle }: DrawingOptions,
): ScenePart[] {
  if (centerHit === null) {
    return [];
  }
  const hit = { ...centerHit, point: center };
  const radius = computeArcRadius(viewport);
  const incidence = { ...createIncidenceLabel(values.incidenceDeg, precision), radius };
  const refraction = { ...createRefractionLabel(hit.outgoingDeg, precision), radius };
  const hasBanner = hasHandle && hit.kind === 'totalInternalReflection';
  return [
    hasBanner ? createBanner('Total internal reflection', 'danger', viewport) : {},
    createNormalLine(hit, radius * 1.5),
    createIncidenceMark(hit, sourceDirection, incidence, viewport),
    createRefractionMark(hit, refraction, viewport),
  ];
}

function createCriticalAngleLine(
  { values, criticalAngleDeg }: HalfDiscModel,
  { origin, scale }: Projection,
  { viewport, precision }: DrawingOptions,
): ScenePart[] {
  if (criticalAngleDeg === null) {
    return [];
  }
  const target = {
    center: origin,
    radius: scale * 1.1,
    headingDeg: DOWN_DEG + criticalAngleDeg,
    side: createDirection(DOWN_DEG),
  };
  const text = `critical ${formatTargetAngle(criticalAngleDeg, values.incidenceDeg, precision)}`;
  return [createRadialLine({ id: 'critical', text, tone: 'danger' }, target, viewport)];
}

export function buildHalfDiscScene(model: HalfDiscModel, options: DrawingOptions): Scene {
  const { viewport, hasHandle } = options;
  const projection = computeProjection(viewport, hasHandle);
  return composeScene([
    ...createLightParts(model, projection, options),
    markAnswer('value', ...createCriticalAngleLine(model, projection, options)),
    ...createAngleMarks(model, projection.origin, options),
    ...createDiscParts(model, projection, viewport),
  ]);
}
