import { act } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getRowCenterY, renderBuilder } from '@/test/builder/builder-driver';
import { listRowLabels, trackRenders } from '@/test/builder/track-renders';
import { advanceTime, pressButton } from '@/test/render-app';

const LARGEST_PROGRAM = ['start', 'repeat', 'forward', 'end', ...Array(195).fill('forward'), 'end'];

describe('the Builder at 200 blocks', () => {
  it('renders 1 row for a parameter edit', async () => {
    await renderBuilder(LARGEST_PROGRAM);
    await pressButton(/^Block 3:/);
    const listRendered = trackRenders();

    await pressButton('More');

    expect(listRowLabels(listRendered())).toEqual(['Block 3: Forward, 21 cm, inside 1 block']);
  });

  it('renders nothing between lift and drop', async () => {
    await renderBuilder(LARGEST_PROGRAM);
    const getHandlers = () => getByGestureTestId('block-drag').handlers;
    act(() => getHandlers().onStart({ y: getRowCenterY(2) }));
    await advanceTime(100);
    const listRendered = trackRenders();

    for (const position of [3, 4, 5, 6]) {
      act(() => getHandlers().onUpdate({ y: getRowCenterY(position), translationY: 100 }));
      await advanceTime(100);
    }

    expect(listRendered()).toHaveLength(0);
  });
});
