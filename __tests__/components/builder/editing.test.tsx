import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  dragBlock,
  dropLiftedBlock,
  getBlockButton,
  liftBlock,
  listBlockLabels,
  moveLiftedBlock,
  renderBuilder,
  swipeBlock,
} from '@/test/builder/builder-driver';
import { advanceTime, pressButton } from '@/test/render-app';

const FLAT_PROGRAM = ['start', 'forward', 'beep', 'end'];
const FLAT_LABELS = ['Start', 'Forward', 'Beep', 'End'];
const LOOP_PROGRAM = ['start', 'repeat', 'forward', 'end', 'beep', 'end'];

describe('dragging', () => {
  it('moves a loop with its body and End', async () => {
    await renderBuilder(LOOP_PROGRAM);

    await dragBlock(2, 3);

    expect(listBlockLabels()).toEqual([
      'Start',
      'Beep',
      'Repeat',
      'Forward',
      'End of Repeat',
      'End',
    ]);
  });

  it('puts a loop that is dropped over the bottom bar last', async () => {
    await renderBuilder(LOOP_PROGRAM);

    await dragBlock(2, 40);

    expect(listBlockLabels()).toEqual([
      'Start',
      'Beep',
      'End',
      'Repeat',
      'Forward',
      'End of Repeat',
    ]);
  });

  it('is reversed by one Undo', async () => {
    await renderBuilder(LOOP_PROGRAM);
    await dragBlock(2, 40);

    await pressButton('Undo last change');

    expect(listBlockLabels()).toEqual([
      'Start',
      'Repeat',
      'Forward',
      'End of Repeat',
      'Beep',
      'End',
    ]);
  });

  it('is repeated by Redo', async () => {
    await renderBuilder(FLAT_PROGRAM);
    await dragBlock(3, 2);
    await pressButton('Undo last change');

    await pressButton('Redo');

    expect(listBlockLabels()).toEqual(['Start', 'Beep', 'Forward', 'End']);
  });

  it('changes nothing when the system cancels it', async () => {
    await renderBuilder(FLAT_PROGRAM);

    await dragBlock(3, 2, State.CANCELLED);

    expect(listBlockLabels()).toEqual(FLAT_LABELS);
  });

  it('ends without a move when another finger undoes the lifted block', async () => {
    await renderBuilder(['start', 'beep']);
    await pressButton('End goes here');
    await liftBlock(3);
    await moveLiftedBlock(1);

    await pressButton('Undo last change');
    await dropLiftedBlock();

    expect(listBlockLabels()).toEqual(['Start', 'Beep']);
  });
});

describe('swiping', () => {
  it('removes the block', async () => {
    await renderBuilder(FLAT_PROGRAM);

    await swipeBlock(2);

    expect(listBlockLabels()).toEqual(['Start', 'Beep', 'End']);
  });

  it('keeps the block after a short swipe', async () => {
    await renderBuilder(FLAT_PROGRAM);

    await swipeBlock(2, -40);

    expect(listBlockLabels()).toEqual(FLAT_LABELS);
  });

  it('restores the block from the toast', async () => {
    await renderBuilder(FLAT_PROGRAM);
    await swipeBlock(2);

    await pressButton('Undo');

    expect(listBlockLabels()).toEqual(FLAT_LABELS);
  });

  it('does not reopen the sheet of a restored block', async () => {
    await renderBuilder(FLAT_PROGRAM);
    await pressButton(/^Block 2:/);
    await swipeBlock(2);

    await pressButton('Undo');

    expect(screen.queryByText('Block 2 of 4')).toBeNull();
  });

  it('shows the toast for 5 s', async () => {
    await renderBuilder(FLAT_PROGRAM);
    await swipeBlock(2);

    await advanceTime(4500);
    expect(screen.getByText('Forward removed')).toBeOnTheScreen();
    await advanceTime(500);
    expect(screen.queryByText('Forward removed')).toBeNull();
  });

  it('announces each of two identical removals', async () => {
    await renderBuilder(['start', 'beep', 'beep', 'end']);
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await swipeBlock(2);
    await swipeBlock(3);

    expect(announce.mock.calls).toEqual([['Beep removed'], ['Beep removed']]);
  });

  it('hides the toast at the next edit', async () => {
    await renderBuilder(FLAT_PROGRAM);
    await swipeBlock(2);

    await dragBlock(2, 1);

    expect(screen.queryByText('Forward removed')).toBeNull();
  });
});

describe('accessibility actions', () => {
  it.each([
    ['moveUp', ['Forward', 'Start', 'Beep', 'End']],
    ['moveDown', ['Start', 'Beep', 'Forward', 'End']],
    ['duplicate', ['Start', 'Forward', 'Forward', 'Beep', 'End']],
    ['remove', ['Start', 'Beep', 'End']],
  ])('applies %s without a gesture', async (actionName, expectedLabels) => {
    await renderBuilder(FLAT_PROGRAM);

    fireEvent(getBlockButton(2), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();

    expect(listBlockLabels()).toEqual(expectedLabels);
  });
});

describe('limits', () => {
  it('refuses the 201st block with a message', async () => {
    await renderBuilder(['start', ...Array(198).fill('beep'), 'end']);

    await pressButton(/^Block 2:/);
    await pressButton('Duplicate');

    expect(screen.getByText('This program is full. It can hold 200 blocks.')).toBeOnTheScreen();
  });

  it.each(['Scan', 'NFC', 'Add from library', /^Block 2:/])(
    'explains why %s does nothing while code controls the program',
    async (name) => {
      await renderBuilder(FLAT_PROGRAM, { source: 'code', editedCode: 'import car' });

      await pressButton(name);

      expect(screen.getByText(/^This program uses edited code/)).toBeOnTheScreen();
    },
  );
});
