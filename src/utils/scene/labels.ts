import type { Point, Size, Viewport } from '../../types/geometry';
import type { SceneTone } from '../../types/scene';
import { createRowAnchors, EDGE_MARGIN, type LabelAnchor, type LabelRequest } from './labelLayout';
import { estimateLabelSize } from './labelSize';
import { computeDotProduct, createDirection, movePoint, subtractPoints } from '../math/vectors';
import { clampValue } from '../math/rounding';
import { computeContentArea } from './canvasLayout';
import type { ScenePart } from './composeScene';

const LABEL_GAP = 5;
const X_OFFSETS_EM = [0, -0.6, 0.6, -1.3, 1.3, -2.2, 2.2, -3.4, 3.4, -5, 5];
const Y_OFFSETS_EM = [0, -0.6, 0.6, -1.3, 1.3, -2.2, 2.2, -3.2, 3.2];
/** Offsets from a label's preferred position, the nearest first. */
const OFFSETS_EM = X_OFFSETS_EM.flatMap(x => Y_OFFSETS_EM.map(y => ({ x, y }))).sort(
  (first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y),
);
const LEVEL_OFFSETS_EM = OFFSETS_EM.filter(offset => Math.abs(offset.y) < 1);

type LabelContent = Omit<LabelRequest, 'anchors'>;

interface LabelTarget {
  center: Point;
  /** The distance from `center` to the near edge of the label. */
  radius: number;
  /** The preferred side. */
  headingDeg: number;
  /** Keeps the label on the side of `center` to which this vector points. */
  side?: Point;
  /** Keeps the label near the height of `center`, for a value on a vertical scale. */
  isLevel?: boolean;
}

/** A generator, because a label rarely needs more than its first few anchors. */
function* generateAnchors(
  targets: readonly LabelTarget[],
  { width, height }: Size,
  em: number,
): Generator<LabelAnchor> {
  for (const { center, radius, headingDeg, side, isLevel } of targets) {
    const direction = createDirection(headingDeg);
    const nearPoint = movePoint(center, direction, radius + LABEL_GAP);
    // The edge or corner of the label that faces the center is at `nearPoint`.
    const preferredCenter = {
      x: nearPoint.x + (clampValue(direction.x * 5, -1, 1) * width) / 2,
      y: nearPoint.y + (direction.y * height) / 2,
    };
    for (const offset of isLevel ? LEVEL_OFFSETS_EM : OFFSETS_EM) {
      const point = movePoint(preferredCenter, offset, em);
      if (side === undefined || computeDotProduct(subtractPoints(point, center), side) > 0) {
        yield { ...point, alignment: 'center' };
      }
    }
  }
}

/** Puts a label at the free position nearest to a target. Later `targets` are fallbacks. */
export function drawLabelAround(
  content: LabelContent,
  targets: LabelTarget | LabelTarget[],
  viewport: Viewport,
): ScenePart {
  const size = estimateLabelSize(content.text, content.variant, viewport);
  const anchors = generateAnchors([targets].flat(), size, viewport.labelFontSize);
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
  const anchors = createRowAnchors(rowYs, viewport, inset);
  const maxWidth = viewport.width * 0.4;
  return { labels: [{ id, text, tone: 'neutral', variant: 'name', maxWidth, anchors }] };
}

/** States an outcome above the apparatus, or below it when there is no room above. */
export function drawBanner(text: string, tone: SceneTone, viewport: Viewport): ScenePart {
  const inset = viewport.labelFontSize * 1.9;
  const area = computeContentArea(viewport);
  const anchors = [area.y + inset, area.y + area.height - inset].flatMap((y): LabelAnchor[] => [
    { x: viewport.width / 2, y, alignment: 'center' },
    { x: viewport.width - EDGE_MARGIN, y, alignment: 'right' },
  ]);
  return { labels: [{ id: 'banner', text, tone, variant: 'banner', anchors }] };
}
