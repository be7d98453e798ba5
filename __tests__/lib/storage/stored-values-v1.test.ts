// The fixture is what version 1 wrote to users' devices. Never regenerate it: a later format needs
// a migration that keeps these tests passing, and a fixture of its own.
import { createMemoryStorage } from '@/dev/storage/memory-storage';
import {
  readProgramAfterRestart,
  startDataStores,
  waitForAutosave,
} from '@/test/storage/start-data-stores';
import storedValues from '@/test/storage/stored-values-v1.json';

jest.useFakeTimers();

const BLOCK_PROGRAM_ID = '6f1c2a9e-3b7d-4c55-9a10-2e8f4d6b7c01';
const CODE_PROGRAM_ID = 'b83e5d10-7a42-4f6e-8c3b-91d0a5e2f402';
const EVERY_CARD_PROGRAM_ID = '2d7a94c3-51e8-4b06-a3f7-c60e8b19d503';

const createStorage = () => createMemoryStorage(storedValues);

test('version 1 programs are listed', async () => {
  const app = await startDataStores(createStorage());

  expect(app.getPrograms().summaries).toMatchObject([
    { name: 'Zoë’s dance 🚗', blockCount: 7, updatedAt: '2027-01-05T14:30:00.000Z' },
    { name: 'Hello', source: 'code' },
    { name: 'Every card' },
  ]);
});

test('a version 1 program opens with its blocks and parameters', async () => {
  const { blocks } = await readProgramAfterRestart(createStorage(), BLOCK_PROGRAM_ID);

  expect(blocks.map(({ cardId, params }) => [cardId, params])).toEqual([
    ['start', {}],
    ['repeat', { repeatCount: 3 }],
    ['arc', { direction: 'left', radius: 35, angle: 180 }],
    ['wait', { durationSeconds: 0.5 }],
    ['end', {}],
    ['light_color', { color: 'pink' }],
    ['end', {}],
  ]);
});

// Clamping would turn a renamed parameter or option into its default without any error.
test('every version 1 card, parameter and option opens unchanged', async () => {
  const storedProgram = JSON.parse(storedValues[`blocks:${EVERY_CARD_PROGRAM_ID}`]).data;

  expect(await readProgramAfterRestart(createStorage(), EVERY_CARD_PROGRAM_ID)).toMatchObject(
    storedProgram,
  );
});

test('a version 1 program opens with its edited code', async () => {
  expect(await readProgramAfterRestart(createStorage(), CODE_PROGRAM_ID)).toMatchObject({
    source: 'code',
    editedCode: 'import car\n\nprint("héllo")\n',
  });
});

test('version 1 settings and robot load', async () => {
  const app = await startDataStores(createStorage());

  expect(app.getSettings()).toMatchObject({
    soundOn: false,
    hapticsOn: true,
    lastProgramId: BLOCK_PROGRAM_ID,
    robot: { deviceId: 'D8:3A:DD:41:7F:3A', name: 'Trundle 7F3A' },
  });
});

// The in-memory types are what is written, so changing one of them changes the format.
test('the app writes the format of the fixture', async () => {
  const { getPrograms, getSettings } = await startDataStores(createStorage());
  const storage = createMemoryStorage();
  const emptyApp = await startDataStores(storage);

  for (const { id } of getPrograms().summaries) {
    await getPrograms().openProgram(id);
    emptyApp.getPrograms().restoreProgram(getPrograms().programs[id]);
  }
  emptyApp.getSettings().rememberRobot(getSettings().robot);
  emptyApp.getSettings().updateSettings({ soundOn: false, lastProgramId: BLOCK_PROGRAM_ID });
  await waitForAutosave();

  for (const [key, value] of Object.entries(storedValues)) {
    expect(JSON.parse(await storage.getItem(key))).toEqual(JSON.parse(value));
  }
});
