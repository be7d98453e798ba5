/** One card alone is taken for the start of aiming, not for a row. */
export const MIN_ROW_LENGTH = 2;
const MIN_STABLE_FRAME_COUNT = 5;
const MIN_STABLE_DURATION_MS = 1000;
/** Leaves time to move a card, or to leave the scanner, before the same review opens again. */
const DISMISSED_STABLE_DURATION_MS = 5000;
const MAX_DROPOUT_MS = 500;

/** `dropout`: the frame lacks markers that a recent frame had, and should be ignored. */
export type RowStability = 'dropout' | 'unstable' | 'stable';

/** Takes each frame's marker ids in reading order. `timeMs` is from a monotonic clock. */
export type RowTracker = (markerIds: readonly number[], timeMs: number) => RowStability;

/**
 * A list is stable once it has been seen in 5 frames over at least 1 s, or 5 s if it equals
 * `dismissedIds`. Blur often hides one marker of many for a frame, so a shorter list replaces the
 * candidate only after 0.5 s.
 */
export function createRowTracker(dismissedIds: readonly number[] = []): RowTracker {
  let candidate = {
    markerIds: [] as readonly number[],
    firstSeenMs: 0,
    lastSeenMs: 0,
    frameCount: 0,
  };

  return (markerIds, timeMs) => {
    const isShorter = markerIds.length < candidate.markerIds.length;
    if (isShorter && timeMs - candidate.lastSeenMs < MAX_DROPOUT_MS) return 'dropout';

    if (markerIds.join() !== candidate.markerIds.join()) {
      candidate = { markerIds, firstSeenMs: timeMs, lastSeenMs: timeMs, frameCount: 0 };
    }
    candidate.lastSeenMs = timeMs;
    candidate.frameCount += 1;

    const isDismissed = markerIds.join() === dismissedIds.join();
    const minDurationMs = isDismissed ? DISMISSED_STABLE_DURATION_MS : MIN_STABLE_DURATION_MS;
    const isStable =
      markerIds.length >= MIN_ROW_LENGTH &&
      candidate.frameCount >= MIN_STABLE_FRAME_COUNT &&
      timeMs - candidate.firstSeenMs >= minDurationMs;
    return isStable ? 'stable' : 'unstable';
  };
}
