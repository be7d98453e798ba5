import { screen } from 'expo-router/testing-library';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { REMEMBERED_CAR } from '@/test/robot/fake-cars';

it.each([
  ['No robot yet', null, {}, 1000],
  ['Trundle 7F3A · Connected', REMEMBERED_CAR, {}, 1000],
  ['Trundle 7F3A · Connecting…', REMEMBERED_CAR, { isPoweredOn: false }, 1000],
  ['Trundle 7F3A · Not connected', REMEMBERED_CAR, { isPoweredOn: false }, 11_000],
  ['Bluetooth is off', REMEMBERED_CAR, { adapterState: 'off' }, 1000],
])('shows "%s" on Home', async (label, robot, robotLink, elapsedMs) => {
  await renderApp({ robot, controls: { robotLink } });

  await advanceTime(elapsedMs);

  expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();
});

it('opens Robot Connect', async () => {
  await renderApp();

  await pressButton('No robot yet');

  expect(screen).toHavePathname('/connect');
});
