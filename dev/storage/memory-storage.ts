import type { KeyValueStorage } from '../../lib/storage/key-value-storage';

export function createMemoryStorage(initialValues: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(initialValues));

  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => {
      values.set(key, value);
      return Promise.resolve();
    },
    getAllKeys: () => Promise.resolve([...values.keys()]),
    multiRemove: (keys) => {
      for (const key of keys) values.delete(key);
      return Promise.resolve();
    },
  };
}
