import { MAX_UNDO_STEP_COUNT } from '@/lib/program/edit-history';
import { buildPrograms } from '@/test/storage/build-programs';
import { createSeededStorage, startDataStores } from '@/test/storage/start-data-stores';

jest.useFakeTimers();

const ID = 'program-1';
let getPrograms;

beforeEach(async () => {
  ({ getPrograms } = await startDataStores(
    createSeededStorage({ programs: buildPrograms(1) }),
    ID,
  ));
});

const getProgram = () => getPrograms().programs[ID];
const getCardIds = () => getProgram().blocks.map(({ cardId }) => cardId);
const getDistance = () => getProgram().blocks[1].params.distance;

function setDistance(distance, options?) {
  return getPrograms().editBlocks(
    ID,
    (blocks) => blocks.with(1, { ...blocks[1], params: { distance } }),
    options,
  );
}

describe('editBlocks', () => {
  test('numbers the blocks in their new order', () => {
    getPrograms().editBlocks(ID, (blocks) => blocks.toReversed());

    expect(getProgram().blocks).toMatchObject([
      { cardId: 'end', position: 1 },
      { cardId: 'forward', position: 2 },
      { cardId: 'start', position: 3 },
    ]);
  });

  test('keeps the identity of unchanged blocks', () => {
    const previousBlocks = getProgram().blocks;
    setDistance(50);

    const isSameObject = getProgram().blocks.map((block, index) => block === previousBlocks[index]);
    expect(isSameObject).toEqual([true, false, true]);
  });

  test.each([
    [999, 200],
    [NaN, 20],
  ])('stores a distance of %d as %d', (distance, expectedDistance) => {
    setDistance(distance);

    expect(getDistance()).toBe(expectedDistance);
  });

  test('that changes nothing leaves the state as it is', () => {
    const previousState = getPrograms();
    setDistance(20);

    expect(getPrograms()).toBe(previousState);
  });

  test('updates the summary', () => {
    getPrograms().appendCards(ID, ['beep']);

    expect(getPrograms().summaries[0]).toMatchObject({
      blockCount: 4,
      updatedAt: new Date().toISOString(),
    });
  });
});

describe('appendCards', () => {
  test('accepts the 200th block', () => {
    expect(getPrograms().appendCards(ID, Array(197).fill('beep'))).toBe('applied');
  });

  test('refuses all the cards when they would pass 200 blocks', () => {
    expect(getPrograms().appendCards(ID, Array(198).fill('beep'))).toBe('block-limit');
    expect(getProgram().blocks).toHaveLength(3);
  });
});

describe('undo and redo', () => {
  test('one undo reverses one edit of several cards', () => {
    getPrograms().appendCards(ID, ['beep', 'horn']);
    getPrograms().undoEdit(ID);

    expect(getCardIds()).toEqual(['start', 'forward', 'end']);
  });

  test('redo applies an undone edit again', () => {
    setDistance(50);
    getPrograms().undoEdit(ID);
    getPrograms().redoEdit(ID);

    expect(getDistance()).toBe(50);
  });

  test('a new edit discards the redo steps', () => {
    setDistance(50);
    getPrograms().undoEdit(ID);
    setDistance(70);
    getPrograms().redoEdit(ID);

    expect(getDistance()).toBe(70);
  });

  test('consecutive edits with one mergeKey are one step', () => {
    for (const distance of [21, 22, 23]) setDistance(distance, { mergeKey: 'distance' });
    getPrograms().undoEdit(ID);

    expect(getDistance()).toBe(20);
  });

  test('an edit after an undo starts a new step, whatever its mergeKey', () => {
    setDistance(30, { mergeKey: 'distance' });
    getPrograms().undoEdit(ID);
    setDistance(40, { mergeKey: 'distance' });
    getPrograms().undoEdit(ID);

    expect(getDistance()).toBe(20);
  });

  test('only the last 100 steps are kept', () => {
    for (let distance = 1; distance <= 150; distance++) setDistance(distance);
    for (let undoCount = 0; undoCount < 150; undoCount++) getPrograms().undoEdit(ID);

    expect(getDistance()).toBe(150 - MAX_UNDO_STEP_COUNT);
  });
});

describe('edited code', () => {
  test.each([
    ['editBlocks', () => setDistance(70)],
    ['appendCards', () => getPrograms().appendCards(ID, ['beep'])],
    ['undoEdit', () => getPrograms().undoEdit(ID)],
    ['redoEdit', () => getPrograms().redoEdit(ID)],
  ])('makes %s refuse', (_, changeBlocks) => {
    setDistance(50);
    getPrograms().saveCode(ID, 'import car');
    const { blocks } = getProgram();

    expect(changeBlocks()).toBe('code-locked');
    expect(getProgram().blocks).toBe(blocks);
  });

  test('is discarded by revertToBlocks', () => {
    getPrograms().saveCode(ID, 'import car');
    getPrograms().revertToBlocks(ID);

    expect(getProgram()).toMatchObject({ source: 'blocks', editedCode: null });
  });

  test('is limited to 20,480 UTF-8 bytes', () => {
    const largestCode = 'é'.repeat(10_240);

    expect(getPrograms().saveCode(ID, largestCode)).toBe('saved');
    expect(getPrograms().saveCode(ID, `${largestCode}#`)).toBe('too-large');
    expect(getProgram().editedCode).toBe(largestCode);
  });
});

test.each([
  ['  Maze \n escape ', 'renamed', 'Maze escape'],
  ['🚗'.repeat(40), 'renamed', '🚗'.repeat(40)],
  ['a'.repeat(41), 'too-long', 'Program 1'],
  [' \t ', 'empty', 'Program 1'],
])('renaming to %j gives %s', (name, expectedResult, expectedName) => {
  expect(getPrograms().renameProgram(ID, name)).toBe(expectedResult);
  expect(getProgram().name).toBe(expectedName);
});
