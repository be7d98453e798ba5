import type { CameraOrientation, Frame } from 'react-native-vision-camera';
import type { LuminanceFrame } from '@/lib/aruco/types';
import type { FrameGeometry, FrameRotation } from '@/lib/scanning/preview-geometry';

/** `orientation` says how the pixels are turned, so `left` needs a clockwise quarter turn. */
const ROTATION_BY_ORIENTATION: Record<CameraOrientation, FrameRotation> = {
  up: 0,
  left: 90,
  down: 180,
  right: 270,
};

export function readFrameGeometry(frame: Frame): FrameGeometry {
  'worklet';
  return {
    width: frame.width,
    height: frame.height,
    rotation: ROTATION_BY_ORIENTATION[frame.orientation],
  };
}

/** Returns a view of the Y plane, which is valid until `frame.dispose()`. */
export function readLuminanceFrame(frame: Frame): LuminanceFrame {
  'worklet';
  const plane = frame.getPlanes()[0];
  if (!plane) throw new Error(`A frame with pixelFormat "${frame.pixelFormat}" has no Y plane.`);
  return {
    data: new Uint8Array(plane.getPixelBuffer()),
    // On Android `plane.width` is the stride and `plane.height` can be fractional.
    width: frame.width,
    height: frame.height,
    bytesPerRow: plane.bytesPerRow,
  };
}
