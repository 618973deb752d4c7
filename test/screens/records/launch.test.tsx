import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { App } from '../../../src/App';
import { createAppStore } from '../../../src/store/createAppStore';
import { advanceTime, flushUpdates } from '../../support/deviceEvents';
import { createMemoryStorage, type MemoryStorage } from '../../support/memoryStorage';
import { createSetup } from '../../support/recordFactories';
import { launchApp } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import { createTestDependencies } from '../../support/testDependencies';
import { fireSliderEvent, openTab, pressButton, typeText } from '../../support/userActions';

const hideLaunchScreen = jest.fn();
let storage: MemoryStorage;

async function launchWithError(): Promise<void> {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const setSystemTheme = jest.fn().mockImplementationOnce(() => {
    throw new Error('Injected failure of setSystemTheme');
  });
  await launchApp({ storage, hideLaunchScreen, setSystemTheme });
  consoleError.mockRestore();
}

beforeEach(() => {
  storage = createSeededStorage({ setups: [createSetup()], settings: { showLaunchFact: false } });
});

test('the launch screen stays until hydration ends', async () => {
  storage.faults.delayMs = 1500;
  await launchApp({ storage, hideLaunchScreen });
  expect(hideLaunchScreen).not.toHaveBeenCalled();

  await flushUpdates();

  expect(hideLaunchScreen).toHaveBeenCalledTimes(1);
});

test('the storage notice comes before the launch fact', async () => {
  await launchApp({ storage: createMemoryStorage({ setups: '{' }) });
  expect(screen.queryByTestId('fact-text')).toBeNull();

  await pressButton('Continue');

  expect(screen.getByTestId('fact-text')).toBeOnTheScreen();
});

test('unfinished work is written as the app goes to the background', async () => {
  await launchApp({ storage });
  fireSliderEvent('lab-incidence-slider', 'SlidingStart', 30);
  fireSliderEvent('lab-incidence-slider', 'ValueChange', 30);
  fireSliderEvent('lab-incidence-slider', 'SlidingComplete', 30);

  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([, listener]) => listener('background'));
  await advanceTime(0);

  expect(storage.entries.get('work.simulations')).toContain('"incidenceDeg":30');
});

test('a recreated activity does not show the launch fact again', async () => {
  const dependencies = createTestDependencies();
  const app = <App dependencies={dependencies} store={createAppStore(dependencies.storage)} />;
  render(app);
  await flushUpdates();
  await pressButton('Close');
  screen.unmount();

  render(app);
  await flushUpdates();

  expect(screen.queryByTestId('fact-text')).toBeNull();
});

test('unfinished work outlasts a render error outside every screen', async () => {
  await launchApp({ storage });
  await typeText('lab-incidence-input', '30');
  screen.unmount();
  await launchWithError();
  screen.unmount();

  await launchApp({ storage });

  expect(screen.getByTestId('lab-incidence-input')).toHaveDisplayValue(/^30/);
});

describe('with one corrupt key', () => {
  beforeEach(async () => {
    storage.entries.set('calculations', '{');
    await launchApp({ storage });
  });

  test('the notice names the records that were reset', () => {
    expect(screen.getByText(/^Your calculation history could not be recovered/)).toBeOnTheScreen();
  });

  test('the other records are kept', async () => {
    await pressButton('Continue');
    await pressButton('Saved set-ups');

    expect(screen.getByText('Demo 1')).toBeOnTheScreen();
  });
});

describe('when a read fails', () => {
  beforeEach(async () => {
    storage.faults.failReads = ['setups'];
    await launchApp({ storage, hideLaunchScreen });
  });

  test('the launch screen hides', () => {
    expect(hideLaunchScreen).toHaveBeenCalled();
  });

  test('a failed retry is reported', async () => {
    await pressButton('Try again');

    expect(screen.getByText(/^That did not work/)).toBeOnTheScreen();
  });

  test('a later retry from the list loads the records', async () => {
    await pressButton('Not now');
    await pressButton('Saved set-ups');
    storage.faults.failReads = false;

    await pressButton('See why and try again');
    await pressButton('Try again');
    await pressButton('Continue');

    expect(screen.getByText('Demo 1')).toBeOnTheScreen();
  });
});

describe.each([
  ['Materials', 'customMaterials'],
  ['Calculator', 'calculations'],
] as const)('the %s tab', (tabName, collectionName) => {
  async function openTabAfterFailedRead(key: string): Promise<void> {
    storage.faults.failReads = [key];
    await launchApp({ storage });
    await pressButton('Not now');
    await openTab(tabName);
  }

  test('reports that its records have not loaded', async () => {
    await openTabAfterFailedRead(collectionName);

    expect(screen.getByRole('button', { name: 'Not loaded' })).toBeOnTheScreen();
  });

  test('does not report the failure of another collection', async () => {
    await openTabAfterFailedRead('setups');

    expect(screen.queryByRole('button', { name: 'Not loaded' })).toBeNull();
  });
});

describe('when a component throws', () => {
  beforeEach(async () => {
    storage = createSeededStorage({ setups: [createSetup()] });
    await launchWithError();
  });

  test('the recovery screen replaces the launch screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(hideLaunchScreen).toHaveBeenCalled();
  });

  test('starting again shows no launch fact', async () => {
    await pressButton('Start again');

    expect(screen.queryByTestId('fact-text')).toBeNull();
  });

  test('starting again keeps the records', async () => {
    await pressButton('Start again');
    await pressButton('Saved set-ups');

    expect(screen.getByText('Demo 1')).toBeOnTheScreen();
  });
});

test('only iOS waits for the native dismissal of a sheet before it opens the next', async () => {
  const expectedFactCount = Platform.OS === 'ios' ? 0 : 1;
  await launchApp({ storage: createMemoryStorage({ setups: '{' }) });

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime(500);
  await advanceTime(500);

  expect(screen.queryAllByTestId('fact-text')).toHaveLength(expectedFactCount);
});
