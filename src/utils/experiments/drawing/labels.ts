import type { Point, Viewport } from '../../../types/geometry';
import type { SceneTone } from '../../../types/scene';
import type { LabelAnchor, LabelRequest } from '../../geometry/labelLayout';
import { estimateLabelSize } from '../../geometry/labelSize';
import { createDirection } from '../../geometry/vectors';
import { clampValue } from '../../numbers/rounding';
import type { ScenePart } from './composeScene';

const EDGE_MARGIN = 14;
const LABEL_GAP = 5;
/** Turns from the preferred heading, in order of preference. */
const TURNS_DEG = [0, 25, -25, 50, -50, 75, -75, 100, -100];
/** Extra distances at each heading, in em. */
const EXTRA_DISTANCES_EM = [0, 1, 2.2];

export type LabelContent = Omit<LabelRequest, 'anchors'>;

export interface LabelTarget {
  center: Point;
  /** The label stays outside this distance from `center`. */
  radius: number;
  /** The preferred side. */
  headingDeg: number;
}

/** Labels a point from its preferred side, or from the nearest free one. */
export function drawLabelAround(
  content: LabelContent,
  { center, radius, headingDeg }: LabelTarget,
  viewport: Viewport,
): ScenePart {
  const { width, height } = estimateLabelSize(content.text, content.variant, viewport);
  const anchors = TURNS_DEG.flatMap(turnDeg => {
    const direction = createDirection(headingDeg + turnDeg);
    // The label touches the circle with the edge or the corner that faces the center.
    const x = center.x + (clampValue(direction.x * 2.5, -1, 1) * width) / 2;
    const y = center.y + (direction.y * height) / 2;
    return EXTRA_DISTANCES_EM.map((extraEm): LabelAnchor => {
      const distance = radius + LABEL_GAP + extraEm * viewport.labelFontSize;
      return { x: x + direction.x * distance, y: y + direction.y * distance, alignment: 'center' };
    });
  });
  return { labels: [{ ...content, anchors }] };
}

/** Names a horizontal region at its right or left end, on the first of `rowYs` that has room. */
export function drawRegionName(
  id: string,
  text: string,
  rowYs: readonly number[],
  viewport: Viewport,
  inset = 0,
): ScenePart {
  const margin = inset + EDGE_MARGIN;
  const anchors = rowYs.flatMap((y): LabelAnchor[] => [
    { x: viewport.width - margin, y, alignment: 'right' },
    { x: margin, y, alignment: 'left' },
  ]);
  const maxWidth = viewport.width * 0.4;
  return { labels: [{ id, text, tone: 'neutral', variant: 'name', maxWidth, anchors }] };
}

/** States an outcome at the top of the canvas, or at the bottom when the top is occupied. */
export function drawBanner(text: string, tone: SceneTone, viewport: Viewport): ScenePart {
  const inset = viewport.labelFontSize * 1.9;
  const anchors = [inset, viewport.height - inset].flatMap((y): LabelAnchor[] => [
    { x: viewport.width / 2, y, alignment: 'center' },
    { x: viewport.width - EDGE_MARGIN, y, alignment: 'right' },
  ]);
  return { labels: [{ id: 'banner', text, tone, variant: 'banner', anchors }] };
}
