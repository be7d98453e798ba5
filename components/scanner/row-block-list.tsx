import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { getRowWidth, useRowHeight } from '@/components/blocks/block-metrics';
import { BlockRow } from '@/components/blocks/block-row';
import { createBlockView } from '@/components/blocks/describe-block';
import { analyzeStructure } from '@/lib/program/analyze-structure';
import type { Block } from '@/lib/program/program';

const MIN_VISIBLE_ROW_COUNT = 2.5;

interface RowBlockListProps {
  blocks: readonly Block[];
  /** Height of the window that the rest of the sheet needs. */
  reservedHeight: number;
}

/** Scrolls by itself, so that the review's buttons stay in view under a long row. */
export function RowBlockList({ blocks, reservedHeight }: RowBlockListProps): ReactElement {
  const window = useWindowDimensions();
  const rowHeight = useRowHeight();
  const [width, setWidth] = useState(window.width);
  // Half a row is cut off, to show that there are more.
  const fittingRowCount = Math.round((window.height - reservedHeight) / rowHeight) - 0.5;

  return (
    <ScrollView
      role="list"
      nestedScrollEnabled
      className="grow-0 rounded-3xl border-2 border-border bg-card"
      contentContainerClassName="py-2.5"
      style={{ maxHeight: Math.max(MIN_VISIBLE_ROW_COUNT, fittingRowCount) * rowHeight + 12 }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {analyzeStructure(blocks).map((node) => (
        <BlockRow
          key={node.block.id}
          {...createBlockView(node, blocks)}
          rowWidth={getRowWidth(width)}
          rowHeight={rowHeight}
        />
      ))}
    </ScrollView>
  );
}
