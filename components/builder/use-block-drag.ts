import { useCallback, useEffect, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useFeedback } from '@/lib/feedback/use-feedback';
import { findDrag, getAutoscrollSpeed, getTargetIndex, type Drag } from './drag-geometry';

export const LONG_PRESS_MS = 300;
// A block that is lifted inside an edge zone must not start scrolling until the finger moves.
const AUTOSCROLL_MIN_TRAVEL = 12;

interface BlockDragOptions {
  isEnabled: boolean;
  /** For each row, the number of rows that move with it. A new array ends the drag. */
  groupSizes: readonly number[];
  rowHeight: number;
  viewportHeight: number;
  /** Must be stable. */
  onAutoscroll: (offset: number) => void;
  onDrop: (fromIndex: number, toIndex: number) => void;
}

interface BlockDrag {
  /** Changes only at lift and drop; everything between them runs on the UI thread. */
  drag: Drag | null;
  gesture: PanGesture;
  fingerY: SharedValue<number>;
  targetIndex: SharedValue<number>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useBlockDrag({
  isEnabled,
  groupSizes,
  rowHeight,
  viewportHeight,
  onAutoscroll,
  onDrop,
}: BlockDragOptions): BlockDrag {
  const playFeedback = useFeedback();
  const [lift, setLift] = useState<{ drag: Drag; groupSizes: readonly number[] } | null>(null);
  const activeDrag = useSharedValue<Drag | null>(null);
  const fingerY = useSharedValue(0);
  const scrollOffset = useSharedValue(0);
  const targetIndex = useSharedValue(0);
  const hasMoved = useSharedValue(false);

  // An edit during the drag, such as Undo under another finger, invalidates its indices and ends it.
  const drag = lift?.groupSizes === groupSizes ? lift.drag : null;
  useEffect(() => activeDrag.set(null), [groupSizes, activeDrag]);

  function liftGroup(newDrag: Drag): void {
    playFeedback({ haptic: 'impact' });
    setLift({ drag: newDrag, groupSizes });
  }

  function dropGroup(fromIndex: number, toIndex: number): void {
    setLift(null);
    if (toIndex !== fromIndex) onDrop(fromIndex, toIndex);
  }

  const gesture = Gesture.Pan()
    .withTestId('block-drag')
    .enabled(isEnabled)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ y }) => {
      const newDrag = findDrag(y + scrollOffset.get(), rowHeight, groupSizes);
      if (!newDrag) return;
      activeDrag.set(newDrag);
      fingerY.set(y);
      targetIndex.set(newDrag.fromIndex);
      hasMoved.set(false);
      scheduleOnRN(liftGroup, newDrag);
    })
    .onUpdate(({ y, translationY }) => {
      const current = activeDrag.get();
      if (!current) return;
      fingerY.set(clamp(y, 0, viewportHeight));
      targetIndex.set(getTargetIndex(current, fingerY.get() + scrollOffset.get(), rowHeight));
      if (Math.abs(translationY) > AUTOSCROLL_MIN_TRAVEL) hasMoved.set(true);
    })
    .onEnd((_, isCompleted) => {
      const current = activeDrag.get();
      if (!current) return;
      activeDrag.set(null);
      scheduleOnRN(
        dropGroup,
        current.fromIndex,
        isCompleted ? targetIndex.get() : current.fromIndex,
      );
    });

  // `useFrameCallback` registers its callback again whenever the function changes.
  const advanceAutoscroll = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const current = activeDrag.get();
      if (!current || !hasMoved.get()) return;
      const offset = scrollOffset.get();
      const distance =
        getAutoscrollSpeed(fingerY.get(), viewportHeight) * (timeSincePreviousFrame ?? 0);
      const rowCount = current.maxIndex + current.gapRowCount;
      const maxOffset = Math.max(offset, (rowCount + 1) * rowHeight - viewportHeight);
      const nextOffset = clamp(offset + distance, 0, maxOffset);
      if (nextOffset === offset) return;
      scrollOffset.set(nextOffset);
      targetIndex.set(getTargetIndex(current, fingerY.get() + nextOffset, rowHeight));
      scheduleOnRN(onAutoscroll, nextOffset);
    },
    [
      activeDrag,
      hasMoved,
      scrollOffset,
      fingerY,
      targetIndex,
      rowHeight,
      viewportHeight,
      onAutoscroll,
    ],
  );
  const autoscroll = useFrameCallback(advanceAutoscroll, false);
  useEffect(() => autoscroll.setActive(drag !== null), [autoscroll, drag]);

  return {
    drag,
    gesture,
    fingerY,
    targetIndex,
    onScroll: ({ nativeEvent }) => {
      // During a drag the list follows `scrollOffset`, so its events are older than that value.
      if (!drag) scrollOffset.set(nativeEvent.contentOffset.y);
    },
  };
}
