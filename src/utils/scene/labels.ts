import type { Point, Size, Viewport } from '../../types/geometry';
import type {
  LabelAnchor,
  LabelContent,
  SceneLabel,
  ScenePart,
  SceneTone,
} from '../../types/scene';
import { estimateLabelSize } from './labelSize';
import {
  computeDotProduct,
  createDirection,
  getPolarPoint,
  movePoint,
  subtractPoints,
} from '../math/vectors';
import { clampValue } from '../math/rounding';
import { computeContentArea } from './canvasLayout';

/** The distance of a label from the left or right edge of its canvas. */
export const EDGE_MARGIN = 14;
const LABEL_GAP = 5;
const MIN_LEADER_OFFSET_EM = 3;
const X_OFFSETS_EM = [0, -0.6, 0.6, -1.3, 1.3, -2.2, 2.2, -3.4, 3.4, -5, 5];
const Y_OFFSETS_EM = [0, -0.6, 0.6, -1.3, 1.3, -2.2, 2.2, -3.2, 3.2];
/** Offsets from a label's preferred position, the nearest first. */
const OFFSETS_EM = X_OFFSETS_EM.flatMap(x => Y_OFFSETS_EM.map(y => ({ x, y }))).sort(
  (first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y),
);
const LEVEL_OFFSETS_EM = OFFSETS_EM.filter(offset => Math.abs(offset.y) < 1);

export interface LabelTarget {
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

export function createNameLabel(
  id: string,
  text: string,
  tone: SceneTone = 'neutral',
): LabelContent {
  return { id, text, tone, variant: 'name' };
}

export function createCaption(id: string, text: string, anchors: LabelAnchor[]): SceneLabel {
  return { id, text, tone: 'neutral', variant: 'caption', anchors };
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
        const hasLeader = Math.hypot(offset.x, offset.y) >= MIN_LEADER_OFFSET_EM;
        yield { ...point, alignment: 'center', hasLeader };
      }
    }
  }
}

/** Puts a label at the free position nearest to a target. Later `targets` are fallbacks. */
export function createLabelAround(
  content: LabelContent,
  targets: LabelTarget | LabelTarget[],
  viewport: Viewport,
): ScenePart {
  const size = estimateLabelSize(content.text, content.variant, viewport);
  const targetList = [targets].flat();
  const anchors = {
    [Symbol.iterator]: () => generateAnchors(targetList, size, viewport.labelFontSize),
  };
  const [first] = targetList;
  const leaderTarget = first && getPolarPoint(first.center, first.headingDeg, first.radius);
  return { labels: [{ leaderTarget, ...content, anchors }] };
}

/** Returns the right end and then the left end of each of `rowYs`. */
export function createRowAnchors(
  rowYs: readonly number[],
  { width }: Size,
  inset = 0,
): LabelAnchor[] {
  const margin = inset + EDGE_MARGIN;
  return rowYs.flatMap((y): LabelAnchor[] => [
    { x: width - margin, y, alignment: 'right' },
    { x: margin, y, alignment: 'left' },
  ]);
}

/** Names a horizontal region at its right or left end, on the first free one of `rowYs`. */
export function createRegionName(
  id: string,
  text: string,
  rowYs: readonly number[],
  viewport: Viewport,
  inset = 0,
): ScenePart {
  const anchors = createRowAnchors(rowYs, viewport, inset);
  const maxWidth = viewport.width * 0.4;
  return { labels: [{ ...createNameLabel(id, text), maxWidth, anchors, isOptional: true }] };
}

/** Returns the rows above and below the apparatus. */
function listBannerRowYs(viewport: Viewport): number[] {
  const inset = viewport.labelFontSize * 1.9;
  const { y, height } = computeContentArea(viewport);
  return [y + inset, y + height - inset];
}

/** States an outcome on the first free one of `rowYs`. */
export function createBanner(
  text: string,
  tone: SceneTone,
  viewport: Viewport,
  rowYs = listBannerRowYs(viewport),
): ScenePart {
  const anchors = rowYs.flatMap((y): LabelAnchor[] => [
    { x: viewport.width / 2, y, alignment: 'center' },
    ...createRowAnchors([y], viewport),
  ]);
  return { labels: [{ id: 'banner', text, tone, variant: 'banner', anchors, answer: 'value' }] };
}
