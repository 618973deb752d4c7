import type { Step } from '../../../../types/formula';
import { computeLensPower } from '../../../optics/thinLens';
import type { UnitOption } from '../../choices';
import { roundResult } from '../../intermediateValues';
import {
  createStep,
  formatQuantity,
  formatTex,
  markIntermediateResult,
  markResult,
} from '../../steps';

/** Returns the power in diopters, and the step that gives it. `focalLength` is in `unit`. */
export function convertToPower(focalLength: number, unit: UnitOption): [number, Step] {
  const power = computeLensPower(focalLength * unit.siFactor);
  const focalLengthTerms = new Set([
    formatQuantity(focalLength, unit.id),
    formatQuantity(focalLength * unit.siFactor, 'm'),
  ]);
  const fractions = Array.from(focalLengthTerms, term => formatTex`\frac{1}{${term}}`);
  return [power, createStep('Power', 'P', ...fractions, markResult(power, 'D'))];
}

/**
 * Returns the focal length in `unit`, and the step that gives it. `power` is not 0. `roundValue`
 * keeps the digits that a later step uses.
 */
export function convertToFocalLength(
  power: number,
  unit: UnitOption,
  roundValue = roundResult,
): [number, Step] {
  const focalLengthM = 1 / power;
  const focalLength = focalLengthM / unit.siFactor;
  const conversions = unit.id === 'm' ? [] : [formatQuantity(roundValue(focalLengthM), 'm')];
  const fraction = formatTex`f = \frac{1}{${formatQuantity(power, 'D')}}`;
  return [
    focalLength,
    createStep(
      'Focus',
      fraction,
      ...conversions,
      markIntermediateResult(roundValue(focalLength), unit.id),
    ),
  ];
}
