// The fixture is what version 1 wrote to users' devices. Never regenerate it: a later format needs
// a migration that keeps these tests passing, and a fixture of its own.
import { createMemoryStorage } from '@/dev/storage/memory-storage';
import { readProgramAfterRestart, startDataStores } from '@/test/storage/start-data-stores';
import storedValues from '@/test/storage/stored-values-v1.json';

jest.useFakeTimers();

const BLOCK_PROGRAM_ID = '6f1c2a9e-3b7d-4c55-9a10-2e8f4d6b7c01';
const CODE_PROGRAM_ID = 'b83e5d10-7a42-4f6e-8c3b-91d0a5e2f402';

const createStorage = () => createMemoryStorage(storedValues);

test('version 1 programs are listed', async () => {
  const app = await startDataStores(createStorage());

  expect(app.getPrograms().summaries).toMatchObject([
    { name: 'Zoë’s dance 🚗', blockCount: 7, updatedAt: '2027-01-05T14:30:00.000Z' },
    { name: 'Hello', source: 'code' },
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
