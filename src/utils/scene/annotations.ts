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
import { createLabelAround, createNameLabel, type LabelTarget } from './labels';
import { createAngleLabel } from './angleLabel';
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

export function createDashedLine(
  id: string,
  start: Point,
  end: Point,
  tone: SceneTone = 'neutral',
): ScenePart {
  return { guides: [{ id, start, end, tone, isDashed: true }] };
}

/** Draws a surface or an axis across the whole canvas. */
export function createHorizontalLine(id: string, y: number, { width }: Viewport): ScenePart {
  const line = { start: { x: 0, y }, end: { x: width, y } };
  return { guides: [{ id, ...line, tone: 'neutral', isDashed: false }] };
}

/** Draws a dashed radius of `target`, such as that of a critical angle, and names its outer end. */
export function createRadialLine(
  { id, text, tone }: Required<Pick<Annotation, 'id' | 'text' | 'tone'>>,
  target: LabelTarget,
  viewport: Viewport,
): ScenePart {
  const { center, headingDeg, radius } = target;
  return {
    ...createDashedLine(id, center, getPolarPoint(center, headingDeg, radius), tone),
    ...createLabelAround(createNameLabel(id, text, tone), target, viewport),
  };
}

export function createNormalLine(
  { surfaceId, point, forwardNormal }: RayHit,
  halfLength: number,
): ScenePart {
  const start = movePoint(point, forwardNormal, -halfLength);
  return createDashedLine(
    `normal-${surfaceId}`,
    start,
    movePoint(point, forwardNormal, halfLength),
  );
}

/** Marks the angle of `arc`, which starts on a normal. */
export function createArcMark(
  arc: Arc,
  { id, tone, text, hiddenText, variant = 'value' }: Annotation,
  viewport: Viewport,
): ScenePart {
  const arcs = [{ id, tone, ...arc }];
  return text === undefined
    ? { arcs }
    : { arcs, ...createAngleLabel({ id, text, hiddenText, tone, variant }, arc, viewport) };
}

export function createAngleMark(
  { vertex, from, to }: AngleArms,
  annotation: AngleAnnotation,
  viewport: Viewport,
): ScenePart {
  const startDeg = computeHeading(from);
  const sweepDeg = computeAngleBetween(from, to);
  const arc = { center: vertex, radius: annotation.radius, startDeg, sweepDeg };
  return createArcMark(arc, annotation, viewport);
}

/** Marks the angle between the normal and the ray that arrives at `hit` along `direction`. */
export function createIncidenceMark(
  hit: RayHit,
  direction: Point,
  annotation: AngleAnnotation,
  viewport: Viewport,
): ScenePart {
  const from = scaleVector(hit.forwardNormal, -1);
  return createAngleMark(
    { vertex: hit.point, from, to: scaleVector(direction, -1) },
    annotation,
    viewport,
  );
}

/** Marks the angle of refraction at `hit`, as an answer. A reflected ray has none. */
export function createRefractionMark(
  hit: RayHit,
  annotation: AngleAnnotation,
  viewport: Viewport,
): ScenePart {
  const arms = { vertex: hit.point, from: hit.forwardNormal, to: hit.outgoingDirection };
  return hit.kind === 'refracted'
    ? markAnswer('ray', createAngleMark(arms, annotation, viewport))
    : {};
}

/** Draws a measured length. Its label prefers the right of start → end on the screen. */
export function createDimension(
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
  return { guides, ...createLabelAround(content, target, viewport) };
}
