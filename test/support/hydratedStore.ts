import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { flushChanges, loadStoredData } from '../../src/store/persistence/persistenceThunks';
import type { KeyValueStorage } from '../../src/types/dependencies';

/** Starts the store on `storage` as a cold start does, without any screen. */
export async function createHydratedStore(storage: KeyValueStorage): Promise<AppStore> {
  const store = createAppStore(storage);
  await store.dispatch(loadStoredData());
  return store;
}

/** Sends the app of `store` to the background, and returns the store of the next cold start. */
export async function restartStore(store: AppStore, storage: KeyValueStorage): Promise<AppStore> {
  await store.dispatch(flushChanges());
  return createHydratedStore(storage);
}
