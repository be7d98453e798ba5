import { act, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { Polygon, Text as SvgText } from 'react-native-svg';
import { FOREIGN_CARD, GAP } from '@/dev/camera/camera-controls';
import { renderMarkerFrame } from '@/dev/frames/render-marker-frame';
import { detectMarkers } from '@/lib/aruco/detect-markers';
import { THEME_COLORS } from '@/lib/theme/theme-colors';
import { buildProgram } from '@/test/block-builders';
import { listBlockLabels } from '@/test/builder/builder-driver';
import { advanceTime, pressButton } from '@/test/render-app';
import { renderScanner, showRows } from '@/test/scanning/scanner-driver';
import { createScriptedCamera } from '@/test/scanning/scripted-camera';

const renderRowScanner = (specs = []) =>
  renderScanner({ mode: 'row', program: buildProgram(specs) });
const queryAddButton = () => screen.queryByRole('button', { name: 'Add to program' });

function listOutlineProps(elementType, propName) {
  const outlines = within(screen.getByTestId('row-outlines', { includeHiddenElements: true }));
  return outlines.UNSAFE_getAllByType(elementType).map(({ props }) => props[propName]);
}

describe('the preview in Whole row', () => {
  it('requests 1280 x 720 frames', async () => {
    const { camera } = await renderScanner({ mode: 'row', camera: createScriptedCamera() });

    expect(camera.getProps().resolution).toEqual({ width: 1280, height: 720 });
  });

  it('outlines each marker in its category color, with its order number', async () => {
    const { camera } = await renderRowScanner();

    act(() => camera.showCards(['start', FOREIGN_CARD, 'forward']));
    await advanceTime(200);

    const { control, destructive, movement, white } = THEME_COLORS.light;
    const strokes = listOutlineProps(Polygon, 'stroke').filter((stroke) => stroke !== white);
    expect(strokes).toEqual([control, destructive, movement]);
    expect(listOutlineProps(SvgText, 'children')).toEqual(['1', '?', '2']);
  });

  it('does not render for frames that show the same row', async () => {
    const { camera } = await renderScanner({ mode: 'row', camera: createScriptedCamera() });
    const markers = [{ markerId: 11, center: { x: 320, y: 240 }, sideLength: 60 }];
    const frame = renderMarkerFrame({ width: 640, height: 480, markers });
    await camera.playFrames([detectMarkers(frame)]);
    const renderCount = camera.getRenderCount();

    await camera.playFrames([detectMarkers(frame), detectMarkers(frame)]);

    expect(camera.getRenderCount()).toBe(renderCount);
  });

  it('opens no review for a row without a card of the deck', async () => {
    const { camera } = await renderRowScanner();

    await showRows(camera, [FOREIGN_CARD, FOREIGN_CARD]);

    expect(screen.getByText('Card not recognised')).toBeOnTheScreen();
    expect(queryAddButton()).toBeNull();
  });
});

describe('the row review', () => {
  it('shows several rows as blocks in reading order, and changes nothing yet', async () => {
    const { camera, getCardIds } = await renderRowScanner();

    await showRows(camera, ['start', 'beep'], ['beep', 'end']);

    expect(screen.getAllByRole('listitem').map(({ props }) => props['aria-label'])).toEqual([
      'Block 1: Start',
      'Block 2: Beep',
      'Block 3: Beep',
      'Block 4: End',
    ]);
    expect(getCardIds()).toEqual([]);
  });

  it('adds the row as one undo step', async () => {
    const { camera } = await renderRowScanner(['start']);
    await showRows(camera, ['forward', 'horn', 'end']);

    await pressButton('Add to program');
    expect(listBlockLabels()).toEqual(['Start', 'Forward', 'Horn', 'End']);

    await pressButton('Undo last change');
    expect(listBlockLabels()).toEqual(['Start']);
  });

  it('keeps the parameters of cards that are still in order when it replaces', async () => {
    const { camera, getBlocks } = await renderRowScanner(['start', ['forward', { distance: 75 }]]);
    await showRows(camera, ['start', 'horn', 'forward', 'end']);

    await pressButton('Replace program');

    expect(listBlockLabels()).toEqual(['Start', 'Horn', 'Forward', 'End']);
    expect(getBlocks()[2].params).toEqual({ distance: 75 });
  });

  it('replaces the program as one undo step', async () => {
    const { camera } = await renderRowScanner(['start', 'spin']);
    await showRows(camera, ['start', 'horn', 'end']);
    await pressButton('Replace program');

    await pressButton('Undo last change');

    expect(listBlockLabels()).toEqual(['Start', 'Spin']);
  });

  it('keeps its list when the phone is pointed elsewhere', async () => {
    const { camera } = await renderRowScanner();
    await showRows(camera, ['start', 'end']);

    await showRows(camera, ['horn', 'horn', 'horn']);

    expect(screen.getByRole('heading', { name: '2 cards found' })).toBeOnTheScreen();
  });

  it('reads the table afresh after Scan again', async () => {
    const { camera } = await renderRowScanner();
    await showRows(camera, ['start', 'end']);

    await pressButton('Scan again');
    expect(queryAddButton()).toBeNull();

    await showRows(camera, ['start', 'horn', 'end']);
    expect(screen.getByRole('heading', { name: '3 cards found' })).toBeOnTheScreen();
  });

  it('leaves 5 s to move a card before it shows the same row again', async () => {
    const { camera } = await renderRowScanner();
    await showRows(camera, ['start', 'end']);
    await pressButton('Scan again');

    await advanceTime(4900);
    expect(queryAddButton()).toBeNull();

    await advanceTime(300);
    expect(queryAddButton()).toBeOnTheScreen();
  });

  it.each([
    [FOREIGN_CARD, 'Card not recognised after block 2. It is left out.'],
    [GAP, 'There is a gap after block 2. Is a card missing or covered?'],
  ])('shows and announces the problem of a "%s" entry', async (entry, message) => {
    const { camera } = await renderRowScanner();

    await showRows(camera, ['start', 'forward', entry, 'end']);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `3 cards found. ${message}`,
    );
  });

  it('refuses the whole row when it would pass 200 blocks', async () => {
    const { camera, getCardIds } = await renderRowScanner(Array(198).fill('beep'));
    await showRows(camera, ['forward', 'horn', 'end']);

    await pressButton('Add to program');

    expect(screen.getByText(/^These cards do not fit, so none were added/)).toBeOnTheScreen();
    expect(getCardIds()).toHaveLength(198);
  });
});
