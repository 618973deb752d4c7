import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import type { AppDependencies } from '../../../src/types/dependencies';
import { flushUpdates, getAnnouncements } from '../../support/deviceEvents';
import type { MemoryStorage } from '../../support/memoryStorage';
import {
  createCalculation,
  createCustomMaterial,
  createSetup,
} from '../../support/recordFactories';
import { launchApp, renderApp, restartApp } from '../../support/renderApp';
import { createSeededStorage, getStoredCollection } from '../../support/seededStorage';
import {
  openTab,
  pickMaterial,
  pressButton,
  pressElement,
  selectOption,
  typeText,
} from '../../support/userActions';
import { deleteAllData, openSettings } from './recordActions';

let storage: MemoryStorage;
let dependencies: AppDependencies;

beforeEach(async () => {
  storage = createSeededStorage({
    customMaterials: [createCustomMaterial()],
    setups: [createSetup()],
    calculations: [createCalculation()],
  });
  dependencies = await renderApp({ storage });
});

test('the angle precision applies to the Lab', async () => {
  await openSettings();
  await selectOption('2 decimals');
  await pressButton('Back');
  await openTab('Lab');

  expect(screen.getByTestId('lab-theta2')).toHaveTextContent('32.04°');
});

test('the theme applies after a restart', async () => {
  await openSettings();
  await selectOption('Dark');
  const setSystemTheme = jest.fn();

  await restartApp({ ...dependencies, setSystemTheme });

  expect(setSystemTheme.mock.calls).toEqual([['dark']]);
});

test('the launch fact can be switched off', async () => {
  await openSettings();
  await pressElement(screen.getByRole('switch', { name: 'Launch fact' }));

  screen.unmount();
  await launchApp(dependencies);

  expect(screen.queryByTestId('fact-text')).toBeNull();
});

test('About shows the version of the package', async () => {
  await openSettings();

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

describe('Delete all my data', () => {
  test.each([
    ['saved set-ups', 'Lab', /^setup-row-/, () => pressButton('Saved set-ups')],
    ['history', 'Calculator', /^calculator-history-row-/, flushUpdates],
    [
      'custom materials',
      'Materials',
      'material-row-test-resin',
      () => typeText('materials-search', 'Test resin'),
    ],
  ] as const)(
    'acceptance check 12: empties the %s',
    async (_listName, tabName, rowTestID, showList) => {
      await deleteAllData();
      await pressButton('Back');
      await openTab(tabName);

      await showList();

      expect(screen.queryByTestId(rowTestID)).toBeNull();
    },
  );

  test('removes every key', async () => {
    await deleteAllData();

    expect(storage.entries.size).toBe(0);
  });

  test('deletes nothing when canceled', async () => {
    await openSettings();
    await pressButton('Delete all my data');
    await pressButton('Cancel');

    expect(getStoredCollection(storage, 'setups')).toHaveLength(1);
  });

  test('removes a custom material from the Lab', async () => {
    await pickMaterial('lab-top-picker', 'test-resin');
    await deleteAllData();
    await pressButton('Back');
    await openTab('Lab');

    expect(screen.getByRole('button', { name: 'Top: Air' })).toBeOnTheScreen();
  });

  test('clears the Calculator’s form', async () => {
    await openTab('Calculator');
    await typeText('calculator-input-n1', '1.5');
    await deleteAllData();
    await pressButton('Back');
    await openTab('Calculator');

    expect(screen.getByTestId('calculator-input-n1')).toHaveDisplayValue('');
  });

  test('clears the search text', async () => {
    await openTab('Materials');
    await typeText('materials-search', 'Test resin');
    await deleteAllData();
    await pressButton('Back');
    await openTab('Materials');

    expect(screen.getByTestId('materials-search')).toHaveDisplayValue('');
  });

  test('clears a name that was not saved', async () => {
    await pressButton('Save set-up');
    await typeText('setup-name-input', 'Private');
    await pressButton('Close');
    await deleteAllData();
    await pressButton('Back');
    await openTab('Lab');
    await pressButton('Save set-up');

    expect(screen.getByTestId('setup-name-input')).toHaveDisplayValue('');
  });

  test('leaves the launch fact for the next cold start', async () => {
    await restartApp({
      ...dependencies,
      storage: createSeededStorage({ settings: { showLaunchFact: false } }),
    });

    await deleteAllData();

    expect(screen.queryByTestId('fact-text')).toBeNull();
  });

  test('reports a failure and no success', async () => {
    storage.faults.failWrites = true;

    await deleteAllData();

    expect(screen.getByText('Could not delete all your data. Try again')).toBeOnTheScreen();
    expect(getAnnouncements()).not.toContain('All your data has been deleted');
  });

  test('succeeds on a retry', async () => {
    storage.faults.failWrites = true;
    await deleteAllData();
    storage.faults.failWrites = false;

    await pressButton('Delete all');

    expect(storage.entries.size).toBe(0);
  });
});
