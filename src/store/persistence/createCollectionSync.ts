import type { Store, UnknownAction } from '@reduxjs/toolkit';
import isEqual from 'react-fast-compare';
import { readCollection, writeCollection } from '../../api/storage/repository';
import type { KeyValueStorage } from '../../types/dependencies';
import type { CollectionData, CollectionName } from '../../types/records';
import { INITIAL_DATA } from '../../utils/records/collections';
import { listChangedIds } from '../../utils/records/listChangedIds';
import { rootReducer, slicesReplaced, type RootState } from '../rootReducer';
import { collectionRead, selectUnsavedIds, unsavedIdsChanged } from './storageStatusSlice';

export type PersistedStore = Pick<Store<RootState>, 'dispatch' | 'getState'>;

/**
 * Synchronizes one collection with its key. The collection in the store always equals the stored
 * data with the pending actions applied. Asynchronous calls must not overlap, and never reject.
 */
export interface CollectionSync {
  /** Records an `action` that the store has applied. */
  addPendingAction(action: UnknownAction): void;
  /** Reads the key, unless it has loaded. */
  loadCollection(): Promise<void>;
  /** Resolves to whether the pending actions are stored. */
  saveCollection(): Promise<boolean>;
  /** Applies `action` to the store only after its result is stored. Resolves to whether it is. */
  commitAction(action: UnknownAction): Promise<boolean>;
  /** Makes the next save write the key even if the collection is unchanged. */
  invalidateKey(): void;
  /** Discards the stored data and the pending actions, after the key was removed. */
  resetCollection(): void;
}

export function createCollectionSync(
  name: CollectionName,
  storage: KeyValueStorage,
  store: PersistedStore,
): CollectionSync {
  /** The result of the last successful read or write. While it is null, the key is not written. */
  let storedData: CollectionData | null = null;
  let pendingActions: UnknownAction[] = [];
  /** False after a write that rejected, because that write may have been committed. */
  let isKeyCurrent = true;

  function applyAction(data: CollectionData, action: UnknownAction): CollectionData {
    return rootReducer({ ...store.getState(), [name]: data }, action)[name];
  }

  function replayPendingActions(data: CollectionData, state = store.getState()): void {
    store.dispatch(slicesReplaced({ ...state, [name]: pendingActions.reduce(applyAction, data) }));
  }

  function reportUnsavedIds(data: CollectionData): void {
    const ids = listChangedIds(name, data, storedData ?? INITIAL_DATA[name]);
    if (!isEqual(ids, selectUnsavedIds(store.getState(), name))) {
      store.dispatch(unsavedIdsChanged({ name, ids }));
    }
  }

  /** `data` must include every pending action. */
  async function writeData(data: CollectionData): Promise<boolean> {
    if (storedData === null) {
      return false;
    }
    const writtenActionCount = pendingActions.length;
    if (!isKeyCurrent || !isEqual(data, storedData)) {
      const [write] = await Promise.allSettled([writeCollection(storage, name, data)]);
      isKeyCurrent = write.status === 'fulfilled';
    }
    if (isKeyCurrent) {
      storedData = data;
      pendingActions = pendingActions.slice(writtenActionCount);
    }
    return isKeyCurrent;
  }

  return {
    addPendingAction(action) {
      pendingActions.push(action);
    },
    async loadCollection() {
      if (storedData === null) {
        const { data, problem } = await readCollection(storage, name);
        if (data !== null) {
          storedData = data;
          replayPendingActions(data);
        }
        store.dispatch(collectionRead({ name, problem }));
      }
    },
    async saveCollection() {
      const data = store.getState()[name];
      const isStored = await writeData(data);
      reportUnsavedIds(data);
      return isStored;
    },
    async commitAction(action) {
      const data = applyAction(store.getState()[name], action);
      const isStored = await writeData(data);
      if (isStored) {
        // Other slices may also handle `action`.
        replayPendingActions(data, rootReducer(store.getState(), action));
      }
      return isStored;
    },
    invalidateKey() {
      isKeyCurrent = false;
    },
    resetCollection() {
      storedData = INITIAL_DATA[name];
      pendingActions = [];
      isKeyCurrent = true;
    },
  };
}
