import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Keyboard, ScrollView } from 'react-native';
import {
  CODE_PROGRAM,
  EDITED_BANNER,
  enterCode,
  getCodeInput,
  getEditorText,
  moveCaret,
  openEditor,
} from '@/test/code/open-editor';
import { pressButton } from '@/test/render-app';

const PASTED_CODE = 'car.set_mode(“rc”)\r\nx\u00A0= 2 – 1';

describe('the key row', () => {
  it('types a symbol at the caret', async () => {
    await openEditor();
    enterCode('ab');
    moveCaret(1);
    await pressButton('Type (');
    await pressButton('Type )');
    expect(getEditorText()).toBe('a()b');
  });

  it('indents the line of the caret', async () => {
    await openEditor();
    enterCode('a\nb');
    moveCaret(3);
    await pressButton('Indent');
    expect(getEditorText()).toBe('a\n    b');
  });

  it('controls the caret only until the next keystroke', async () => {
    await openEditor();
    await pressButton('Type #');
    expect(getCodeInput().props.selection).toEqual({ start: 1, end: 1 });

    enterCode('#a');
    expect(getCodeInput().props.selection).toBeUndefined();
  });
});

describe('the car reference', () => {
  it('adds a call below the caret', async () => {
    await openEditor(CODE_PROGRAM);
    await pressButton('Car functions');
    await pressButton('Add car.turn_left(90)');
    expect(getEditorText()).toBe('print("hi")\ncar.turn_left(90)\n');
  });

  it('states the range of an argument', async () => {
    await openEditor();
    await pressButton('Car functions');
    expect(screen.getByText('Seconds: 0.1 to 30 s')).toBeOnTheScreen();
  });
});

describe('pasted characters', () => {
  it('stay as they are until the repair is chosen', async () => {
    await openEditor();
    enterCode(PASTED_CODE);
    expect(getEditorText()).toBe(PASTED_CODE);
  });

  it('are repaired with one tap', async () => {
    await openEditor();
    enterCode(PASTED_CODE);
    await pressButton('Fix them');

    expect(getEditorText()).toBe('car.set_mode("rc")\nx = 2 - 1');
    expect(screen.queryByRole('button', { name: 'Fix them' })).toBeNull();
  });
});

describe('a 1 MB paste', () => {
  it('is refused with a message, and the text stays as it was', async () => {
    await openEditor(CODE_PROGRAM);

    enterCode('pass\n'.repeat(200_000));

    expect(screen.getByText(/^That is too long to paste/)).toBeOnTheScreen();
    expect(getEditorText()).toBe(CODE_PROGRAM.editedCode);
  });
});

describe('the byte counter', () => {
  it('appears near the limit and counts UTF-8 bytes', async () => {
    await openEditor();
    expect(screen.queryByText(/bytes/)).toBeNull();

    enterCode('é'.repeat(9000));
    expect(screen.getByText('18,000 of 20,480 bytes')).toBeOnTheScreen();
  });
});

describe('with the keyboard open', () => {
  afterEach(() => act(() => void DeviceEventEmitter.emit('keyboardDidHide', {})));

  it('gives the space of the banner to the code and offers to hide the keyboard', async () => {
    await openEditor(CODE_PROGRAM);
    act(() => void DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

    expect(screen.queryByText(EDITED_BANNER)).toBeNull();
    expect(screen.getByRole('button', { name: 'Hide keyboard' })).toBeOnTheScreen();
  });

  it('hides the keyboard after a save, which uncovers the banner', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openEditor();
    enterCode('pass');
    dismissKeyboard.mockClear();

    await pressButton('Save');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('scrolls to the caret when the visible area shrinks above it', async () => {
    const setViewportHeight = (height) =>
      fireEvent(screen.getByTestId('code-input'), 'layout', {
        nativeEvent: { layout: { height } },
      });
    await openEditor();
    enterCode('\n'.repeat(10));
    moveCaret(10);
    setViewportHeight(700);
    ScrollView.prototype.scrollTo.mockClear();

    setViewportHeight(200);

    const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
    expect(y + 200).toBeGreaterThan(11 * getCodeInput().props.style.lineHeight);
  });
});
