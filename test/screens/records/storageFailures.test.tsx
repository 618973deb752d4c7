import { screen, within } from '@testing-library/react-native';
import { createMaterialMedium } from '../../../src/utils/materials/media';
import { advanceTime, getAnnouncements } from '../../support/deviceEvents';
import type { MemoryStorage } from '../../support/memoryStorage';
import {
  createBoundarySimulation,
  createCustomMaterial,
  createSetup,
} from '../../support/recordFactories';
import { launchApp } from '../../support/renderApp';
import { createSeededStorage, getStoredCollection } from '../../support/seededStorage';
import { openTab, pressButton, pressElement, typeText } from '../../support/userActions';
import { getStoredNames, saveSetup } from './recordActions';

const SYRUP = createCustomMaterial({ id: 'syrup', name: 'Syrup', nD: 1.42 });

let storage: MemoryStorage;

/** Opening a tab writes the last tab, and with it every unsaved change. */
async function recoverStorage(): Promise<void> {
  storage.faults.failWrites = false;
  await openTab('Prism');
}

beforeEach(() => {
  storage = createSeededStorage({
    customMaterials: [SYRUP],
    setups: [createSetup({}, createBoundarySimulation(createMaterialMedium(SYRUP)))],
    settings: { showLaunchFact: false },
  });
});

describe('when writes fail', () => {
  beforeEach(async () => {
    await launchApp({ storage });
    storage.faults.failWrites = true;
  });

  test('a save reports the failure and no success', async () => {
    await saveSetup('Demo 2');

    expect(getAnnouncements()).toContain('Could not save. Try again');
    expect(getAnnouncements()).not.toContain('Set-up saved');
  });

  test('a canceled save is never stored', async () => {
    await saveSetup('Demo 2');
    await pressButton('Cancel');

    await recoverStorage();

    expect(getStoredNames(storage)).toEqual(['Demo 1']);
  });

  test('a save that is repeated in the same and in a reopened sheet is stored once', async () => {
    await saveSetup('Demo 2');
    await pressButton('Save');
    await pressButton('Close');
    storage.faults.failWrites = false;

    await saveSetup('Demo 2');

    expect(getStoredNames(storage)).toEqual(['Demo 2', 'Demo 1']);
  });

  test('a set-up is marked until the retry in its list stores it', async () => {
    await saveSetup('Demo 2');
    await pressButton('Close');
    await pressButton('Saved set-ups');
    expect(screen.getByRole('button', { name: /^Demo 2,.*Not saved$/ })).toBeOnTheScreen();
    storage.faults.failWrites = false;

    await pressButton('Try saving again');

    expect(screen.queryByText('Not saved')).toBeNull();
    expect(getStoredNames(storage)).toEqual(['Demo 2', 'Demo 1']);
  });

  test('a canceled rename is never stored', async () => {
    await pressButton('Saved set-ups');
    await pressButton('Options for Demo 1');
    await pressButton('Rename');
    await typeText('setup-name-input', 'Year 10');
    await pressButton('Save');
    await pressButton('Cancel');
    await pressButton('Back');

    await recoverStorage();

    expect(getStoredNames(storage)).toEqual(['Demo 1']);
  });

  test('a new material is marked in the list', async () => {
    await openTab('Materials');
    await pressButton('Add material');
    await typeText('material-name-input', 'Jelly');
    await typeText('material-index-input', '1.35');
    await pressButton('Save material');
    await pressButton('Back');
    await typeText('materials-search', 'Jelly');

    const row = screen.getByRole('button', { name: /^Jelly,/ });
    expect(within(row).getByText('Not saved')).toBeOnTheScreen();
  });

  test('a discarded edit of a material is never stored', async () => {
    await openTab('Materials');
    await typeText('materials-search', 'Syrup');
    await pressElement(screen.getByTestId('material-row-syrup'));
    await pressButton('Edit material');
    await typeText('material-index-input', '2.2');
    await pressButton('Save material');
    await pressButton('Back');
    await pressButton('Discard');
    await pressButton('Back');

    await recoverStorage();

    expect(getStoredCollection(storage, 'customMaterials')).toEqual([SYRUP]);
  });
});

describe('when the custom materials have not loaded', () => {
  beforeEach(async () => {
    storage.faults.failReads = ['customMaterials'];
    await launchApp({ storage });
    await pressButton('Not now');
  });

  test('their list does not say that there are none', async () => {
    await openTab('Materials');
    await pressButton('Custom');

    expect(screen.getByText(/^Not loaded\. Your custom materials/)).toBeOnTheScreen();
  });

  test('a set-up does not say that its material was removed', async () => {
    await pressButton('Saved set-ups');

    expect(screen.getByText(/Syrup, 1\.420 \(material not loaded\)/)).toBeOnTheScreen();
  });
});

test('a save whose write never resolves ends with an error in its sheet', async () => {
  await launchApp({ storage: { ...storage, setItem: () => new Promise(() => {}) } });
  await saveSetup('Demo 2');

  await advanceTime(5000);

  const sheet = within(screen.getByTestId('sheet-area'));
  expect(sheet.getByText('Could not save. Try again')).toBeOnTheScreen();
});

test('a save beside set-ups of a newer version says to update the app', async () => {
  storage.entries.set('setups', '{"version":99,"data":[]}');
  await launchApp({ storage });
  await pressButton('Not now');

  await saveSetup('Demo 2');

  expect(within(screen.getByTestId('sheet-area')).getByText(/Update the app/)).toBeOnTheScreen();
});
