import { screen } from 'expo-router/testing-library';
import { renderApp } from '@/test/render-app';

test('a fresh install shows the empty state and no programs', async () => {
  await renderApp();

  expect(screen.getByText('No programs yet – scan your first card')).toBeOnTheScreen();
  expect(screen.queryByText('My programs')).not.toBeOnTheScreen();
});
