import type { Viewport } from '../../../types/geometry';
import type { LabelAnchor } from '../../geometry/labelLayout';
import { getMediumLabel } from '../../media';
import type { RayTrace } from '../../optics/traceRay';
import { drawDimension } from '../drawing/annotations';
import { drawRectangularBody, drawRegion } from '../drawing/bodies';
import type { ScenePart } from '../drawing/composeScene';
import { drawRegionName } from '../drawing/labels';
import type { Projection } from '../drawing/projection';
import { formatInputLength } from '../readouts';
import type { BlockModel } from './blockModel';

const LABEL_GAP = 9;

function drawThickness(
  thicknessCm: number,
  x: number,
  { origin, scale }: Projection,
  viewport: Viewport,
): ScenePart[] {
  const line = { start: { x, y: origin.y }, end: { x, y: origin.y + scale } };
  const annotation = { id: 'thickness', tone: 'neutral' } as const;
  const rowOffset = viewport.labelFontSize * 1.15;
  // The handle can cover the top row, and a thin block has no room inside.
  const rowYs = [line.start.y + rowOffset, ...[-1, 1, 2].map(row => line.end.y + row * rowOffset)];
  const anchors = rowYs.map((y): LabelAnchor => ({ x: x + LABEL_GAP, y, alignment: 'left' }));
  return [
    drawDimension(line, annotation, viewport),
    { labels: [{ ...annotation, text: formatInputLength(thicknessCm), variant: 'name', anchors }] },
  ];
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
  const blockWidth = isRayContained ? width - 2 * inset : width;

  function drawName(key: keyof BlockModel['media'], rowYs: readonly number[]): ScenePart {
    return drawRegionName(key, getMediumLabel(media[key]), rowYs, viewport, inset);
  }

  return [
    drawRegion('above', { x: 0, y: 0, width, height: bottomY }, media.above),
    drawRegion('below', { x: 0, y: bottomY, width, height: height - bottomY }, media.below),
    drawRectangularBody(
      'block',
      { x: inset, y: topY, width: blockWidth, height: projection.scale },
      media.block,
    ),
    ...drawThickness(values.thicknessCm, inset + labelFontSize * 0.8, projection, viewport),
    drawName(
      'block',
      [topY + rowOffset, bottomY - rowOffset].filter(y => y > topY && y < bottomY),
    ),
    drawName('above', [topY - rowOffset]),
    drawName('below', [bottomY + rowOffset, height - rowOffset]),
  ];
}
