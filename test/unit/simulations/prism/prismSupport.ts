import fc from 'fast-check';
import type { Medium } from '../../../../src/types/material';
import type { SimulationResult } from '../../../../src/types/simulationResult';
import { createIndexMedium } from '../../../../src/utils/materials/media';
import { traceSpectrum, type PrismSpectrum } from '../../../../src/utils/optics/prismSpectrum';
import { prismSimulation } from '../../../../src/utils/simulations/prism/prismSimulation';
import { generateDecimal } from '../../../support/arbitraries';

export interface PrismParameters {
  medium: Medium;
  apexDeg: number;
  entryDeg: number;
}

export function createIndexPrism(
  refractiveIndex: number,
  apexDeg: number,
  entryDeg: number,
): PrismParameters {
  return { medium: createIndexMedium(refractiveIndex), apexDeg, entryDeg };
}

export function traceInputs({ medium, apexDeg, entryDeg }: PrismParameters): PrismSpectrum {
  return traceSpectrum(medium, apexDeg, entryDeg);
}

export function tracePrismSimulation({ medium, ...values }: PrismParameters): SimulationResult {
  const { inputs } = prismSimulation.createSimulation({ values, media: { material: medium } });
  return prismSimulation.traceInputs(inputs, 2);
}

/** Half of the indices are on the slider, and half are anything that can be typed. */
export const anyIndex = fc.oneof(generateDecimal(1, 2.5, 2), generateDecimal(1, 5, 2));
export const anyApexDeg = generateDecimal(20, 80, 2);
export const anyEntryDeg = generateDecimal(0, 89, 2);

export const anyPrismInputs: fc.Arbitrary<PrismParameters> = fc
  .tuple(anyIndex, fc.constantFrom(0, 0.0042, 0.03, 0.2), anyApexDeg, anyEntryDeg)
  .map(([refractiveIndex, cauchyB, apexDeg, entryDeg]) => ({
    medium: { ...createIndexMedium(refractiveIndex), cauchyB },
    apexDeg,
    entryDeg,
  }));
