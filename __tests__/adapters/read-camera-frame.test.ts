import { loadWorklet } from '@/bench/detector/load-worklet';

const MODULE_PATH = 'adapters/read-camera-frame.ts';
const plane = { bytesPerRow: 4, getPixelBuffer: () => Uint8Array.of(1, 2, 3, 0, 4, 5, 6).buffer };
const frame = { width: 3, height: 2, orientation: 'left', getPlanes: () => [plane] };

describe('the frame readers, as the worklets that Babel emits', () => {
  it('read the Y plane with its stride', () => {
    const { data, ...layout } = loadWorklet(MODULE_PATH, 'readLuminanceFrame')(frame);

    expect([...data]).toEqual([1, 2, 3, 0, 4, 5, 6]);
    expect(layout).toEqual({ width: 3, height: 2, bytesPerRow: 4 });
  });

  it('read the rotation', () => {
    expect(loadWorklet(MODULE_PATH, 'readFrameGeometry')(frame).rotation).toBe(90);
  });

  it('name the pixel format of a frame without planes', () => {
    const gpuFrame = { ...frame, pixelFormat: 'private', getPlanes: () => [] };

    expect(() => loadWorklet(MODULE_PATH, 'readLuminanceFrame')(gpuFrame)).toThrow('"private"');
  });
});
