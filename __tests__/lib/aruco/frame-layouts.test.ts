import fc from 'fast-check';
import { createKeyboard } from '@/bench/detector/synthetic/patterns';
import { createRandom, createRandomCells } from '@/bench/detector/synthetic/random';
import { convertToFrame, createCanvas, drawShape } from '@/dev/frames/canvas';
import { renderMarkerFrame } from '@/dev/frames/render-marker-frame';
import { createGridShape, createRectangleShape, PAPER_VALUE } from '@/dev/frames/shapes';
import { createPlacement } from '@/dev/frames/transform';
import { detectMarkers } from '@/lib/aruco/detect-markers';
import { getMarkerCells } from '@/lib/aruco/dictionary';
import { detectIds } from '@/test/detector/marker-canvas';

const SCENE = {
  width: 121,
  height: 99,
  markers: [{ markerId: 11, center: { x: 60, y: 50 }, sideLength: 60 }],
};

/** Returns the index of each byte of `frame.data` that the detector reads. */
function recordReads(frame) {
  const indices = [];
  const data = new Proxy(frame.data, {
    get(target, key) {
      if (key !== 'length') indices.push(Number(key));
      return target[key];
    },
  });
  detectMarkers({ ...frame, data });
  return indices;
}

function renderBlockNoise(seed, width, height, blockSize) {
  const cells = createRandomCells(
    createRandom(seed),
    Math.ceil(Math.max(width, height) / blockSize),
  );
  const data = new Uint8Array(width * height).map((_, index) =>
    cells[Math.floor(index / width / blockSize)][Math.floor((index % width) / blockSize)] ? 255 : 0,
  );
  return { data, width, height, bytesPerRow: width };
}

test('row padding does not change the result', () => {
  const markers = detectMarkers(renderMarkerFrame({ ...SCENE, bytesPerRow: 159 }));
  expect(markers).toHaveLength(1);
  expect(markers).toEqual(detectMarkers(renderMarkerFrame(SCENE)));
});

test('the last row may lack its padding', () => {
  const frame = renderMarkerFrame({ ...SCENE, bytesPerRow: 128 });
  expect(detectIds({ ...frame, data: frame.data.subarray(0, -7) })).toEqual([11]);
});

test('a truncated frame has no markers', () => {
  const frame = renderMarkerFrame(SCENE);
  expect(detectIds({ ...frame, data: frame.data.subarray(0, -1) })).toEqual([]);
});

test('a frame whose rows are shorter than its width has no markers', () => {
  expect(detectIds({ ...renderMarkerFrame(SCENE), width: 122 })).toEqual([]);
});

test.each([0, 128, 255])('a blank frame of luminance %i has no markers', (luminance) => {
  const data = new Uint8Array(640 * 480).fill(luminance);
  expect(detectIds({ data, width: 640, height: 480, bytesPerRow: 640 })).toEqual([]);
});

test.each([
  [0, 0],
  [1, 1],
  [640, 2],
  [3, 480],
  [24, 24],
])('a %i x %i frame has no markers', (width, height) => {
  expect(detectIds(renderBlockNoise(1, width, height, 4))).toEqual([]);
});

test('reads no byte outside the frame', () => {
  const anySide = fc.integer({ min: 24, max: 120 });
  const anyBlockSize = fc.integer({ min: 1, max: 30 });
  fc.assert(
    fc.property(fc.nat(), anySide, anySide, anyBlockSize, (seed, width, height, blockSize) => {
      const frame = renderBlockNoise(seed, width, height, blockSize);
      expect(recordReads(frame).filter((index) => frame.data[index] === undefined)).toEqual([]);
    }),
  );
});

describe('in a frame with more edges than the work limit allows', () => {
  function renderKeyboardWithMarker(markerY) {
    const canvas = createCanvas(640, 480, 0);
    drawShape(
      canvas,
      createKeyboard(createRandom(1), 35, 29),
      createPlacement({ x: 320, y: 240 }, 22, 10),
    );
    const placement = createPlacement({ x: 320, y: markerY }, 6);
    drawShape(canvas, createRectangleShape(8, 8, PAPER_VALUE), placement);
    drawShape(canvas, createGridShape(getMarkerCells(11), 6), placement);
    return convertToFrame(canvas);
  }

  test('the marker in the middle is read', () => {
    expect(detectIds(renderKeyboardWithMarker(240))).toEqual([11]);
  });

  test('the search ends before it reaches the top', () => {
    expect(detectIds(renderKeyboardWithMarker(26))).toEqual([]);
  });
});
