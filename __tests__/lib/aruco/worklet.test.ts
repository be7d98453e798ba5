import { loadWorklet } from '@/bench/detector/load-worklet';
import { applyShadow } from '@/bench/detector/synthetic/optics';
import { createRandom } from '@/bench/detector/synthetic/random';
import { convertToFrame } from '@/dev/frames/canvas';
import { detectMarkers } from '@/lib/aruco/detect-markers';
import { getMarkerCells } from '@/lib/aruco/dictionary';
import { CENTER, drawCells } from '@/test/detector/marker-canvas';

const detectInWorklet = loadWorklet('lib/aruco/detect-markers.ts', 'detectMarkers');

test('the Babel-emitted worklet reads a marker in a fresh context', () => {
  const frame = convertToFrame(drawCells(getMarkerCells(11)));
  expect(detectInWorklet(frame)).toMatchObject([{ id: 11 }]);
});

test('the worklet and the module agree on a marker under a shadow', () => {
  const canvas = drawCells(getMarkerCells(23));
  applyShadow(canvas, createRandom(1), CENTER, 0.15);
  const frame = convertToFrame(canvas);
  const markers = detectInWorklet(frame);
  expect(markers).toHaveLength(1);
  expect(markers).toEqual(detectMarkers(frame));
});

test('the loader refuses a function that is not a worklet', () => {
  expect(() => loadWorklet('lib/aruco/dictionary.ts', 'getMarkerCells')).toThrow(
    `"getMarkerCells" lacks the 'worklet' directive`,
  );
});
