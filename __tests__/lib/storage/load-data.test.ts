import fc from 'fast-check';
import { createMemoryStorage } from '@/dev/storage/memory-storage';
import { serializeValue } from '@/lib/storage/stored-value';
import { buildProgram } from '@/test/block-builders';
import { buildPrograms } from '@/test/storage/build-programs';
import { buildStoredValues } from '@/test/storage/seed-storage';
import {
  createSeededStorage,
  createTestDataStores,
  startDataStores,
  waitForAutosave,
} from '@/test/storage/start-data-stores';

jest.useFakeTimers();

const getNames = (app) => app.getPrograms().summaries.map(({ name }) => name);

async function listKeysReadAtStartUp(storage) {
  const getItem = jest.spyOn(storage, 'getItem');
  await startDataStores(storage);
  return getItem.mock.calls.map(([key]) => key).sort();
}

test('start-up with 500 programs reads 3 values and no blocks', async () => {
  const storage = createSeededStorage({ programs: buildPrograms(500) });

  expect(await listKeysReadAtStartUp(storage)).toEqual(['programs', 'robot', 'settings']);
});

test('start-up on a fresh install writes nothing', async () => {
  const storage = createSeededStorage();
  await startDataStores(storage);
  await waitForAutosave();

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a program opens when it is requested before start-up has finished', async () => {
  const app = createTestDataStores(createSeededStorage({ programs: buildPrograms(1) }));

  expect(await app.getPrograms().openProgram('program-1')).toBe('opened');
});

test('no value nears 2 MB with 500 programs of 20 KB', async () => {
  const programs = buildPrograms(500, { source: 'code', editedCode: '#'.repeat(20_480) });
  const storage = createSeededStorage({ programs }, { programs: '' });
  const app = await startDataStores(storage, 'program-1');
  app.getPrograms().saveCode('program-1', '\u0001'.repeat(20_480));
  await waitForAutosave();

  const values = await Promise.all((await storage.getAllKeys()).map(storage.getItem));
  expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(200_000);
});

describe('the index', () => {
  const programs = buildPrograms(2);
  const buildIndex = (indexedPrograms) => buildStoredValues({ programs: indexedPrograms }).programs;

  test.each([
    ['is not JSON', '{"version":1,"da'],
    ['lacks a program', buildIndex(buildPrograms(1))],
    ['lists a program that is gone', buildIndex(buildPrograms(3))],
  ])('is rebuilt when it %s', async (_, index) => {
    const app = await startDataStores(createSeededStorage({ programs }, { programs: index }));

    expect(getNames(app)).toEqual(['Program 1', 'Program 2']);
  });

  test('is saved after a rebuild, so the next start-up reads no blocks', async () => {
    const storage = createSeededStorage({ programs }, { programs: '' });
    await startDataStores(storage);
    await waitForAutosave();

    expect(await listKeysReadAtStartUp(storage)).toEqual(['programs', 'robot', 'settings']);
  });

  test('has a stale summary corrected when its program opens', async () => {
    const staleIndex = buildIndex(buildPrograms(2, { name: 'Old name' }));
    const storage = createSeededStorage({ programs }, { programs: staleIndex });
    await startDataStores(storage, 'program-1');
    await waitForAutosave();

    expect(getNames(await startDataStores(storage))).toEqual(['Program 1', 'Old name']);
  });
});

describe.each([
  ['truncated', '{"version":1,"data":{"id":"prog'],
  ['from a later version', JSON.stringify({ version: 2, data: buildProgram(['start']) })],
  [
    'holding an unknown card',
    serializeValue({ ...buildProgram([]), blocks: [{ id: 'block', cardId: 'fly', params: {} }] }),
  ],
])('a program value that is %s', (_, value) => {
  const createStorage = () =>
    createSeededStorage({ programs: buildPrograms(2) }, { 'blocks:program-1': value });

  test('is reported, and the other programs open', async () => {
    const { getPrograms } = await startDataStores(createStorage());

    expect(await getPrograms().openProgram('program-1')).toBe('unreadable');
    expect(await getPrograms().openProgram('program-2')).toBe('opened');
    expect(getPrograms().unreadableIds).toEqual(['program-1']);
  });

  test('is left untouched by later saves', async () => {
    const storage = createStorage();
    const { getPrograms } = await startDataStores(storage, 'program-1');
    await getPrograms().openProgram('program-2');
    getPrograms().appendCards('program-2', ['beep']);
    await waitForAutosave();

    expect(await storage.getItem('blocks:program-1')).toBe(value);
  });
});

test('an unreadable program that the index lacks is reported at start-up', async () => {
  const app = await startDataStores(createSeededStorage({}, { 'blocks:orphan': '' }));

  expect(app.getPrograms().unreadableIds).toEqual(['orphan']);
});

test('a program opens on the next attempt after a failed read', async () => {
  const storage = createSeededStorage({ programs: buildPrograms(1) });
  const { getPrograms } = await startDataStores(storage);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked.'));

  expect(await getPrograms().openProgram('program-1')).toBe('unreadable');
  expect(await getPrograms().openProgram('program-1')).toBe('opened');
  expect(getPrograms().unreadableIds).toEqual([]);
});

test('start-up completes whatever text the keys hold', async () => {
  const keys = fc.constantFrom('programs', 'robot', 'settings', 'blocks:program-1');
  const texts = fc.oneof(fc.string(), fc.json(), fc.jsonValue().map(serializeValue));

  await fc.assert(
    fc.asyncProperty(fc.dictionary(keys, texts), async (values) => {
      const app = await startDataStores(createMemoryStorage(values));
      expect(app.getPrograms().status).toBe('ready');
    }),
  );
});

describe('after a failed start-up', () => {
  let storage;
  let app;

  beforeEach(async () => {
    storage = createSeededStorage({ programs: buildPrograms(1), settings: { soundOn: false } });
    storage.controls.setState({ reads: 'fail' });
    app = await startDataStores(storage);
    storage.controls.setState({ reads: 'succeed' });
  });

  test('the status is error', () => {
    expect(app.getPrograms().status).toBe('error');
  });

  test('no stored value is overwritten', async () => {
    const setItem = jest.spyOn(storage, 'setItem');
    app.getSettings().updateSettings({ hapticsOn: false });
    expect(app.getPrograms().createProgram()).toBeNull();
    await waitForAutosave();

    expect(setItem).not.toHaveBeenCalled();
  });

  test('loading again finds the data', async () => {
    await app.loadData();

    expect(getNames(app)).toEqual(['Program 1']);
    expect(app.getSettings().soundOn).toBe(false);
  });
});
