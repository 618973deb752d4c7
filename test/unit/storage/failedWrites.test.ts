import type { AppStore } from '../../../src/store/createAppStore';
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
import { createHydratedStore } from '../../support/hydratedStore';
import type { MemoryStorage } from '../../support/memoryStorage';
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
