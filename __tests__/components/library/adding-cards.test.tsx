import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { buildProgram } from '@/test/block-builders';
import { openCardDetail } from '@/test/library/library-queries';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { buildPrograms } from '@/test/storage/build-programs';

const PROGRAM = buildProgram(['start']);
const REFUSING_PROGRAMS = [
  ['the block limit', buildProgram(Array(200).fill('beep')), /This program is full/],
  ['the code lock', buildProgram([], { source: 'code', editedCode: 'pass' }), /uses edited code/],
];

const getCardIds = ({ stores }, programId = PROGRAM.id) =>
  stores.programs.getState().programs[programId].blocks.map((block) => block.cardId);

async function addFromDetail(label) {
  await openCardDetail(label);
  await pressButton('Add to program');
}

describe('adding from the Builder', () => {
  const openLibrary = (program = PROGRAM) =>
    renderApp({ url: `/library?programId=${program.id}`, programs: [program] });

  it('adds a card for each tap on + and counts the blocks', async () => {
    const app = await openLibrary();
    await pressButton('Add Repeat');
    await pressButton('Add End');
    await pressButton('Add End');
    expect(getCardIds(app)).toEqual(['start', 'repeat', 'end', 'end']);
    expect(screen.getByText('4 blocks')).toBeOnTheScreen();
  });

  it('adds from the detail and returns to the grid', async () => {
    const app = await openLibrary();
    await addFromDetail('Horn');
    expect(getCardIds(app)).toEqual(['start', 'horn']);
    expect(screen.getByRole('button', { name: 'Add Horn' })).toBeOnTheScreen();
  });

  it('undoes only the cards of this visit', async () => {
    const app = await renderApp({ url: `/program/${PROGRAM.id}`, programs: [PROGRAM] });
    await pressButton('Add from library');
    await pressButton('Add Go');
    await pressButton('Done');
    await pressButton('Add from library');
    await pressButton('Add End');
    await pressButton('Undo last card');
    expect(getCardIds(app)).toEqual(['start', 'go']);
    expect(screen.getByRole('button', { name: 'Undo last card' })).toBeDisabled();
  });

  it.each(REFUSING_PROGRAMS)('explains %s', async (_, program, expectedMessage) => {
    await openLibrary(program);
    await pressButton('Add End');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('behaves as from Home if the program is missing', async () => {
    await renderApp({ url: '/library?programId=deleted' });
    await openCardDetail('Horn');
    expect(screen.getByText('It starts a new program.')).toBeOnTheScreen();
  });
});

describe('adding from Home', () => {
  const openLibrary = (program = PROGRAM) =>
    renderApp({ url: '/library', programs: [program], settings: { lastProgramId: program.id } });

  it('adds to the last program, and names it before and after', async () => {
    const app = await openLibrary();
    await openCardDetail('Horn');
    expect(screen.getByText('It goes at the end of “Square dance”.')).toBeOnTheScreen();
    await pressButton('Add to program');
    expect(screen.getByText('Horn added to “Square dance”')).toBeOnTheScreen();
    expect(getCardIds(app)).toEqual(['start', 'horn']);
  });

  it('offers to open the program', async () => {
    await openLibrary();
    await addFromDetail('Horn');
    await pressButton('Open');
    expect(screen).toHavePathname(`/program/${PROGRAM.id}`);
  });

  it('keeps Home under the program when it is opened after leaving the library', async () => {
    await renderApp();
    await pressButton('Card Library');
    await addFromDetail('Horn');
    await pressButton('Back');
    await pressButton('Open');
    act(() => router.back());
    expect(screen).toHavePathname('/');
  });

  it('adds one card for a double tap while the program is being read', async () => {
    const app = await openLibrary();
    app.storage.controls.setState({ reads: 'hang' });
    await addFromDetail('Horn');
    await pressButton('Add to program');
    app.storage.controls.setState({ reads: 'succeed' });
    await advanceTime();
    expect(getCardIds(app)).toEqual(['start', 'horn']);
  });

  it('starts one new program for several cards', async () => {
    const { stores } = await renderApp({ url: '/library' });
    await addFromDetail('Start');
    await addFromDetail('Horn');
    expect(stores.programs.getState().summaries).toMatchObject([
      { name: 'Program 1', blockCount: 2 },
    ]);
  });

  it.each(REFUSING_PROGRAMS)(
    'explains %s and offers a new program',
    async (_, program, message) => {
      await openLibrary(program);
      await addFromDetail('Horn');
      expect(screen.getByText(message)).toBeOnTheScreen();
      await pressButton('Add to a new program');
      expect(screen.getByText('Horn added to “Program 2”')).toBeOnTheScreen();
    },
  );

  it('explains a last program that cannot be read', async () => {
    const { storage } = await openLibrary();
    storage.controls.setState({ reads: 'fail' });
    await addFromDetail('Horn');
    expect(screen.getByText('That program will not open.')).toBeOnTheScreen();
  });

  it('explains that the programs did not load', async () => {
    await renderApp({ url: '/library', controls: { storage: { reads: 'fail' } } });
    await addFromDetail('Horn');
    expect(screen.getByText('Your programs did not load')).toBeOnTheScreen();
  });

  it('explains the program limit', async () => {
    await renderApp({ url: '/library', programs: buildPrograms(500) });
    await addFromDetail('Horn');
    expect(screen.getByText(/can keep 500 programs/)).toBeOnTheScreen();
  });
});
