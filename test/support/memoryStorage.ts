import type { KeyValueStorage } from '../../src/types/dependencies';

export function createMemoryStorage(): KeyValueStorage {
  const entries = new Map<string, string>();
  return {
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => {
      entries.set(key, value);
    },
    getAllKeys: async () => [...entries.keys()],
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
  };
}
