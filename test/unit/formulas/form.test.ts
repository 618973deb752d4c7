import type { Variable } from '../../../src/types/formula';
import { validateNumberText, type NumberValidation } from '../../../src/utils/forms/numberRules';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import {
  createExampleInputs,
  createFormValues,
  fillFromMaterial,
  setFieldText,
} from '../../../src/utils/formulas/form/formValues';
import { solveForm } from '../../../src/utils/formulas/form/readForm';
import { createTypedForm, getVariable } from './problems';

function validateFieldText(text: string, { unit, validate }: Variable): NumberValidation {
  return validateNumberText(text, validate, unit);
}

describe('the fields of Snell’s law', () => {
  test('acceptance check 5: an index of 0.8 gives no solution', () => {
    expect(
      solveForm(createTypedForm('snell', 'theta2', { n1: '0.8', theta1: '30', n2: '1' })),
    ).toBeNull();
  });

  test.each([
    ['n1', '1,5', 1.5],
    ['n1', '1,333', 1.333],
    ['n1', '1.', 1],
    ['n1', '+1.5', 1.5],
    ['n1', '١٫٥', 1.5],
    ['theta1', '.5', 0.5],
    ['theta1', ' 30 ', 30],
    ['theta1', '30°', 30],
    ['theta1', '３０', 30],
    ['theta2', '90', 90],
  ])('%s accepts "%s"', (variableId, text, value) => {
    expect(validateFieldText(text, getVariable('snell', variableId))).toEqual({
      kind: 'valid',
      value,
    });
  });

  test.each(['', 'abc', 'Infinity'])('"%s" is not a number', text => {
    expect(validateFieldText(text, getVariable('snell', 'n1'))).toMatchObject({
      message: 'Enter a number',
    });
  });

  test.each([
    ['n1', '0.8', 'Index must be at least 1: n\u00A0≥\u00A01 for real media'],
    ['n2', '5.1', 'Index must be from 1 to 5'],
    ['theta1', '-5', 'Angle must be from 0° to 90°'],
    ['theta2', '−5', 'Angle must be from 0° to 90°'],
    ['theta1', '90', 'Angle of incidence must be below 90°'],
  ])('%s rejects "%s"', (variableId, text, message) => {
    expect(validateFieldText(text, getVariable('snell', variableId))).toMatchObject({ message });
  });

  test('an incident ray along the surface is rejected', () => {
    const variable = getVariable('snell', 'theta1', { angleReference: 'surface' });

    expect(validateFieldText('0', variable).kind).toBe('invalid');
  });
});

test.each([
  ['lightSpeed', 'lightSpeed', '225000000', 2.25],
  ['travelTime', 'pathLength', '50 km', 50000],
  ['travelTime', 'travelTime', '2 µs', 2000],
  ['frequency', 'frequency', '500 THz', 5e14],
  ['frequency', 'wavelengthNm', '5890 Å', 589],
  ['waveSpeeds', 'speed1', '1.5 km/s', 1500],
  ['thinLens', 'focalLength', '50 mm', 5],
  ['lensPower', 'power', '+2 dioptres', 2],
] as const)(
  '%s converts a %s of "%s" to the unit of its field',
  (formulaId, variableId, text, value) => {
    expect(validateFieldText(text, getVariable(formulaId, variableId))).toEqual({
      kind: 'valid',
      value,
    });
  },
);

test('a wavelength typed in meters is rejected with the number to type', () => {
  const variable = getVariable('wavelength', 'wavelength1Nm');

  expect(validateFieldText('0.0000006328', variable)).toMatchObject({
    message: 'This field is in nm, so type 632.8',
  });
});

describe('the optional second layer', () => {
  const firstLayer = { n1: '1.5', depth1: '6' };

  test('can be empty', () => {
    const form = createTypedForm('layeredDepth', 'apparentDepth', { ...firstLayer, n2: '' });

    expect(solveForm(form)?.results.apparentDepth).toBe(4);
  });

  test.each<Record<string, string>>([{ n2: '1.3' }, { depth2: '5' }, { n2: '0.5', depth2: '-1' }])(
    'is not ignored when it has only %j',
    secondLayer => {
      const form = createTypedForm('layeredDepth', 'apparentDepth', {
        ...firstLayer,
        ...secondLayer,
      });

      expect(solveForm(form)).toBeNull();
    },
  );
});

test('a loaded critical angle keeps every digit', () => {
  const theta1 = (Math.asin(1 / 1.66) * 180) / Math.PI;

  expect(
    solveForm(
      createFormValues({ ...createExampleInputs('snell'), values: { n1: 1.66, theta1, n2: 1 } }),
    )?.results.theta2,
  ).toBe(90);
});

test.each([
  ['redIndex', 1.33],
  ['violetIndex', 1.343],
])('water fills %s with its index for that color', (variableId, expectedIndex) => {
  const form = createFormValues(createExampleInputs('twoWavelengthRefraction'));
  const variable = getVariable('twoWavelengthRefraction', variableId);

  const { texts } = fillFromMaterial(form, variable, getBuiltInMedium('water'));

  expect(Math.abs(Number(texts[variableId]) - expectedIndex)).toBeLessThan(0.001);
});

test.each(['0.5', '13.3', '1,33x', ''])(
  'a surroundings index of "%s" is not replaced with its default',
  text => {
    const form = createFormValues(createExampleInputs('minimumDeviation'));

    expect(solveForm(setFieldText(form, 'ambientIndex', text))).toBeNull();
  },
);
