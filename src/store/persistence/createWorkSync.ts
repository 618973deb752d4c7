import isEqual from 'react-fast-compare';
import { readWork, writeWork } from '../../api/storage/workRepository';
import type { KeyValueStorage } from '../../types/dependencies';
import type { Schema } from '../../utils/forms/valueSchemas';
import { rootReducer, slicesReplaced, type RootState } from '../rootReducer';
import type { PersistedStore } from './createCollectionSync';
import { mergeWork } from './mergeWork';
import { RESTORED_SLICE_SCHEMAS } from './restoredSlices';
import { allKeysRemoved } from './storageStatusSlice';

const INITIAL_STATE = rootReducer(undefined, allKeysRemoved());

/** Synchronizes the slices of unfinished work with their keys. A failure is retried, not reported. */
interface WorkSync {
  /** Reads the keys that have not been read. A slice that is absent or invalid stays as it is. */
  restoreWork(): Promise<void>;
  hasUnsavedWork(): boolean;
  saveWork(): Promise<void>;
  /** Makes the next save write every slice. */
  invalidateKeys(): void;
  /** Treats the slices as stored, after `allKeysRemoved`. */
  resetWork(): void;
}

export function createWorkSync(storage: KeyValueStorage, store: PersistedStore): WorkSync {
  const entries = Object.entries(RESTORED_SLICE_SCHEMAS) as [keyof RootState, Schema<unknown>][];
  const storedStates = new Map<keyof RootState, unknown>();
  /** The keys of these slices are never written, because their content is unknown. */
  const unreadNames = new Set(entries.map(([name]) => name));

  function listUnsavedSlices(): (keyof RootState)[] {
    const state = store.getState();
    return entries
      .map(([name]) => name)
      .filter(name => !unreadNames.has(name) && state[name] !== storedStates.get(name));
  }

  async function restoreSlice(name: keyof RootState, schema: Schema<unknown>): Promise<void> {
    const storedState = (await readWork(storage, name, schema)) ?? INITIAL_STATE[name];
    // Another read, or the removal of all keys, may have completed meanwhile.
    if (!unreadNames.delete(name)) {
      return;
    }
    storedStates.set(name, storedState);
    const current = store.getState();
    const state = isEqual(current[name], INITIAL_STATE[name])
      ? storedState
      : mergeWork(name, { ...current, [name]: storedState }, current);
    store.dispatch(slicesReplaced({ [name]: state }));
  }

  async function saveSlice(name: keyof RootState): Promise<void> {
    const state = store.getState()[name];
    // A write that rejects may have been committed, so the previous state no longer counts.
    storedStates.delete(name);
    await writeWork(storage, name, state);
    storedStates.set(name, state);
  }

  return {
    async restoreWork() {
      const unreadEntries = entries.filter(([name]) => unreadNames.has(name));
      await Promise.allSettled(unreadEntries.map(([name, schema]) => restoreSlice(name, schema)));
    },
    hasUnsavedWork: () => listUnsavedSlices().length > 0,
    async saveWork() {
      await Promise.allSettled(listUnsavedSlices().map(saveSlice));
    },
    invalidateKeys: () => storedStates.clear(),
    resetWork() {
      unreadNames.clear();
      entries.forEach(([name]) => storedStates.set(name, store.getState()[name]));
    },
  };
}
