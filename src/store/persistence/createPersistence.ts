import type { UnknownAction } from '@reduxjs/toolkit';
import { removeAllKeys } from '../../api/storage/repository';
import { createTimedStorage } from '../../api/storage/timedStorage';
import type { KeyValueStorage } from '../../types/dependencies';
import type { CollectionName } from '../../types/records';
import { COLLECTION_NAMES } from '../../utils/records/collections';
import {
  createCollectionSync,
  type CollectionSync,
  type PersistedStore,
} from './createCollectionSync';
import { createWorkSync } from './createWorkSync';
import {
  allKeysRemoved,
  hydrationEnded,
  selectIsHydrated,
  writeFailed,
} from './storageStatusSlice';

/** Changes to unfinished work within this time share one write. */
export const WORK_WRITE_DELAY_MS = 400;

/** Keeps storage equal to the store. Operations run one at a time, in order, and never reject. */
export interface Persistence {
  /** Reads what has not loaded, and then writes what is not stored. */
  loadData(): Promise<void>;
  /** Writes what is not stored, including unfinished work, and retries the failed reads of work. */
  saveData(): Promise<void>;
  /** Writes unfinished work within WORK_WRITE_DELAY_MS, if it has changed. */
  scheduleWorkSave(): void;
  /** Records an `action` that the store has applied to the collection `name`. */
  addPendingAction(name: CollectionName, action: UnknownAction): void;
  /** Resolves to whether the collection `name` is stored, and reports a failure to the user. */
  saveCollection(name: CollectionName): Promise<boolean>;
  /** Applies `action` to the store only after its result is stored. Resolves to whether it is. */
  commitAction(name: CollectionName, action: UnknownAction): Promise<boolean>;
  /** Clears the store only after every key is removed. Resolves to whether they are. */
  deleteAllData(): Promise<boolean>;
}

export function createPersistence(rawStorage: KeyValueStorage, store: PersistedStore): Persistence {
  const storage = createTimedStorage(rawStorage, saveData);
  const workSync = createWorkSync(storage, store);
  const syncsByName = Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, createCollectionSync(name, storage, store)]),
  ) as Record<CollectionName, CollectionSync>;
  const syncs = Object.values(syncsByName);
  let queueTail: Promise<unknown> = Promise.resolve();
  let isWorkSaveScheduled = false;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  function saveCollections(): Promise<boolean[]> {
    return Promise.all(syncs.map(sync => sync.saveCollection()));
  }

  function isHydrated(): boolean {
    return selectIsHydrated(store.getState());
  }

  function saveData(): Promise<void> {
    return enqueueOperation(async () => {
      if (isHydrated()) {
        // Not awaited: a key that does not respond must not delay the writes.
        workSync.restoreWork();
        await Promise.all([saveCollections(), workSync.saveWork()]);
      }
    });
  }

  async function deleteAllData(): Promise<boolean> {
    try {
      await removeAllKeys(storage);
    } catch {
      // The removal may have been committed, in whole or in part.
      syncs.forEach(sync => sync.invalidateKey());
      workSync.invalidateKeys();
      await Promise.all([saveCollections(), workSync.saveWork()]);
      return false;
    }
    syncs.forEach(sync => sync.resetCollection());
    store.dispatch(allKeysRemoved());
    workSync.resetWork();
    return true;
  }

  return {
    loadData: () =>
      enqueueOperation(async () => {
        const loads = syncs.map(sync => sync.loadCollection());
        await Promise.all([...loads, workSync.restoreWork()]);
        store.dispatch(hydrationEnded());
        await saveCollections();
      }),
    saveData,
    scheduleWorkSave() {
      if (!isWorkSaveScheduled && isHydrated() && workSync.hasUnsavedWork()) {
        isWorkSaveScheduled = true;
        setTimeout(() => {
          isWorkSaveScheduled = false;
          enqueueOperation(workSync.saveWork);
        }, WORK_WRITE_DELAY_MS);
      }
    },
    addPendingAction: (name, action) => syncsByName[name].addPendingAction(action),
    saveCollection: name =>
      enqueueOperation(async () => {
        await syncsByName[name].loadCollection();
        const isStored = (await saveCollections())[COLLECTION_NAMES.indexOf(name)] === true;
        if (!isStored) {
          store.dispatch(writeFailed(name));
        }
        return isStored;
      }),
    commitAction: (name, action) =>
      enqueueOperation(async () => {
        await syncsByName[name].loadCollection();
        const isStored = await syncsByName[name].commitAction(action);
        // After a failure, this writes the previous data back.
        await saveCollections();
        return isStored;
      }),
    deleteAllData: () => enqueueOperation(deleteAllData),
  };
}
