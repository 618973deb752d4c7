import type { Dispatch } from '@reduxjs/toolkit';
import isEqual from 'react-fast-compare';
import { readCollection, removeAllKeys, writeCollection } from '../../api/storage/repository';
import type { KeyValueStorage } from '../../types/dependencies';
import type { CollectionName, StoredData } from '../../types/records';
import { COLLECTION_NAMES, INITIAL_DATA } from '../../utils/records/collections';
import { mergeCollection } from '../../utils/records/mergeCollection';
import { collectionsReset, inputsReset } from '../rootReducer';
import { allKeysRemoved, collectionRead, hydrationEnded } from './storageStatusSlice';

/** Keeps storage equal to the store. Operations run one at a time, in order, and never reject. */
export interface Persistence {
  /** Reads the collections that have not loaded. Resolves to whether every change is stored. */
  loadData(): Promise<boolean>;
  /** Writes every changed collection. Resolves to whether the collection `name` is stored. */
  saveChanges(name: CollectionName): Promise<boolean>;
  /** Resolves to the result of the latest call to `saveChanges`. */
  waitForLatestSave(): Promise<boolean>;
  /** Clears the store at once. Resolves to whether every key was removed. */
  deleteAllData(): Promise<boolean>;
}

interface PersistedStore {
  dispatch: Dispatch;
  getState(): StoredData;
}

export function createPersistence(storage: KeyValueStorage, store: PersistedStore): Persistence {
  /** The content of each key. A collection that has not loaded is absent and is never written. */
  let storedData: Partial<StoredData> = {};
  let pendingDeletionCount = 0;
  let queueTail = Promise.resolve(true);
  let latestSave = queueTail;

  /** Resolves to false if `operation` rejects. */
  function enqueueOperation(operation: () => Promise<boolean>): Promise<boolean> {
    queueTail = queueTail.then(operation).catch(() => false);
    return queueTail;
  }

  function isLoaded(name: CollectionName): boolean {
    return name in storedData;
  }

  function hasChanges(name: CollectionName): boolean {
    return !isEqual(store.getState()[name], storedData[name] ?? INITIAL_DATA[name]);
  }

  async function loadCollection<Name extends CollectionName>(name: Name): Promise<void> {
    const { data, problem } = await readCollection(storage, name);
    if (pendingDeletionCount > 0) {
      // The store is already cleared, and `data` would restore the deleted records.
      return;
    }
    const addedData = store.getState()[name];
    if (data === null) {
      store.dispatch(collectionRead({ name, data: addedData, problem }));
    } else {
      storedData[name] = data;
      store.dispatch(
        collectionRead({ name, data: mergeCollection(name, data, addedData), problem }),
      );
    }
  }

  async function saveCollection<Name extends CollectionName>(name: Name): Promise<boolean> {
    if (!hasChanges(name)) {
      return true;
    }
    if (!isLoaded(name)) {
      return false;
    }
    const data = store.getState()[name];
    try {
      await writeCollection(storage, name, data);
      storedData[name] = data;
      return true;
    } catch {
      return false;
    }
  }

  /** Returns the names of the collections whose changes could not be stored. */
  async function saveCollections(): Promise<CollectionName[]> {
    const results = await Promise.all(COLLECTION_NAMES.map(saveCollection));
    return COLLECTION_NAMES.filter((_, index) => !results[index]);
  }

  return {
    loadData() {
      return enqueueOperation(async () => {
        await Promise.all(COLLECTION_NAMES.filter(name => !isLoaded(name)).map(loadCollection));
        store.dispatch(hydrationEnded());
        return (await saveCollections()).length === 0;
      });
    },
    saveChanges(name) {
      latestSave = enqueueOperation(async () => {
        if (!isLoaded(name) && hasChanges(name)) {
          await loadCollection(name);
        }
        return !(await saveCollections()).includes(name);
      });
      return latestSave;
    },
    waitForLatestSave: () => latestSave,
    deleteAllData() {
      pendingDeletionCount += 1;
      store.dispatch(collectionsReset());
      store.dispatch(inputsReset());
      return enqueueOperation(async () => {
        pendingDeletionCount -= 1;
        await removeAllKeys(storage);
        storedData = { ...INITIAL_DATA };
        store.dispatch(allKeysRemoved());
        return true;
      });
    },
  };
}
