import { screen } from 'expo-router/testing-library';
import { pressButton, renderApp } from '@/test/render-app';

describe('problem screens', () => {
  it('explains an unknown route', async () => {
    await renderApp({ url: '/nowhere' });

    expect(screen.getByText('Wrong turn!')).toBeOnTheScreen();
  });
});
