import { useEffect, useEffectEvent } from 'react';

const FRAME_INTERVAL_MS = 100;

/** Calls `onFrame` ten times a second while `isActive`. */
export function useFrameTimer(isActive: boolean, onFrame: () => void): void {
  const deliverFrame = useEffectEvent(onFrame);

  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => deliverFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);
}
