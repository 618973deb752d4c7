import { fireEvent, screen } from '@testing-library/react-native';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import { createMaterialMedium } from '../../../src/utils/materials/media';
import { flushUpdates, getAnnouncements } from '../../support/deviceEvents';
import { createMemoryStorage, type MemoryStorage } from '../../support/memoryStorage';
import {
  createBoundarySimulation,
  createCustomMaterial,
  createLargeData,
  createSetup,
} from '../../support/recordFactories';
import { renderApp, renderTab, restartApp } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import {
  openTab,
  pressButton,
  pressElement,
  selectExperiment,
  typeText,
} from '../../support/userActions';
import { getStoredNames, saveSetup } from './recordActions';

async function loadSetup(name: string): Promise<void> {
  await pressButton('Saved set-ups');
  await pressButton(new RegExp(`^${name},`));
}

// A restart restores the last inputs, so each test changes them between saving and loading.
describe('after a restart', () => {
  test('acceptance check 9: a Lab set-up loads the same angle and media', async () => {
    const dependencies = await renderApp();
    await pressButton('Swap media');
    await typeText('lab-incidence-input', '30');
    await saveSetup('Demo 1');
    await pressButton('Swap media');
    await typeText('lab-incidence-input', '10');

    await restartApp(dependencies);

    await loadSetup('Demo 1');

    expect(screen.getByTestId('lab-incidence-input')).toHaveDisplayValue('30.0°');
    expect(screen.getByRole('button', { name: 'Top: Water' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Bottom: Air' })).toBeOnTheScreen();
  });

  test('a set-up restores its instruments', async () => {
    const dependencies = await renderApp();
    await pressElement(screen.getByRole('switch', { name: 'Protractor' }));
    await saveSetup('Measuring');
    await pressElement(screen.getByRole('switch', { name: 'Protractor' }));
    await restartApp(dependencies);

    await loadSetup('Measuring');

    expect(screen.getByRole('switch', { name: 'Protractor' })).toBeChecked();
  });

  test('a traced experiment opens with its media', async () => {
    const dependencies = await renderApp();
    await selectExperiment('depth');
    await saveSetup('Pool');
    await selectExperiment('boundary');
    await restartApp(dependencies);

    await loadSetup('Pool');

    expect(screen.getByRole('button', { name: 'Liquid, n = 1.333: Water' })).toBeOnTheScreen();
  });

  test('a Prism set-up opens in the Prism', async () => {
    const dependencies = await renderApp();
    await openTab('Prism');
    await typeText('prism-apex-input', '45');
    await saveSetup('Narrow');
    await typeText('prism-apex-input', '70');
    await openTab('Lab');
    await restartApp(dependencies);

    await loadSetup('Narrow');

    expect(screen.getByTestId('prism-apex-input')).toHaveDisplayValue(/^45/);
  });
});

describe('the name sheet', () => {
  let storage: MemoryStorage;
  beforeEach(async () => {
    storage = createMemoryStorage();
    await renderApp({ storage });
  });

  test.each([
    ['  Demo 1 ', 'Demo 1'],
    ['🌈'.repeat(40), '🌈'.repeat(40)],
  ])('stores %p as %p', async (typedName, expectedName) => {
    await saveSetup(typedName);

    expect(getStoredNames(storage)).toEqual([expectedName]);
  });

  test.each([
    ['Enter a name', ' \u200B'],
    ['Use 40 characters or fewer', 'x'.repeat(41)],
  ])('rejects a name with "%s"', async (expectedError, typedName) => {
    await saveSetup(typedName);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getStoredNames(storage)).toEqual([]);
  });

  test('allows a duplicate name', async () => {
    await saveSetup('Demo 1');
    await saveSetup('Demo 1');

    expect(getStoredNames(storage)).toEqual(['Demo 1', 'Demo 1']);
  });

  test('saves once for a double tap', async () => {
    await pressButton('Save set-up');
    await typeText('setup-name-input', 'Demo 1');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(getStoredNames(storage)).toEqual(['Demo 1']);
  });

  test.each([
    ['Close', 'Demo'],
    ['Cancel', ''],
  ])('after %s, reopens with %p', async (buttonName, expectedText) => {
    await pressButton('Save set-up');
    await typeText('setup-name-input', 'Demo');
    await pressButton(buttonName);

    await pressButton('Save set-up');

    expect(screen.getByTestId('setup-name-input')).toHaveDisplayValue(expectedText);
  });

  test('reports success only when the write has completed', async () => {
    storage.faults.delayMs = 1500;

    await saveSetup('Demo 1');
    expect(getAnnouncements()).not.toContain('Set-up saved');

    await flushUpdates();
    expect(getAnnouncements()).toContain('Set-up saved');
  });
});

describe('a row', () => {
  let storage: MemoryStorage;
  beforeEach(async () => {
    storage = createSeededStorage({ setups: [createSetup()] });
    await renderApp({ storage });
    await pressButton('Saved set-ups');
  });

  test('speaks its name, type, media and date', () => {
    expect(screen.getByTestId('setup-row-demo-1')).toHaveAccessibleName(
      'Demo 1, Lab, Air to Water, 30.0 degrees, 7 Jan, 14:05',
    );
  });

  test('can be renamed', async () => {
    await pressButton('Options for Demo 1');
    await pressButton('Rename');
    await typeText('setup-name-input', 'Year 10');
    await pressButton('Save');

    expect(screen.getByText('Year 10')).toBeOnTheScreen();
    expect(getStoredNames(storage)).toEqual(['Year 10']);
  });

  test.each([
    ['Delete', []],
    ['Cancel', ['Demo 1']],
  ])('answering %s to its deletion leaves %j', async (buttonName, expectedNames) => {
    await pressButton('Options for Demo 1');
    await pressButton('Delete');
    await pressButton(buttonName);

    expect(getStoredNames(storage)).toEqual(expectedNames);
  });
});

test('an empty list says how to save a set-up', async () => {
  await renderApp();

  await pressButton('Saved set-ups');

  expect(screen.getByText('No saved set-ups yet. Use Save in the Lab or Prism.')).toBeOnTheScreen();
});

test('a set-up whose material was removed loads the saved index', async () => {
  const simulation = createBoundarySimulation(
    createMaterialMedium(createCustomMaterial()),
    getBuiltInMedium('air'),
  );
  await renderApp({ storage: createSeededStorage({ setups: [createSetup({}, simulation)] }) });
  await pressButton('Saved set-ups');

  await pressButton(/\(material removed\)/);

  expect(screen.getByTestId('lab-n1')).toHaveTextContent('1.560');
});

test('the 2,001st set-up is rejected', async () => {
  await renderApp({ storage: createSeededStorage(createLargeData()) });

  await pressButton('Save set-up');

  expect(screen.getByText(/^You can keep up to 2000 set-ups/)).toBeOnTheScreen();
  expect(screen.queryByTestId('setup-name-input')).toBeNull();
});

describe('a Prism set-up that is loaded from the presentation mode of the Lab', () => {
  beforeEach(async () => {
    await renderTab('Prism');
    await saveSetup('Spectrum');
    await openTab('Lab');
    await pressButton('Presentation mode');
    await pressButton('Saved set-ups');
    await pressButton(/^Spectrum,/);
  });

  test('opens in presentation mode', () => {
    expect(screen.getByTestId('presentation-canvas')).toHaveAccessibleName(/^White light/);
  });

  test('is in the Prism after presentation mode is left', async () => {
    await pressButton('Leave presentation');

    expect(screen.getByTestId('prism-canvas')).toBeOnTheScreen();
  });
});
