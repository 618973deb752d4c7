import type { KeyValueStorage } from '../../types/dependencies';

export const STORAGE_TIMEOUT_MS = 5000;

function applyTimeout<Result>(call: Promise<Result>, onTimeout?: () => void): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      onTimeout?.();
      reject(new Error(`Storage call exceeded the timeout of ${STORAGE_TIMEOUT_MS} ms`));
    }, STORAGE_TIMEOUT_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Rejects each call that exceeds STORAGE_TIMEOUT_MS. A write that timed out can still complete and
 * would replace a newer value, so its keys reject writes until it settles. `onUnlock` is then called.
 */
export function createTimedStorage(
  storage: KeyValueStorage,
  onUnlock: () => void,
): KeyValueStorage {
  const lockedKeys = new Set<string>();

  async function lockKeys(keys: string[], write: Promise<void>): Promise<void> {
    keys.forEach(key => lockedKeys.add(key));
    await Promise.allSettled([write]);
    keys.forEach(key => lockedKeys.delete(key));
    onUnlock();
  }

  async function runWrite(keys: string[], startWrite: () => Promise<void>): Promise<void> {
    const lockedKey = keys.find(key => lockedKeys.has(key));
    if (lockedKey !== undefined) {
      throw new Error(`Key "${lockedKey}" is locked by a write that timed out`);
    }
    const write = startWrite();
    await applyTimeout(write, () => lockKeys(keys, write));
  }

  return {
    getItem: key => applyTimeout(storage.getItem(key)),
    getAllKeys: () => applyTimeout(storage.getAllKeys()),
    setItem: (key, value) => runWrite([key], () => storage.setItem(key, value)),
    // Any locked key blocks a removal, because its write can create a key that `keys` lacks.
    removeMany: keys => runWrite([...keys, ...lockedKeys], () => storage.removeMany(keys)),
  };
}
