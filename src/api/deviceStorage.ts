import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types/dependencies';

const DATABASE_NAME = 'snellscope';

export function createDeviceStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
