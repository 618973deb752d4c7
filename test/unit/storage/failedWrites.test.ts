import type { AppStore } from '../../../src/store/createAppStore';
import { benchEdited, selectActiveBench } from '../../../src/store/inputs/benchSlice';
import { simulationLoaded } from '../../../src/store/inputs/simulationsSlice';
import {
  commitChange,
  deleteAllData,
  flushChanges,
  loadStoredData,
  revertRecord,
  storeChange,
} from '../../../src/store/persistence/persistenceThunks';
import { selectUnsavedIds } from '../../../src/store/persistence/storageStatusSlice';
import { settingsChanged } from '../../../src/store/records/settingsSlice';
import { setupDeleted, setupSaved } from '../../../src/store/records/setupsSlice';
import { createSetupState } from '../../../src/utils/records/setupState';
import { benchSimulation } from '../../../src/utils/simulations/bench/benchSimulation';
import { EMPTY_BENCH } from '../../../src/utils/simulations/bench/model/createBench';
import { createBenchmarkBench } from '../../support/benchFixtures';
import { createHydratedStore } from '../../support/hydratedStore';
import { createMemoryStorage, type MemoryStorage } from '../../support/memoryStorage';
import { createSetup } from '../../support/recordFactories';
import { createSeededStorage, getStoredCollection } from '../../support/seededStorage';

const OLD_SETUP = createSetup({ id: 'old' });
const NEW_SETUP = createSetup({ id: 'new' });

let storage: MemoryStorage;
let store: AppStore;

beforeEach(async () => {
  storage = createSeededStorage({ setups: [OLD_SETUP], settings: { theme: 'dark' } });
  store = await createHydratedStore(storage);
  storage.faults.failWrites = true;
});

describe.each([
  ['deletion of one record', commitChange(setupDeleted('old'))],
  ['deletion of all data', deleteAllData()],
])('a failed %s', (_description, deletion) => {
  test('keeps the record in memory', async () => {
    await store.dispatch(deletion);

    expect(store.getState().setups).toEqual([OLD_SETUP]);
  });

  test.each([false, true])('keeps the stored record (committed: %p)', async isCommitted => {
    storage.faults.commitFailedWrites = isCommitted;
    await store.dispatch(deletion);
    storage.faults.failWrites = false;

    await store.dispatch(storeChange(settingsChanged({ lastTab: 'Learn' })));

    expect(getStoredCollection(storage, 'setups')).toEqual([OLD_SETUP]);
  });
});

describe('a failed save', () => {
  test('marks only its record', async () => {
    await store.dispatch(storeChange(setupSaved(NEW_SETUP)));

    expect(selectUnsavedIds(store.getState(), 'setups')).toEqual(['new']);
  });

  test('loses its mark when a later write stores it', async () => {
    await store.dispatch(storeChange(setupSaved(NEW_SETUP)));
    storage.faults.failWrites = false;

    await store.dispatch(flushChanges());

    expect(selectUnsavedIds(store.getState(), 'setups')).toEqual([]);
  });

  test('can be reverted after a later write has stored it', async () => {
    await store.dispatch(storeChange(setupSaved({ ...OLD_SETUP, name: 'Renamed' })));
    storage.faults.failWrites = false;
    await store.dispatch(flushChanges());

    await store.dispatch(revertRecord({ name: 'setups', id: 'old', record: OLD_SETUP }));

    expect(getStoredCollection(storage, 'setups')).toEqual([OLD_SETUP]);
  });

  test('that was committed can be deleted', async () => {
    storage.faults.commitFailedWrites = true;
    await store.dispatch(storeChange(setupSaved(NEW_SETUP)));
    storage.faults.failWrites = false;

    await store.dispatch(commitChange(setupDeleted('new')));

    expect(getStoredCollection(storage, 'setups')).toEqual([OLD_SETUP]);
  });
});

test('a setting that returns to its default before the settings load replaces the stored one', async () => {
  Object.assign(storage.faults, { failWrites: false, failReads: ['settings'] });
  store = await createHydratedStore(storage);
  await store.dispatch(storeChange(settingsChanged({ theme: 'light' })));
  await store.dispatch(storeChange(settingsChanged({ theme: 'system' })));
  storage.faults.failReads = false;

  await store.dispatch(loadStoredData());

  expect(getStoredCollection(storage, 'settings')?.theme).toBe('system');
});

test('a changed Bench whose save was canceled is not replaced without a question', async () => {
  const store = await createHydratedStore(createMemoryStorage());
  const bench = createBenchmarkBench();
  const setup = {
    ...createSetup(),
    ...createSetupState(benchSimulation.createSimulation({ bench })),
  };
  const loadEmptyBench = simulationLoaded(benchSimulation.createSimulation({ bench: EMPTY_BENCH }));
  store.dispatch(loadEmptyBench);
  store.dispatch(benchEdited(bench));
  store.dispatch(setupSaved(setup));
  await store.dispatch(revertRecord({ name: 'setups', id: setup.id, record: undefined }));

  store.dispatch(loadEmptyBench);

  expect(selectActiveBench(store.getState())).toEqual(bench);
});
