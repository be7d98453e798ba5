import type { ComponentType, ReactNode } from 'react';
import type { LuminanceFrame, Point } from '../aruco/types';
import type { FrameGeometry, Size } from './preview-geometry';

/** `undetermined` means that `requestPermission` can show the system prompt. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraInfo {
  hasTorch: boolean;
}

export interface CameraViewProps {
  /** Size of the parent view, which the preview covers. */
  previewSize: Size;
  isActive: boolean;
  isTorchOn: boolean;
  /** The camera could not start, or a frame could not be read. */
  onError: () => void;
}

export interface MarkerCameraProps<Detection> extends CameraViewProps {
  /** A target, not a guarantee. Must be a module constant: a new object restarts the session. */
  resolution: Size;
  /** A worklet that runs on every frame, on the camera thread. It must return plain data. */
  analyzeFrame: (frame: LuminanceFrame) => Detection;
  /** Called on the JavaScript thread once per frame. */
  onDetect: (detection: Detection, geometry: FrameGeometry) => void;
}

export interface Barcode {
  data: string;
  /** In preview coordinates. Null when the platform does not locate the barcode. */
  center: Point | null;
}

export interface BarcodeCameraProps extends CameraViewProps {
  /** Called repeatedly while a barcode is in view. */
  onBarcode: (barcode: Barcode) => void;
}

export interface CameraService {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Resolves to null when the device has no back camera. */
  findCamera: () => Promise<CameraInfo | null>;
  /** Each camera component opens its own capture session: mount one at a time. */
  MarkerCamera: <Detection>(props: MarkerCameraProps<Detection>) => ReactNode;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
}
