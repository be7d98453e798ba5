import { act, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { FOREIGN_CARD, GAP } from '@/dev/camera/camera-controls';
import { buildProgram } from '@/test/block-builders';
import { advanceTime, pressButton } from '@/test/render-app';
import {
  BUILDER_PATH,
  renderScanner,
  SCANNER_PATH,
  selectMode,
  showCard,
  toggleContinuous,
} from '@/test/scanning/scanner-driver';
import { createScriptedCamera } from '@/test/scanning/scripted-camera';

const renderScriptedScanner = () => renderScanner({ camera: createScriptedCamera() });

describe.each(['card', 'barcode'])('the %s mode', (mode) => {
  it('confirms a card by name, sound, vibration and announcement', async () => {
    const { camera, feedback } = await renderScanner({ mode });

    await showCard(camera, 'horn');

    expect(within(screen.getByTestId('scan-confirmation')).getByText('Horn')).toBeOnTheScreen();
    expect(feedback.playSound).toHaveBeenCalledWith('scan');
    expect(feedback.playHaptic).toHaveBeenCalledWith('success');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Horn added as block 1',
    );
  });

  it('says that a code from outside the deck is not recognised, and stays open', async () => {
    const { camera, getCardIds } = await renderScanner({ mode });

    await showCard(camera, FOREIGN_CARD);
    expect(screen.getByText('Card not recognised')).toBeOnTheScreen();

    await advanceTime(5000);
    expect(screen).toHavePathname(SCANNER_PATH);
    expect(getCardIds()).toEqual([]);
  });

  it('ignores a card outside the guide frame', async () => {
    const { camera, getCardIds } = await renderScanner({ mode });

    act(() => camera.showCards(['horn'], [GAP], [GAP], [GAP]));
    await advanceTime(1000);

    expect(getCardIds()).toEqual([]);
  });
});

describe('with Continuous off', () => {
  it('closes after the 1.5 s confirmation', async () => {
    const { camera } = await renderScriptedScanner();
    await camera.playFrames([11, 11]);

    await advanceTime(1400);
    expect(screen).toHavePathname(SCANNER_PATH);

    await advanceTime(100);
    expect(screen).toHavePathname(BUILDER_PATH);
  });

  it('adds no second card during the confirmation', async () => {
    const { camera, getCardIds } = await renderScriptedScanner();

    await camera.playFrames([11, 11, 24, 24]);

    expect(getCardIds()).toEqual(['forward']);
  });

  it('adds nothing for a marker that only single frames show', async () => {
    const { camera, getCardIds } = await renderScriptedScanner();

    await camera.playFrames([17, null, 17, 11, null]);

    expect(getCardIds()).toEqual([]);
  });

  it('stays open after an undo, and does not add the card again while it is in view', async () => {
    const { camera, getCardIds } = await renderScriptedScanner();
    await camera.holdCard('forward', 200);

    await pressButton('Undo last scan');
    await camera.holdCard('forward', 4000);

    expect(getCardIds()).toEqual([]);
    expect(screen).toHavePathname(SCANNER_PATH);
  });

  it('still shows and appends the card when the haptics reject', async () => {
    const { camera, feedback, getCardIds } = await renderScriptedScanner();
    feedback.playHaptic.mockRejectedValue(new Error('The camera has muted haptics.'));

    await camera.holdCard('forward', 200);

    expect(screen.getByTestId('scan-confirmation')).toBeOnTheScreen();
    expect(getCardIds()).toEqual(['forward']);
  });
});

describe('with Continuous on', () => {
  it('adds different cards without a pause', async () => {
    const { camera, getCardIds } = await renderScriptedScanner();
    toggleContinuous();

    await camera.playFrames([0, 0, 11, 11, 2, 2]);

    expect(getCardIds()).toEqual(['start', 'forward', 'end']);
  });

  it('undoes the scans of this visit, latest first, and no earlier block', async () => {
    const { camera, getCardIds } = await renderScanner({
      program: buildProgram(['start']),
      camera: createScriptedCamera(),
    });
    toggleContinuous();
    await camera.playFrames([11, 11, 24, 24]);
    await advanceTime(2000);

    await pressButton('Undo last scan');
    expect(getCardIds()).toEqual(['start', 'forward']);

    await pressButton('Undo last scan');
    expect(screen.queryByRole('button', { name: 'Undo last scan' })).toBeNull();
  });

  it('applies one duplicate rule to the marker and the barcode of a card', async () => {
    const { camera, getCardIds } = await renderScanner();
    toggleContinuous();
    await showCard(camera, 'beep');

    await selectMode('Barcode');
    await showCard(camera, 'beep');

    expect(getCardIds()).toEqual(['beep']);
  });

  it('adds the 200th block and explains why the next card is refused', async () => {
    const { camera, getCardIds } = await renderScanner({
      program: buildProgram(Array(199).fill('beep')),
      camera: createScriptedCamera(),
    });
    toggleContinuous();

    await camera.playFrames([11, 11, 23, 23]);

    expect(getCardIds().slice(199)).toEqual(['forward']);
    expect(screen.getByText('This program is full. It can hold 200 blocks.')).toBeOnTheScreen();
  });

  it('does not render for frames that change nothing', async () => {
    const { camera } = await renderScriptedScanner();
    toggleContinuous();
    await camera.holdCard('forward', 200);
    const renderCount = camera.getRenderCount();

    await camera.holdCard('forward', 500);
    await camera.playFrames([null, null, 17, null]);

    expect(camera.getRenderCount()).toBe(renderCount);
  });
});
