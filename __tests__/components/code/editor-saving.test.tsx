import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { MAX_CODE_BYTES } from '@/lib/program/program';
import { generatePython } from '@/lib/python/generate-python';
import {
  BLOCK_PROGRAM,
  CODE_PROGRAM,
  CODE_URL,
  EDITED_BANNER,
  EDITOR_URL,
  enterCode,
  getEditorText,
  openEditor,
} from '@/test/code/open-editor';
import { passAdultGate } from '@/test/gate/pass-adult-gate';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { CONNECT_DURATION_MS, REMEMBERED_CAR } from '@/test/robot/fake-cars';

const GENERATED_CODE = generatePython(BLOCK_PROGRAM.blocks);

describe('opening the Code Editor', () => {
  it('guards a deep link with the adult gate', async () => {
    await renderApp({ url: EDITOR_URL, programs: [BLOCK_PROGRAM] });
    expect(screen.queryByLabelText('Python code', { includeHiddenElements: true })).toBeNull();

    await passAdultGate();
    expect(getEditorText()).toBe(GENERATED_CODE);
  });

  it('shows the banner only once the code differs from the blocks', async () => {
    await openEditor();
    expect(screen.queryByText(EDITED_BANNER)).toBeNull();

    enterCode('pass');
    expect(screen.getByText(EDITED_BANNER)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('marks the source as code and keeps the text as written', async () => {
    const { getProgram } = await openEditor();
    enterCode('  print(“é”) \r\n');
    await pressButton('Save');
    expect(getProgram()).toMatchObject({ source: 'code', editedCode: '  print(“é”) \r\n' });
  });

  it('uploads the text of the editor after a restart', async () => {
    const code = 'print("Grüße 🚗")\n';
    const { storage, stores } = await openEditor();
    act(() => stores.settings.getState().rememberRobot(REMEMBERED_CAR));
    enterCode(code);
    await pressButton('Save');
    await advanceTime(1000);
    screen.unmount();

    const { robotLink } = await renderApp({
      url: `/program/${BLOCK_PROGRAM.id}`,
      services: { storage },
    });
    await advanceTime(CONNECT_DURATION_MS);
    await pressButton('Run');
    await advanceTime(500);

    expect(robotLink.getLog().startedPrograms).toEqual([code]);
  });

  it('is disabled for unchanged generated code', async () => {
    await openEditor();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('accepts exactly 20 KB', async () => {
    const { getProgram } = await openEditor();
    enterCode('#'.repeat(MAX_CODE_BYTES));
    await pressButton('Save');
    expect(getProgram().source).toBe('code');
  });

  it('refuses more than 20 KB and keeps the text', async () => {
    const { getProgram } = await openEditor();
    const code = `${'é'.repeat(MAX_CODE_BYTES / 2)}#`;
    enterCode(code);
    await pressButton('Save');

    expect(screen.getByText('Too long to save. Remove 1 byte.')).toBeOnTheScreen();
    expect(getProgram().source).toBe('blocks');
    expect(getEditorText()).toBe(code);
  });
});

describe('Revert to blocks', () => {
  it('discards the edits after confirmation', async () => {
    const { getProgram } = await openEditor(CODE_PROGRAM);
    await pressButton('Revert to blocks');
    await pressButton('Delete my edits');

    expect(getProgram()).toMatchObject({ source: 'blocks', editedCode: null });
    expect(getEditorText()).toBe(GENERATED_CODE);
  });

  it('changes nothing when cancelled', async () => {
    const { getProgram } = await openEditor(CODE_PROGRAM);
    await pressButton('Revert to blocks');
    await pressButton('Keep my code');

    expect(getProgram().source).toBe('code');
    expect(getEditorText()).toBe(CODE_PROGRAM.editedCode);
  });
});

describe('leaving', () => {
  it('asks when the back gesture would lose unsaved text', async () => {
    await openEditor();
    enterCode('pass');
    act(() => router.back());
    await advanceTime();
    await pressButton('Keep editing');

    expect(screen).toHavePathname(EDITOR_URL);
    expect(getEditorText()).toBe('pass');
  });

  it('asks when a deep link left no screen to go back to', async () => {
    await renderApp({ url: EDITOR_URL, programs: [BLOCK_PROGRAM] });
    await passAdultGate();
    enterCode('pass');
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  it('discards unsaved text after confirmation', async () => {
    const { getProgram } = await openEditor();
    enterCode('pass');
    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen).toHavePathname(CODE_URL);
    expect(getProgram().source).toBe('blocks');
  });

  it('does not ask after a save', async () => {
    await openEditor();
    enterCode('pass');
    await pressButton('Save');
    await pressButton('Back');
    expect(screen).toHavePathname(CODE_URL);
  });
});
