import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getRowWidth, useRowHeight } from '@/components/blocks/block-metrics';
import { BlockRow } from '@/components/blocks/block-row';
import { createBlockView } from '@/components/blocks/describe-block';
import { analyzeStructure } from '@/lib/program/analyze-structure';
import type { Block } from '@/lib/program/program';

/** Unlike `BlockList`, it takes the height of its rows, so that a sheet can fit itself to them. */
export function RowBlockList({ blocks }: { blocks: readonly Block[] }): ReactElement {
  const window = useWindowDimensions();
  const rowHeight = useRowHeight();
  const [width, setWidth] = useState(window.width);

  return (
    <View role="list" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {analyzeStructure(blocks).map((node) => (
        <BlockRow
          key={node.block.id}
          {...createBlockView(node, blocks)}
          rowWidth={getRowWidth(width)}
          rowHeight={rowHeight}
        />
      ))}
    </View>
  );
}
