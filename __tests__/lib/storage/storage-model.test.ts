import fc from 'fast-check';
import { CARDS } from '@/lib/cards/deck';
import { SAVE_DEBOUNCE_MS } from '@/lib/storage/save-queue';
import { WRITE_LATENCY_MS } from '@/test/storage/crashable-storage';
import { createStorageModel } from '@/test/storage/storage-model';

jest.useFakeTimers();

const RUN_COUNT = 50;
const ACTION_COUNT = 200;
/** Long enough for the debounce and every pending write. */
const SETTLE_MS = 2 * SAVE_DEBOUNCE_MS;

const pickItem = (items, seed) => items[seed % items.length];

/** Turns `act` into an action on one listed program, which is opened first as a screen would. */
function createProgramAction(act) {
  return async (model, seed) => {
    const { getPrograms } = model.getApp();
    const summary = pickItem(getPrograms().summaries, seed);
    if (!summary || (await getPrograms().openProgram(summary.id)) !== 'opened') return;
    act(getPrograms(), summary.id, seed, model);
  };
}

async function restartAndCheck(model) {
  const results = await model.restartApp();
  for (const { state, allowedStates } of results) expect(allowedStates).toContainEqual(state);

  const { status, summaries, unreadableIds } = model.getApp().getPrograms();
  const existingIds = results.filter(({ state }) => state).map(({ programId }) => programId);
  expect({ status, unreadableIds }).toEqual({ status: 'ready', unreadableIds: [] });
  expect(summaries.map(({ id }) => id).sort()).toEqual(existingIds.sort());
}

/** Lets 0 to 7 writes land, chosen by `seed`, and stops between two writes or inside one. */
function advanceIntoWrites(seed) {
  return jest.advanceTimersByTimeAsync(((seed % 16) * WRITE_LATENCY_MS) / 2);
}

const FREQUENT_ACTIONS = {
  createProgram: (model) => {
    const programs = model.getApp().getPrograms();
    programs.appendCards(programs.createProgram(), ['start']);
  },
  scanCard: createProgramAction((programs, id, seed) =>
    programs.appendCards(id, [pickItem(CARDS, seed).id]),
  ),
  moveBlock: createProgramAction((programs, id) =>
    programs.editBlocks(id, (blocks) => [...blocks.slice(1), ...blocks.slice(0, 1)]),
  ),
  removeBlock: createProgramAction((programs, id, seed) =>
    programs.editBlocks(id, (blocks) => blocks.toSpliced(seed % blocks.length, 1)),
  ),
  setDistances: createProgramAction((programs, id, distance) =>
    programs.editBlocks(id, (blocks) =>
      blocks.map((block) => ({ ...block, params: { ...block.params, distance } })),
    ),
  ),
  undoEdit: createProgramAction((programs, id) => programs.undoEdit(id)),
  redoEdit: createProgramAction((programs, id) => programs.redoEdit(id)),
  renameProgram: createProgramAction((programs, id, seed) => programs.renameProgram(id, `${seed}`)),
  toggleCode: createProgramAction((programs, id, seed) =>
    seed % 3 === 0 ? programs.saveCode(id, `print(${seed})`) : programs.revertToBlocks(id),
  ),
  duplicateProgram: createProgramAction((programs, id) => programs.duplicateProgram(id)),
  deleteProgram: createProgramAction((programs, id) => programs.deleteProgram(id)),
  deleteAndUndo: createProgramAction((programs, id, seed, model) => {
    programs.deleteProgram(id);
    model.recordStates();
    programs.restoreProgram(programs.programs[id]);
  }),
  failNextWrites: (model, seed) => {
    model.faults.failingWriteCount = 1 + (seed % 4);
  },
  startAutosave: async (model, seed) => {
    await jest.advanceTimersByTimeAsync(SAVE_DEBOUNCE_MS);
    await advanceIntoWrites(seed);
  },
  completeSave: async (model) => {
    model.faults.failingWriteCount = 0;
    model.getApp().setAppActivity('background');
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    model.requireCurrentStates();
  },
  restartApp: restartAndCheck,
  restartDuringSave: async (model, seed) => {
    model.getApp().setAppActivity('background');
    await advanceIntoWrites(seed);
    await restartAndCheck(model);
  },
};

const RARE_ACTIONS = {
  deleteAllData: async (model) => {
    model.faults.failingWriteCount = 0;
    model.allowDeletionOfAll();
    await Promise.all([model.getApp().deleteAllData(), jest.advanceTimersByTimeAsync(SETTLE_MS)]);
    model.requireCurrentStates();
  },
  restartDuringDeleteAll: async (model, seed) => {
    model.allowDeletionOfAll();
    void Promise.allSettled([model.getApp().getPrograms().deleteAllPrograms()]);
    await advanceIntoWrites(seed);
    await restartAndCheck(model);
  },
};

const ACTIONS = { ...FREQUENT_ACTIONS, ...RARE_ACTIONS };

const actionName = fc.oneof(
  { weight: 40, arbitrary: fc.constantFrom(...Object.keys(FREQUENT_ACTIONS)) },
  { weight: 1, arbitrary: fc.constantFrom(...Object.keys(RARE_ACTIONS)) },
);
const actionList = fc.array(fc.tuple(actionName, fc.nat(999)), {
  minLength: ACTION_COUNT,
  maxLength: ACTION_COUNT,
});

test('after any restart each program has a state it really had, no older than its last save', async () => {
  expect.hasAssertions();
  await fc.assert(
    fc.asyncProperty(actionList, async (actions) => {
      const model = await createStorageModel();
      for (const [name, seed] of actions) {
        await ACTIONS[name](model, seed);
        model.recordStates();
      }
      await restartAndCheck(model);
    }),
    { numRuns: RUN_COUNT, endOnFailure: true },
  );
});
