import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Offsets into a scroll view's content, along its scroll axis. */
export interface ScrollRange {
  start: number;
  end: number;
}

type ScrollHandlers = Pick<
  ScrollViewProps,
  'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'
>;

/**
 * Calls `scrollTo` with the nearest offset that shows `range`, whenever the range moves or the
 * scroll view or its content is resized. Spread the result on the scroll view.
 */
export function useScrollIntoView(
  axis: 'x' | 'y',
  range: ScrollRange | null,
  scrollTo: (offset: number) => void,
): ScrollHandlers {
  const offsetRef = useRef(0);
  const [viewportSize, setViewportSize] = useState(0);
  const [contentSize, setContentSize] = useState(0);
  const start = range?.start;
  const end = range?.end;

  useEffect(() => {
    if (start === undefined || end === undefined || viewportSize === 0) return;
    const offset = Math.max(0, Math.min(start, Math.max(offsetRef.current, end - viewportSize)));
    if (offset !== offsetRef.current) scrollTo(offset);
  }, [start, end, viewportSize, contentSize, scrollTo]);

  return {
    onLayout: ({ nativeEvent: { layout } }) =>
      setViewportSize(axis === 'x' ? layout.width : layout.height),
    onContentSizeChange: (width, height) => setContentSize(axis === 'x' ? width : height),
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      offsetRef.current = nativeEvent.contentOffset[axis];
    },
  };
}
