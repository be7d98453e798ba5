import type { CameraService } from '@/lib/scanning/camera-service';
import { createCameraControls, type CameraControlsStore } from './camera-controls';
import { FakeBarcodeCamera } from './fake-barcode-camera';
import { FakeMarkerCamera } from './fake-marker-camera';

export interface FakeCamera extends CameraService {
  controls: CameraControlsStore;
  /** Replaces the cards in view, one argument per row. With no argument, clears the table. */
  showCards: (...cardRows: string[][]) => void;
}

export function createFakeCamera(): FakeCamera {
  const controls = createCameraControls();

  return {
    controls,
    showCards: (...cardRows) => controls.setState({ cardRows }),
    getPermission: () => Promise.resolve(controls.getState().permission),
    requestPermission: () => {
      const { permission, promptAnswer } = controls.getState();
      if (permission === 'undetermined') controls.setState({ permission: promptAnswer });
      return Promise.resolve(controls.getState().permission);
    },
    findCamera: () => {
      const { hasCamera, hasTorch } = controls.getState();
      return Promise.resolve(hasCamera ? { hasTorch } : null);
    },
    MarkerCamera: (props) => <FakeMarkerCamera {...props} controls={controls} />,
    BarcodeCamera: (props) => <FakeBarcodeCamera {...props} controls={controls} />,
  };
}
