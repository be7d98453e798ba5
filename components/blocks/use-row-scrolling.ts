import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { LIST_TOP_PADDING } from './block-metrics';

interface RowScrolling<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  /** Centers the row at `index`, unless it is already visible with a row to spare below it. */
  scrollRowIntoView: (index: number) => void;
}

/** `visibleHeight` is the part of the list, from its top, that nothing covers. */
export function useRowScrolling<Item>(
  rowHeight: number,
  visibleHeight: number,
): RowScrolling<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isMotionReduced = useReducedMotion();

  const scrollRowIntoView = useCallback(
    (index: number) => {
      const list = listRef.current;
      if (!list) return;
      const rowTop = LIST_TOP_PADDING + index * rowHeight;
      const visibleTop = rowTop - list.getAbsoluteLastScrollOffset();
      if (visibleTop >= 0 && visibleTop + 2 * rowHeight <= visibleHeight) return;
      const offset = Math.max(0, rowTop - (visibleHeight - rowHeight) / 2);
      list.scrollToOffset({ offset, animated: !isMotionReduced });
    },
    [rowHeight, visibleHeight, isMotionReduced],
  );

  return { listRef, scrollRowIntoView };
}
