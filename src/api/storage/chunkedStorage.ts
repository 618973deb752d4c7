import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../types/dependencies';

/** In UTF-16 code units, each of which takes at most 3 bytes of UTF-8. */
const CHUNK_LENGTH = 600_000;

const MAX_CODE_UNIT = 0xffff;

type BatchStorage = Pick<AsyncStorage, 'getItem' | 'setMany' | 'getAllKeys' | 'removeMany'>;

function getContinuationPrefix(key: string): string {
  return `${key}.chunk.`;
}

function getChunkKey(key: string, chunkIndex: number): string {
  return chunkIndex === 0 ? key : `${getContinuationPrefix(key)}${chunkIndex}`;
}

function splitValue(value: string): string[] {
  if (value.length <= CHUNK_LENGTH) {
    return [value];
  }
  // Half of a surrogate pair does not survive the conversion to UTF-8.
  const endsInsidePair = (value.codePointAt(CHUNK_LENGTH - 1) ?? 0) > MAX_CODE_UNIT;
  const endIndex = endsInsidePair ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [value.slice(0, endIndex), ...splitValue(value.slice(endIndex))];
}

/** Stores a long value in several rows, because Android cannot read a row of over 2 MB. */
export function createChunkedStorage(storage: BatchStorage): KeyValueStorage {
  /** Returns the keys that continue `key`, in order. */
  async function listContinuationKeys(key: string): Promise<string[]> {
    const prefix = getContinuationPrefix(key);
    const keys = (await storage.getAllKeys()).filter(name => name.startsWith(prefix));
    return keys.sort((a, b) => Number(a.slice(prefix.length)) - Number(b.slice(prefix.length)));
  }

  return {
    // Reads every chunk whatever its length, so that the backup of a damaged value is complete.
    async getItem(key) {
      const chunkKeys = [key, ...(await listContinuationKeys(key))];
      const chunks = await Promise.all(chunkKeys.map(chunkKey => storage.getItem(chunkKey)));
      return chunks.every(chunk => chunk === null) ? null : chunks.join('');
    },
    async setItem(key, value) {
      const previousChunkKeys = await listContinuationKeys(key);
      // One transaction writes the new chunks and empties those that the value no longer needs.
      await storage.setMany(
        Object.fromEntries([
          ...previousChunkKeys.map(chunkKey => [chunkKey, '']),
          ...splitValue(value).map((chunk, chunkIndex) => [getChunkKey(key, chunkIndex), chunk]),
        ]),
      );
    },
    getAllKeys: () => storage.getAllKeys(),
    removeMany: keys => storage.removeMany(keys),
  };
}
