import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, type ReactElement } from 'react';
import { analyzeStructure, type BlockNode } from '@/lib/program/analyze-structure';
import type { Block } from '@/lib/program/program';
import { BlockCanvas, type CanvasSize } from './block-canvas';
import { LIST_TOP_PADDING, useRowHeight } from './block-metrics';
import { BlockRow } from './block-row';
import { createBlockView, type BlockView } from './describe-block';
import { useRowScrolling } from './use-row-scrolling';

interface BlockListProps {
  blocks: readonly Block[];
  /** The 1-based position of the running block. */
  activePosition?: number | null;
  errorPosition?: number | null;
  /** The latest iteration of each Repeat, by position. It is shown while that loop is running. */
  loopIterations?: Readonly<Record<number, number>>;
}

function SizedBlockList({
  blocks,
  activePosition,
  errorPosition,
  loopIterations,
  rowWidth,
  height,
}: BlockListProps & CanvasSize): ReactElement {
  const rowHeight = useRowHeight();
  const nodes = useMemo(() => analyzeStructure(blocks), [blocks]);
  const { listRef, scrollRowIntoView } = useRowScrolling<BlockNode>(rowHeight, height);
  const markedPosition = errorPosition ?? activePosition;

  useEffect(() => {
    if (markedPosition) scrollRowIntoView(markedPosition - 1);
  }, [markedPosition, scrollRowIntoView]);

  function getMark({ block }: BlockNode): BlockView['mark'] {
    if (block.position === errorPosition) return 'error';
    return block.position === activePosition ? 'active' : undefined;
  }

  function getLoopIteration({ block, closerIndex }: BlockNode): number | undefined {
    if (!markedPosition || closerIndex === null) return undefined;
    const isLoopRunning = markedPosition >= block.position && markedPosition <= closerIndex;
    return isLoopRunning ? loopIterations?.[block.position] : undefined;
  }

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
          mark={getMark(node)}
          loopIteration={getLoopIteration(node)}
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
