import type { Point, Segment, Viewport } from '../../types/geometry';
import type { SceneGuide, SceneTone } from '../../types/scene';
import {
  computeAngleBetween,
  computeHeading,
  getPolarPoint,
  measureSegment,
  movePoint,
  scaleVector,
} from '../math/vectors';
import type { RayHit } from '../optics/traceRay';
import type { ScenePart } from './composeScene';
import { drawLabelAround } from './labels';

/** The label of a narrower angle does not fit between its arms, and goes beside the first arm. */
const MIN_ENCLOSING_ANGLE_DEG = 62;
const BESIDE_ARM_DEG = 12;
const TICK_HALF_LENGTH = 4;

interface Annotation {
  id: string;
  tone: SceneTone;
  /** Absent for an annotation without a label. */
  text?: string;
}

interface AngleAnnotation extends Annotation {
  radius: number;
}

/** An angle at `vertex` between two directions. */
interface AngleArms {
  vertex: Point;
  from: Point;
  to: Point;
}

export function drawDashedLine(
  id: string,
  start: Point,
  end: Point,
  tone: SceneTone = 'neutral',
): ScenePart {
  return { guides: [{ id, start, end, tone, isDashed: true }] };
}

export function drawNormal(
  { surfaceId, point, forwardNormal }: RayHit,
  halfLength: number,
): ScenePart {
  const start = movePoint(point, forwardNormal, -halfLength);
  return drawDashedLine(`normal-${surfaceId}`, start, movePoint(point, forwardNormal, halfLength));
}

export function drawAngle(
  { vertex, from, to }: AngleArms,
  { id, tone, text, radius }: AngleAnnotation,
  viewport: Viewport,
): ScenePart {
  const startDeg = computeHeading(from);
  const sweepDeg = computeAngleBetween(from, to);
  const arcs = [{ id, tone, center: vertex, radius, startDeg, sweepDeg }];
  if (text === undefined) {
    return { arcs };
  }
  const besideArmDeg = sweepDeg > 0 ? -BESIDE_ARM_DEG : BESIDE_ARM_DEG;
  const turnDeg = Math.abs(sweepDeg) < MIN_ENCLOSING_ANGLE_DEG ? besideArmDeg : sweepDeg / 2;
  const target = { center: vertex, radius, headingDeg: startDeg + turnDeg, side: from };
  return { arcs, ...drawLabelAround({ id, text, tone, variant: 'value' }, target, viewport) };
}

/** Marks the angle between the normal and the ray that arrives at `hit` along `direction`. */
export function drawIncomingAngle(
  hit: RayHit,
  direction: Point,
  annotation: AngleAnnotation,
  viewport: Viewport,
): ScenePart {
  const from = scaleVector(hit.forwardNormal, -1);
  return drawAngle(
    { vertex: hit.point, from, to: scaleVector(direction, -1) },
    annotation,
    viewport,
  );
}

/** Marks the angle of refraction at `hit`. A reflected ray has none. */
export function drawRefractedAngle(
  hit: RayHit,
  annotation: AngleAnnotation,
  viewport: Viewport,
): ScenePart {
  const arms = { vertex: hit.point, from: hit.forwardNormal, to: hit.outgoingDirection };
  return hit.kind === 'refracted' ? drawAngle(arms, annotation, viewport) : {};
}

/** Draws a measured length. Its label prefers the right of start → end on the screen. */
export function drawDimension(
  segment: Segment,
  { id, tone, text }: Annotation,
  viewport: Viewport,
): ScenePart {
  const { midpoint, headingDeg } = measureSegment(segment);
  const ticks = [segment.start, segment.end].map((point, index) => ({
    id: `${id}-tick-${index}`,
    start: getPolarPoint(point, headingDeg - 90, TICK_HALF_LENGTH),
    end: getPolarPoint(point, headingDeg + 90, TICK_HALF_LENGTH),
  }));
  const guides = [{ id, ...segment }, ...ticks].map((line): SceneGuide => ({
    ...line,
    tone,
    isDashed: false,
  }));
  if (text === undefined) {
    return { guides };
  }
  const target = { center: midpoint, radius: TICK_HALF_LENGTH, headingDeg: headingDeg + 90 };
  return { guides, ...drawLabelAround({ id, text, tone, variant: 'name' }, target, viewport) };
}
