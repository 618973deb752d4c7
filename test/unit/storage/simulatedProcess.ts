import { STORAGE_TIMEOUT_MS } from '../../../src/api/storage/timedStorage';
import { createAppStore, type AppStore } from '../../../src/store/createAppStore';
import { loadStoredData } from '../../../src/store/persistence/persistenceThunks';
import type { KeyValueStorage } from '../../../src/types/dependencies';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

export interface SimulatedProcess {
  store: AppStore;
  /** Completes up to `maxCount` storage calls, including those that follow from earlier ones. */
  completeCalls(maxCount?: number): Promise<void>;
  /** Lets the pending calls time out until `operation` settles. They can still complete later. */
  timeOutCalls<Result>(operation: Promise<Result>): Promise<Result>;
}

function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** Starts a store whose storage calls wait for `completeCalls`. A restart abandons the rest. */
export function startProcess(storage: KeyValueStorage): SimulatedProcess {
  jest.clearAllTimers();
  const pendingCalls: (() => void)[] = [];

  function deferCall<Result>(call: () => Promise<Result>): Promise<Result> {
    return new Promise(resolve => pendingCalls.push(() => resolve(call())));
  }

  const store = createAppStore({
    getItem: key => deferCall(() => storage.getItem(key)),
    setItem: (key, value) => deferCall(() => storage.setItem(key, value)),
    getAllKeys: () => deferCall(() => storage.getAllKeys()),
    removeMany: keys => deferCall(() => storage.removeMany(keys)),
  });
  store.dispatch(loadStoredData());
  return {
    store,
    async completeCalls(maxCount = Infinity) {
      await flushPromises();
      for (let count = 0; count < maxCount && pendingCalls.length > 0; count++) {
        // The newest call completes first, which exposes writes that are not queued.
        pendingCalls.pop()?.();
        await flushPromises();
      }
    },
    async timeOutCalls(operation) {
      const settlement = operation.then(() => true);
      while (!(await Promise.race([settlement, flushPromises()]))) {
        jest.advanceTimersByTime(STORAGE_TIMEOUT_MS);
      }
      return operation;
    },
  };
}
