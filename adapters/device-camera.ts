import { Camera, type PermissionResponse } from 'expo-camera';
import { getDefaultCameraDevice } from 'react-native-vision-camera';
import type { CameraPermission, CameraService } from '@/lib/scanning/camera-service';
import { BarcodeCamera } from './barcode-camera';
import { MarkerCamera } from './marker-camera';

/** Ignores `status`: Android reports an expired "Only this time" grant as denied, yet prompts. */
function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createDeviceCamera(): CameraService {
  return {
    getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
    findCamera: async () => {
      const device = await getDefaultCameraDevice('back');
      return device ? { hasTorch: device.hasTorch } : null;
    },
    MarkerCamera,
    BarcodeCamera,
  };
}
