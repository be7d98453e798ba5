import { act, fireEvent, screen } from 'expo-router/testing-library';
import { StatusBar } from 'react-native';
import { createFakeCamera } from '@/dev/camera/fake-camera';
import { buildProgram } from '@/test/block-builders';
import { advanceTime, pressButton } from '@/test/render-app';
import { renderScanner, showCard } from '@/test/scanning/scanner-driver';
import { createScriptedCamera } from '@/test/scanning/scripted-camera';

const CARD_HINT = 'Put the black square in the frame';
const DENIED_TITLE = 'The camera is switched off';
const FAILED_TITLE = 'The camera stopped working';

async function setActivity(system, activity) {
  act(() => system.controls.setState({ activity }));
  await advanceTime();
}

async function renderFailedScanner() {
  const app = await renderScanner({ controls: { isMarkerCameraFailing: true } });
  await advanceTime(100);
  return app;
}

describe('camera permission', () => {
  it('explains the camera first, and scans once the prompt is accepted', async () => {
    await renderScanner({ controls: { permission: 'undetermined' } });

    await pressButton('Turn on the camera');

    expect(screen.getByText(CARD_HINT)).toBeOnTheScreen();
  });

  it('shows a refusal as denied although the system could prompt again', async () => {
    const getPermission = async () => 'undetermined';
    await renderScanner({
      camera: { ...createFakeCamera(), getPermission, requestPermission: getPermission },
    });

    await pressButton('Turn on the camera');

    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
  });

  it('opens Settings when it is denied', async () => {
    const { system } = await renderScanner({ controls: { permission: 'denied' } });

    await pressButton('Open Settings');

    expect(system.controls.getState().settingsOpenCount).toBe(1);
  });

  it.each([
    ['denied', 'granted', CARD_HINT],
    ['granted', 'denied', DENIED_TITLE],
  ])('follows a change from %s to %s in Settings', async (permission, nextPermission, text) => {
    const { camera, system } = await renderScanner({ controls: { permission } });

    await setActivity(system, 'background');
    camera.controls.setState({ permission: nextPermission });
    await setActivity(system, 'active');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('without a working camera', () => {
  it('offers the library for this program when there is no camera', async () => {
    await renderScanner({ controls: { hasCamera: false } });
    expect(screen.getByText('No camera found')).toBeOnTheScreen();

    await pressButton('Library');

    expect(screen).toHavePathnameWithParams('/library?programId=program-1');
  });

  it('reports a camera list that cannot be read', async () => {
    const findCamera = () => Promise.reject(new Error('CameraX failed to initialize.'));

    await renderScanner({ camera: { ...createFakeCamera(), findCamera } });

    expect(screen.getByText(FAILED_TITLE)).toBeOnTheScreen();
  });

  it('offers the barcode when frames cannot be read', async () => {
    const { camera, getCardIds } = await renderFailedScanner();

    await pressButton('Scan the barcode');
    await showCard(camera, 'beep');

    expect(getCardIds()).toEqual(['beep']);
  });

  it('offers NFC when frames cannot be read', async () => {
    await renderFailedScanner();

    await pressButton('NFC');

    expect(screen.getByText('Hold card to the back of the phone')).toBeOnTheScreen();
  });

  it('scans again after Try again', async () => {
    const { camera, getCardIds } = await renderFailedScanner();
    camera.controls.setState({ isMarkerCameraFailing: false });

    await pressButton('Try again');
    await showCard(camera, 'beep');

    expect(getCardIds()).toEqual(['beep']);
  });

  it('offers the marker when the barcode camera fails', async () => {
    await renderScanner({ mode: 'barcode', controls: { isBarcodeCameraFailing: true } });
    await advanceTime(100);

    await pressButton('Scan the black square');

    expect(screen.getByText(CARD_HINT)).toBeOnTheScreen();
  });
});

describe('the status bar', () => {
  const hasLightContent = () =>
    screen.UNSAFE_getAllByType(StatusBar).some(({ props }) => props.barStyle === 'light-content');

  it('is light over the preview', async () => {
    await renderScanner();

    expect(hasLightContent()).toBe(true);
  });

  it('follows the theme once the preview is gone', async () => {
    await renderFailedScanner();

    expect(hasLightContent()).toBe(false);
  });
});

describe('the camera session', () => {
  it('stops in the background and resumes in the foreground', async () => {
    const { camera, system } = await renderScanner({ camera: createScriptedCamera() });

    await setActivity(system, 'background');
    expect(camera.getProps().isActive).toBe(false);

    await setActivity(system, 'active');
    expect(camera.getProps().isActive).toBe(true);
  });

  it('is released before the camera of the next mode mounts', async () => {
    const BarcodeCamera = jest.fn(() => null);
    const { camera } = await renderScanner({
      camera: { ...createScriptedCamera(), BarcodeCamera },
    });

    fireEvent.press(screen.getByRole('tab', { name: 'Barcode' }));
    expect(camera.getProps()).toBeNull();
    expect(BarcodeCamera).not.toHaveBeenCalled();

    await advanceTime(300);
    expect(BarcodeCamera).toHaveBeenCalled();
  });

  it('switches the torch on', async () => {
    const { camera } = await renderScanner({ camera: createScriptedCamera() });

    await pressButton('Turn the light on');

    expect(camera.getProps().isTorchOn).toBe(true);
  });

  it('has no torch button on a device without a torch', async () => {
    await renderScanner({ controls: { hasTorch: false } });

    expect(screen.getByText(CARD_HINT)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Turn the light on' })).toBeNull();
  });

  it('starts in One card for a mode that does not exist', async () => {
    await renderScanner({ mode: 'qr' });

    expect(screen.getByRole('tab', { name: 'One card' })).toBeSelected();
  });

  it('does not start for a program with edited code, and explains why', async () => {
    const program = buildProgram([], { source: 'code', editedCode: 'import car\n' });

    const { camera } = await renderScanner({ program, camera: createScriptedCamera() });

    expect(screen.getByText(/^This program uses edited code/)).toBeOnTheScreen();
    expect(camera.getProps()).toBeNull();
  });
});
