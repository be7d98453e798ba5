import { act, screen } from 'expo-router/testing-library';
import { BLOCK_PROGRAM, CODE_PROGRAM, CODE_URL, EDITED_BANNER } from '@/test/code/open-editor';
import { pressButton, renderApp } from '@/test/render-app';

describe('the Code View', () => {
  it('shows the generated Python with line numbers', async () => {
    await renderApp({ url: CODE_URL, programs: [BLOCK_PROGRAM] });
    expect(screen.getByLabelText('Line 4: car.drive_forward(20)  # step 2')).toBeOnTheScreen();
  });

  it('follows a change to the blocks', async () => {
    const { stores } = await renderApp({ url: CODE_URL, programs: [BLOCK_PROGRAM] });
    act(() => void stores.programs.getState().appendCards(BLOCK_PROGRAM.id, ['beep']));
    expect(screen.getByLabelText('Line 6: car.play_beep()  # step 4')).toBeOnTheScreen();
  });

  it('shows edited code under the banner', async () => {
    await renderApp({ url: CODE_URL, programs: [CODE_PROGRAM] });
    expect(screen.getByText(EDITED_BANNER)).toBeOnTheScreen();
    expect(screen.getByLabelText('Line 1: print("hi")')).toBeOnTheScreen();
  });

  it('asks the adult gate before editing', async () => {
    await renderApp({ url: CODE_URL, programs: [BLOCK_PROGRAM] });
    await pressButton('Edit code');
    expect(screen.getByRole('heading', { name: 'Ask a grown-up' })).toBeOnTheScreen();
  });
});
