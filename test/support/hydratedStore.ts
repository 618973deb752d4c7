import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { loadStoredData } from '../../src/store/persistence/persistenceThunks';
import type { KeyValueStorage } from '../../src/types/dependencies';

/** Starts the store on `storage` as a cold start does, without any screen. */
export async function createHydratedStore(storage: KeyValueStorage): Promise<AppStore> {
  const store = createAppStore(storage);
  await store.dispatch(loadStoredData());
  return store;
}
