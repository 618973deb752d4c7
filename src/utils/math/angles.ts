/** The vertical headings on a canvas, whose y axis points down. */
export const UP_DEG = -90;
export const DOWN_DEG = 90;

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

export function sinDeg(angleDeg: number): number {
  return Math.sin(toRadians(angleDeg));
}

export function cosDeg(angleDeg: number): number {
  return Math.cos(toRadians(angleDeg));
}

export function tanDeg(angleDeg: number): number {
  return Math.tan(toRadians(angleDeg));
}

export function asinDeg(sine: number): number {
  return toDegrees(Math.asin(sine));
}

export function atan2Deg(y: number, x: number): number {
  return toDegrees(Math.atan2(y, x));
}

/** Returns the equivalent of `angleDeg` in [-180, 180]. */
export function normalizeAngle(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}
