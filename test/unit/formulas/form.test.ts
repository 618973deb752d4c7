import fc from 'fast-check';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { FormulaId } from '../../../src/types/calculator';
import type { Choices, Variable } from '../../../src/types/formula';
import { changeUnknown } from '../../../src/utils/formulas/form/changeUnknown';
import { validateFieldText } from '../../../src/utils/formulas/form/fieldValidation';
import {
  createExampleInputs,
  createFormValues,
  fillFromMaterial,
  setFieldText,
  solveForm,
  type FormValues,
} from '../../../src/utils/formulas/form/formValues';
import { FORMULAS } from '../../../src/utils/formulas/formulas';

function getVariable(formulaId: FormulaId, variableId: string, choices: Choices = {}): Variable {
  const variable = FORMULAS[formulaId].getVariables(choices).find(({ id }) => id === variableId);
  if (variable === undefined) {
    throw new Error(`Formula "${formulaId}" has no variable "${variableId}"`);
  }
  return variable;
}

function createSnellForm(solveFor: string, values: Record<string, number>): FormValues {
  return createFormValues({ formulaId: 'snell', solveFor, values, choices: {} });
}

describe('the fields of Snell’s law', () => {
  test('acceptance check 5: an index of 0.8 gives no solution', () => {
    expect(solveForm(createSnellForm('theta2', { n1: 0.8, theta1: 30, n2: 1 }))).toBeNull();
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

  test.each(['', '1 5', '4/3', '0x1', '1e0', 'Infinity', '2²', '1,333.5'])(
    '"%s" is not a number',
    text => {
      expect(validateFieldText(text, getVariable('snell', 'n1'))).toMatchObject({
        message: 'Enter a number',
      });
    },
  );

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

test('a speed typed in m/s is rejected with the number to type', () => {
  expect(validateFieldText('225000000', getVariable('lightSpeed', 'lightSpeed'))).toMatchObject({
    message: 'This field is in ×10⁸ m/s, so type 2.25',
  });
});

test('a wavelength typed in meters is rejected with the number to type', () => {
  const variable = getVariable('wavelength', 'wavelength1Nm');

  expect(validateFieldText('0.0000006328', variable)).toMatchObject({
    message: 'This field is in nm, so type 632.8',
  });
});

describe('a path length', () => {
  const pathLength = getVariable('travelTime', 'pathLength');

  test.each([
    ['384,000', '384000 or 384'],
    ['1,500', '1500 or 1,5'],
    ['1,125 m', '1125 or 1,1250'],
  ])('"%s" is ambiguous', (text, alternatives) => {
    expect(validateFieldText(text, pathLength)).toMatchObject({
      message: `The comma could mean thousands or decimals. Type ${alternatives}`,
    });
  });

  test.each([
    ['1,5', 1.5],
    ['0,125', 0.125],
    ['1,1250', 1.125],
    ['1.500', 1.5],
    ['1234,567', 1234.567],
    ['50 m', 50],
  ])('"%s" is accepted', (text, value) => {
    expect(validateFieldText(text, pathLength)).toEqual({ kind: 'valid', value });
  });

  test.each(['50 km', '50 mm'])('"%s" is not read as metres', text => {
    expect(validateFieldText(text, pathLength).kind).toBe('invalid');
  });
});

describe('changing the unknown', () => {
  test('turns the result into an input', () => {
    const form = createSnellForm('theta2', { n1: 1.5, theta1: 30, n2: 1 });

    expect(changeUnknown(form, 'n1').texts.theta2).toBe('48.59');
  });

  test('restores what was typed on changing back', () => {
    const form = createSnellForm('theta2', { n1: 1.000293, theta1: 30, n2: 1.5 });

    expect(changeUnknown(changeUnknown(form, 'n1'), 'theta2').texts.n1).toBe('1.000293');
  });

  test('leaves the field empty when there was no result', () => {
    const form = createSnellForm('theta2', { n1: 1.5, theta1: 45, n2: 1 });

    expect(changeUnknown(form, 'n1').texts.theta2).toBeUndefined();
  });

  test('enters a result that its field rejects as it was shown', () => {
    const form = createSnellForm('n2', { n1: 1.33, theta1: 10, theta2: 14.9 });

    expect(changeUnknown(form, 'theta2').texts.n2).toBe('0.8982');
  });

  test.each(['theta1', 'n1'])('from %s at the critical angle keeps θ2 at 90.00°', solveFor => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1001, max: 5000 }),
        fc.integer({ min: 15, max: 85 }),
        (thousandths, theta1) => {
          const form = createSnellForm(solveFor, {
            n1: thousandths / 1000,
            theta1,
            n2: 1,
            theta2: 90,
          });

          expect(solveForm(changeUnknown(form, 'theta2'))?.results.theta2).toBeCloseTo(90, 2);
        },
      ),
    );
  });
});

test('a loaded critical angle keeps every figure', () => {
  const theta1 = (Math.asin(1 / 1.66) * 180) / Math.PI;

  expect(solveForm(createSnellForm('theta2', { n1: 1.66, theta1, n2: 1 }))?.results.theta2).toBe(
    90,
  );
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

test('an unknown without a result becomes an empty field, not an earlier result', () => {
  const form = createSnellForm('theta2', { n1: 1.5, theta1: 30, n2: 1 });
  const revisitedForm = changeUnknown(changeUnknown(form, 'n1'), 'theta2');
  const totalReflectionForm = setFieldText(revisitedForm, 'theta1', '60');

  expect(changeUnknown(totalReflectionForm, 'n1').texts.theta2).toBeUndefined();
});
