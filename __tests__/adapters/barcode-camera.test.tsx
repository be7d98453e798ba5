import { render, screen } from '@testing-library/react-native';
import { BarcodeCamera } from '@/adapters/barcode-camera';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return { CameraView: (props) => <View testID="expo-camera" {...props} /> };
});

function renderCamera(overrides = {}) {
  const props = {
    previewSize: { width: 360, height: 640 },
    isActive: true,
    isTorchOn: false,
    onBarcode: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<BarcodeCamera {...props} />);
  return props;
}

const getCameraProps = () => screen.getByTestId('expo-camera').props;

describe('BarcodeCamera', () => {
  it('asks for the barcode type of the cards', () => {
    renderCamera();

    expect(getCameraProps().barcodeScannerSettings.barcodeTypes).toContain('code128');
  });

  it('reports the text and position of a barcode', () => {
    const { onBarcode } = renderCamera();
    const cornerPoints = [
      { x: 100, y: 320 },
      { x: 260, y: 320 },
      { x: 100, y: 280 },
      { x: 260, y: 280 },
    ];

    getCameraProps().onBarcodeScanned({ type: 'code128', data: 'TRD-24', cornerPoints });

    expect(onBarcode).toHaveBeenCalledWith({ data: 'TRD-24', center: { x: 180, y: 300 } });
  });

  it('reports a barcode without corner points as having no position', () => {
    const { onBarcode } = renderCamera();

    getCameraProps().onBarcodeScanned({ type: 'code128', data: 'TRD-24', cornerPoints: [] });

    expect(onBarcode).toHaveBeenCalledWith({ data: 'TRD-24', center: null });
  });

  it('reports a camera that could not start', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { onError } = renderCamera();

    getCameraProps().onMountError({ message: 'Camera could not be started' });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('switches the torch on', () => {
    renderCamera({ isTorchOn: true });

    expect(getCameraProps().enableTorch).toBe(true);
  });

  it('releases the camera while it is inactive', () => {
    renderCamera({ isActive: false });

    expect(screen.queryByTestId('expo-camera')).toBeNull();
  });
});
