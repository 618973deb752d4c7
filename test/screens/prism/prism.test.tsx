import { screen } from '@testing-library/react-native';
import { getAnnouncements, setWindow } from '../../support/deviceEvents';
import { renderTab } from '../../support/renderApp';
import {
  dragHandle,
  pickMaterial,
  pressButton,
  pressElement,
  slideTo,
  typeText,
} from '../../support/userActions';

function pickPrismMaterial(materialId: string): Promise<void> {
  return pickMaterial('prism-material-picker', materialId);
}

beforeEach(async () => {
  await renderTab('Prism');
});

describe('a fresh install', () => {
  test('shows 1.52, 60° and 50°', () => {
    expect(screen.getByTestId('prism-index-input')).toHaveDisplayValue('1.520');
    expect(screen.getByTestId('prism-apex-input')).toHaveDisplayValue('60°');
    expect(screen.getByTestId('prism-entry-input')).toHaveDisplayValue('50.0°');
  });

  test('acceptance check 6: seven rays exit, and violet deviates more than red', () => {
    expect(screen.getAllByTestId(/^ray-exit-/)).toHaveLength(7);
    expect(screen.getByTestId('prism-red-deviation')).toHaveTextContent('38.6°');
    expect(screen.getByTestId('prism-violet-deviation')).toHaveTextContent('40.2°');
    expect(screen.getByTestId('prism-spread')).toHaveTextContent('1.6°');
  });

  test('the canvas describes the dispersion', () => {
    expect(screen.getByTestId('prism-canvas')).toHaveAccessibleName(
      'White light enters a prism of index 1.520 with an apex of 60 degrees at 50 degrees: red is deviated by 38.6 degrees and violet is deviated by 40.2 degrees.',
    );
  });
});

test('acceptance check 7: an index of 1.00 bends nothing and shows the note', async () => {
  await slideTo('prism-index-slider', 1);

  expect(screen.getByTestId('prism-red-deviation')).toHaveTextContent('0.0°');
  expect(screen.getByTestId('prism-violet-deviation')).toHaveTextContent('0.0°');
  expect(screen.getByText('No bending: same index as air')).toBeOnTheScreen();
});

describe('at an entry of 30°', () => {
  beforeEach(() => typeText('prism-entry-input', '30'));

  test('violet reads "Reflected" and the spread has no value', () => {
    expect(screen.getByTestId('prism-red-deviation')).toHaveTextContent('51.8°');
    expect(screen.getByTestId('prism-violet-deviation')).toHaveTextContent('Reflected');
    expect(screen.getByTestId('prism-spread')).toHaveTextContent('None');
  });

  test('a note says that the light does not exit', () => {
    expect(
      screen.getByText(/violet light .* does not exit through the second face/),
    ).toBeOnTheScreen();
  });

  test('the reflection is announced', () => {
    expect(getAnnouncements().at(-1)).toMatch(/violet is totally reflected/);
  });

  test('rotation keeps the angle', () => {
    setWindow({ width: 844, height: 390 });

    expect(screen.getByTestId('prism-red-deviation')).toHaveTextContent('51.8°');
  });
});

describe('the controls', () => {
  test('a slider event of 1.61999998 is stored as 1.62', async () => {
    await slideTo('prism-index-slider', 1.61999998);

    expect(screen.getByTestId('prism-index-input')).toHaveDisplayValue('1.620');
  });

  test('have step buttons on a tablet', async () => {
    setWindow({ width: 820, height: 1180 });

    await pressButton('Increase apex angle');

    expect(screen.getByTestId('prism-apex-input')).toHaveDisplayValue('61°');
  });

  test('a typed index may be above the end of the slider', async () => {
    await typeText('prism-index-input', '3,2');

    expect(screen.getByTestId('prism-canvas')).toHaveAccessibleName(/index 3\.200/);
  });

  test.each([
    ['index', '0.8', 'Index must be at least 1: n ≥ 1 for real media'],
    ['apex', '85', 'Apex angle must be from 20° to 80°'],
    ['entry', '90', 'Entry angle must be from 0° to 89°'],
    ['entry', 'abc', 'Enter a number'],
  ])('an %s of "%s" is rejected and the result stays', async (control, text, expectedError) => {
    await typeText(`prism-${control}-input`, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByTestId('prism-red-deviation')).toHaveTextContent('38.6°');
  });
});

describe('dragging the source', () => {
  test.each([
    ['above the normal', [{ x: 0, y: -200 }], '0.0°'],
    ['past the face', [{ x: 60, y: 200 }], '89.0°'],
    [
      'over the apex and behind the prism',
      [
        { x: 0, y: -200 },
        { x: 400, y: -50 },
      ],
      '0.0°',
    ],
    [
      'under the base and behind the prism',
      [
        { x: 60, y: 200 },
        { x: 400, y: -50 },
      ],
      '89.0°',
    ],
  ])('%s stops at the limit', async (_, translations, expectedAngle) => {
    await dragHandle('prism-source', ...translations);

    expect(screen.getByTestId('prism-entry-input')).toHaveDisplayValue(expectedAngle);
  });
});

describe('Use material', () => {
  test.each([
    ['water', '1.333'],
    ['moissanite', '2.647'],
  ])('%s keeps its index of %s', async (materialId, expectedIndex) => {
    await pickPrismMaterial(materialId);

    expect(screen.getByTestId('prism-index-input')).toHaveDisplayValue(expectedIndex);
  });

  test('moving the index slider clears the material and its dispersion', async () => {
    await pickPrismMaterial('moissanite');
    await slideTo('prism-index-slider', 1.52);

    expect(screen.getByText('Index set by hand')).toBeOnTheScreen();
    expect(screen.getByTestId('prism-spread')).toHaveTextContent('1.6°');
  });

  test('a rejected index restores the material', async () => {
    await pickPrismMaterial('moissanite');

    await typeText('prism-index-input', '1');
    await typeText('prism-index-input', '17');

    expect(screen.getByTestId('prism-material-picker')).toHaveTextContent(/Moissanite/);
  });

  test('an opaque material is unavailable, with the reason', async () => {
    await pressElement(screen.getByTestId('prism-material-picker'));
    await typeText('materials-search', 'germanium');

    expect(screen.getByTestId('material-row-germanium')).toBeDisabled();
    expect(screen.getByTestId('material-row-germanium')).toHaveTextContent(
      /Opaque to visible light/,
    );
  });
});
