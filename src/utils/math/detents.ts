import type { SliderControl } from '../../types/simulationControls';
import { snapToRange } from './rounding';

const DETENT_SPACING_DEG = 5;
/** More than the change from a drag of one point, on a slider or on a canvas. */
const DETENT_RADIUS_DEG = 0.45;

/** Rounds a dragged `value` to its step. An angle near a multiple of 5° becomes that multiple. */
export function snapDraggedValue(
  value: number,
  { range, unit }: Pick<SliderControl, 'range' | 'unit'>,
): number {
  const detentDeg = Math.round(value / DETENT_SPACING_DEG) * DETENT_SPACING_DEG;
  const isInDetent =
    unit === '°' && detentDeg <= range.max && Math.abs(value - detentDeg) <= DETENT_RADIUS_DEG;
  return snapToRange(isInDetent ? detentDeg : value, range);
}
