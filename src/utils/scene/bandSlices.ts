import type { ColoredSegment } from '../../types/scene';
import {
  computeDotProduct,
  createDirection,
  interpolatePoints,
  measureSegment,
  movePoint,
  subtractPoints,
} from '../math/vectors';
import { mixColors } from '../math/colors';
import { createPolygonPath } from './paths';

/** A linear gradient matches a widening slice at only one distance: this fraction of its length. */
const GRADIENT_POSITION = 0.7;
/** A narrower slice has one color. */
const MIN_GRADIENT_WIDTH = 2.5;

export type GradientAxis = Record<'x1' | 'y1' | 'x2' | 'y2', number>;

/** The area between two adjacent edges of a band. */
export interface BandSlice {
  path: string;
  /** The color changes from `color` to `endColor` along this line. Null for a narrow slice. */
  axis: GradientAxis | null;
  color: string;
  endColor: string;
}

export function sliceBand(edges: readonly ColoredSegment[]): BandSlice[] {
  return edges.flatMap((edge, index): BandSlice[] => {
    const next = edges[index + 1];
    if (next === undefined) {
      return [];
    }
    const path = createPolygonPath([edge.start, edge.end, next.end, next.start]);
    const across = createDirection(measureSegment(edge).headingDeg + 90);
    const start = interpolatePoints(edge.start, edge.end, GRADIENT_POSITION);
    const opposite = interpolatePoints(next.start, next.end, GRADIENT_POSITION);
    const width = computeDotProduct(subtractPoints(opposite, start), across);
    if (Math.abs(width) >= MIN_GRADIENT_WIDTH) {
      const end = movePoint(start, across, width);
      const axis = { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
      return [{ path, axis, color: edge.color, endColor: next.color }];
    }
    // The first and last slices take the colors of the band's outer edges.
    const color = mixColors(edge.color, next.color, index / Math.max(1, edges.length - 2));
    return [{ path, axis: null, color, endColor: color }];
  });
}
