import fc from 'fast-check';
import { createAppStore, type AppStore } from '../../../src/store/createAppStore';
import {
  deleteAllData,
  loadStoredData,
  storeChange,
} from '../../../src/store/persistence/persistenceThunks';
import { calculationDeleted, calculationSaved } from '../../../src/store/records/calculationsSlice';
import {
  customMaterialDeleted,
  customMaterialSaved,
} from '../../../src/store/records/customMaterialsSlice';
import { setupDeleted, setupSaved } from '../../../src/store/records/setupsSlice';
import { createMemoryStorage, type MemoryStorage } from '../../support/memoryStorage';
import {
  createCalculation,
  createCustomMaterial,
  createSetup,
} from '../../support/recordFactories';
import { getStoredCollection } from '../../support/seededStorage';
import { StorageModel } from './storageModel';

const SEQUENCE_COUNT = 1000;

// `createdAt` identifies the revision of a record.
type Revision = { id: string; createdAt: string };

const COLLECTIONS = [
  {
    name: 'setups',
    createSaveAction: (revision: Revision) => setupSaved(createSetup(revision)),
    createDeleteAction: setupDeleted,
  },
  {
    name: 'customMaterials',
    createSaveAction: (revision: Revision) => customMaterialSaved(createCustomMaterial(revision)),
    createDeleteAction: customMaterialDeleted,
  },
  {
    name: 'calculations',
    createSaveAction: (revision: Revision) => calculationSaved(createCalculation(revision)),
    createDeleteAction: calculationDeleted,
  },
] as const;

const rareBooleans = fc.constantFrom(false, false, false, true);

const steps = fc.record({
  command: fc.constantFrom(
    'save',
    'save',
    'save',
    'edit',
    'edit',
    'delete',
    'deleteAll',
    'retry',
    'restart',
  ),
  collection: fc.constantFrom(...COLLECTIONS),
  recordIndex: fc.nat(),
  failReads: rareBooleans,
  failWrites: rareBooleans,
  /** How many storage calls complete before the next step. The others overlap with it. */
  completedCallCount: fc.constantFrom(Infinity, Infinity, 0, 1, 2),
});

type Step = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

/** Starts a store whose storage calls wait for `completeCalls`. A restart abandons the rest. */
function startProcess(storage: MemoryStorage) {
  const pendingCalls: (() => void)[] = [];
  function deferCall<Result>(call: () => Promise<Result>): Promise<Result> {
    return new Promise(resolve => pendingCalls.push(() => resolve(call())));
  }
  async function completeCalls(maxCount: number): Promise<void> {
    await new Promise(setImmediate);
    for (let count = 0; count < maxCount && pendingCalls.length > 0; count++) {
      // The newest call completes first, which exposes writes that are not queued.
      pendingCalls.pop()?.();
      await new Promise(setImmediate);
    }
  }
  const store = createAppStore({
    getItem: key => deferCall(() => storage.getItem(key)),
    setItem: (key, value) => deferCall(() => storage.setItem(key, value)),
    getAllKeys: () => deferCall(() => storage.getAllKeys()),
    removeMany: keys => deferCall(() => storage.removeMany(keys)),
  });
  store.dispatch(loadStoredData());
  return { store, completeCalls };
}

function runCommand(store: AppStore, model: StorageModel, step: Step, stepIndex: number): void {
  const { command, collection, recordIndex } = step;
  const records = store.getState()[collection.name];
  const id = command === 'save' ? `id-${stepIndex}` : records[recordIndex % records.length]?.id;
  if (command === 'retry') {
    store.dispatch(loadStoredData());
  } else if (command === 'deleteAll') {
    model.trackChange(model.getRecordIds(), null, store.dispatch(deleteAllData()));
  } else if (id !== undefined) {
    const createdAt = command === 'delete' ? null : new Date(stepIndex).toISOString();
    const action =
      createdAt === null
        ? collection.createDeleteAction(id)
        : collection.createSaveAction({ id, createdAt });
    model.trackChange([id], createdAt, store.dispatch(storeChange(action)));
  }
}

/** Returns the IDs of the records whose stored revision the model does not allow. */
function findViolations(storage: MemoryStorage, model: StorageModel): string[] {
  const records = COLLECTIONS.flatMap(
    ({ name }): Revision[] => getStoredCollection(storage, name) ?? [],
  );
  return model.getRecordIds().filter(id => {
    const revision = records.find(record => record.id === id)?.createdAt ?? null;
    return !model.getAllowedValues(id).includes(revision);
  });
}

test('no acknowledged record is lost and no deleted one returns', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(steps, { minLength: 1, maxLength: 30, size: 'max' }),
      async sequence => {
        const storage = createMemoryStorage();
        const model = new StorageModel();
        let appProcess = startProcess(storage);

        for (const [stepIndex, step] of sequence.entries()) {
          storage.faults.failReads = step.failReads;
          storage.faults.failWrites = step.failWrites;
          if (step.command === 'restart') {
            appProcess = startProcess(storage);
          } else {
            runCommand(appProcess.store, model, step, stepIndex);
          }
          await appProcess.completeCalls(step.completedCallCount);

          expect(findViolations(storage, model)).toEqual([]);
        }
      },
    ),
    { numRuns: SEQUENCE_COUNT },
  );
});
