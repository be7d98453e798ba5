import { act } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { createFakeCamera } from '@/dev/camera/fake-camera';
import { getCard } from '@/lib/cards/deck';
import { advanceTime } from '../render-app';

const GEOMETRY = { width: 640, height: 480, rotation: 90 };
const FRAME_INTERVAL_MS = 50;

/** A camera whose detector returns scripted results, one per frame, and reads no pixels. */
export function createScriptedCamera() {
  let mountedProps = null;
  const recordRender = jest.fn();

  function MarkerCamera(props) {
    useEffect(() => {
      recordRender();
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    return null;
  }

  async function playFrames(detections: unknown[]) {
    for (const detection of detections) {
      await act(async () => mountedProps?.onDetect(detection, GEOMETRY));
      await advanceTime(FRAME_INTERVAL_MS);
    }
  }

  function holdCard(cardId: string, durationMs: number) {
    return playFrames(Array(durationMs / FRAME_INTERVAL_MS).fill(getCard(cardId).markerId));
  }

  return {
    ...createFakeCamera(),
    MarkerCamera,
    playFrames,
    holdCard,
    getProps: () => mountedProps,
    getRenderCount: () => recordRender.mock.calls.length,
  };
}
