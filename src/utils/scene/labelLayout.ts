import type { Point, Rectangle, Segment, Size, Viewport } from '../../types/geometry';
import type { SceneLabel, TextAlignment } from '../../types/scene';
import { estimateLabelSize } from './labelSize';
import {
  containsRectangle,
  createSquare,
  crossesRectangle,
  expandRectangle,
  overlapsRectangle,
} from '../math/rectangles';

/** The radius of the visible part of a scene's handle. */
export const HANDLE_RADIUS = 20;
/** The least distance of a handle's center from an edge. The sides have a back-swipe area. */
export const HANDLE_INSET: Point = { x: HANDLE_RADIUS + 20, y: HANDLE_RADIUS + 6 };
/** The distance of a label from the left or right edge of its canvas. */
export const EDGE_MARGIN = 14;

/** `y` is the label's vertical center. `x` is its left edge, center or right edge. */
export interface LabelAnchor extends Point {
  alignment: TextAlignment;
}

export interface LabelRequest extends Omit<SceneLabel, 'frame' | 'alignment'> {
  /** Possible positions, in order of preference. Iterated once, up to the first free one. */
  anchors: Iterable<LabelAnchor>;
  /** Longer text ends in an ellipsis. */
  maxWidth?: number;
}

export interface LabelObstacles {
  segments: readonly Segment[];
  handle: Point | null;
  rectangles?: readonly Rectangle[];
}

const ALIGNMENT_FRACTIONS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };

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

function createFrame({ x, y, alignment }: LabelAnchor, size: Size): Rectangle {
  return { x: x - size.width * ALIGNMENT_FRACTIONS[alignment], y: y - size.height / 2, ...size };
}

/**
 * Gives each request its first anchor at which it is inside `viewport` and clear of `obstacles`,
 * the buttons and the earlier labels. A request with no such anchor is omitted.
 */
export function layOutLabels(
  requests: readonly LabelRequest[],
  { segments, handle, rectangles = [] }: LabelObstacles,
  viewport: Viewport,
): SceneLabel[] {
  const canvasArea = { x: 0, y: 0, width: viewport.width, height: viewport.height };
  const occupiedAreas = [...viewport.buttonAreas, ...rectangles];
  if (handle !== null) {
    occupiedAreas.push(createSquare(handle, HANDLE_RADIUS));
  }

  function isFrameFree(frame: Rectangle): boolean {
    const clearedArea = expandRectangle(frame, viewport.rayWidth);
    return (
      containsRectangle(canvasArea, clearedArea) &&
      !occupiedAreas.some(area => overlapsRectangle(area, frame)) &&
      !segments.some(segment => crossesRectangle(segment, clearedArea))
    );
  }

  const labels: SceneLabel[] = [];
  for (const { anchors, maxWidth = Infinity, ...content } of requests) {
    const { width, height } = estimateLabelSize(content.text, content.variant, viewport);
    const size = { width: Math.min(width, maxWidth), height };
    for (const anchor of anchors) {
      const frame = createFrame(anchor, size);
      if (isFrameFree(frame)) {
        occupiedAreas.push(frame);
        labels.push({ ...content, frame, alignment: anchor.alignment });
        break;
      }
    }
  }
  return labels;
}
