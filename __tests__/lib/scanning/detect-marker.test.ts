import { loadWorklet } from '@/bench/detector/load-worklet';
import { renderMarkerFrame } from '@/dev/frames/render-marker-frame';
import { detectMarker } from '@/lib/scanning/detect-marker';
import { getMarkerGuideRect } from '@/lib/scanning/guide-frame';
import { isPointInRect, mapFramePointToPreview } from '@/lib/scanning/preview-geometry';

const FRAME_SIZE = { width: 640, height: 480 };

const createMarker = (markerId, x, y) => ({ markerId, center: { x, y }, sideLength: 60 });
const detectAmong = (...markers) => detectMarker(renderMarkerFrame({ ...FRAME_SIZE, markers }));

describe('detectMarker', () => {
  it('returns null for an empty table', () => {
    expect(detectAmong()).toBeNull();
  });

  it('returns the marker nearest the center', () => {
    expect(detectAmong(createMarker(3, 240, 160), createMarker(11, 350, 260))).toBe(11);
  });

  it.each([
    [440, 240, 11],
    [450, 240, null],
    [200, 120, 11],
    [320, 110, null],
  ])('agrees with the drawn guide frame about a marker at (%i, %i)', (x, y, expectedId) => {
    const frame = { ...FRAME_SIZE, rotation: 90 };
    const previewSize = { width: 390, height: 700 };
    const isDrawnInside = isPointInRect(
      mapFramePointToPreview({ x, y }, frame, previewSize),
      getMarkerGuideRect(frame, previewSize),
    );

    expect(detectAmong(createMarker(11, x, y))).toBe(expectedId);
    expect(isDrawnInside).toBe(expectedId !== null);
  });

  it('reads a marker as the worklet that Babel emits, in a fresh context', () => {
    const detectInWorklet = loadWorklet('lib/scanning/detect-marker.ts', 'detectMarker');
    const frame = renderMarkerFrame({ ...FRAME_SIZE, markers: [createMarker(11, 320, 240)] });

    expect(detectInWorklet(frame)).toBe(11);
  });

  it.each([0, 90, 180, 270])(
    'reads a padded frame with a short last row, turned by %i°',
    (rotationDegrees) => {
      const frame = renderMarkerFrame({
        width: 1440,
        height: 1080,
        bytesPerRow: 1472,
        markers: [{ markerId: 14, center: { x: 720, y: 540 }, sideLength: 200, rotationDegrees }],
      });
      const data = frame.data.subarray(0, 1472 * 1079 + 1440);

      expect(detectMarker({ ...frame, data })).toBe(14);
    },
  );
});
