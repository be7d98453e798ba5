import { fireEvent, screen } from 'expo-router/testing-library';
import { buildProgram } from '../block-builders';
import { passAdultGate } from '../gate/pass-adult-gate';
import { pressButton, renderApp } from '../render-app';

export const EDITED_BANNER = 'Code edited – blocks no longer control this program';
export const BLOCK_PROGRAM = buildProgram(['start', 'forward', 'end']);
export const CODE_PROGRAM = { ...BLOCK_PROGRAM, source: 'code', editedCode: 'print("hi")\n' };
export const CODE_URL = `/program/${BLOCK_PROGRAM.id}/code`;
export const EDITOR_URL = `/program/${BLOCK_PROGRAM.id}/edit-code`;

export const getCodeInput = () => screen.getByLabelText('Python code');
export const getEditorText = () => getCodeInput().props.value;

export function enterCode(code: string) {
  fireEvent.changeText(getCodeInput(), code);
}

export function moveCaret(index: number) {
  fireEvent(getCodeInput(), 'selectionChange', {
    nativeEvent: { selection: { start: index, end: index } },
  });
}

/** Opens the editor from the Code View and passes the adult gate. */
export async function openEditor(program = BLOCK_PROGRAM) {
  const app = await renderApp({ url: CODE_URL, programs: [program] });
  await pressButton('Edit code');
  await passAdultGate();
  return { ...app, getProgram: () => app.stores.programs.getState().programs[program.id] };
}
