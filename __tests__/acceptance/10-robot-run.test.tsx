import { screen } from 'expo-router/testing-library';
import { buildProgram } from '@/test/block-builders';
import { advanceTime, pressButton } from '@/test/render-app';
import { openConnectedBuilder } from '@/test/robot/run-route';

const STEP_INTERVAL_MS = 400;

it('highlights the steps in order and ends in Done', async () => {
  const program = buildProgram(['start', 'forward', 'beep', 'end']);
  await openConnectedBuilder(program, { stepIntervalMs: STEP_INTERVAL_MS });

  await pressButton('Run');
  await advanceTime(STEP_INTERVAL_MS / 2);

  for (const blockName of ['1: Start', '2: Forward', '3: Beep', '4: End']) {
    expect(screen.getByLabelText(/running now/)).toHaveAccessibleName(new RegExp(blockName));
    await advanceTime(STEP_INTERVAL_MS);
  }
  expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/running now/)).toBeNull();
});
