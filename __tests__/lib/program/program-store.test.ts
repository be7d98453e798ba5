import { createCopyName, createDefaultName } from '@/lib/program/program-name';
import { buildPrograms } from '@/test/storage/build-programs';
import {
  createSeededStorage,
  readProgramAfterRestart,
  startDataStores,
  waitForAutosave,
} from '@/test/storage/start-data-stores';

jest.useFakeTimers({ now: new Date('2027-02-01T09:00:00Z') });

const ID = 'program-1';

async function startWithPrograms(programCount) {
  const storage = createSeededStorage({ programs: buildPrograms(programCount) });
  const app = await startDataStores(storage, ID);
  return { ...app, storage, getNames: () => app.getPrograms().summaries.map(({ name }) => name) };
}

test('a new program that is never changed is neither listed nor stored', async () => {
  const { getPrograms, getNames, storage } = await startWithPrograms(0);

  expect(await getPrograms().openProgram(getPrograms().createProgram())).toBe('opened');
  await waitForAutosave();

  expect(getNames()).toEqual([]);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a new program is listed first from its first change', async () => {
  const { getPrograms, getNames } = await startWithPrograms(1);

  getPrograms().appendCards(getPrograms().createProgram(), ['start']);

  expect(getNames()).toEqual(['Program 2', 'Program 1']);
});

test('opening a program records it as the last one', async () => {
  const { getPrograms, getSettings } = await startWithPrograms(2);

  await getPrograms().openProgram('program-2');

  expect(getSettings().lastProgramId).toBe('program-2');
});

test.each(['unknown', 'constructor'])('the program id %j is missing', async (programId) => {
  const { getPrograms } = await startWithPrograms(1);

  expect(await getPrograms().openProgram(programId)).toBe('missing');
});

test('a duplicate has the same cards and its own ids', async () => {
  const { getPrograms } = await startWithPrograms(1);

  const copyId = getPrograms().duplicateProgram(ID);

  const { [ID]: original, [copyId]: copy } = getPrograms().programs;
  expect(copy.blocks).toEqual(
    original.blocks.map((block) => ({
      ...block,
      id: expect.not.stringContaining(block.id),
      programId: copyId,
    })),
  );
});

test('a program that is restored after its deletion was saved is stored again', async () => {
  const { getPrograms, storage } = await startWithPrograms(1);
  const program = getPrograms().programs[ID];
  getPrograms().deleteProgram(ID);
  await waitForAutosave();

  getPrograms().restoreProgram(program);
  await waitForAutosave();

  expect(await readProgramAfterRestart(storage, ID)).toEqual(program);
});

test('the 500th program is accepted', async () => {
  const { getPrograms } = await startWithPrograms(499);

  expect(getPrograms().createProgram()).not.toBeNull();
});

test('nothing adds a 501st program', async () => {
  const { getPrograms } = await startWithPrograms(500);

  expect(getPrograms().createProgram()).toBeNull();
  expect(getPrograms().duplicateProgram(ID)).toBeNull();
  expect(getPrograms().restoreProgram({ ...getPrograms().programs[ID], id: 'other' })).toBe(false);
});

test('a default name skips a number that is in use', () => {
  expect(createDefaultName(['Program 2'])).toBe('Program 3');
});

test.each([
  ['Maze', ['Maze'], 'Maze 2'],
  ['Maze', ['Maze', 'Maze 2'], 'Maze 3'],
  ['Maze 7', ['Maze 7'], 'Maze 8'],
  ['🚗'.repeat(40), [], `${'🚗'.repeat(38)} 2`],
])('a copy of %j among %j is named %j', (name, usedNames, expectedName) => {
  expect(createCopyName(name, usedNames)).toBe(expectedName);
});
