import { getMarkerGuideRect, isBarcodeInGuide } from '@/lib/scanning/guide-frame';

const PREVIEW_SIZE = { width: 390, height: 700 };

describe('getMarkerGuideRect', () => {
  it('keeps its size on a phone whose camera delivers 16:9 instead of 4:3', () => {
    const requested = getMarkerGuideRect({ width: 640, height: 480, rotation: 90 }, PREVIEW_SIZE);
    const delivered = getMarkerGuideRect({ width: 1280, height: 720, rotation: 90 }, PREVIEW_SIZE);

    expect(delivered.width).toBeCloseTo(requested.width);
  });
});

describe('isBarcodeInGuide', () => {
  it('counts a barcode in the middle of the preview', () => {
    expect(isBarcodeInGuide({ x: 195, y: 350 }, PREVIEW_SIZE)).toBe(true);
  });

  it('ignores the barcode of a card that lies above the guide frame', () => {
    expect(isBarcodeInGuide({ x: 195, y: 120 }, PREVIEW_SIZE)).toBe(false);
  });

  it('counts a barcode that the platform did not locate', () => {
    expect(isBarcodeInGuide(null, PREVIEW_SIZE)).toBe(true);
  });
});
