import { createAsyncStorage } from '@/adapters/async-storage';
import { createFakeStorage } from '@/dev/storage/fake-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describe.each([
  ['the AsyncStorage adapter', createAsyncStorage],
  ['the stand-in', createFakeStorage],
])('%s', (_, createStorage) => {
  test('reads null for a key with no value', async () => {
    expect(await createStorage().getItem('missing')).toBeNull();
  });

  test('reads back the last value written', async () => {
    const storage = createStorage();
    await storage.setItem('robot', 'first');
    await storage.setItem('robot', 'second');

    expect(await storage.getItem('robot')).toBe('second');
  });

  test('removes only the given keys', async () => {
    const storage = createStorage();
    for (const key of ['robot', 'settings', 'programs']) await storage.setItem(key, 'value');
    await storage.multiRemove(['settings', 'programs', 'missing']);

    expect(await storage.getAllKeys()).toEqual(['robot']);
  });
});
