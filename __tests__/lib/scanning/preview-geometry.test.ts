import { getCoverRect, mapFramePointToPreview } from '@/lib/scanning/preview-geometry';

const FRAME = { width: 1280, height: 720 };
const PORTRAIT = { width: 360, height: 640 };
const LANDSCAPE = { width: 640, height: 360 };

describe('mapFramePointToPreview', () => {
  it.each([
    [0, LANDSCAPE, { x: 160, y: 45 }],
    [90, PORTRAIT, { x: 315, y: 160 }],
    [180, LANDSCAPE, { x: 480, y: 315 }],
    [270, PORTRAIT, { x: 45, y: 480 }],
  ])('turns a point near the top-left of the frame by %i°', (rotation, previewSize, expected) => {
    const frame = { ...FRAME, rotation };

    expect(mapFramePointToPreview({ x: 320, y: 90 }, frame, previewSize)).toEqual(expected);
  });

  it('maps a cropped part of the frame to a point outside the preview', () => {
    const frame = { ...FRAME, rotation: 90 };

    expect(mapFramePointToPreview({ x: 0, y: 360 }, frame, { width: 360, height: 480 })).toEqual({
      x: 180,
      y: -80,
    });
  });
});

describe('getCoverRect', () => {
  it('overhangs a preview that is narrower than the frame equally on both sides', () => {
    expect(getCoverRect({ width: 640, height: 480, rotation: 90 }, PORTRAIT)).toEqual({
      x: -60,
      y: 0,
      width: 480,
      height: 640,
    });
  });
});
