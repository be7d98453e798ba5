import { buildPrograms } from '@/test/storage/build-programs';
import {
  createSeededStorage,
  createTestDataStores,
  readProgramAfterRestart,
  startDataStores,
  waitForAutosave,
} from '@/test/storage/start-data-stores';

jest.useFakeTimers();

const ID = 'program-1';
const robot = { deviceId: 'A1', name: 'Trundle 7F3A', lastConnectedAt: '2027-01-04T09:00:00.000Z' };
let storage;
let app;

beforeEach(async () => {
  storage = createSeededStorage(
    { programs: buildPrograms(2), robot, settings: { soundOn: false } },
    { 'blocks:orphan': 'unreadable' },
  );
  app = await startDataStores(storage, ID);
});

describe('deleteAllData', () => {
  test('resets the programs, the robot and the settings', async () => {
    await app.deleteAllData();

    expect(app.getPrograms()).toMatchObject({ summaries: [], unreadableIds: [] });
    expect(app.getPrograms().programs).toEqual({});
    expect(app.getSettings()).toMatchObject({ robot: null, soundOn: true, lastProgramId: null });
  });

  test('within 1 s of an edit leaves storage empty, orphaned keys included', async () => {
    app.getPrograms().appendCards(ID, ['beep']);

    await app.deleteAllData();
    await waitForAutosave();

    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('during a write leaves storage empty', async () => {
    const programId = app.getPrograms().createProgram();
    app.getPrograms().appendCards(programId, ['beep']);
    storage.controls.setState({ writes: 'hang' });
    await waitForAutosave();

    const deletion = app.deleteAllData();
    await jest.advanceTimersByTimeAsync(0);
    storage.controls.setState({ writes: 'succeed' });
    await deletion;
    await waitForAutosave();

    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('during start-up leaves the stores empty', async () => {
    const startingApp = createTestDataStores(storage);

    await Promise.all([startingApp.loadData(), startingApp.deleteAllData()]);

    expect(startingApp.getPrograms()).toMatchObject({ summaries: [], unreadableIds: [] });
  });

  test('that fails rejects, and a pending edit is still saved', async () => {
    app.getPrograms().renameProgram(ID, 'Maze');
    jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('Database is locked.'));

    await expect(app.deleteAllData()).rejects.toThrow('Database is locked.');
    await waitForAutosave();

    expect((await readProgramAfterRestart(storage, ID)).name).toBe('Maze');
  });
});

test('deleteAllPrograms keeps only the robot and the settings', async () => {
  app.getPrograms().appendCards(ID, ['beep']);

  await app.getPrograms().deleteAllPrograms();
  await waitForAutosave();

  expect([...(await storage.getAllKeys())].sort()).toEqual(['robot', 'settings']);
  expect((await startDataStores(storage)).getSettings()).toMatchObject({
    robot,
    soundOn: false,
    lastProgramId: null,
  });
});

test('an unreadable program can be deleted', async () => {
  app.getPrograms().deleteProgram('orphan');
  await waitForAutosave();

  expect(app.getPrograms().unreadableIds).toEqual([]);
  expect(await storage.getItem('blocks:orphan')).toBeNull();
});

test('a program that is deleted while it is being read stays deleted', async () => {
  storage.controls.setState({ reads: 'hang' });
  const opening = app.getPrograms().openProgram('program-2');
  await jest.advanceTimersByTimeAsync(0);

  app.getPrograms().deleteProgram('program-2');
  storage.controls.setState({ reads: 'succeed' });

  expect(await opening).toBe('missing');
});
