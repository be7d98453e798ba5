import { createRowTracker } from '@/lib/scanning/row-stability';

const ROW = [0, 11, 2];
const SHORT_ROW = [0, 2];

const repeatFrame = (markerIds, frameCount) => Array(frameCount).fill(markerIds);

/** Returns the time of the first stable frame, or null. */
function findStableTime(frames, intervalMs = 100) {
  const trackRow = createRowTracker();
  const index = frames.findIndex((ids, index) => trackRow(ids, index * intervalMs) === 'stable');
  return index === -1 ? null : index * intervalMs;
}

describe('createRowTracker', () => {
  it('waits 1 s on a fast camera', () => {
    expect(findStableTime(repeatFrame(ROW, 20))).toBe(1000);
  });

  it('waits for five frames on a slow camera', () => {
    expect(findStableTime(repeatFrame(ROW, 20), 600)).toBe(2400);
  });

  it('starts again when another card comes into view', () => {
    expect(findStableTime([...repeatFrame(SHORT_ROW, 8), ...repeatFrame(ROW, 20)])).toBe(1800);
  });

  it('starts again when the order changes', () => {
    expect(findStableTime([...repeatFrame([11, 0, 2], 8), ...repeatFrame(ROW, 20)])).toBe(1800);
  });

  it('becomes stable although every other frame misses a marker', () => {
    expect(findStableTime(repeatFrame([ROW, SHORT_ROW], 10).flat())).toBe(1000);
  });

  it('follows a card that was really taken away', () => {
    expect(findStableTime([ROW, ...repeatFrame(SHORT_ROW, 20)])).toBe(1500);
  });

  it.each([[[]], [[11]]])('never reports %j as a stable row', (markerIds) => {
    expect(findStableTime(repeatFrame(markerIds, 30))).toBeNull();
  });
});
