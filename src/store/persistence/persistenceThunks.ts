import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { CollectionName } from '../../types/records';
import { recordReverted, type RecordRevision } from '../records/listActions';
import type { RootState } from '../rootReducer';
import { getCollectionName } from './collectionActions';
import type { Persistence } from './createPersistence';

export type PersistenceThunk<Result> = ThunkAction<
  Promise<Result>,
  RootState,
  Persistence,
  UnknownAction
>;

/** Hydrates the store. A later call retries every read and write that failed. */
export function loadStoredData(): PersistenceThunk<void> {
  return (_dispatch, _getState, persistence) => persistence.loadData();
}

/** Writes all unsaved changes and unfinished work without delay. */
export function flushChanges(): PersistenceThunk<void> {
  return (_dispatch, _getState, persistence) => persistence.saveData();
}

/**
 * Dispatches the `action` of a collection's slice and resolves to whether it was stored. After a
 * failure the change stays in memory, and every later save retries it.
 */
export function storeChange(action: UnknownAction): PersistenceThunk<boolean> {
  return async dispatch => {
    // The persistence middleware replaces the result of `dispatch`.
    const result: unknown = await dispatch(action);
    return result === true;
  };
}

/**
 * Stores the result of the `action` of a collection's slice, and only then applies it to the store.
 * Resolves to false after a failure, which changes nothing. Every deletion uses this.
 */
export function commitChange(action: UnknownAction): PersistenceThunk<boolean> {
  return (_dispatch, _getState, persistence) =>
    persistence.commitAction(getCollectionName(action), action);
}

/** Resolves to whether all the collections `names` are stored. */
export function retrySaves(names: CollectionName[]): PersistenceThunk<boolean> {
  return async (_dispatch, _getState, persistence) =>
    (await Promise.all(names.map(persistence.saveCollection))).every(Boolean);
}

/** Returns a record to an earlier `revision`, whether or not the later one was stored. */
export function revertRecord(revision: RecordRevision): PersistenceThunk<void> {
  return (dispatch, _getState, persistence) => {
    persistence.addPendingAction(revision.name, dispatch(recordReverted(revision)));
    return persistence.saveData();
  };
}

/** Resolves to whether every key was removed. A failure changes nothing. */
export function deleteAllData(): PersistenceThunk<boolean> {
  return (_dispatch, _getState, persistence) => persistence.deleteAllData();
}
