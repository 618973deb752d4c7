import { screen, within } from '@testing-library/react-native';
import { getAnnouncements } from '../../support/deviceEvents';
import { renderApp, renderTab } from '../../support/renderApp';
import {
  pickMaterial,
  pressButton,
  pressElement,
  toggleInstrument,
  typeText,
} from '../../support/userActions';

function getRowIds(): string[] {
  return screen
    .queryAllByTestId(/^material-row-/)
    .map(row => row.props.testID.replace('material-row-', ''));
}

async function openDetail(materialId: string): Promise<void> {
  await typeText('materials-search', materialId);
  await pressElement(screen.getByTestId(`material-row-${materialId}`));
}

describe('the Materials tab', () => {
  beforeEach(() => renderTab('Materials'));

  test('starts sorted by name', () => {
    expect(getRowIds().slice(0, 3)).toEqual(['acetone', 'acrylic', 'air']);
  });

  test('sorts by index', async () => {
    await pressButton('Sort order: By name');

    expect(getRowIds()).toContain('vacuum');
    expect(getRowIds()).not.toContain('acetone');
  });

  test('filters a search by category', async () => {
    await typeText('materials-search', 'water');
    await pressElement(screen.getByLabelText('Crystal'));

    expect(getRowIds()).toEqual(['ice']);
  });

  test('announces the number of matches', async () => {
    await typeText('materials-search', 'perspex');

    expect(getAnnouncements()).toContain('1 material found');
  });

  test('marks an infrared index', async () => {
    await typeText('materials-search', 'germanium');
    const row = screen.getByRole('button', {
      name: 'Germanium, Semiconductor, infrared index 4.004',
    });

    expect(within(row).getByText('infrared')).toBeOnTheScreen();
  });

  test('says when no material matches', async () => {
    await typeText('materials-search', 'unobtainium');

    expect(screen.getByText('No material matches')).toBeOnTheScreen();
  });

  test('an empty result names the category and offers to search without it', async () => {
    await pressElement(screen.getByLabelText('Polymer'));
    await typeText('materials-search', 'diamond');
    expect(screen.getByText('No material matches in Polymer')).toBeOnTheScreen();

    await pressButton('Search all categories');

    expect(getRowIds()[0]).toBe('diamond');
  });

  test('names the limit for over-long text', async () => {
    await typeText('materials-search', `1${' '.repeat(40_000)}x`);

    expect(screen.getByText('Use 100 characters or fewer')).toBeOnTheScreen();
  });

  test('"Clear search" restores the list', async () => {
    await typeText('materials-search', 'unobtainium');
    await pressButton('Clear search');

    expect(getRowIds()).toContain('acetone');
  });

  test('the empty Custom category leads to the editor', async () => {
    await pressButton('Custom');
    await pressButton('Add your first material');

    expect(screen.getByRole('button', { name: 'Save material' })).toBeOnTheScreen();
  });
});

describe('the detail screen', () => {
  beforeEach(() => renderTab('Materials'));

  test('gives the values of diamond', async () => {
    await openDetail('diamond');

    expect(screen.getByTestId('material-index')).toHaveTextContent('2.417');
    expect(screen.getByTestId('material-critical-angle')).toHaveTextContent('24.4°');
    expect(screen.getByTestId('material-speed')).toHaveTextContent('1.240');
  });

  test('says that the critical angle of a gas is to a vacuum', async () => {
    await openDetail('helium');

    expect(screen.getByText('Critical, to vacuum')).toBeOnTheScreen();
  });

  test('offers no edit or deletion of a built-in material', async () => {
    await openDetail('diamond');

    expect(screen.queryByRole('button', { name: /^(Edit|Delete) material/ })).toBeNull();
  });

  test.each([
    ['Set as Lab top medium', 'lab-n1'],
    ['Set as Lab bottom medium', 'lab-n2'],
  ])('"%s" opens the Lab with the material', async (buttonName, testID) => {
    await openDetail('diamond');
    await pressButton(buttonName);

    expect(screen.getByTestId(testID)).toHaveTextContent('2.417');
  });

  test('"Set as prism material" opens the Prism with the material', async () => {
    await openDetail('water');
    await pressButton('Set as prism material');

    expect(screen.getByTestId('prism-index-input')).toHaveDisplayValue('1.333');
  });

  test('says why an opaque material is not a prism material', async () => {
    await openDetail('germanium');

    expect(screen.getByRole('button', { name: 'Set as prism material' })).toBeDisabled();
    expect(screen.getByText('Not available as a prism')).toBeOnTheScreen();
  });
});

describe('the Lab’s picker', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Bottom: Water');
  });

  test('picks a common material with one tap', async () => {
    await pressElement(screen.getByLabelText('Diamond'));

    expect(screen.getByRole('button', { name: 'Bottom: Diamond' })).toBeOnTheScreen();
  });

  test('marks the selected material', async () => {
    await typeText('materials-search', 'water');

    expect(screen.getByTestId('material-row-water')).toBeSelected();
    expect(screen.getByTestId('material-row-heavy-water')).not.toBeSelected();
  });

  test('accepts an entered index', async () => {
    await pressButton('Enter an index');
    await typeText('entered-index-input', '1,45');
    await pressButton('Use index');

    expect(screen.getByTestId('lab-n2')).toHaveTextContent('1.450');
  });

  test('rejects an entered index below 1', async () => {
    await pressButton('Enter an index');
    await typeText('entered-index-input', '0.8');
    await pressButton('Use index');

    expect(screen.getByRole('alert')).toHaveTextContent(/n ≥ 1 for real media/);
  });

  test('opens with the list after it was closed during the entry of an index', async () => {
    await pressButton('Enter an index');
    await pressButton('Close');

    await pressButton('Bottom: Water');

    expect(screen.getByTestId('materials-search')).toBeOnTheScreen();
  });

  test('offers an index that was typed as a search', async () => {
    await typeText('materials-search', '1.9');
    await pressButton('Use index 1.900');

    expect(screen.getByTestId('lab-n2')).toHaveTextContent('1.900');
  });
});

describe('an infrared material in the Lab', () => {
  beforeEach(async () => {
    await renderApp();
    await pickMaterial('lab-bottom-picker', 'silicon');
  });

  test('is marked', () => {
    expect(screen.getByRole('button', { name: 'Bottom (infrared): Silicon' })).toBeOnTheScreen();
  });

  test('has no wavelength control', async () => {
    await toggleInstrument('Wavelength');

    expect(screen.getByText(/the wavelength cannot be changed/)).toBeOnTheScreen();
    expect(screen.queryByTestId('lab-wavelength-input')).toBeNull();
  });
});
