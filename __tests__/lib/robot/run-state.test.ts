import { createSendingRun, IDLE_RUN, reduceRun } from '@/lib/robot/run-state';

const reduceEvents = (...events) =>
  [{ type: 'started' }, ...events].reduce(reduceRun, createSendingRun('program-1'));

it('highlights no step before the first marker', () => {
  expect(reduceEvents({ type: 'step', step: 0 }).activeStep).toBeNull();
});

it('keeps the same state for a repeated status', () => {
  const state = reduceEvents({ type: 'step', step: 3 });

  expect(reduceRun(state, { type: 'step', step: 3 })).toBe(state);
});

it('keeps the latest iteration of each loop', () => {
  const state = reduceEvents(
    { type: 'loop', step: 2, iteration: 1 },
    { type: 'loop', step: 3, iteration: 5 },
    { type: 'loop', step: 2, iteration: 2 },
  );

  expect(state.loopIterations).toEqual({ 2: 2, 3: 5 });
});

it.each([
  [{ type: 'done' }, 'done'],
  [{ type: 'stop' }, 'stopped'],
  [{ type: 'error', line: 4, text: 'NameError' }, 'error'],
  [{ type: 'closed', reason: 'link-lost' }, 'error'],
])('highlights no step after %j, even if a late STEP arrives', (lastEvent, phase) => {
  const state = reduceEvents({ type: 'step', step: 2 }, lastEvent, { type: 'step', step: 3 });

  expect(state).toMatchObject({ phase, activeStep: null });
});

it('gives an error on line 0 no line', () => {
  const state = reduceEvents({ type: 'error', line: 0, text: 'Upload incomplete' });

  expect(state.failure).toEqual({ type: 'program', line: null, text: 'Upload incomplete' });
});

it('shows no error when the app disconnected on purpose', () => {
  expect(reduceEvents({ type: 'closed', reason: 'requested' })).toBe(IDLE_RUN);
});

it('keeps the last 200 lines of output', () => {
  const prints = Array.from({ length: 250 }, (_, index) => ({ type: 'print', text: `${index}` }));

  const { outputLines } = reduceEvents(...prints);

  expect(outputLines).toEqual(prints.slice(50).map(({ text }) => text));
});
