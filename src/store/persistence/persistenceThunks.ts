import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import type { Persistence } from './createPersistence';

type PersistenceThunk = ThunkAction<Promise<boolean>, RootState, Persistence, UnknownAction>;

/** Hydrates the store. A later call retries the collections that did not load. */
export function loadStoredData(): PersistenceThunk {
  return (_dispatch, _getState, persistence) => persistence.loadData();
}

/** Dispatches the `action` of a collection's slice and resolves to whether it was stored. */
export function storeChange(action: UnknownAction): PersistenceThunk {
  return (dispatch, _getState, persistence) => {
    // The persistence listener queues its save before `dispatch` returns.
    dispatch(action);
    return persistence.waitForLatestSave();
  };
}

/** Resolves to whether every key was removed. */
export function deleteAllData(): PersistenceThunk {
  return (_dispatch, _getState, persistence) => persistence.deleteAllData();
}
