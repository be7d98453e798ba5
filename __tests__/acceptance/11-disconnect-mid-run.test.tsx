import { act, screen } from 'expo-router/testing-library';
import { buildProgram } from '@/test/block-builders';
import { advanceTime, pressButton } from '@/test/render-app';
import { openConnectedBuilder } from '@/test/robot/run-route';

it('shows an error with the disconnect message when the robot is switched off', async () => {
  const { robotLink } = await openConnectedBuilder(buildProgram(['start', 'forward', 'end']));
  await pressButton('Run');
  await advanceTime(600);
  expect(screen.getByRole('heading', { name: 'Running step 2' })).toBeOnTheScreen();

  act(() => robotLink.controls.setState({ isPoweredOn: false }));

  expect(screen.getByRole('heading', { name: 'Error' })).toBeOnTheScreen();
  expect(
    screen.getByText('Robot disconnected – it has been told to stop on link loss'),
  ).toBeOnTheScreen();
});
