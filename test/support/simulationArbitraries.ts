import fc from 'fast-check';
import { BUILT_IN_MATERIALS } from '../../src/api/builtInMaterials';
import type { InputChanges, InputValue, NumberRange } from '../../src/types/simulation';
import type { SimulationControls } from '../../src/types/simulationControls';
import { createIndexMedium, createMaterialMedium } from '../../src/utils/materials/media';
import { generateDecimal } from './arbitraries';

/** Generates the ends and quarter points of `range`, and any value with three decimals. */
export function generateValue({ min, max }: NumberRange): fc.Arbitrary<number> {
  return fc.oneof(
    fc.constantFrom(0, 0.25, 0.5, 0.75, 1).map(fraction => min + (max - min) * fraction),
    generateDecimal(min, max),
  );
}

export const ANY_MEDIUM = fc.oneof(
  fc.constantFrom(...BUILT_IN_MATERIALS).map(createMaterialMedium),
  generateValue({ min: 1, max: 5 }).map(createIndexMedium),
);

export function generateInputs({
  sliders,
  choices,
  mediumControls,
}: SimulationControls): fc.Arbitrary<InputChanges> {
  const values: Record<string, fc.Arbitrary<InputValue>> = Object.fromEntries([
    ...sliders.map(({ key, range }) => [key, generateValue(range)]),
    ...choices.map(({ key, options }) => [
      key,
      fc.constantFrom(...options.map(({ value }) => value)),
    ]),
  ]);
  const media = Object.fromEntries(mediumControls.map(({ key }) => [key, ANY_MEDIUM]));
  return fc.record({ values: fc.record(values), media: fc.record(media) });
}
