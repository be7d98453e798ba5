import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler } from 'react-native';
import {
  firePan,
  getBlockButton,
  listBlockLabels,
  renderBuilder,
} from '@/test/builder/builder-driver';
import { advanceTime, pressButton } from '@/test/render-app';

async function openBlockSheet(cardId) {
  await renderBuilder(['start', cardId, 'end']);
  await pressButton(/^Block 2:/);
}

async function expectSavedValue(expectedValue) {
  await pressButton('Close');
  expect(getBlockButton(2).props.accessibilityLabel.split(', ')[1]).toBe(expectedValue);
}

function typeNumber(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label)[0], text);
}

describe('the block sheet', () => {
  it('announces its title', async () => {
    await openBlockSheet('horn');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Horn');
  });

  it("exposes none of the library's own labels to screen readers", async () => {
    await openBlockSheet('horn');

    expect(screen.queryAllByLabelText(/bottom sheet/i)).toEqual([]);
  });

  it('steps a number', async () => {
    await openBlockSheet('forward');

    await pressButton('More');

    await expectSavedValue('21 cm');
  });

  it('steps to the limit while a stepper is held', async () => {
    await openBlockSheet('repeat');

    fireEvent(screen.getByRole('button', { name: 'Less' }), 'longPress');
    for (let tickCount = 0; tickCount < 6; tickCount++) await advanceTime(70);

    await expectSavedValue('1 time');
  });

  it('applies a preset', async () => {
    await openBlockSheet('turn_left');

    fireEvent.press(screen.getByRole('radio', { name: '180°' }));

    await expectSavedValue('180°');
  });

  it('sets a left turn counterclockwise on the dial', async () => {
    await openBlockSheet('turn_left');

    await firePan('angle-dial', [{ x: 30, y: 170 }]);

    await expectSavedValue('135°');
  });

  it('sets the maximum at the end of the slider', async () => {
    await openBlockSheet('forward');
    fireEvent(screen.getByTestId('slider', { includeHiddenElements: true }), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });

    await firePan('slider', [{ x: 299, y: 0 }]);

    await expectSavedValue('200 cm');
  });

  it('picks a named color', async () => {
    await openBlockSheet('light_color');

    fireEvent.press(screen.getByRole('radio', { name: 'Pink' }));

    await expectSavedValue('Pink');
  });

  it('edits each parameter of Arc on its own tab', async () => {
    await openBlockSheet('arc');

    fireEvent.press(screen.getByRole('tab', { name: /^Circle radius/ }));
    await pressButton('Less');

    await expectSavedValue('Right · 19 cm · 90°');
  });

  it('writes a typed 0,5 as 0.5 in the Python', async () => {
    await openBlockSheet('wait');

    typeNumber('Seconds', '0,5');
    await pressButton('Close');
    await pressButton('Code');

    expect(screen.getByLabelText(/car\.wait_seconds\(0\.5\)/)).toBeOnTheScreen();
  });

  it('names the range when a typed number is outside it', async () => {
    await openBlockSheet('forward');

    typeNumber('Distance', '900');

    expect(screen.getByText('Pick a number from 1 to 200')).toBeOnTheScreen();
  });

  it('undoes all changes of one opening at once', async () => {
    await openBlockSheet('forward');
    await pressButton('More');
    await pressButton('More');
    await pressButton('Close');

    await pressButton('Undo last change');

    expect(getBlockButton(2)).toHaveAccessibleName('Block 2: Forward, 20 cm');
  });

  it('moves the block with a button', async () => {
    await openBlockSheet('beep');

    await pressButton('Move down');
    await pressButton('Close');

    expect(listBlockLabels()).toEqual(['Start', 'End', 'Beep']);
  });

  it('opens again while it is still closing', async () => {
    await openBlockSheet('forward');
    await pressButton('Close');

    await pressButton(/^Block 2:/);
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
  });

  it("closes on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openBlockSheet('forward');

    const [, handleBackPress] = addListener.mock.lastCall;
    act(() => handleBackPress());

    expect(listBlockLabels()).toEqual(['Start', 'Forward', 'End']);
  });
});
