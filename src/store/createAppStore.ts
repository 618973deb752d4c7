import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../types/dependencies';
import { createPersistence, type Persistence } from './persistence/createPersistence';
import { createPersistenceMiddleware } from './persistence/createPersistenceMiddleware';
import { rootReducer, type RootState } from './rootReducer';

export interface AppStore extends Store<RootState> {
  dispatch: ThunkDispatch<RootState, Persistence, UnknownAction>;
}

/** Creates a store with initial data. Dispatch `loadStoredData` to hydrate it from `storage`. */
export function createAppStore(storage: KeyValueStorage): AppStore {
  const persistence = createPersistence(storage, {
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
  });
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: persistence },
        // These development checks visit every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(persistence)),
  });
  return store;
}
