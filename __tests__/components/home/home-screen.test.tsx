import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildProgram } from '@/test/block-builders';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { buildPrograms } from '@/test/storage/build-programs';

const EMPTY_TITLE = 'No programs yet – scan your first card';

const getMinutesAgo = (minuteCount) => new Date(Date.now() - minuteCount * 60_000).toISOString();
const getRowLabels = () =>
  screen.queryAllByRole('button', { name: / · / }).map(({ props }) => props.accessibilityLabel);

test('lists name, block count and last edit, with the last edited first', async () => {
  await renderApp({
    programs: [
      buildProgram(['start'], { id: 'older', name: 'Maze', updatedAt: getMinutesAgo(30.5) }),
      buildProgram(['start', 'end'], { id: 'newer', name: 'Disco', updatedAt: getMinutesAgo(2.5) }),
    ],
  });

  expect(getRowLabels()).toEqual([
    'Disco, 2 blocks · 2\u00A0minutes ago',
    'Maze, 1 block · 30\u00A0minutes ago',
  ]);
});

test('the last edit ages while Home is shown', async () => {
  await renderApp({ programs: [buildProgram(['start'], { updatedAt: getMinutesAgo(2.5) })] });

  await advanceTime(60_000);

  expect(screen.getByText('1 block · 3 minutes ago')).toBeOnTheScreen();
});

test('a program with edited code says so instead of counting blocks', async () => {
  await renderApp({ programs: buildPrograms(1, { source: 'code', editedCode: 'import car' }) });

  expect(screen.getByText(/^Python code · /)).toBeOnTheScreen();
});

test.each([
  [/^Program 1, /, '/program/program-1'],
  ['Card Library', '/library'],
  ['Settings', '/settings'],
])('%s opens %s', async (buttonName, pathname) => {
  await renderApp({ programs: buildPrograms(1) });

  await pressButton(buttonName);

  expect(screen).toHavePathname(pathname);
});

test('the empty state offers to print the cards', async () => {
  await renderApp();

  await pressButton('Print the cards');

  expect(screen).toHavePathname('/print');
});

describe('New program', () => {
  test('opens the Builder on a program with a default name', async () => {
    await renderApp({ programs: buildPrograms(1) });

    await pressButton('New program');

    expect(screen.getByText('Program 2')).toBeOnTheScreen();
  });

  test('leaves nothing on Home when it is left untouched', async () => {
    await renderApp();
    await pressButton('New program');

    await pressButton('Back');

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('opens one Builder for a double tap', async () => {
    await renderApp();
    const button = screen.getByRole('button', { name: 'New program' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    act(() => router.back());

    expect(screen).toHavePathname('/');
  });

  test('explains the limit at 500 programs', async () => {
    await renderApp({ programs: buildPrograms(500) });

    await pressButton('New program');

    expect(screen.getByText(/can keep 500 programs/)).toBeOnTheScreen();
  });
});

test('shows neither programs nor the empty state while loading', async () => {
  await renderApp({ controls: { storage: { reads: 'hang' } } });

  expect(screen.getByText('Just a moment…')).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_TITLE)).not.toBeOnTheScreen();
});

test('"Try again" recovers from a failed load', async () => {
  const { storage } = await renderApp({
    programs: buildPrograms(1),
    controls: { storage: { reads: 'fail' } },
  });
  expect(screen.getByText('Your programs did not load')).toBeOnTheScreen();

  storage.controls.setState({ reads: 'succeed' });
  await pressButton('Try again');

  expect(screen.getByText('Program 1')).toBeOnTheScreen();
});
