import fc from 'fast-check';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { FormValues } from '../../../src/types/calculator';
import { changeChoice, changeUnknown } from '../../../src/utils/formulas/form/changeSetting';
import {
  createExampleInputs,
  createFormValues,
  fillFromMaterial,
  setFieldText,
} from '../../../src/utils/formulas/form/formValues';
import { solveForm } from '../../../src/utils/formulas/form/readForm';
import { FORMULA_IDS } from '../../../src/utils/formulas/formulas';
import { getSolvableVariables } from '../../../src/utils/formulas/quantities';
import { generateDecimal } from '../../support/arbitraries';
import { createTypedForm, getVariable } from './problems';

function createSnellForm(n1: string, theta1: string, n2: string): FormValues {
  return createTypedForm('snell', 'theta2', { n1, theta1, n2 });
}

function formatUnknown(form: FormValues): string | undefined {
  return solveForm(form)?.results[form.solveFor ?? '']?.toPrecision(4);
}

describe('changing the unknown', () => {
  test('turns the result into an input', () => {
    expect(changeUnknown(createSnellForm('1.5', '30', '1'), 'n1').texts.theta2).toBe('48.59');
  });

  test.each(['1.5', '4/3', '1.000293'])('to each in turn keeps the typed 1, 45 and %s', n2 => {
    const form = ['n1', 'theta1', 'n2', 'theta2'].reduce(
      changeUnknown,
      createSnellForm('1', '45', n2),
    );

    expect(form.texts).toMatchObject({ n1: '1', theta1: '45', n2 });
  });

  test('to each in turn keeps a material', () => {
    const water = getBuiltInMedium('water');
    const form = fillFromMaterial(
      createSnellForm('1', '45', ''),
      getVariable('snell', 'n2'),
      water,
    );

    expect(['n1', 'theta1', 'n2', 'theta2'].reduce(changeUnknown, form).media).toEqual({
      n2: water,
    });
  });

  test.each(FORMULA_IDS)('of the %s example gives each typed value back', id => {
    const form = createFormValues(createExampleInputs(id));
    const knownIds = getSolvableVariables(form)
      .map(variable => variable.id)
      .filter(variableId => variableId !== form.solveFor);

    expect(knownIds.map(knownId => formatUnknown(changeUnknown(form, knownId)))).toEqual(
      knownIds.map(knownId =>
        Number(createExampleInputs(id).values[knownId] ?? form.texts[knownId]).toPrecision(4),
      ),
    );
  });

  test('and back keeps the text of an incomplete form', () => {
    const form = ['n1', 'theta2'].reduce(changeUnknown, createSnellForm('1.5', '30', ''));

    expect(form.texts.n1).toBe('1.5');
  });

  test('after an edit does not bring back an earlier result', () => {
    const revisitedForm = ['n2', 'theta2'].reduce(changeUnknown, createSnellForm('1', '30', '1.5'));
    const editedForm = setFieldText(setFieldText(revisitedForm, 'theta1', '60'), 'n2', '');

    expect(changeUnknown(editedForm, 'n2').texts.theta2).toBeUndefined();
  });

  test('leaves the field empty when there was no result', () => {
    expect(changeUnknown(createSnellForm('1.5', '45', '1'), 'n1').texts.theta2).toBeUndefined();
  });

  test('enters an index below 1 as it was shown', () => {
    const form = createTypedForm('snell', 'n2', { n1: '1.33', theta1: '10', theta2: '14.9' });

    expect(changeUnknown(form, 'theta2').texts.n2).toBe('0.8982');
  });

  test('accepts the travel time of 10 cm in seconds', () => {
    const texts = { refractiveIndex: '1.333', pathLength: '10' };
    const form = createTypedForm('travelTime', 'travelTime', texts, {
      lengthUnit: 'cm',
      timeUnit: 's',
    });

    expect(formatUnknown(changeUnknown(form, 'pathLength'))).toBe('10.00');
  });

  test('accepts a negative minimum deviation', () => {
    const texts = { apexDeg: '60', refractiveIndex: '1.2', ambientIndex: '1.333' };
    const form = createTypedForm('minimumDeviation', 'deviationDeg', texts);

    expect(formatUnknown(changeUnknown(form, 'refractiveIndex'))).toBe('1.200');
  });

  test.each(['theta1', 'n1'])('from %s at the critical angle keeps θ2 at 90.00°', solveFor => {
    fc.assert(
      fc.property(generateDecimal(1.001, 5), fc.integer({ min: 15, max: 85 }), (n1, theta1) => {
        const values = { n1, theta1, n2: 1, theta2: 90 };
        const form = createFormValues({ formulaId: 'snell', solveFor, values, choices: {} });

        expect(formatUnknown(changeUnknown(form, 'theta2'))).toBe('90.00');
      }),
      { numRuns: 20 },
    );
  });
});

describe('changing a choice', () => {
  test('of the given quantity turns the output into an input', () => {
    const texts = { refractiveIndex: '1.5', apparentDepth: '8' };
    const form = createTypedForm('apparentDepth', 'realDepth', texts);

    expect(changeChoice(form, 'quantity', 'shift').texts.shift).toBe('4');
  });

  test('that removes the unknown selects the quantity that replaces it', () => {
    const form = createTypedForm('prism', 'exitDeg', {});

    expect(changeChoice(form, 'quantity', 'deviationDeg').solveFor).toBe('deviationDeg');
  });

  test('of sign convention reads the same text in the new convention', () => {
    const form = createTypedForm('thinLens', 'imageDistance', {
      focalLength: '10',
      objectDistance: '-30',
    });

    expect(formatUnknown(changeChoice(form, 'signConvention', 'cartesian'))).toBe('15.00');
  });
});
