import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useFrameOutput,
  type CameraRef,
  type Frame,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import type { MarkerCameraProps } from '@/lib/scanning/camera-service';
import {
  getCoverRect,
  isSameGeometry,
  type FrameGeometry,
  type Size,
} from '@/lib/scanning/preview-geometry';
import { readFrameGeometry, readLuminanceFrame } from './read-camera-frame';

/** Frames that arrive during a detection are dropped by design; iOS would log each one. */
function ignoreDroppedFrame(): void {}

/**
 * Android's preview stream can have a wider field of view than the frames (4:3 against 16:9).
 * A view with the frame's aspect ratio crops it to the frame, so that overlays line up.
 */
function getPreviewStyle(geometry: FrameGeometry, previewSize: Size): ViewStyle {
  const { x, y, width, height } = getCoverRect(geometry, previewSize);
  return { position: 'absolute', left: x, top: y, width, height };
}

export function MarkerCamera<Detection>(props: MarkerCameraProps<Detection>): ReactNode {
  const { previewSize, resolution, isActive, isTorchOn, analyzeFrame, onError } = props;
  const device = useCameraDevice('back');
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [geometry, setGeometry] = useState<FrameGeometry | null>(null);

  // Keeps the worklet's callbacks stable. It is null after unmount, which drops queued results.
  const latestProps = useRef<MarkerCameraProps<Detection> | null>(null);
  const latestGeometry = useRef<FrameGeometry | null>(null);
  useEffect(() => {
    latestProps.current = props;
    return () => {
      latestProps.current = null;
    };
  });

  const reportDetection = useCallback((detection: Detection, frameGeometry: FrameGeometry) => {
    if (!latestProps.current?.isActive) return;
    if (!latestGeometry.current || !isSameGeometry(latestGeometry.current, frameGeometry)) {
      latestGeometry.current = frameGeometry;
      setGeometry(frameGeometry);
    }
    latestProps.current.onDetect(detection, frameGeometry);
  }, []);
  const reportFrameError = useCallback(() => latestProps.current?.onError(), []);

  const processFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        scheduleOnRN(
          reportDetection,
          analyzeFrame(readLuminanceFrame(frame)),
          readFrameGeometry(frame),
        );
      } catch (error) {
        // VisionCamera logs an exception from this callback, but does not pass it to `onError`.
        scheduleOnRN(reportFrameError);
        throw error;
      } finally {
        frame.dispose();
      }
    },
    [analyzeFrame, reportDetection, reportFrameError],
  );

  const frameOutput = useFrameOutput({
    targetResolution: resolution,
    pixelFormat: 'yuv',
    onFrame: processFrame,
    onFrameDropped: ignoreDroppedFrame,
  });

  // Not the `torchMode` prop: it passes every rejection to `onError`, and Android rejects a
  // request that is superseded or that precedes the start of the session.
  useEffect(() => {
    if (!isRunning) return;
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
  }, [isRunning, isTorchOn]);

  if (!device) return null;

  return (
    <Camera
      ref={cameraRef}
      style={geometry ? getPreviewStyle(geometry, previewSize) : StyleSheet.absoluteFill}
      device={device}
      outputs={[frameOutput]}
      // iOS has one format for all outputs, and by default prefers the preview's: the screen size.
      constraints={[{ resolutionBias: frameOutput }]}
      isActive={isActive}
      // The default follows the accelerometer, which is arbitrary above a table.
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView is not clipped by its parent.
      implementationMode="compatible"
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={(error) => {
        console.warn('The marker camera session failed.', error);
        onError();
      }}
    />
  );
}
