import fc from 'fast-check';
import type { PrismInputs } from '../../../src/types/simulation';
import { createIndexMedium } from '../../../src/utils/materials/media';
import { traceSpectrum, type PrismSpectrum } from '../../../src/utils/optics/prismSpectrum';
import { createPrismInputs } from '../../../src/utils/simulations/prism/prismInputs';
import { generateDecimal } from '../../support/arbitraries';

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

/** Half of the indices are on the slider, and half are anything that can be typed. */
export const anyIndex = fc.oneof(generateDecimal(1, 2.5, 2), generateDecimal(1, 5, 2));
export const anyApexDeg = generateDecimal(20, 80, 2);
export const anyEntryDeg = generateDecimal(0, 89, 2);

export const anyPrismInputs: fc.Arbitrary<PrismInputs> = fc
  .tuple(anyIndex, fc.constantFrom(0, 0.0042, 0.03, 0.2), anyApexDeg, anyEntryDeg)
  .map(([refractiveIndex, cauchyB, apexDeg, entryDeg]) =>
    createPrismInputs({ ...createIndexMedium(refractiveIndex), cauchyB }, apexDeg, entryDeg),
  );
