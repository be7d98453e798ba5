import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getGateAnswer, passAdultGate, submitGateAnswer } from '@/test/gate/pass-adult-gate';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { buildPrograms } from '@/test/storage/build-programs';

const EDITOR_URL = '/program/program-1/edit-code';

const renderEditorLink = () => renderApp({ url: EDITOR_URL, programs: buildPrograms(2) });
const queryGate = () => screen.queryByRole('heading', { name: 'Ask a grown-up' });
const queryEditor = (options?) => screen.queryByDisplayValue(/import car/, options);

function setActivity({ system }, activity) {
  act(() => system.controls.setState({ activity }));
}

test('a deep link to the editor shows the gate, with no editor behind it', async () => {
  await renderEditorLink();

  expect(queryGate()).toBeOnTheScreen();
  expect(queryEditor({ includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('the correct answer opens the editor', async () => {
  await renderEditorLink();

  await passAdultGate();

  expect(queryEditor()).toBeOnTheScreen();
});

test('a wrong answer brings a question with another answer', async () => {
  await renderEditorLink();
  const firstAnswer = getGateAnswer();

  await submitGateAnswer('12');

  expect(screen.getByText('Not quite. Here is a new one.')).toBeOnTheScreen();
  expect(getGateAnswer()).not.toBe(firstAnswer);
});

test('a mistyped digit can be deleted', async () => {
  await renderEditorLink();

  for (const key of ['1', '2', 'Delete last digit', '3']) await pressButton(key);

  expect(screen.getByLabelText('Your answer: 13')).toBeOnTheScreen();
});

test('the next visit asks again', async () => {
  await renderEditorLink();
  await passAdultGate();
  await pressButton('Back');

  act(() => router.push(EDITOR_URL));
  await advanceTime();

  expect(queryGate()).toBeOnTheScreen();
});

test('a link that opens above a passed gate asks again', async () => {
  await renderEditorLink();
  await passAdultGate();

  act(() => router.push('/program/program-2/edit-code'));
  await advanceTime();

  expect(queryGate()).toBeOnTheScreen();
});

test('it asks again after the app was in the background, and keeps the typed text', async () => {
  const app = await renderEditorLink();
  await passAdultGate();
  fireEvent.changeText(queryEditor(), 'import car  # unsaved');

  setActivity(app, 'background');
  setActivity(app, 'active');
  expect(queryEditor()).not.toBeOnTheScreen();
  await passAdultGate();

  expect(queryEditor()).toHaveDisplayValue(/# unsaved/);
});

test('a system prompt over the app does not close it', async () => {
  const app = await renderEditorLink();
  await passAdultGate();

  setActivity(app, 'inactive');

  expect(queryGate()).not.toBeOnTheScreen();
});
