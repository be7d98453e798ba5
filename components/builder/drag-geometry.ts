import { clamp } from 'react-native-reanimated';
import { LIST_TOP_PADDING } from '@/components/blocks/block-metrics';

// A larger gap would need rows that the list has not mounted.
const MAX_GAP_ROW_COUNT = 4;
const AUTOSCROLL_ZONE = 64;
const MAX_AUTOSCROLL_DP_PER_MS = 1.1;

export interface Drag {
  fromIndex: number;
  groupSize: number;
  /** The rows that the group occupies while it is dragged; a long group is shortened. */
  gapRowCount: number;
  /** The largest index at which the group can start. */
  maxIndex: number;
  /** The distance from the top of the group to the finger. */
  grabOffset: number;
}

/** Returns the drag that starts at `contentY`, or null if there is no row. */
export function findDrag(
  contentY: number,
  rowHeight: number,
  groupSizes: readonly number[],
): Drag | null {
  'worklet';
  const fromIndex = Math.floor((contentY - LIST_TOP_PADDING) / rowHeight);
  const groupSize = groupSizes[fromIndex];
  if (groupSize === undefined) return null;
  return {
    fromIndex,
    groupSize,
    gapRowCount: Math.min(groupSize, MAX_GAP_ROW_COUNT),
    maxIndex: groupSizes.length - groupSize,
    grabOffset: contentY - LIST_TOP_PADDING - fromIndex * rowHeight,
  };
}

export function getTargetIndex(drag: Drag, contentY: number, rowHeight: number): number {
  'worklet';
  const index = Math.round((contentY - drag.grabOffset - LIST_TOP_PADDING) / rowHeight);
  return clamp(index, 0, drag.maxIndex);
}

/** The number of rows by which the list row at `rowIndex` moves to open the gap at `targetIndex`. */
export function getRowShift(drag: Drag, rowIndex: number, targetIndex: number): number {
  'worklet';
  if (rowIndex < drag.fromIndex) return rowIndex >= targetIndex ? drag.gapRowCount : 0;
  return rowIndex - drag.gapRowCount < targetIndex ? -drag.gapRowCount : 0;
}

/** In dp per ms, negative upward. It grows as the finger goes deeper into an edge zone. */
export function getAutoscrollSpeed(fingerY: number, viewportHeight: number): number {
  'worklet';
  const topDepth = Math.max(0, AUTOSCROLL_ZONE - fingerY);
  const bottomDepth = Math.max(0, fingerY - (viewportHeight - AUTOSCROLL_ZONE));
  const fraction = clamp((bottomDepth - topDepth) / AUTOSCROLL_ZONE, -1, 1);
  return fraction * Math.abs(fraction) * MAX_AUTOSCROLL_DP_PER_MS;
}

/** Splits `rows` into the list with its group shortened to the gap, and the rows under the finger. */
export function splitDraggedRows<Row>(
  rows: readonly Row[],
  drag: Drag,
): { listRows: Row[]; liftedRows: Row[] } {
  const { fromIndex, groupSize, gapRowCount } = drag;
  const endIndex = fromIndex + groupSize;
  const liftedRows = [...rows.slice(fromIndex, fromIndex + gapRowCount - 1), rows[endIndex - 1]!];
  return {
    listRows: [...rows.slice(0, fromIndex), ...liftedRows, ...rows.slice(endIndex)],
    liftedRows,
  };
}
