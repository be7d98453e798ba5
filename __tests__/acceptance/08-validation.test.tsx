import { screen } from 'expo-router/testing-library';
import { renderBuilder } from '@/test/builder/builder-driver';

it('names the missing End and disables Run', async () => {
  await renderBuilder(['start', 'forward', 'beep']);

  expect(screen.getByText('Add an End card after block 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});
