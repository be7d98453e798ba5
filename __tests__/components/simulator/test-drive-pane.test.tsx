import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { createStore, useStore } from 'zustand';
import { AppProviders } from '@/components/app/app-providers';
import { TestDrivePane } from '@/components/simulator/test-drive-pane';
import { createStandIns } from '@/dev/create-stand-ins';
import { createMemoryStorage } from '@/dev/storage/memory-storage';
import { buildProgram } from '@/test/block-builders';
import { createFakeFeedback } from '@/test/fake-feedback';
import { advanceTime, pressButton } from '@/test/render-app';
import { layOutMat, tapCell } from '@/test/simulator/mat-gestures';

const LONG_DRIVE = ['start', ['forward', { distance: 200 }], 'end'];

async function renderPane(specs) {
  const programStore = createStore(() => ({ program: buildProgram(specs) }));
  const onProgress = jest.fn();
  const onRender = jest.fn();
  const services = { ...createStandIns(createMemoryStorage()), feedback: createFakeFeedback() };

  function PaneRoute() {
    return (
      <Profiler id="pane" onRender={onRender}>
        <TestDrivePane program={useStore(programStore).program} onProgress={onProgress} />
      </Profiler>
    );
  }

  renderRouter(
    { index: PaneRoute },
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );
  await advanceTime();
  await layOutMat();
  const editProgram = (newSpecs) =>
    act(() => programStore.setState({ program: buildProgram(newSpecs) }));
  return { onProgress, onRender, editProgram };
}

test('the car moves and the view zooms with no React render', async () => {
  const { onRender } = await renderPane(LONG_DRIVE);
  await pressButton('Play');
  await advanceTime(500);
  onRender.mockClear();

  await advanceTime(10_000);

  expect(screen.getByText('Running step 2')).toBeOnTheScreen();
  expect(onRender).not.toHaveBeenCalled();
});

test('reports the running block', async () => {
  const { onProgress } = await renderPane(LONG_DRIVE);
  await pressButton('Play');
  await advanceTime(500);
  expect(onProgress).toHaveBeenLastCalledWith(expect.objectContaining({ activePosition: 2 }));
});

test('an edit restarts the drive', async () => {
  const { editProgram } = await renderPane(LONG_DRIVE);
  await pressButton('Play');
  await advanceTime(500);
  editProgram(['start', 'end']);
  expect(screen.getByText('Ready to roll!')).toBeOnTheScreen();
});

test('the boxes survive an edit that makes the program invalid for a while', async () => {
  const { editProgram } = await renderPane(LONG_DRIVE);
  await tapCell({ column: 1, row: 1 });
  editProgram(['start']);
  editProgram(['start', 'end']);
  expect(screen.getByRole('img', { name: 'Play mat with 1 box' })).toBeOnTheScreen();
});
