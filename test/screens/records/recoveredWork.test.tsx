import type { UnknownAction } from '@reduxjs/toolkit';
import { screen } from '@testing-library/react-native';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import { benchEdited } from '../../../src/store/inputs/benchSlice';
import { mysteryRoundChanged, mysteryRoundStarted } from '../../../src/store/inputs/mysterySlice';
import { flushChanges, loadStoredData } from '../../../src/store/persistence/persistenceThunks';
import { settingsChanged } from '../../../src/store/records/settingsSlice';
import { EMPTY_BENCH } from '../../../src/utils/simulations/bench/model/createBench';
import { createBenchmarkBench } from '../../support/benchFixtures';
import { createHydratedStore, restartStore } from '../../support/hydratedStore';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createReadings } from '../../support/practicalFactories';
import { renderApp } from '../../support/renderApp';
import { pressButton, selectExperiment, selectOption } from '../../support/userActions';

/** Starts the app after a late read, which merged the results of `storedActions` and `newAction`. */
async function renderAfterLateRead(
  storedActions: UnknownAction[],
  newAction: UnknownAction,
): Promise<void> {
  const storage = createMemoryStorage();
  const firstStore = await createHydratedStore(storage);
  storedActions.forEach(action => firstStore.dispatch(action));
  firstStore.dispatch(settingsChanged({ showLaunchFact: false }));
  storage.faults.failReads = true;
  const store = await restartStore(firstStore, storage);
  store.dispatch(newAction);
  storage.faults.failReads = false;
  await store.dispatch(loadStoredData());
  await store.dispatch(flushChanges());
  await renderApp({ storage });
}

test('the gallery lists a recovered Bench', async () => {
  await renderAfterLateRead([benchEdited(createBenchmarkBench())], benchEdited(EMPTY_BENCH));
  await selectExperiment('bench');

  await pressButton('Gallery');
  await selectOption('Mine');

  expect(screen.getByRole('button', { name: /^Recovered bench/ })).toBeOnTheScreen();
});

test('New round leads back to recovered Mystery readings', async () => {
  await renderAfterLateRead(
    [
      mysteryRoundStarted(getBuiltInMedium('water')),
      mysteryRoundChanged({ readings: createReadings('30:22') }),
    ],
    mysteryRoundStarted(getBuiltInMedium('diamond')),
  );
  await selectExperiment('mystery');

  await pressButton('New round');
  await pressButton('Continue your other round');

  expect(screen.getByTestId('reading-1-refraction')).toHaveDisplayValue('22');
});
