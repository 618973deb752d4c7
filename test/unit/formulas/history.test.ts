import { readCollection } from '../../../src/api/storage/repository';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { CalculatorInputs, FormValues } from '../../../src/types/calculator';
import { createCalculation, getCalculationInputs } from '../../../src/utils/formulas/calculations';
import { createExampleInputs, createFormValues } from '../../../src/utils/formulas/form/formValues';
import { readInputs } from '../../../src/utils/formulas/form/readForm';
import { summarizeProblem } from '../../../src/utils/formulas/summarizeProblem';
import { SCHEMA_VERSION } from '../../../src/utils/records/migrations';
import storageVersion1 from '../../fixtures/storageVersion1.json';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createTypedForm, solveProblem } from './problems';

const IDENTITY = { id: 'calculation', createdAt: '2027-01-08T10:00:00.000Z' };

async function loadInputs(version: number, record: unknown): Promise<CalculatorInputs> {
  const storage = createMemoryStorage({
    calculations: JSON.stringify({ version, data: [record] }),
  });
  const [calculation] = (await readCollection(storage, 'calculations')).data;
  if (calculation === undefined) {
    throw new Error(`The record ${JSON.stringify(record)} was rejected`);
  }
  return getCalculationInputs(calculation);
}

function saveAndLoad(form: FormValues): Promise<CalculatorInputs> {
  const inputs = readInputs(form);
  const solution = solveProblem(inputs.formulaId, inputs.solveFor, inputs.values, inputs.choices);
  return loadInputs(SCHEMA_VERSION, createCalculation(inputs, solution, IDENTITY));
}

describe('a calculation of version 1', () => {
  test.each([
    [0, 'Total internal reflection'],
    [1, '= 41.81°'],
  ])('at index %d of the fixture reads "%s"', async (index, expectedOutcome) => {
    const inputs = await loadInputs(1, storageVersion1.calculations.data[index]);

    expect(summarizeProblem(inputs).outcome).toBe(expectedOutcome);
  });

  test.each([
    ['prism', { refractiveIndex: 1.5, apexDeg: 60, entryDeg: 45 }, '= 52.38°'],
    ['slab', { n1: 1, n2: 1.5, theta1: 45, slabThickness: 6 }, '= 1.975 cm'],
    ['fibre', { coreIndex: 1.48, claddingIndex: 1.46 }, '= 14.03°'],
    ['twoWavelengthRefraction', { theta1: 45, redIndex: 1.512, violetIndex: 1.53 }, '= 0.3561°'],
  ])(
    'of the formula %s, which had no unknown, keeps its result',
    async (formulaId, values, expectedOutcome) => {
      const inputs = await loadInputs(1, {
        ...IDENTITY,
        formulaId,
        solveFor: null,
        values,
        choices: {},
      });

      expect(summarizeProblem(inputs).outcome).toBe(expectedOutcome);
    },
  );
});

describe('a saved calculation', () => {
  test('names its materials', async () => {
    const form = createTypedForm('snell', 'theta2', { n1: '1.333', theta1: '30', n2: '2.417' });
    const media = { n1: getBuiltInMedium('water'), n2: getBuiltInMedium('diamond') };

    expect(summarizeProblem(await saveAndLoad({ ...form, media })).knownValues).toBe(
      'Snell’s law · n₁ 1.333 (Water) · θ₁ 30° · n₂ 2.417 (Diamond)',
    );
  });

  test('keeps its warning', async () => {
    const form = createTypedForm('snell', 'n2', { n1: '1', theta1: '30', theta2: '45' });

    expect(summarizeProblem(await saveAndLoad(form))).toMatchObject({
      outcome: '= 0.7071',
      warning: 'Outside the range of known materials',
    });
  });

  test('reloads as it was typed', async () => {
    const texts = { refractiveIndex: '4/3', realDepth: '12 m' };
    const inputs = await saveAndLoad(createTypedForm('apparentDepth', 'apparentDepth', texts));

    expect(createFormValues(inputs).texts).toMatchObject(texts);
  });

  test('of an object at the focus gives its convention and its image in words', async () => {
    const form = createTypedForm('thinLens', 'imageDistance', {
      focalLength: '10',
      objectDistance: '10',
    });

    expect(summarizeProblem(await saveAndLoad(form))).toMatchObject({
      outcome: 'is at infinity',
      knownValues: 'Thin lens · f 10\u00A0cm · u 10\u00A0cm · Real is positive',
    });
  });
});

test.each([
  ['a text of 101 characters', { texts: { apexDeg: '6'.padStart(101, '0') } }],
  [
    'a name of 41 characters',
    { media: { refractiveIndex: { ...getBuiltInMedium('water'), name: 'a'.repeat(41) } } },
  ],
  ['a variable ID of 51 characters', { texts: { ['a'.repeat(51)]: '6' } }],
])('a calculation with %s is rejected', async (_name, fields) => {
  const record = { ...IDENTITY, ...createExampleInputs('thinPrism'), ...fields };

  await expect(loadInputs(SCHEMA_VERSION, record)).rejects.toThrow('was rejected');
});
