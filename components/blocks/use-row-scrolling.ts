import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { LIST_TOP_PADDING } from './block-metrics';

interface RowScrolling<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  /** Centres the row at `index`, unless it is already visible with a row to spare below it. */
  scrollRowIntoView: (index: number) => void;
}

/** Keeps the block at `followedPosition`, if any, in view. */
export function useRowScrolling<Item>(
  rowHeight: number,
  viewportHeight: number,
  followedPosition?: number | null,
): RowScrolling<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isMotionReduced = useReducedMotion();

  const scrollRowIntoView = useCallback(
    (index: number) => {
      const list = listRef.current;
      if (!list) return;
      const rowTop = LIST_TOP_PADDING + index * rowHeight;
      const visibleTop = rowTop - list.getAbsoluteLastScrollOffset();
      if (visibleTop >= 0 && visibleTop + 2 * rowHeight <= viewportHeight) return;
      const offset = Math.max(0, rowTop - (viewportHeight - rowHeight) / 2);
      list.scrollToOffset({ offset, animated: !isMotionReduced });
    },
    [rowHeight, viewportHeight, isMotionReduced],
  );

  useEffect(() => {
    if (followedPosition) scrollRowIntoView(followedPosition - 1);
  }, [followedPosition, scrollRowIntoView]);

  return { listRef, scrollRowIntoView };
}
