import { useLayoutEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { getRowShift, type Drag } from './drag-geometry';

const DROP_IN_DISTANCE = 36;
const DROP_IN_CONFIG = { duration: 450, dampingRatio: 0.6 };
const SHIFT_CONFIG = { duration: 140 };

export interface RowMotion {
  rowIndex: number;
  rowHeight: number;
  isNew: boolean;
  drag: Drag | null;
  targetIndex: SharedValue<number>;
}

/** Drops a new row in, and slides a row aside for a dragged group. */
export function useRowMotion({
  rowIndex,
  rowHeight,
  isNew,
  drag,
  targetIndex,
}: RowMotion): AnimatedStyle<ViewStyle> {
  const dropInProgress = useSharedValue(1);

  useLayoutEffect(() => {
    dropInProgress.set(isNew ? 0 : 1);
    if (isNew) dropInProgress.set(withSpring(1, DROP_IN_CONFIG));
  }, [isNew, dropInProgress]);

  return useAnimatedStyle(() => {
    if (!drag) {
      const progress = dropInProgress.get();
      return {
        opacity: Math.min(1, progress * 2),
        transform: [{ translateY: (progress - 1) * DROP_IN_DISTANCE }],
      };
    }
    const isLifted = rowIndex >= drag.fromIndex && rowIndex < drag.fromIndex + drag.gapRowCount;
    const shift = isLifted ? 0 : getRowShift(drag, rowIndex, targetIndex.get());
    return {
      opacity: isLifted ? 0 : 1,
      transform: [{ translateY: withTiming(shift * rowHeight, SHIFT_CONFIG) }],
    };
  });
}
