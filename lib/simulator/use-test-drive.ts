import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../app-context';
import { useFeedback } from '../feedback/use-feedback';
import type { Block } from '../program/program';
import { createTestDriveStore, type TestDriveStore } from './test-drive-store';

export const TICK_INTERVAL_MS = 32;

function useTicker(store: TestDriveStore): void {
  const isPlaying = useStore(store, (state) => state.phase === 'playing');
  useEffect(() => {
    if (!isPlaying) return;
    let previousTimeMs = performance.now();
    const timer = setInterval(() => {
      const timeMs = performance.now();
      store.getState().advanceClock(timeMs - previousTimeMs);
      previousTimeMs = timeMs;
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, isPlaying]);
}

function usePauseWhenHidden(store: TestDriveStore): void {
  const { system } = useServices();
  useFocusEffect(useCallback(() => store.getState().pauseDrive, [store]));
  useEffect(
    () =>
      system.subscribeToAppActivity((activity) => {
        if (activity !== 'active') store.getState().pauseDrive();
      }),
    [store, system],
  );
}

function useDriveFeedback(store: TestDriveStore): void {
  const playFeedback = useFeedback();
  useEffect(
    () =>
      store.subscribe(({ phase, lastTone, boxes }, previous) => {
        if (lastTone && lastTone !== previous.lastTone) playFeedback({ sound: lastTone.tone });
        if (boxes !== previous.boxes) {
          const sound = boxes.length > previous.boxes.length ? 'snap' : 'remove';
          playFeedback({ sound, haptic: 'selection' });
        }
        if (phase === previous.phase) return;
        if (phase === 'done') playFeedback({ sound: 'done', haptic: 'success' });
        if (phase === 'collided') playFeedback({ sound: 'error', haptic: 'impact' });
      }),
    [store, playFeedback],
  );
}

/** Creates a drive of `blocks` and runs its clock and sounds. New `blocks` restart it. */
export function useTestDrive(blocks: readonly Block[]): TestDriveStore {
  const [store] = useState(() => createTestDriveStore(blocks));
  useEffect(() => store.getState().loadBlocks(blocks), [store, blocks]);
  useTicker(store);
  usePauseWhenHidden(store);
  useDriveFeedback(store);
  return store;
}
