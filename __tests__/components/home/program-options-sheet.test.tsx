import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { buildPrograms } from '@/test/storage/build-programs';
import { createSeededStorage } from '@/test/storage/start-data-stores';

const queryRow = (name) => screen.queryByRole('button', { name: new RegExp(`^${name}, `) });

async function chooseOption(optionName) {
  await pressButton('Options for Program 1');
  await pressButton(optionName);
}

async function renameTo(name) {
  await chooseOption('Rename');
  fireEvent.changeText(screen.getByLabelText('Program name'), name);
  await pressButton('Save name');
}

test('Rename shows the new name in the list', async () => {
  await renderApp({ programs: buildPrograms(1) });

  await renameTo(' Maze escape ');

  expect(queryRow('Maze escape')).toBeOnTheScreen();
});

test.each([
  ['   ', 'Type a name for your program.'],
  ['a'.repeat(41), 'That name is too long. Use 40 letters or fewer.'],
])('the name %j is refused, and stays in the field', async (name, message) => {
  await renderApp({ programs: buildPrograms(1) });

  await renameTo(name);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Program name')).toHaveDisplayValue(name, { normalizer: String });
});

test('a failed save shows "Could not save" and keeps the change', async () => {
  await renderApp({ programs: buildPrograms(1), controls: { storage: { writes: 'fail' } } });

  await renameTo('Maze');
  await advanceTime(1000);

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(queryRow('Maze')).toBeOnTheScreen();
});

test('"Make a copy" adds a numbered copy', async () => {
  await renderApp({ programs: buildPrograms(1) });

  await chooseOption('Make a copy');

  expect(queryRow('Program 2')).toBeOnTheScreen();
  expect(queryRow('Program 1')).toBeOnTheScreen();
});

test('Delete removes the row', async () => {
  await renderApp({ programs: buildPrograms(2) });

  await chooseOption('Delete');

  expect(queryRow('Program 1')).not.toBeOnTheScreen();
});

test('deleting a program keeps another one as the last program', async () => {
  const { stores } = await renderApp({
    programs: buildPrograms(2),
    settings: { lastProgramId: 'program-2' },
  });

  await chooseOption('Delete');

  expect(stores.settings.getState().lastProgramId).toBe('program-2');
});

test('Undo brings back the only program, 4 s after its deletion', async () => {
  await renderApp({ programs: buildPrograms(1) });
  await chooseOption('Delete');
  await advanceTime(4000);

  await pressButton('Undo');

  expect(queryRow('Program 1')).toBeOnTheScreen();
});

describe('a corrupt program', () => {
  const renderWithCorruptProgram = () =>
    renderApp({
      services: {
        storage: createSeededStorage({ programs: buildPrograms(2) }, { 'blocks:program-1': '{' }),
      },
    });

  test('is marked on Home once opening it has failed', async () => {
    await renderWithCorruptProgram();

    await pressButton(/^Program 1, /);
    await pressButton('Go to my programs');

    expect(screen.getByRole('button', { name: 'Program 1, Will not open' })).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const { storage } = await renderWithCorruptProgram();

    await chooseOption('Delete for good');
    await advanceTime(1000);

    expect(queryRow('Program 1')).not.toBeOnTheScreen();
    expect(await storage.getItem('blocks:program-1')).toBeNull();
  });
});

test('a corrupt program that the index lacks is listed without a name', async () => {
  await renderApp({ services: { storage: createSeededStorage({}, { 'blocks:orphan': '{' }) } });

  expect(screen.getByRole('button', { name: 'Unknown program, Will not open' })).toBeOnTheScreen();
});
