import { screen } from '@testing-library/react-native';
import { benchEdited, selectActiveBench } from '../../../src/store/inputs/benchSlice';
import * as tracing from '../../../src/utils/simulations/bench/model/traceBench';
import { prismSimulation } from '../../../src/utils/simulations/prism/prismSimulation';
import { createBenchmarkBench } from '../../support/benchFixtures';
import { createHydratedStore, restartStore } from '../../support/hydratedStore';
import { createMemoryStorage, type MemoryStorage } from '../../support/memoryStorage';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton, selectExperiment, typeText } from '../../support/userActions';

const BENCH = createBenchmarkBench();
const { traceBench } = tracing;
const { traceInputs: tracePrism } = prismSimulation;

describe('when the Bench throws', () => {
  let storage: MemoryStorage;

  beforeEach(async () => {
    storage = createMemoryStorage();
    const store = await createHydratedStore(storage);
    store.dispatch(benchEdited(BENCH));
    await restartStore(store, storage);
    jest.spyOn(tracing, 'traceBench').mockImplementation(bench => {
      if (bench.objects.length === BENCH.objects.length) {
        throw new Error('Injected failure of traceBench');
      }
      return traceBench(bench);
    });
    await renderApp({ storage });
    await typeText('lab-incidence-input', '30');
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await selectExperiment('bench');
    consoleError.mockRestore();
  });

  test('going back keeps the Bench', async () => {
    await pressButton('Go back');

    expect(selectActiveBench((await createHydratedStore(storage)).getState())).toEqual(BENCH);
  });

  test('the Lab keeps its inputs', async () => {
    await pressButton('Go back');

    expect(screen.getByTestId('lab-incidence-input')).toHaveDisplayValue(/^30/);
  });

  test('clearing the Bench opens its screen', async () => {
    await pressButton('Clear the Bench');

    expect(screen.getByTestId('bench-canvas')).toBeOnTheScreen();
  });
});

describe('when the Prism throws', () => {
  beforeEach(async () => {
    jest.spyOn(prismSimulation, 'traceInputs').mockImplementation((inputs, precision) => {
      if (inputs.values.apexDeg === 33) {
        throw new Error('Injected failure of traceInputs');
      }
      return tracePrism(inputs, precision);
    });
    await renderApp();
    await typeText('lab-incidence-input', '30');
    await openTab('Prism');
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await typeText('prism-apex-input', '33');
    consoleError.mockRestore();
  });

  test('resetting the Prism shows it again', async () => {
    await pressButton('Reset the Prism');

    expect(screen.getByTestId('prism-apex-input')).toHaveDisplayValue(/^60/);
  });

  test('resetting the Prism keeps the inputs of the Lab', async () => {
    await pressButton('Reset the Prism');
    await openTab('Lab');

    expect(screen.getByTestId('lab-incidence-input')).toHaveDisplayValue(/^30/);
  });
});
