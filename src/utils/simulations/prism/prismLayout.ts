import type { Rectangle, Size, Viewport } from '../../../types/geometry';
import { cosDeg, sinDeg } from '../../math/angles';
import { clampValue } from '../../math/rounding';
import type { Projection } from '../../scene/projection';

const PRISM_MARGIN = 7;
const INSET_MARGIN = 6;
/** The longest that a face grows, as a fraction of the main area's width. */
const MAX_FACE_FRACTION = 0.54;
/** The largest fractions of a figure's height and width that the prism covers. */
const FIGURE_FRACTIONS = { height: 0.74, width: 0.56 };

export interface PrismLayout {
  /** The area for the prism and the source. It starts at the canvas's top left corner. */
  mainArea: Size;
  /** The rest of the canvas. */
  inset: Rectangle;
}

export function computePrismLayout({ width, height, labelFontSize: em }: Viewport): PrismLayout {
  const spareHeight = height - width * MAX_FACE_FRACTION - 6 * PRISM_MARGIN;
  const maxHeight = Math.min(width * 0.5, height * 0.42);
  const y = height - clampValue(Math.max(height * 0.37, spareHeight), em * 5.7, maxHeight);
  return {
    mainArea: { width, height: y },
    inset: {
      x: INSET_MARGIN,
      y,
      width: width - 2 * INSET_MARGIN,
      height: height - y - INSET_MARGIN,
    },
  };
}

/** The base and the length of the faces stay fixed while `apexDeg` changes. */
export function computePrismProjection(apexDeg: number, { width, height }: Size): Projection {
  const faceLength = Math.max(1, Math.min(height - 2 * PRISM_MARGIN, width * MAX_FACE_FRACTION));
  const baseY = (height + faceLength * 0.93) / 2;
  return {
    origin: { x: width * 0.47, y: baseY - faceLength * cosDeg(apexDeg / 2) },
    scale: faceLength,
  };
}

export function computePrismFigureProjection(apexDeg: number, { width, height }: Size): Projection {
  const scale = Math.min(
    (height * FIGURE_FRACTIONS.height) / cosDeg(apexDeg / 2),
    (width * FIGURE_FRACTIONS.width) / (2 * sinDeg(apexDeg / 2)),
  );
  // The prism is left of the center, which leaves more space for the exit rays.
  return { origin: { x: width * 0.44, y: (height - scale * cosDeg(apexDeg / 2)) / 2 }, scale };
}
