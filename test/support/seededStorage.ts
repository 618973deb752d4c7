import { serializeEnvelope } from '../../src/api/storage/collectionFormat';
import type { CollectionName, Settings, StoredData } from '../../src/types/records';
import { INITIAL_DATA } from '../../src/utils/records/collections';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

/** An omitted collection has no key. An omitted setting has its initial value. */
export type SeedData = Partial<Omit<StoredData, 'settings'>> & { settings?: Partial<Settings> };

export function serializeSeedData({ settings, ...lists }: SeedData): Record<string, string> {
  const data = settings ? { ...lists, settings: { ...INITIAL_DATA.settings, ...settings } } : lists;
  return Object.fromEntries(
    Object.entries(data).map(([name, collection]) => [name, serializeEnvelope(collection)]),
  );
}

export function createSeededStorage(data: SeedData): MemoryStorage {
  return createMemoryStorage(serializeSeedData(data));
}

/** Returns what `storage` holds for the collection `name`, or undefined when its key is absent. */
export function getStoredCollection<Name extends CollectionName>(
  storage: MemoryStorage,
  name: Name,
): StoredData[Name] | undefined {
  return JSON.parse(storage.entries.get(name) ?? '{}').data;
}
