import type { ReactElement } from 'react';
import { PanelChoice, PanelSection } from '../panel/panel-controls';
import type { FakeCamera } from './fake-camera';

const BOOLEANS = [true, false];

/** The scanner reads permission and hardware when it opens, and on a return to the foreground. */
export function CameraPanel({ camera: { controls } }: { camera: FakeCamera }): ReactElement {
  return (
    <PanelSection title="Camera">
      <PanelChoice
        label="Permission"
        controls={controls}
        field="permission"
        values={['granted', 'undetermined', 'denied']}
      />
      <PanelChoice
        label="Prompt answer"
        controls={controls}
        field="promptAnswer"
        values={['granted', 'denied']}
      />
      <PanelChoice label="Has a camera" controls={controls} field="hasCamera" values={BOOLEANS} />
      <PanelChoice label="Has a torch" controls={controls} field="hasTorch" values={BOOLEANS} />
      <PanelChoice
        label="Marker camera fails"
        controls={controls}
        field="isMarkerCameraFailing"
        values={BOOLEANS}
      />
      <PanelChoice
        label="Barcode camera fails"
        controls={controls}
        field="isBarcodeCameraFailing"
        values={BOOLEANS}
      />
      <PanelChoice label="Card tray" controls={controls} field="isTrayVisible" values={BOOLEANS} />
    </PanelSection>
  );
}
