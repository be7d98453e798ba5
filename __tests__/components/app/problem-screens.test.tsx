import { screen } from 'expo-router/testing-library';
import { createFakeCamera } from '@/dev/camera/fake-camera';
import { createMemoryStorage } from '@/dev/storage/memory-storage';
import { buildProgram } from '@/test/block-builders';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { buildStoredValues } from '@/test/storage/seed-storage';

const programs = [buildProgram(['start', 'end'])];

describe('problem screens', () => {
  it.each([
    ['/nowhere', 'Wrong turn!'],
    ['/program/missing', 'That program is not here'],
    ['/program/constructor/code', 'That program is not here'],
  ])('leads home from %s', async (url, title) => {
    await renderApp({ url, programs });
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressButton('Go to my programs');

    expect(screen).toHavePathname('/');
  });

  it('reports a program that cannot be read', async () => {
    const storage = createMemoryStorage({
      ...buildStoredValues({ programs }),
      'blocks:program-1': '{',
    });

    await renderApp({ url: '/program/program-1', services: { storage } });

    expect(screen.getByText('This program won’t open')).toBeOnTheScreen();
  });

  it('leads home from a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const camera = {
      ...createFakeCamera(),
      MarkerCamera: () => {
        throw new Error('The camera component failed to render.');
      },
    };
    await renderApp({ url: '/program/program-1/scan', programs, services: { camera } });
    await advanceTime(1000);
    expect(screen.getByText('Oops, Trundle hit a bump')).toBeOnTheScreen();

    await pressButton('Go to my programs');

    expect(screen.getByText('Square dance')).toBeOnTheScreen();
  });
});
