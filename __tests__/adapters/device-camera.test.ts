import { Camera } from 'expo-camera';
import { getDefaultCameraDevice } from 'react-native-vision-camera';
import { createDeviceCamera } from '@/adapters/device-camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('react-native-vision-camera', () => ({ getDefaultCameraDevice: jest.fn() }));

describe('createDeviceCamera', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads the permission %j as %s', async (response, expected) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(response);

    await expect(createDeviceCamera().getPermission()).resolves.toBe(expected);
  });

  it('returns the answer to the system prompt', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

    await expect(createDeviceCamera().requestPermission()).resolves.toBe('granted');
  });

  it('reports a back camera that has no torch', async () => {
    getDefaultCameraDevice.mockResolvedValue({ id: '0', hasTorch: false });

    await expect(createDeviceCamera().findCamera()).resolves.toEqual({ hasTorch: false });
  });

  it('finds no camera on a device without a back camera', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);

    await expect(createDeviceCamera().findCamera()).resolves.toBeNull();
  });
});
