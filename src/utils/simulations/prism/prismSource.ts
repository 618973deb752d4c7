import type { Point, Size, Viewport } from '../../../types/geometry';
import { computeDistanceToEdge } from '../../math/rectangles';
import type { PrismSpectrum } from '../../optics/prismSpectrum';
import { projectPoint, type Projection } from '../../scene/projection';
import { computeSourceAngle, HANDLE_INSET, HANDLE_RADIUS } from '../../scene/source';
import { createDirection, movePoint, rotateVector, subtractPoints } from '../../math/vectors';
import { computeNormalHeading, computeSourceHeading } from './prismDiagram';
import { computePrismLayout, computePrismProjection } from './prismLayout';
import type { PrismModel } from './prismModel';

/** The beam's length where it fits, as a fraction of the main area's width. */
const BEAM_LENGTH_FRACTION = 0.3;
const PROTRACTOR_ZOOM = 1.2;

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
