import type { Size } from '../../../types/geometry';
import { DOWN_DEG, UP_DEG } from '../angles';
import type { LabelRequest } from '../labelLayout';
import { createPolylinePath } from '../paths';
import { getPolarPoint } from '../vectors';
import { computeBoundaryLayout } from './boundaryLayout';

/** Below this radius, ticks 1° apart would merge. */
const MIN_FINE_SCALE_RADIUS = 120;
const NUMBER_INSET = 24;

function getTickLength(angleDeg: number): number {
  if (angleDeg % 10 === 0) {
    return 11;
  }
  return angleDeg % 5 === 0 ? 7 : 4;
}

/** Returns the SVG path data of the protractor's ticks. */
export function createProtractorPath(size: Size): string {
  const { center, sourceRadius } = computeBoundaryLayout(size);
  const stepDeg = sourceRadius < MIN_FINE_SCALE_RADIUS ? 5 : 1;
  let path = '';
  for (let angleDeg = 0; angleDeg < 360; angleDeg += stepDeg) {
    const radii = [sourceRadius, sourceRadius - getTickLength(angleDeg)];
    path += createPolylinePath(radii.map(radius => getPolarPoint(center, angleDeg, radius)));
  }
  return path;
}

/** Returns the protractor's numbers, which count from the normal in each quadrant. */
export function requestProtractorLabels(size: Size): LabelRequest[] {
  const { center, sourceRadius } = computeBoundaryLayout(size);
  return [UP_DEG, DOWN_DEG].flatMap(normalDeg =>
    [-60, -30, 30, 60].map((angleDeg): LabelRequest => {
      const headingDeg = normalDeg + angleDeg;
      const point = getPolarPoint(center, headingDeg, sourceRadius - NUMBER_INSET);
      return {
        id: `scale${headingDeg}`,
        text: String(Math.abs(angleDeg)),
        tone: 'neutral',
        variant: 'name',
        anchors: [{ ...point, alignment: 'center' }],
      };
    }),
  );
}
