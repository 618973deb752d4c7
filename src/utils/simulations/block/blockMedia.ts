import type { Viewport } from '../../../types/geometry';
import type { LabelAnchor, LabelContent, MediumTint, ScenePart } from '../../../types/scene';
import type { RayTrace } from '../../optics/traceRay';
import { createDimension } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { createRectangularBody } from '../../scene/bodies';
import { createRowAnchors } from '../../scene/labels';
import type { Projection } from '../../scene/projection';

const LABEL_GAP = 9;
/** The distance of a label's center from a face. */
export const ROW_OFFSET_EM = 1.15;
/** The distance of the block from each side, as a fraction of the canvas's width. */
export const INSET_FRACTION = 0.05;

/** Returns the rows for a label inside the block. A thin block has only its middle row. */
function listInnerRowYs({ origin, scale }: Projection, { labelFontSize }: Viewport): number[] {
  const faceOffset = Math.min(ROW_OFFSET_EM * labelFontSize, scale / 2);
  return [faceOffset, scale - faceOffset, scale / 2].map(depth => origin.y + depth);
}

export function createThicknessMark(
  label: LabelContent,
  projection: Projection,
  viewport: Viewport,
): ScenePart {
  const { origin, scale } = projection;
  const x = viewport.width * INSET_FRACTION + viewport.labelFontSize * 0.8;
  const line = { start: { x, y: origin.y }, end: { x, y: origin.y + scale } };
  // The handle or an angle's label can cover the rows inside.
  const rowYs = [
    ...listInnerRowYs(projection, viewport),
    ...[1, 2].map(row => line.end.y + row * ROW_OFFSET_EM * viewport.labelFontSize),
  ];
  const anchors = rowYs.map((y): LabelAnchor => ({ x: x + LABEL_GAP, y, alignment: 'left' }));
  const dimension = createDimension(line, { id: label.id, tone: label.tone }, viewport);
  return { ...dimension, labels: [{ ...label, anchors, leaderTarget: line.end }] };
}

/** Where lines leave no space inside the block, the name moves out and gets a leader line. */
export function createBlockName(
  label: LabelContent,
  projection: Projection,
  viewport: Viewport,
): ScenePart {
  const { width } = viewport;
  const inset = width * INSET_FRACTION;
  const anchors = createRowAnchors(
    listInnerRowYs(projection, viewport),
    viewport,
    inset + LABEL_GAP / 2,
  );
  const leaderTarget = { x: width - 3 * inset, y: projection.origin.y + projection.scale / 2 };
  return { labels: [{ ...label, anchors, leaderTarget, maxWidth: width * 0.4 }] };
}

/** The traced block has no ends, so the drawn one continues off the canvas when `trace` does. */
export function createBlockBody(
  tint: MediumTint,
  trace: RayTrace,
  { origin, scale }: Projection,
  { width }: Viewport,
): ScenePart[] {
  const inset = width * INSET_FRACTION;
  const area = { x: inset, y: origin.y, width: width - 2 * inset, height: scale };
  const block = createRectangularBody('block', area, tint);
  return trace.hits.every(hit => hit.point.x < width - inset)
    ? [block]
    : [block, markAnswer('ray', createRectangularBody('long-block', { ...area, width }, tint))];
}
