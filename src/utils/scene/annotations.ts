import type { Arc, Point, Segment, Viewport } from '../../types/geometry';
import type { LabelVariant, SceneGuide, ScenePart, SceneTone } from '../../types/scene';
import {
  computeAngleBetween,
  computeHeading,
  getPolarPoint,
  measureSegment,
  movePoint,
  scaleVector,
} from '../math/vectors';
import type { RayHit } from '../optics/traceRay';
import { createNameLabel, drawLabelAround, type LabelTarget } from './labels';
import { drawAngleLabel } from './angleLabel';
import { markAnswer } from './answers';

const TICK_HALF_LENGTH = 4;

export interface Annotation {
  id: string;
  tone: SceneTone;
  /** Absent for an annotation without a label. */
  text?: string;
  /** Given for a result. It replaces `text` while values are hidden. */
  hiddenText?: string;
  /** By default `value` for an angle and `name` for a length. */
  variant?: LabelVariant;
}

export interface AngleAnnotation extends Annotation {
  radius: number;
}

/** An angle at `vertex`, between the normal `from` and the ray `to`. */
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

/** Draws a surface or an axis across the whole canvas. */
export function drawHorizontalLine(id: string, y: number, { width }: Viewport): ScenePart {
  const line = { start: { x: 0, y }, end: { x: width, y } };
  return { guides: [{ id, ...line, tone: 'neutral', isDashed: false }] };
}

/** Draws a dashed radius of `target`, such as that of a critical angle, and names its outer end. */
export function drawRadialLine(
  { id, text, tone }: Required<Pick<Annotation, 'id' | 'text' | 'tone'>>,
  target: LabelTarget,
  viewport: Viewport,
): ScenePart {
  const { center, headingDeg, radius } = target;
  return {
    ...drawDashedLine(id, center, getPolarPoint(center, headingDeg, radius), tone),
    ...drawLabelAround(createNameLabel(id, text, tone), target, viewport),
  };
}

export function drawNormal(
  { surfaceId, point, forwardNormal }: RayHit,
  halfLength: number,
): ScenePart {
  const start = movePoint(point, forwardNormal, -halfLength);
  return drawDashedLine(`normal-${surfaceId}`, start, movePoint(point, forwardNormal, halfLength));
}

/** Marks the angle of `arc`, which starts on a normal. */
export function drawArc(
  arc: Arc,
  { id, tone, text, hiddenText, variant = 'value' }: Annotation,
  viewport: Viewport,
): ScenePart {
  const arcs = [{ id, tone, ...arc }];
  return text === undefined
    ? { arcs }
    : { arcs, ...drawAngleLabel({ id, text, hiddenText, tone, variant }, arc, viewport) };
}

export function drawAngle(
  { vertex, from, to }: AngleArms,
  annotation: AngleAnnotation,
  viewport: Viewport,
): ScenePart {
  const startDeg = computeHeading(from);
  const sweepDeg = computeAngleBetween(from, to);
  const arc = { center: vertex, radius: annotation.radius, startDeg, sweepDeg };
  return drawArc(arc, annotation, viewport);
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

/** Marks the angle of refraction at `hit`, as an answer. A reflected ray has none. */
export function drawRefractedAngle(
  hit: RayHit,
  annotation: AngleAnnotation,
  viewport: Viewport,
): ScenePart {
  const arms = { vertex: hit.point, from: hit.forwardNormal, to: hit.outgoingDirection };
  return hit.kind === 'refracted' ? markAnswer('ray', drawAngle(arms, annotation, viewport)) : {};
}

/** Draws a measured length. Its label prefers the right of start → end on the screen. */
export function drawDimension(
  segment: Segment,
  { id, tone, text, hiddenText, variant = 'name' }: Annotation,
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
  const content = { id, text, hiddenText, tone, variant };
  return { guides, ...drawLabelAround(content, target, viewport) };
}
