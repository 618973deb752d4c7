import type { Point, Size } from '../../../types/geometry';
import { computeDistanceToEdge } from '../../math/rectangles';
import { computeSourceAngle, HANDLE_INSET, HANDLE_RADIUS } from '../../scene/source';
import { createDirection, movePoint, rotateVector, subtractPoints } from '../../math/vectors';
import { computeNormalHeading, computeSourceHeading, type PrismParameters } from './prismDiagram';

/** The beam's length where it fits, as a fraction of the main area's width. */
const BEAM_LENGTH_FRACTION = 0.3;

/** Returns the handle's position. The beam is shortened so that the handle stays on `mainArea`. */
export function computeSourcePosition(
  inputs: PrismParameters,
  entryPoint: Point,
  mainArea: Size,
): Point {
  const direction = createDirection(computeSourceHeading(inputs));
  const availableLength = computeDistanceToEdge(
    { origin: entryPoint, direction },
    { x: HANDLE_INSET.x, y: HANDLE_RADIUS },
    { x: mainArea.width, y: mainArea.height - HANDLE_RADIUS },
  );
  const length = Math.min(availableLength, mainArea.width * BEAM_LENGTH_FRACTION);
  return movePoint(entryPoint, direction, Math.max(HANDLE_RADIUS, length));
}

export function computeDraggedEntry(
  point: Point,
  entryPoint: Point,
  apexDeg: number,
): number | null {
  const offset = rotateVector(subtractPoints(point, entryPoint), -computeNormalHeading(apexDeg));
  return computeSourceAngle(-offset.y, offset.x);
}
