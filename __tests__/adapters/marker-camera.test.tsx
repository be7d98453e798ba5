import { act, render, screen } from '@testing-library/react-native';
import { useCameraDevice, useFrameOutput } from 'react-native-vision-camera';
import { MarkerCamera } from '@/adapters/marker-camera';
import { renderMarkerFrame } from '@/dev/frames/render-marker-frame';
import { detectMarker } from '@/lib/scanning/detect-marker';

const mockController = { setTorchMode: jest.fn() };

jest.mock('react-native-vision-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    useCameraDevice: jest.fn(),
    useFrameOutput: jest.fn(),
    Camera: ({ ref, ...props }) => {
      useImperativeHandle(ref, () => ({ controller: mockController }));
      return <View testID="vision-camera" {...props} />;
    },
  };
});

const RESOLUTION = { width: 640, height: 480 };
const PIXELS = renderMarkerFrame({
  ...RESOLUTION,
  bytesPerRow: 672,
  markers: [{ markerId: 11, center: { x: 320, y: 240 }, sideLength: 120 }],
});

/** As on Android, where the plane's `width` is the stride and its `height` is fractional. */
function createFrame({ orientation = 'left', getPixelBuffer = () => PIXELS.data.buffer } = {}) {
  const plane = { width: 672, height: 479.95, bytesPerRow: 672, getPixelBuffer };
  return { ...RESOLUTION, orientation, getPlanes: () => [plane], dispose: jest.fn() };
}

function createUnreadableFrame() {
  return createFrame({
    getPixelBuffer: () => {
      throw new Error('Failed to lock the buffer.');
    },
  });
}

function renderCamera(overrides = {}) {
  const props = {
    previewSize: { width: 360, height: 640 },
    resolution: RESOLUTION,
    isActive: true,
    isTorchOn: false,
    analyzeFrame: detectMarker,
    onDetect: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<MarkerCamera {...props} />);
  return props;
}

const getOutputOptions = () => useFrameOutput.mock.lastCall[0];
const getCameraProps = () => screen.getByTestId('vision-camera').props;

/** Like VisionCamera, which catches and logs an exception from `onFrame`. */
async function deliverFrame(frame, logError = jest.fn()) {
  await act(async () => {
    try {
      getOutputOptions().onFrame(frame);
    } catch (error) {
      logError(error);
    }
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue({ id: 'back' });
  mockController.setTorchMode.mockResolvedValue();
});

describe('MarkerCamera', () => {
  it('requests frames that the CPU can read', () => {
    renderCamera();

    expect(getOutputOptions()).toMatchObject({ pixelFormat: 'yuv', targetResolution: RESOLUTION });
  });

  it('ranks the resolution of the frames above that of the preview', () => {
    const frameOutput = { name: 'CameraFrameOutput' };
    useFrameOutput.mockReturnValue(frameOutput);

    renderCamera();

    expect(getCameraProps().constraints).toEqual([{ resolutionBias: frameOutput }]);
  });

  it.each([
    ['up', 0],
    ['left', 90],
    ['down', 180],
    ['right', 270],
  ])('detects a marker in a frame oriented %s', async (orientation, rotation) => {
    const { onDetect } = renderCamera();

    await deliverFrame(createFrame({ orientation }));

    expect(onDetect).toHaveBeenCalledWith(11, { ...RESOLUTION, rotation });
  });

  it.each([
    ['a readable', createFrame],
    ['an unreadable', createUnreadableFrame],
  ])('disposes %s frame', async (_, createTestFrame) => {
    renderCamera();
    const frame = createTestFrame();

    await deliverFrame(frame);

    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });

  it('reports an unreadable frame and lets its cause be logged', async () => {
    const { onError } = renderCamera();
    const logError = jest.fn();

    await deliverFrame(createUnreadableFrame(), logError);

    expect(onError).toHaveBeenCalledTimes(1);
    expect(logError).toHaveBeenCalledWith(new Error('Failed to lock the buffer.'));
  });

  it('reports a session error', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { onError } = renderCamera();

    getCameraProps().onError(new Error('The camera is in use.'));

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('drops a result that arrives after unmount', async () => {
    const { onDetect } = renderCamera();
    screen.unmount();

    await deliverFrame(createFrame());

    expect(onDetect).not.toHaveBeenCalled();
  });

  it('drops a result that arrives while it is inactive', async () => {
    const { onDetect } = renderCamera({ isActive: false });

    await deliverFrame(createFrame());

    expect(onDetect).not.toHaveBeenCalled();
  });

  it('keeps the same worklet when its callbacks change', () => {
    const props = renderCamera();
    const { onFrame } = getOutputOptions();

    screen.rerender(<MarkerCamera {...props} onDetect={jest.fn()} onError={jest.fn()} />);

    expect(getOutputOptions().onFrame).toBe(onFrame);
  });

  it('does not render again for a frame with the same geometry', async () => {
    renderCamera();
    await deliverFrame(createFrame());
    const renderCount = useFrameOutput.mock.calls.length;

    await deliverFrame(createFrame());

    expect(useFrameOutput).toHaveBeenCalledTimes(renderCount);
  });

  it('gives the preview the aspect ratio of the frames', async () => {
    renderCamera();

    await deliverFrame(createFrame());

    expect(getCameraProps().style).toMatchObject({ left: -60, top: 0, width: 480, height: 640 });
  });

  it('switches the torch on only once the session has started', () => {
    renderCamera({ isTorchOn: true });
    expect(mockController.setTorchMode).not.toHaveBeenCalled();

    act(() => getCameraProps().onStarted());

    expect(mockController.setTorchMode).toHaveBeenCalledWith('on');
  });

  it('keeps scanning when the torch request is rejected', async () => {
    mockController.setTorchMode.mockRejectedValue(new Error('No flash unit.'));
    const { onError } = renderCamera({ isTorchOn: true });

    await act(async () => getCameraProps().onStarted());

    expect(onError).not.toHaveBeenCalled();
  });

  it('opens no session while the device list is loading', () => {
    useCameraDevice.mockReturnValue(undefined);

    renderCamera();

    expect(screen.queryByTestId('vision-camera')).toBeNull();
  });
});
