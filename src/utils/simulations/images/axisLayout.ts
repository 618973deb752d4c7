import type { Point, Viewport } from '../../../types/geometry';
import { computeContentArea } from '../../scene/canvasLayout';

const SIDE_MARGIN_FRACTION = 0.11;
// These are multiples of the label size.
const TOP_MARGIN_EM = 0.8;
const DIMENSION_ROW_EM = 3.3;
const DIMENSION_GAP_EM = 0.6;
/** A thumbnail has no labels, so its margins are smaller. */
const MAX_THUMBNAIL_HEIGHT = 100;

/** Maps positions on an optical axis to the canvas. Heights are not to the same scale. */
export interface AxisLayout {
  /** Position 0 on the axis. */
  origin: Point;
  /** Points per unit of length along the axis. */
  scale: number;
  /** Half the height of a lens, in points. */
  apertureRadius: number;
  /** The y of the row in which distances are marked. */
  dimensionY: number;
}

/** Shows position 0 and all of `positions`, of which at least one is not 0. */
export function fitAxisLayout(positions: readonly number[], viewport: Viewport): AxisLayout {
  const { y, width, height } = computeContentArea(viewport);
  const em = Math.min(viewport.labelFontSize, height / (height > MAX_THUMBNAIL_HEIGHT ? 12 : 36));
  const start = Math.min(0, ...positions);
  const scale = (width * (1 - 2 * SIDE_MARGIN_FRACTION)) / (Math.max(0, ...positions) - start);
  const dimensionY = y + height - DIMENSION_ROW_EM * em;
  const top = y + TOP_MARGIN_EM * em;
  const apertureRadius = (dimensionY - DIMENSION_GAP_EM * em - top) / 2;
  const origin = { x: width * SIDE_MARGIN_FRACTION - start * scale, y: top + apertureRadius };
  return { origin, scale, apertureRadius, dimensionY };
}

/** `height` is in points, upward from the axis. */
export function locateOnAxis({ origin, scale }: AxisLayout, position: number, height = 0): Point {
  return { x: origin.x + position * scale, y: origin.y - height };
}

export function isInView({ x }: Point, { width }: Viewport): boolean {
  return x >= 0 && x <= width;
}
