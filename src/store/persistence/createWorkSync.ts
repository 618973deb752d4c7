import { readWork, writeWork } from '../../api/storage/workRepository';
import type { KeyValueStorage } from '../../types/dependencies';
import type { Schema } from '../../utils/forms/valueSchemas';
import { slicesReplaced, type RootState } from '../rootReducer';
import type { PersistedStore } from './createCollectionSync';
import { RESTORED_SLICE_SCHEMAS } from './restoredSlices';
import { inputsReset } from './storageStatusSlice';

/** Synchronizes the slices of unfinished work with their keys. A failure is not reported. */
interface WorkSync {
  /** A slice whose stored state is absent or invalid keeps its initial state. */
  restoreWork(): Promise<void>;
  hasUnsavedWork(): boolean;
  saveWork(): Promise<void>;
  /** Makes the next save write every slice. */
  invalidateKeys(): void;
  /** Resets the slices after their keys were removed. */
  resetWork(): void;
}

export function createWorkSync(storage: KeyValueStorage, store: PersistedStore): WorkSync {
  const entries = Object.entries(RESTORED_SLICE_SCHEMAS) as [keyof RootState, Schema<unknown>][];
  const storedStates = new Map<keyof RootState, unknown>();

  function markAllStored(): void {
    entries.forEach(([name]) => storedStates.set(name, store.getState()[name]));
  }

  function listUnsavedSlices(): (keyof RootState)[] {
    const state = store.getState();
    return entries.map(([name]) => name).filter(name => state[name] !== storedStates.get(name));
  }

  async function restoreSlice(name: keyof RootState, schema: Schema<unknown>): Promise<void> {
    const state = await readWork(storage, name, schema);
    if (state !== undefined) {
      store.dispatch(slicesReplaced({ [name]: state }));
    }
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
      await Promise.all(entries.map(([name, schema]) => restoreSlice(name, schema)));
      markAllStored();
    },
    hasUnsavedWork: () => listUnsavedSlices().length > 0,
    async saveWork() {
      await Promise.allSettled(listUnsavedSlices().map(saveSlice));
    },
    invalidateKeys: () => storedStates.clear(),
    resetWork() {
      store.dispatch(inputsReset());
      markAllStored();
    },
  };
}
