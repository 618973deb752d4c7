// The marks of a protractor's scale, in coordinates whose origin is its center.
import type { Point } from '../../types/geometry';
import type { ProtractorScale } from '../../types/instruments';
import { normalizeAngle, toRadians } from '../math/angles';
import { createDirection, scaleVector } from '../math/vectors';
import { createPolylinePath } from '../scene/paths';

const NUMBER_STEPS_DEG = [10, 20, 30];
const MIN_NUMBER_SPACING_EM = 1.45;

export type ScaleGeometry = Omit<ProtractorScale, 'center'>;

/** Returns the length of the tick at `angleDeg` as a fraction of the longest. */
export function getTickFraction(angleDeg: number): number {
  if (angleDeg % 10 === 0) {
    return 1;
  }
  return angleDeg % 5 === 0 ? 0.75 : 0.45;
}

/** Returns the angle to the nearer end of the normal, in [0, 90]. */
export function getTickValue(angleDeg: number): number {
  return 90 - Math.abs(90 - Math.abs(normalizeAngle(angleDeg)));
}

/** Returns the SVG path data of a tick at every degree. */
export function createTickPath({ normalDeg, innerRadius, tickRadius }: ScaleGeometry): string {
  const ticks = Array.from({ length: 360 }, (_, angleDeg) => {
    const direction = createDirection(normalDeg + angleDeg);
    const endRadius = tickRadius - (tickRadius - innerRadius) * getTickFraction(angleDeg);
    return createPolylinePath(
      [tickRadius, endRadius].map(radius => scaleVector(direction, radius)),
    );
  });
  return ticks.join('');
}

/** Returns the center and value of each number, at the smallest step at which they do not touch. */
export function listScaleNumbers({
  normalDeg,
  tickRadius,
  outerRadius,
  fontSize,
}: ScaleGeometry): (Point & { value: number })[] {
  const radius = (tickRadius + outerRadius) / 2;
  const minSpacing = fontSize * MIN_NUMBER_SPACING_EM;
  const stepDeg = NUMBER_STEPS_DEG.find(step => radius * toRadians(step) >= minSpacing) ?? 90;
  return Array.from({ length: 360 / stepDeg }, (_, index) => ({
    ...scaleVector(createDirection(normalDeg + index * stepDeg), radius),
    value: getTickValue(index * stepDeg),
  }));
}
