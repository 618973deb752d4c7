import type { Viewport } from '../../../types/geometry';
import type { Medium } from '../../../types/material';
import type { LabelAnchor, ScenePart } from '../../../types/scene';
import { getMediumLabel } from '../../materials/media';
import type { RayTrace } from '../../optics/traceRay';
import { drawDimension } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { drawRectangularBody, drawRegion } from '../../scene/bodies';
import { createRowAnchors, drawRegionName } from '../../scene/labels';
import type { Projection } from '../../scene/projection';
import { AIR } from '../definition/defaultMedia';
import { formatInputLength } from '../definition/readouts';
import type { BlockModel } from './blockModel';

const LABEL_GAP = 9;

/** Returns the rows for a label inside the block. A thin block has only its middle row. */
function listInnerRowYs({ origin, scale }: Projection, rowOffset: number): number[] {
  const faceOffset = Math.min(rowOffset, scale / 2);
  return [faceOffset, scale - faceOffset, scale / 2].map(depth => origin.y + depth);
}

function drawThickness(
  thicknessCm: number,
  x: number,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  const { origin, scale } = projection;
  const line = { start: { x, y: origin.y }, end: { x, y: origin.y + scale } };
  const annotation = { id: 'thickness', tone: 'neutral' } as const;
  const rowOffset = viewport.labelFontSize * 1.15;
  // The handle or an angle's label can cover the rows inside.
  const rowYs = [
    ...listInnerRowYs(projection, rowOffset),
    ...[1, 2].map(row => line.end.y + row * rowOffset),
  ];
  const anchors = rowYs.map((y): LabelAnchor => ({ x: x + LABEL_GAP, y, alignment: 'left' }));
  return [
    drawDimension(line, annotation, viewport),
    { labels: [{ ...annotation, text: formatInputLength(thicknessCm), variant: 'name', anchors }] },
  ];
}

/** Where lines leave no space inside the block, the name moves out and gets a leader line. */
function drawBlockName(
  block: Medium,
  inset: number,
  projection: Projection,
  viewport: Viewport,
): ScenePart {
  const { width, labelFontSize } = viewport;
  const anchors = createRowAnchors(
    listInnerRowYs(projection, labelFontSize * 1.15),
    viewport,
    inset,
  );
  const leaderTarget = { x: width - 3 * inset, y: projection.origin.y + projection.scale / 2 };
  const label = {
    id: 'block',
    text: getMediumLabel(block),
    tone: 'neutral',
    variant: 'name',
  } as const;
  return { labels: [{ ...label, anchors, leaderTarget, maxWidth: width * 0.4 }] };
}

/** Draws the block and the media around it, with their names. `trace` is in canvas coordinates. */
export function drawBlockMedia(
  { media, values }: BlockModel,
  trace: RayTrace,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  const { width, height, labelFontSize } = viewport;
  const inset = width * 0.05;
  const topY = projection.origin.y;
  const bottomY = topY + projection.scale;
  const rowOffset = labelFontSize * 1.15;
  // The traced block has no ends, so the drawn one continues off the canvas when the ray does.
  const isRayContained = trace.hits.every(hit => hit.point.x < width - inset);
  const area = { x: inset, y: topY, width: width - 2 * inset, height: projection.scale };
  return [
    drawRegion('below', { x: 0, y: bottomY, width, height: height - bottomY }, media.below),
    drawRectangularBody('block', area, media.block),
    isRayContained
      ? {}
      : markAnswer('ray', drawRectangularBody('long-block', { ...area, width }, media.block)),
    ...drawThickness(values.thicknessCm, inset + labelFontSize * 0.8, projection, viewport),
    drawBlockName(media.block, inset, projection, viewport),
    drawRegionName('above', getMediumLabel(AIR), [topY - rowOffset], viewport, inset),
    drawRegionName(
      'below',
      getMediumLabel(media.below),
      [bottomY + rowOffset, height - rowOffset],
      viewport,
      inset,
    ),
  ];
}
