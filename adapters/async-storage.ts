import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

export function createAsyncStorage(): KeyValueStorage {
  return AsyncStorage;
}
