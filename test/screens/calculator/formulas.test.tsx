import { fireEvent, screen } from '@testing-library/react-native';
import type { AppDependencies } from '../../../src/types/dependencies';
import { advanceTime, getAnnouncements } from '../../support/deviceEvents';
import { renderTab, restartApp } from '../../support/renderApp';
import { pressButton, pressElement, selectOption, typeText } from '../../support/userActions';
import { fillFields, getField, getResult, selectFormula, selectUnknown } from './calculatorActions';

let dependencies: AppDependencies;

beforeEach(async () => {
  dependencies = await renderTab('Calculator');
});

test('the picker’s search leaves only the matching formulas', async () => {
  await pressElement(screen.getByTestId('calculator-formula-picker'));
  await typeText('calculator-search', 'sound');

  expect(screen.getAllByTestId(/^calculator-formula-(?!picker)/)).toHaveLength(1);
});

describe('the toast of total internal reflection', () => {
  beforeEach(async () => {
    await selectFormula('prism');
    await fillFields({ refractiveIndex: '1.5', apexDeg: '60' });
  });

  test('is not shown for the first digit of 45', async () => {
    fireEvent.changeText(getField('entryDeg'), '4');
    await advanceTime(500);
    await fillFields({ entryDeg: '45' });

    expect(getAnnouncements()).not.toContain('Total internal reflection');
  });

  test('is hidden as soon as the result is valid', async () => {
    await fillFields({ entryDeg: '4' });
    fireEvent.changeText(getField('entryDeg'), '45');
    await advanceTime(0);

    expect(screen.queryByText('Total internal reflection')).toBeNull();
  });
});

describe('the thin lens', () => {
  beforeEach(() => selectFormula('thinLens'));

  test('gives the image of an object at the focus in words', async () => {
    await fillFields({ focalLength: '10', objectDistance: '10' });

    expect(getResult()).toHaveTextContent('At infinity');
  });

  test('puts the image of an object at infinity at the focus', async () => {
    await fillFields({ focalLength: '10' });
    await pressButton('Set to infinity: object distance');

    expect(getResult()).toHaveTextContent('10.00 cm');
  });

  test('takes one value in another unit without typed letters', async () => {
    await fillFields({ focalLength: '10', objectDistance: '0.15' });
    await pressButton('Change unit: object distance');
    await pressButton('m');

    expect(getResult()).toHaveTextContent('30.00 cm');
  });

  test('loads its example in the selected sign convention', async () => {
    await selectOption('Cartesian');
    await pressButton('Try this example');

    expect(getField('objectDistance')).toHaveDisplayValue('−16');
  });

  test('passes its sign convention to another formula, also after a restart', async () => {
    await selectOption('Cartesian');
    await restartApp(dependencies);
    await selectFormula('curvedSurface');

    expect(screen.getByRole('radio', { name: 'Cartesian' })).toBeChecked();
  });

  test('keeps its unknown and its text after a restart', async () => {
    await selectUnknown('focalLength');
    await fillFields({ objectDistance: '0.3 m', imageDistance: '120/2' });
    await restartApp(dependencies);

    expect(getField('imageDistance')).toHaveDisplayValue('120/2');
    expect(getResult()).toHaveTextContent('20.00 cm');
  });
});
