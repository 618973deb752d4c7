import * as v from 'valibot';
import { createCalculation, getCalculationInputs } from '../../../src/utils/formulas/calculations';
import { changeUnknown } from '../../../src/utils/formulas/form/changeSetting';
import { formSchema } from '../../../src/utils/formulas/form/formSchema';
import { readInputs, solveForm } from '../../../src/utils/formulas/form/readForm';
import { summarizeProblem } from '../../../src/utils/formulas/summarizeProblem';
import { calculationSchema } from '../../../src/utils/records/schemas/calculationSchema';
import { createViewport } from '../../../src/utils/scene/viewport';
import { serializeNonFinite } from '../../support/serializeNonFinite';
import { createTypedForm } from './problems';

const DISTANT_OBJECT = createTypedForm('thinLens', 'imageDistance', {
  focalLength: '10',
  objectDistance: '∞',
});

test('a distant object is substituted as ∞', () => {
  expect(solveForm(DISTANT_OBJECT)?.steps[1]?.notation).toContain('\\frac{1}{∞}');
});

test('a stored calculation keeps its infinite distance', () => {
  const identity = { id: 'a', createdAt: '2026-01-01T00:00:00.000Z' };
  const record = createCalculation(
    readInputs(DISTANT_OBJECT),
    solveForm(DISTANT_OBJECT)!,
    identity,
  );

  const storedRecord = v.parse(calculationSchema, JSON.parse(JSON.stringify(record)));

  expect(summarizeProblem(getCalculationInputs(storedRecord))).toMatchObject({
    outcome: '= 10.00 cm',
    knownValues: expect.stringMatching(/u\s∞/),
  });
});

test('an image at infinity becomes ∞ when the unknown changes', () => {
  const form = createTypedForm('thinLens', 'imageDistance', {
    focalLength: '10',
    objectDistance: '10',
  });

  expect(changeUnknown(form, 'focalLength').texts.imageDistance).toBe('∞');
});

test('∞ is rejected as a focal length', () => {
  const form = { ...DISTANT_OBJECT, texts: { focalLength: '∞', objectDistance: '∞' } };

  expect(() => formSchema.validateSync(form, { abortEarly: false })).toThrow('Enter a number');
});

describe.each([
  ['∞', '8'],
  ['8', '∞'],
  ['−∞', '∞'],
])('u = %s and v = %s', (objectDistance, imageDistance) => {
  const texts = {
    objectDistance,
    imageDistance,
    objectHeight: '2',
    n1: '1',
    n2: '1.5',
    radius: '3',
  };

  test.each([
    ['thinLens', 'focalLength', {}],
    ['thinLens', 'power', { quantity: 'power' }],
    ['curvedSurface', 'radius', {}],
    ['curvedSurface', 'n2', {}],
  ] as const)(
    '%s gives %s, its steps and its diagram in finite numbers',
    (formulaId, solveFor, choices) => {
      const solution = solveForm(createTypedForm(formulaId, solveFor, texts, choices));
      const scene = solution?.diagram?.buildScene(
        createViewport({ width: 364, height: 196 }, 'standard'),
      );

      expect(solution?.kind).toBe('solved');
      expect(serializeNonFinite([solution?.results, solution?.steps, scene])).not.toMatch(
        /NaN|Infinity/,
      );
    },
  );
});
