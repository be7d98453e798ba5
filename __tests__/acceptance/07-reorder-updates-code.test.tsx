import { screen } from 'expo-router/testing-library';
import { dragBlock, renderBuilder } from '@/test/builder/builder-driver';
import { pressButton } from '@/test/render-app';

it('reorders the code when Beep is dragged above Forward', async () => {
  await renderBuilder(['start', 'forward', 'beep', 'end']);

  await dragBlock(3, 2);
  await pressButton('Code');

  expect(screen.getByLabelText('Line 4: car.play_beep()  # step 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Line 5: car.drive_forward(20)  # step 3')).toBeOnTheScreen();
});
