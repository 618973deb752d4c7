import { screen } from '@testing-library/react-native';
import { benchEdited, selectActiveBench } from '../../../src/store/inputs/benchSlice';
import * as tracing from '../../../src/utils/simulations/bench/model/traceBench';
import { createBenchmarkBench } from '../../support/benchFixtures';
import { createHydratedStore, restartStore } from '../../support/hydratedStore';
import { createMemoryStorage, type MemoryStorage } from '../../support/memoryStorage';
import { renderApp } from '../../support/renderApp';
import { pressButton, selectExperiment, typeText } from '../../support/userActions';

const BENCH = createBenchmarkBench();
const { traceBench } = tracing;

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
