import fc from 'fast-check';
import { renderMarkerFrame } from '@/dev/frames/render-marker-frame';
import { detectMarkers } from '@/lib/aruco/detect-markers';
import { MARKER_CODES } from '@/lib/aruco/dictionary';
import { getDistance } from '@/lib/aruco/geometry';
import { detectIds } from '@/test/detector/marker-canvas';

function renderOneMarker(marker, scene = {}) {
  const markers = [{ markerId: 11, center: { x: 60, y: 60 }, sideLength: 60, ...marker }];
  return renderMarkerFrame({ width: 120, height: 120, markers, ...scene });
}

test('reads every marker of the dictionary', () => {
  const markerIds = [...MARKER_CODES.keys()];
  expect(markerIds.flatMap((markerId) => detectIds(renderOneMarker({ markerId })))).toEqual(
    markerIds,
  );
});

test('reads a marker at any rotation, size and tilt up to 45 degrees', () => {
  const anyMarker = fc.record({
    markerId: fc.integer({ min: 0, max: 49 }),
    sideLength: fc.integer({ min: 36, max: 64 }),
    rotationDegrees: fc.integer({ min: 0, max: 359 }),
  });
  const anyTilt = fc.record({ degrees: fc.nat(45), axisDegrees: fc.nat(359) });
  fc.assert(
    fc.property(anyMarker, anyTilt, (marker, tilt) => {
      expect(detectIds(renderOneMarker(marker, { tilt }))).toEqual([marker.markerId]);
    }),
  );
});

test.each([0, 1, 2, 3])(
  'starts the corners at the top-left after %i quarter turns',
  (turnCount) => {
    const frameCorners = [
      { x: 30, y: 30 },
      { x: 90, y: 30 },
      { x: 90, y: 90 },
      { x: 30, y: 90 },
    ];
    const [{ corners }] = detectMarkers(renderOneMarker({ rotationDegrees: 90 * turnCount }));
    const errors = corners.map((corner, index) =>
      getDistance(corner, frameCorners[(turnCount + index) % 4]),
    );
    expect(Math.max(...errors)).toBeLessThan(2.5);
  },
);

test('reads an upright marker that fills the frame, with three black cells before a white one', () => {
  const marker = { markerId: 17, center: { x: 160, y: 120 }, sideLength: 180, rotationDegrees: 90 };
  expect(detectIds(renderOneMarker(marker, { width: 320, height: 240 }))).toEqual([17]);
});

test('reads three rows of 26 px markers in a 1280 x 720 frame', () => {
  const markers = Array.from({ length: 36 }, (_, markerId) => ({
    markerId,
    center: { x: 100 + 95 * (markerId % 12), y: 200 + 131 * Math.floor(markerId / 12) + markerId },
    sideLength: 26,
    rotationDegrees: 4,
  }));
  const markerIds = detectIds(renderMarkerFrame({ width: 1280, height: 720, markers }));
  expect(markerIds.sort((a, b) => a - b)).toEqual(markers.map(({ markerId }) => markerId));
});

test('reads all 108 markers of a frame that they fill', () => {
  const markers = Array.from({ length: 108 }, (_, index) => ({
    markerId: index % 50,
    center: { x: 34 + 52 * (index % 12), y: 32 + 52 * Math.floor(index / 12) },
    sideLength: 38,
  }));
  expect(detectMarkers(renderMarkerFrame({ width: 640, height: 480, markers }))).toHaveLength(108);
});

test('reports a repeated marker once for each copy', () => {
  const markers = [60, 180].map((x) => ({ markerId: 5, center: { x, y: 60 }, sideLength: 60 }));
  expect(detectIds(renderMarkerFrame({ width: 240, height: 120, markers }))).toEqual([5, 5]);
});

test('ignores a marker that the side of the frame cuts in half', () => {
  expect(detectIds(renderOneMarker({ center: { x: 115, y: 60 } }))).toEqual([]);
});

test('the result does not depend on the previous frame', () => {
  const frame = renderOneMarker({});
  const firstResult = detectMarkers(frame);
  detectMarkers(renderOneMarker({ markerId: 3 }, { width: 200, height: 150 }));
  expect(detectMarkers(frame)).toEqual(firstResult);
});

test('frames of one size share their scratch buffers', () => {
  detectMarkers(renderOneMarker({}));
  const { visitedMap } = globalThis.arucoScratchBuffers;
  detectMarkers(renderOneMarker({ markerId: 3 }));
  expect(globalThis.arucoScratchBuffers.visitedMap).toBe(visitedMap);
});
