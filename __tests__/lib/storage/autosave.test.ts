import { buildPrograms } from '@/test/storage/build-programs';
import {
  createSeededStorage,
  readProgramAfterRestart,
  startDataStores,
  waitForAutosave,
} from '@/test/storage/start-data-stores';

jest.useFakeTimers();

const ID = 'program-1';
let storage;
let app;

beforeEach(async () => {
  storage = createSeededStorage({ programs: buildPrograms(1), settings: { lastProgramId: ID } });
  app = await startDataStores(storage, ID);
});

const renameProgram = (name) => app.getPrograms().renameProgram(ID, name);
const readStoredName = async () => (await readProgramAfterRestart(storage, ID)).name;

test('a change is saved 1 s later, and no sooner', async () => {
  renameProgram('Maze');

  await jest.advanceTimersByTimeAsync(999);
  expect(await readStoredName()).toBe('Program 1');
  await jest.advanceTimersByTimeAsync(1);
  expect(await readStoredName()).toBe('Maze');
});

test('a burst of changes writes the program once, then the index', async () => {
  const setItem = jest.spyOn(storage, 'setItem');
  for (const name of ['M', 'Ma', 'Maze']) {
    renameProgram(name);
    await jest.advanceTimersByTimeAsync(600);
  }
  await waitForAutosave();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([`blocks:${ID}`, 'programs']);
});

test.each(['inactive', 'background'])('going %s saves at once', async (activity) => {
  renameProgram('Maze');

  app.setAppActivity(activity);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readStoredName()).toBe('Maze');
});

test('a change made during a slow write is saved too', async () => {
  storage.controls.setState({ writes: 'hang' });
  renameProgram('Maze');
  await waitForAutosave();

  renameProgram('Maze escape');
  storage.controls.setState({ writes: 'succeed' });
  await waitForAutosave();

  expect(await readStoredName()).toBe('Maze escape');
});

test('edited code is the same text after a restart', async () => {
  const code = 'import car\r\n\tprint("“héllo” 🚗\\n")  \n\u0000\n';
  app.getPrograms().saveCode(ID, code);
  await waitForAutosave();

  expect(await readProgramAfterRestart(storage, ID)).toMatchObject({
    source: 'code',
    editedCode: code,
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    storage.controls.setState({ writes: 'fail' });
    renameProgram('Maze');
    await waitForAutosave();
    storage.controls.setState({ writes: 'succeed' });
  });

  test('a toast says "Could not save"', () => {
    expect(app.getToast().message).toBe('Could not save');
  });

  test('the change stays in memory', async () => {
    await app.getPrograms().openProgram(ID);

    expect(app.getPrograms().programs[ID].name).toBe('Maze');
  });

  test.each([
    ['"Try again"', () => app.getToast().action.onPress()],
    ['any other change', () => app.getSettings().updateSettings({ soundOn: false })],
    ['leaving the app', () => app.setAppActivity('background')],
  ])('%s saves the change', async (_, triggerRetry) => {
    triggerRetry();
    await waitForAutosave();

    expect(await readStoredName()).toBe('Maze');
  });
});

test('a key that fails to write does not hold back the others', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));
  app.getSettings().updateSettings({ soundOn: false });
  renameProgram('Maze');
  await waitForAutosave();

  expect(await readStoredName()).toBe('Maze');
});
