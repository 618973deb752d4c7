import { benchEdited } from '../../../src/store/inputs/benchSlice';
import { exampleLoaded } from '../../../src/store/inputs/calculatorSlice';
import { practicalOpened } from '../../../src/store/inputs/currentPracticalSlice';
import { WORK_WRITE_DELAY_MS } from '../../../src/store/persistence/createPersistence';
import { deleteAllData, flushChanges } from '../../../src/store/persistence/persistenceThunks';
import { RESTORED_SLICE_SCHEMAS } from '../../../src/store/persistence/restoredSlices';
import { selectFailedCollectionName } from '../../../src/store/persistence/storageStatusSlice';
import { createBenchmarkBench } from '../../support/benchFixtures';
import { createHydratedStore, restartStore } from '../../support/hydratedStore';
import { createMemoryStorage, type MemoryStorage } from '../../support/memoryStorage';

const OTHER_SLICE_NAMES = Object.keys(RESTORED_SLICE_SCHEMAS).filter(
  name => name !== 'currentPractical',
);

jest.useFakeTimers();

let storage: MemoryStorage;

async function createStoreWithWork() {
  const store = await createHydratedStore(storage);
  store.dispatch(practicalOpened('block'));
  return store;
}

beforeEach(() => {
  storage = createMemoryStorage();
});

test('work is restored after a restart', async () => {
  const store = await restartStore(await createStoreWithWork(), storage);

  expect(store.getState().currentPractical.id).toBe('block');
});

test('a burst of changes causes one write', async () => {
  const store = await createHydratedStore(storage);
  const setItem = jest.spyOn(storage, 'setItem');

  for (let index = 0; index < 30; index++) {
    store.dispatch(practicalOpened(`practical-${index}`));
  }
  await jest.advanceTimersByTimeAsync(3 * WORK_WRITE_DELAY_MS);

  expect(setItem).toHaveBeenCalledTimes(1);
});

test.each(['{"version":2,"da', 'null', '{"version":2,"data":7}'])(
  'the text %p resets only its own slices, with no notice',
  async text => {
    const store = await createStoreWithWork();
    OTHER_SLICE_NAMES.forEach(name => storage.entries.set(`work.${name}`, text));

    expect((await restartStore(store, storage)).getState()).toEqual(store.getState());
  },
);

test('a failed write of work is not reported', async () => {
  const store = await createStoreWithWork();
  storage.faults.failWrites = true;

  await store.dispatch(flushChanges());

  expect(selectFailedCollectionName(store.getState())).toBeNull();
});

test('an invalid Bench does not reset the other Benches', async () => {
  const bench = createBenchmarkBench();
  const store = await createHydratedStore(storage);
  store.dispatch(benchEdited(bench));
  await store.dispatch(flushChanges());
  const storedWork = JSON.parse(storage.entries.get('work.bench')!);
  storedWork.data.benchesById.periscope = { objects: 7 };
  storage.entries.set('work.bench', JSON.stringify(storedWork));

  expect((await createHydratedStore(storage)).getState().bench.benchesById).toEqual({ own: bench });
});

test('an invalid Calculator form does not reset the other forms', async () => {
  const store = await createHydratedStore(storage);
  store.dispatch(exampleLoaded());
  await store.dispatch(flushChanges());
  const storedWork = JSON.parse(storage.entries.get('work.calculator')!);
  storedWork.data.forms.slab = { texts: 7 };
  storage.entries.set('work.calculator', JSON.stringify(storedWork));

  const { calculator } = (await createHydratedStore(storage)).getState();

  expect(calculator.forms).toEqual(store.getState().calculator.forms);
});

test('work that a newer version stored is not overwritten', async () => {
  const storedText = '{"version":99,"data":{"ids":[]}}';
  storage.entries.set('work.currentPractical', storedText);

  await restartStore(await createStoreWithWork(), storage);

  expect(storage.entries.get('work.currentPractical')).toBe(storedText);
});

test('deleting all data discards work whose write is scheduled', async () => {
  const store = await createStoreWithWork();

  await store.dispatch(deleteAllData());
  await jest.advanceTimersByTimeAsync(3 * WORK_WRITE_DELAY_MS);

  expect(store.getState().currentPractical.id).toBeNull();
  expect(storage.entries.size).toBe(0);
});
