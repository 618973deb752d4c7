import fc from 'fast-check';
import type { PrismInputs } from '../../../src/types/simulation';
import { createIndexMedium } from '../../../src/utils/media';
import { traceSpectrum, type PrismSpectrum } from '../../../src/utils/optics/prismSpectrum';
import { createPrismInputs } from '../../../src/utils/prism/prismInputs';

export function createIndexPrism(
  refractiveIndex: number,
  apexDeg: number,
  entryDeg: number,
): PrismInputs {
  return createPrismInputs(createIndexMedium(refractiveIndex), apexDeg, entryDeg);
}

export function traceInputs({ medium, apexDeg, entryDeg }: PrismInputs): PrismSpectrum {
  return traceSpectrum(medium, apexDeg, entryDeg);
}

/** Generates the multiples of 0.01 in [`min`, `max`]. */
function generateHundredths(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 100, max: max * 100 }).map(hundredths => hundredths / 100);
}

/** Half of the indices are on the slider, and half are anything that can be typed. */
export const anyIndex = fc.oneof(generateHundredths(1, 2.5), generateHundredths(1, 5));
export const anyApexDeg = generateHundredths(20, 80);
export const anyEntryDeg = generateHundredths(0, 89);

export const anyPrismInputs: fc.Arbitrary<PrismInputs> = fc
  .tuple(anyIndex, fc.constantFrom(0, 0.0042, 0.03, 0.2), anyApexDeg, anyEntryDeg)
  .map(([refractiveIndex, cauchyB, apexDeg, entryDeg]) =>
    createPrismInputs({ ...createIndexMedium(refractiveIndex), cauchyB }, apexDeg, entryDeg),
  );
