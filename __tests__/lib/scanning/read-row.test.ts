import { findRowProblems, getRowCardIds, isSameRow, readRow } from '@/lib/scanning/read-row';

const FRAME = { width: 1280, height: 720, rotation: 0 };
const PREVIEW_SIZE = { width: 640, height: 360 };
const SIDE = 40;
const CARD_PITCH = 130;
const UNKNOWN_MARKER_ID = 40;

/** One upright marker per entry, a card apart; null leaves a gap. */
function buildMarkers(markerIds, left = 20) {
  return markerIds.flatMap((id, index) => {
    const x = left + index * CARD_PITCH;
    const corners = [
      { x, y: 300 },
      { x: x + SIDE, y: 300 },
      { x: x + SIDE, y: 300 + SIDE },
      { x, y: 300 + SIDE },
    ];
    return id === null ? [] : [{ id, corners }];
  });
}

const readMarkerIds = (markerIds, left) =>
  readRow(buildMarkers(markerIds, left), FRAME, PREVIEW_SIZE);

describe('readRow', () => {
  it('lists the cards in reading order, repeated ones each time', () => {
    const markers = buildMarkers([0, 11, 11, 2]).reverse();

    expect(getRowCardIds(readRow(markers, FRAME, PREVIEW_SIZE))).toEqual([
      'start',
      'forward',
      'forward',
      'end',
    ]);
  });

  it('gives corners in preview coordinates', () => {
    expect(readMarkerIds([0])[0].corners[0]).toEqual({ x: 10, y: 150 });
  });

  it('leaves out a marker that the preview crops from the frame', () => {
    const row = readRow(buildMarkers([0, 11, 2], 200), FRAME, { width: 360, height: 360 });

    expect(getRowCardIds(row)).toEqual(['forward', 'end']);
  });

  it('does not count an unknown marker in the positions of the cards after it', () => {
    expect(readMarkerIds([0, UNKNOWN_MARKER_ID, 2])[2].position).toBe(2);
  });
});

describe('findRowProblems', () => {
  it('finds none in an even row of deck cards', () => {
    expect(findRowProblems(readMarkerIds([0, 11, 2]))).toEqual([]);
  });

  it('locates an unknown marker by the block before it', () => {
    expect(findRowProblems(readMarkerIds([0, 11, UNKNOWN_MARKER_ID, 2]))).toEqual([
      { kind: 'unknown-marker', afterPosition: 2 },
    ]);
  });

  it('locates a card-sized gap by the block before it', () => {
    expect(findRowProblems(readMarkerIds([0, 11, 14, null, 2]))).toEqual([
      { kind: 'gap', afterPosition: 3 },
    ]);
  });
});

describe('isSameRow', () => {
  it('ignores jitter of the corners', () => {
    expect(isSameRow(readMarkerIds([0, 2], 20), readMarkerIds([0, 2], 22))).toBe(true);
  });

  it('notices that the row moved', () => {
    expect(isSameRow(readMarkerIds([0, 2], 20), readMarkerIds([0, 2], 30))).toBe(false);
  });

  it('notices that a card was swapped', () => {
    expect(isSameRow(readMarkerIds([0, 2]), readMarkerIds([0, 11]))).toBe(false);
  });
});
