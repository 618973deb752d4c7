import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types/dependencies';
import { createChunkedStorage } from './storage/chunkedStorage';

const DATABASE_NAME = 'snellscope';

export function createDeviceStorage(): KeyValueStorage {
  return createChunkedStorage(createAsyncStorage(DATABASE_NAME));
}
