import type { Point, Viewport } from '../../../types/geometry';
import type { LabelAnchor, ScenePart } from '../../../types/scene';
import type { QuantityAnnotation } from '../../../types/solution';
import { clampValue } from '../../math/rounding';
import { createDirection, getPolarPoint } from '../../math/vectors';
import { drawAngle, drawDashedLine } from '../../scene/annotations';
import { computeArcRadius } from '../../scene/canvasLayout';
import { estimateLabelSize } from '../../scene/labelSize';

const NORMAL_LENGTH_RATIO = 1.9;
const LABEL_MARGIN = 6;
const LABEL_Y_OFFSETS_EM = [0, 0.5, -0.5, 1, -1, 2, -2, 3, -3, 4, -4, -5, -6, -7];

/** An angle at `vertex`, from the first of `headings` to the second. */
export interface AngleMark {
  vertex: Point;
  headings: readonly [fromDeg: number, toDeg: number];
  annotation: QuantityAnnotation;
  /** By default it suits the canvas's size. */
  radius?: number;
}

export function drawAngleMark(mark: AngleMark, viewport: Viewport): ScenePart {
  const { vertex, headings, annotation, radius = computeArcRadius(viewport) } = mark;
  const arms = { vertex, from: createDirection(headings[0]), to: createDirection(headings[1]) };
  return drawAngle(arms, { ...annotation, radius }, viewport);
}

/** Marks an angle that has no space for its label, which is centered near `labelPoint` instead. */
export function drawAngleWithLeader(
  mark: AngleMark,
  labelPoint: Point,
  viewport: Viewport,
): ScenePart {
  const { vertex, headings, annotation, radius = computeArcRadius(viewport) } = mark;
  const inset =
    estimateLabelSize(annotation.text, annotation.variant, viewport).width / 2 + LABEL_MARGIN;
  const anchors = LABEL_Y_OFFSETS_EM.map((offsetEm): LabelAnchor => ({
    x: clampValue(labelPoint.x, inset, viewport.width - inset),
    y: labelPoint.y + offsetEm * viewport.labelFontSize,
    alignment: 'center',
    hasLeader: true,
  }));
  const leaderTarget = getPolarPoint(vertex, (headings[0] + headings[1]) / 2, radius);
  return {
    arcs: drawAngleMark(mark, viewport).arcs,
    labels: [{ ...annotation, anchors, leaderTarget }],
  };
}

export function drawNormalAt(
  id: string,
  point: Point,
  headingDeg: number,
  viewport: Viewport,
): ScenePart {
  const halfLength = computeArcRadius(viewport) * NORMAL_LENGTH_RATIO;
  const start = getPolarPoint(point, headingDeg, -halfLength);
  return drawDashedLine(id, start, getPolarPoint(point, headingDeg, halfLength));
}
