import { formatFixed, formatSignificant } from '../../text/formatting';

const MIN_METER_DISTANCE_CM = 1000;

/** Formats a computed distance with three significant figures. */
export function formatDistance(distanceCm: number): string {
  if (distanceCm === Infinity) {
    return '∞';
  }
  return Math.abs(distanceCm) < MIN_METER_DISTANCE_CM
    ? `${formatSignificant(distanceCm, 3)} cm`
    : `${formatSignificant(distanceCm / 100, 3)} m`;
}

/** Formats the power of a lens with its sign, as on a prescription. */
export function formatLensPower(powerD: number): string {
  const decimalCount = Math.abs(powerD) < 10 ? 2 : 1;
  return `${powerD > 0 ? '+' : ''}${formatFixed(powerD, decimalCount)} D`;
}
