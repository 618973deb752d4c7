import type { KeyValueStorage } from '../../src/types/dependencies';

interface BrowserStorageOptions {
  /** Separates these entries from those of other scenarios. */
  namespace: string;
  /** Discards the changes of earlier visits. */
  shouldReset: boolean;
  /** Called on the first visit only, so that a reload keeps what the user did. */
  createEntries?(): Record<string, string>;
}

/** A stand-in for the phone's storage, kept in `localStorage`. */
export function createBrowserStorage({
  namespace,
  shouldReset,
  createEntries,
}: BrowserStorageOptions): KeyValueStorage {
  const seedMarkerKey = `snellscope/${namespace}`;
  const keyPrefix = `${seedMarkerKey}/`;

  function getKeys(): string[] {
    return Object.keys(localStorage)
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length));
  }

  function removeKeys(keys: string[]): void {
    keys.forEach(key => localStorage.removeItem(keyPrefix + key));
  }

  if (shouldReset || localStorage.getItem(seedMarkerKey) === null) {
    removeKeys(getKeys());
    for (const [key, value] of Object.entries(createEntries?.() ?? {})) {
      localStorage.setItem(keyPrefix + key, value);
    }
    localStorage.setItem(seedMarkerKey, 'seeded');
  }

  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    getAllKeys: async () => getKeys(),
    removeMany: async keys => removeKeys(keys),
  };
}
