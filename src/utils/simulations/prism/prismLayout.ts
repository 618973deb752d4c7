import type { Point, Rectangle, Size, Viewport } from '../../../types/geometry';
import { cosDeg, sinDeg } from '../../math/angles';
import { computeDistanceToEdge } from '../../math/rectangles';
import { clampValue } from '../../math/rounding';
import { createDirection, movePoint, rotateVector, subtractPoints } from '../../math/vectors';
import type { PrismSpectrum } from '../../optics/prismSpectrum';
import { projectPoint, type Projection } from '../../scene/projection';
import { computeSourceAngle, HANDLE_INSET, HANDLE_RADIUS } from '../../scene/source';
import { computeNormalHeading, computeSourceHeading } from './prismDiagram';
import type { PrismModel } from './prismModel';

/** The beam's length where it fits, as a fraction of the main area's width. */
const BEAM_LENGTH_FRACTION = 0.3;
const PROTRACTOR_ZOOM = 1.2;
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

/** Returns the handle's position. The beam is shortened so that the handle stays on `mainArea`. */
export function computeSourcePosition(
  spectrum: PrismSpectrum,
  projection: Projection,
  mainArea: Size,
): Point {
  const entryPoint = projectPoint(spectrum.red.entryPoint, projection);
  const direction = createDirection(computeSourceHeading(spectrum));
  const availableLength = computeDistanceToEdge(
    { origin: entryPoint, direction },
    { x: HANDLE_INSET.x, y: HANDLE_RADIUS },
    { x: mainArea.width, y: mainArea.height - HANDLE_RADIUS },
  );
  const length = Math.min(availableLength, mainArea.width * BEAM_LENGTH_FRACTION);
  return movePoint(entryPoint, direction, Math.max(HANDLE_RADIUS, length));
}

/** A question has no inset. Nor has the protractor, for which the view zooms in on the first face. */
export function getMainArea({ values }: PrismModel, viewport: Viewport): Size {
  const { width, height } = viewport;
  if (values.showProtractor) {
    return { width: width * PROTRACTOR_ZOOM, height };
  }
  return values.answerMode === 'question'
    ? { width, height }
    : computePrismLayout(viewport).mainArea;
}

export function computeDraggedEntry(
  point: Point,
  viewport: Viewport,
  model: PrismModel,
): number | null {
  const { apexDeg, red } = model.spectrum;
  const projection = computePrismProjection(apexDeg, getMainArea(model, viewport));
  const entryPoint = projectPoint(red.entryPoint, projection);
  const offset = rotateVector(subtractPoints(point, entryPoint), -computeNormalHeading(apexDeg));
  return computeSourceAngle(-offset.y, offset.x);
}
