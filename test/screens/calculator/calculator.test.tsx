import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, getAnnouncements, setWindow } from '../../support/deviceEvents';
import { renderTab } from '../../support/renderApp';
import { openTab, pickMaterial, pressButton, selectOption } from '../../support/userActions';
import { deleteAllData } from '../records/recordActions';
import {
  fillFields,
  getField,
  getResult,
  GLASS_TO_AIR,
  selectFormula,
  selectUnknown,
} from './calculatorActions';

function countReflectionToasts(): number {
  return getAnnouncements().filter(text => text === 'Total internal reflection').length;
}

beforeEach(async () => {
  await renderTab('Calculator');
});

describe('a fresh install', () => {
  test('solves for θ2', () => {
    expect(screen.getByRole('radio', { name: 'theta 2, refraction' })).toBeChecked();
  });

  test('says what to enter', () => {
    expect(screen.getByText(/^Enter n₁, θ₁ and n₂/)).toBeOnTheScreen();
  });

  test('shows no error on the untouched fields', async () => {
    await fillFields({ n1: '1.5' });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('asks for a number in a field that is left blank', async () => {
    fireEvent(getField('n1'), 'blur');
    await flushUpdates();

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  });

  test('names a field and its unit for screen readers', () => {
    expect(getField('theta1')).toHaveAccessibleName('theta 1, incidence, in degrees');
  });
});

describe('1.5, 30° and 1', () => {
  beforeEach(() => fillFields(GLASS_TO_AIR));

  test('acceptance check 3: θ2 reads 48.59°, with the substitution', () => {
    expect(getResult()).toHaveTextContent('48.59°');
    expect(screen.getByText('1.5 · sin 30° / 1 = 0.75')).toBeOnTheScreen();
  });

  test('acceptance check 4: 45° gives an alert, a toast and no angle', async () => {
    await fillFields({ theta1: '45' });

    expect(screen.getByRole('alert')).toHaveTextContent(/Total internal reflection.*41\.81°/);
    expect(countReflectionToasts()).toBe(1);
    expect(getResult()).toHaveTextContent('None');
  });

  test('acceptance check 5: n1 = 0.8 gives an inline error and no result', async () => {
    await fillFields({ n1: '0.8' });

    expect(screen.getByRole('alert')).toHaveTextContent(/n ≥ 1 for real media/);
    expect(getResult()).not.toHaveTextContent(/\d/);
  });

  test('the result is announced', () => {
    expect(getAnnouncements()).toContain('theta 2, refraction: 48.59 degrees');
  });

  test('the diagram follows the numbers', () => {
    expect(screen.getByRole('img', { name: /bends away from the normal/ })).toBeOnTheScreen();
  });

  test('typing within total internal reflection shows no further toast', async () => {
    for (const theta1 of ['45', '45.', '45.5']) {
      await fillFields({ theta1 });
    }

    expect(countReflectionToasts()).toBe(1);
  });

  test('a decimal comma is used and not rewritten', async () => {
    await fillFields({ n1: '1,2' });

    expect(getResult()).toHaveTextContent('36.87°');
    expect(getField('n1')).toHaveDisplayValue('1,2');
  });

  test('changing the unknown keeps the numbers', async () => {
    await selectUnknown('n1');

    expect(getField('theta2')).toHaveDisplayValue('48.59');
    expect(getResult()).toHaveTextContent('1.500');
  });

  test('an error is cleared when its field becomes the unknown', async () => {
    await fillFields({ n1: '0.8' });
    await selectUnknown('n1');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('Clear empties the fields without an error', async () => {
    await pressButton('Clear the form');

    expect(getField('n1')).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the numbers are kept while another formula is used', async () => {
    await selectFormula('criticalAngle');
    await fillFields({ n1: '2' });
    await selectFormula('snell');

    expect(getResult()).toHaveTextContent('48.59°');
  });

  test('"Delete all my data" leaves no numbers under another formula', async () => {
    await selectFormula('criticalAngle');
    await fillFields({ n1: '2' });
    await deleteAllData();
    await pressButton('Back');
    await openTab('Calculator');
    await selectFormula('criticalAngle');

    expect(getField('n1')).toHaveDisplayValue('');
  });

  test('rotation keeps the solution steps', async () => {
    setWindow({ width: 844, height: 390 });
    await flushUpdates();

    expect(screen.getByText('1.5 · sin 30° / 1 = 0.75')).toBeOnTheScreen();
  });
});

describe('Fill from material', () => {
  test('enters the index', async () => {
    await pickMaterial('calculator-fill-n2', 'water');

    expect(getField('n2')).toHaveDisplayValue('1.333');
  });

  test('marks an infrared index', async () => {
    await pickMaterial('calculator-fill-n1', 'germanium');

    expect(screen.getByText('Germanium (infrared)')).toBeOnTheScreen();
  });

  test('drops the name when the index is edited', async () => {
    await pickMaterial('calculator-fill-n1', 'diamond');
    await fillFields({ n1: '2' });

    expect(screen.queryByText('Diamond')).toBeNull();
  });
});

describe('a solved index', () => {
  beforeEach(() => selectUnknown('n2'));

  test('names the nearest materials', async () => {
    await fillFields({ n1: '1', theta1: '30', theta2: '11.94' });

    expect(screen.getByRole('button', { name: /Diamond/ })).toBeOnTheScreen();
  });

  test('is shown with a warning outside 1 to 5', async () => {
    await fillFields({ n1: '1.33', theta1: '10', theta2: '14.9' });

    expect(getResult()).toHaveTextContent('0.8982');
    expect(screen.getByText('Outside the range of known materials')).toBeOnTheScreen();
  });
});

test('θ1 for θ2 = 90° is labeled as the critical angle', async () => {
  await selectUnknown('theta1');
  await fillFields({ n1: '1.5', n2: '1', theta2: '90' });

  expect(screen.getByLabelText('theta 1, critical angle: 41.81 degrees')).toBeOnTheScreen();
});

test('the distance to the Moon can be typed in km and answered in s', async () => {
  await selectFormula('travelTime');
  await fillFields({ refractiveIndex: '1', pathLength: '384000' });
  await pressButton('Length in m');
  await selectOption('Kilometres (km)');
  await pressButton('Time in ns');
  await selectOption('Seconds (s)');

  expect(getResult()).toHaveTextContent('1.281 s');
});

describe('the degree sign of an angle field', () => {
  test.each([
    ['30', 1],
    ['30°', 0],
    ['30º', 0],
    ['', 0],
  ])('after "%s" is drawn %d times', async (text, expectedCount) => {
    await fillFields({ theta1: text });

    expect(screen.queryAllByText('°', { includeHiddenElements: true })).toHaveLength(expectedCount);
  });

  test('is not part of the typed text', async () => {
    await fillFields({ theta1: '30' });

    expect(getField('theta1')).toHaveDisplayValue('30');
  });
});
