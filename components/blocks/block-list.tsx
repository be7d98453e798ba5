import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, type ReactElement } from 'react';
import { analyzeStructure, type BlockNode } from '@/lib/program/analyze-structure';
import type { Block } from '@/lib/program/program';
import { BlockCanvas, type CanvasSize } from './block-canvas';
import { LIST_TOP_PADDING, useRowHeight } from './block-metrics';
import { BlockRow } from './block-row';
import { createBlockView } from './describe-block';
import { getRunMarks, type RunProgress } from './run-marks';
import { useRowScrolling } from './use-row-scrolling';

interface BlockListProps extends RunProgress {
  blocks: readonly Block[];
}

function SizedBlockList({
  blocks,
  rowWidth,
  height,
  ...progress
}: BlockListProps & CanvasSize): ReactElement {
  const rowHeight = useRowHeight();
  const nodes = useMemo(() => analyzeStructure(blocks), [blocks]);
  const { listRef, scrollRowIntoView } = useRowScrolling<BlockNode>(rowHeight, height);

  const markedPosition = progress.errorPosition ?? progress.activePosition;
  useEffect(() => {
    if (markedPosition) scrollRowIntoView(markedPosition - 1);
  }, [markedPosition, scrollRowIntoView]);

  return (
    <FlashList
      ref={listRef}
      role="list"
      data={nodes}
      keyExtractor={(node) => node.block.id}
      contentContainerStyle={{ paddingTop: LIST_TOP_PADDING, paddingBottom: 2 * LIST_TOP_PADDING }}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: node }) => (
        <BlockRow
          {...createBlockView(node, blocks)}
          {...getRunMarks(node.block.position, progress)}
          rowWidth={rowWidth}
          rowHeight={rowHeight}
        />
      )}
    />
  );
}

/** A read-only program that fills its parent and keeps the running or failing block in view. */
export function BlockList(props: BlockListProps): ReactElement {
  return <BlockCanvas>{(size) => <SizedBlockList {...props} {...size} />}</BlockCanvas>;
}
