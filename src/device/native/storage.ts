import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage('watchpost');
}
