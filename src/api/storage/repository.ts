// The storage key of a collection is its name.
import type { KeyValueStorage } from '../../types/dependencies';
import type { CollectionName, StoredData } from '../../types/records';
import { INITIAL_DATA } from '../../utils/records/collections';
import { parseCollection, serializeEnvelope, type ParsedCollection } from './collectionFormat';

/** When `data` is null, the content of the key is unknown and must not be overwritten. */
type ReadResult<Data> = ParsedCollection<Data> | { data: null; problem: 'unreadable' };

/** Uses the first backup key that is free or already holds `text`. */
async function writeBackup(
  storage: KeyValueStorage,
  name: CollectionName,
  text: string,
  backupNumber = 1,
): Promise<void> {
  const backupKey = `${name}.backup.${backupNumber}`;
  const backupText = await storage.getItem(backupKey);
  if (backupText === null) {
    await storage.setItem(backupKey, text);
  } else if (backupText !== text) {
    await writeBackup(storage, name, text, backupNumber + 1);
  }
}

export function writeCollection<Name extends CollectionName>(
  storage: KeyValueStorage,
  name: Name,
  data: StoredData[Name],
): Promise<void> {
  return storage.setItem(name, serializeEnvelope(data));
}

/** Never rejects. Corrupt text is backed up and then replaced with its valid records. */
export async function readCollection<Name extends CollectionName>(
  storage: KeyValueStorage,
  name: Name,
): Promise<ReadResult<StoredData[Name]>> {
  try {
    const text = await storage.getItem(name);
    if (text === null) {
      return { data: INITIAL_DATA[name], problem: null };
    }
    const result = parseCollection(name, text);
    if (result.problem === 'reset' || result.problem === 'repaired') {
      await writeBackup(storage, name, text);
      await writeCollection(storage, name, result.data);
    }
    return result;
  } catch {
    // This includes a failed backup: the corrupt text is then the only copy.
    return { data: null, problem: 'unreadable' };
  }
}

/** Removes every key, including backups. */
export async function removeAllKeys(storage: KeyValueStorage): Promise<void> {
  await storage.removeMany(await storage.getAllKeys());
}
