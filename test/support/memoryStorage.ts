import type { KeyValueStorage } from '../../src/types/dependencies';

interface StorageFaults {
  /** True rejects every read. A list rejects the reads of those keys. */
  failReads: boolean | string[];
  /** Rejects every write and removal. */
  failWrites: boolean;
  /** A write or removal that `failWrites` rejects is committed nevertheless. */
  commitFailedWrites: boolean;
  /** The duration of each operation. */
  delayMs: number;
}

export interface MemoryStorage extends KeyValueStorage {
  /** The raw text by key. Set invalid JSON here to simulate corruption. */
  entries: Map<string, string>;
  /** Mutable at any time. */
  faults: StorageFaults;
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  const faults: StorageFaults = {
    failReads: false,
    failWrites: false,
    commitFailedWrites: false,
    delayMs: 0,
  };

  async function applyFaults(operation: string, shouldFail: boolean): Promise<void> {
    if (faults.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, faults.delayMs));
    }
    if (shouldFail) {
      throw new Error(`Injected failure of ${operation}`);
    }
  }

  async function runWrite(operation: string, commitWrite: () => void): Promise<void> {
    if (faults.failWrites && faults.commitFailedWrites) {
      commitWrite();
    }
    await applyFaults(operation, faults.failWrites);
    commitWrite();
  }

  return {
    entries,
    faults,
    async getItem(key) {
      const { failReads } = faults;
      const shouldFail = Array.isArray(failReads) ? failReads.includes(key) : failReads;
      await applyFaults(`getItem("${key}")`, shouldFail);
      return entries.get(key) ?? null;
    },
    setItem: (key, value) => runWrite(`setItem("${key}")`, () => entries.set(key, value)),
    async getAllKeys() {
      await applyFaults('getAllKeys()', faults.failReads === true);
      return [...entries.keys()];
    },
    removeMany: keys => runWrite('removeMany()', () => keys.forEach(key => entries.delete(key))),
  };
}
