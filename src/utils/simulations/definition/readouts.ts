import type { Readout } from '../../../types/experiment';
import { formatAngle, formatDecimal, formatFixed } from '../../text/formatting';
import { roundToSignificant } from '../../math/rounding';

/** Formats a computed length with two decimals, or with two significant figures below 0.1 cm. */
export function formatLength(lengthCm: number): string {
  const text =
    Math.abs(lengthCm) < 0.1
      ? formatDecimal(roundToSignificant(lengthCm, 2), 2, 6)
      : formatFixed(lengthCm, 2);
  return `${text} cm`;
}

export function formatInputLength(lengthCm: number): string {
  return `${formatDecimal(lengthCm, 0, lengthCm < 1 ? 6 : 2)} cm`;
}

/** Creates the readout of an angle, which reads "None" when `angleDeg` does not exist. */
export function createAngleReadout(
  readout: Omit<Readout, 'value'>,
  angleDeg: number | null | undefined,
  precision: number,
): Readout {
  return typeof angleDeg === 'number'
    ? { ...readout, value: formatAngle(angleDeg, precision) }
    : { ...readout, value: 'None', tone: 'neutral' };
}
