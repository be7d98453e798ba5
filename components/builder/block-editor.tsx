import { FlashList } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { CanvasSize } from '@/components/blocks/block-canvas';
import {
  GUTTER_WIDTH,
  LIST_TOP_PADDING,
  RIGHT_MARGIN,
  useRowHeight,
} from '@/components/blocks/block-metrics';
import { createBlockView, type BlockView } from '@/components/blocks/describe-block';
import { getRunMarks } from '@/components/blocks/run-marks';
import { useRowScrolling } from '@/components/blocks/use-row-scrolling';
import { analyzeStructure } from '@/lib/program/analyze-structure';
import { getGroupSize } from '@/lib/program/block-edits';
import type { Block } from '@/lib/program/program';
import type { ValidationError } from '@/lib/program/validate-program';
import type { DriveProgress } from '@/lib/simulator/test-drive-state';
import { BlockPlaceholder } from './block-placeholder';
import { splitDraggedRows } from './drag-geometry';
import { DragOverlay } from './drag-overlay';
import { EditableBlockRow } from './editable-block-row';
import type { BlockActions } from './use-block-actions';
import { useBlockDrag } from './use-block-drag';

// Lets the last block scroll clear of the Test drive button and a toast.
const LIST_BOTTOM_PADDING = 136;
const ROW_COUNT_ABOVE_SHEET = 3;

export interface BlockEditorHandle {
  scrollRowIntoView: (index: number) => void;
}

interface BlockEditorProps {
  ref: Ref<BlockEditorHandle>;
  blocks: readonly Block[];
  newBlockIds: readonly string[];
  errors: readonly ValidationError[];
  /** The state of the Test drive beside the list, on a tablet. */
  driveProgress: DriveProgress | null;
  isLocked: boolean;
  isSheetOpen: boolean;
  size: CanvasSize;
  actions: BlockActions;
  onSelect: (blockId: string) => void;
}

export function BlockEditor({
  ref,
  blocks,
  newBlockIds,
  errors,
  driveProgress,
  isLocked,
  isSheetOpen,
  size,
  actions,
  onSelect,
}: BlockEditorProps): ReactElement {
  const rowHeight = useRowHeight();
  const blockWidth = size.rowWidth - GUTTER_WIDTH - RIGHT_MARGIN;
  const { listRef, scrollRowIntoView } = useRowScrolling<BlockView>(
    rowHeight,
    isSheetOpen ? ROW_COUNT_ABOVE_SHEET * rowHeight : size.height,
  );
  useImperativeHandle(ref, () => ({ scrollRowIntoView }));

  const nodes = useMemo(() => analyzeStructure(blocks), [blocks]);
  const views = useMemo(() => nodes.map((node) => createBlockView(node, blocks)), [nodes, blocks]);
  const groupSizes = useMemo(() => nodes.map(getGroupSize), [nodes]);
  const errorPositions = new Set(errors.map((error) => error.position));
  const isEndMissing = errors.some(
    ({ errorCode }) => errorCode === 'missing_end' || errorCode === 'unclosed_body',
  );

  const revealBlock = useEffectEvent((blockId: string) =>
    scrollRowIntoView(blocks.findIndex(({ id }) => id === blockId)),
  );
  useEffect(() => {
    const lastNewId = newBlockIds.at(-1);
    if (!lastNewId) return;
    // The list can scroll to a new row only after the frame in which it has grown.
    const frame = requestAnimationFrame(() => revealBlock(lastNewId));
    return () => cancelAnimationFrame(frame);
  }, [newBlockIds]);

  const scrollToOffset = useCallback(
    (offset: number) => listRef.current?.scrollToOffset({ offset, animated: false }),
    [listRef],
  );
  const { drag, gesture, fingerY, targetIndex, onScroll } = useBlockDrag({
    isEnabled: !isLocked,
    groupSizes,
    rowHeight,
    viewportHeight: size.height,
    onAutoscroll: scrollToOffset,
    onDrop: actions.moveBlock,
  });
  const dragged = drag && splitDraggedRows(views, drag);
  // Keeps the content height, and so the scroll offset, while a long group is shortened.
  const hiddenRowCount = drag ? drag.groupSize - drag.gapRowCount : 0;

  // A drag controls the scroll offset itself.
  const followedPosition = drag ? null : driveProgress?.activePosition;
  useEffect(() => {
    if (followedPosition) scrollRowIntoView(followedPosition - 1);
  }, [followedPosition, scrollRowIntoView]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1" style={{ opacity: isLocked ? 0.55 : 1 }}>
        <FlashList
          ref={listRef}
          data={dragged?.listRows ?? views}
          keyExtractor={(view) => view.block.id}
          onScroll={onScroll}
          contentContainerStyle={{ paddingTop: LIST_TOP_PADDING }}
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={
            <View style={{ paddingBottom: LIST_BOTTOM_PADDING + hiddenRowCount * rowHeight }}>
              {isEndMissing && (
                <BlockPlaceholder cardId="end" onPress={() => actions.appendCard('end')} />
              )}
            </View>
          }
          renderItem={({ item: view, index }) => (
            <EditableBlockRow
              {...view}
              {...getRunMarks(view.block.position, driveProgress ?? {})}
              {...(errorPositions.has(view.block.position) && { mark: 'invalid' })}
              rowIndex={index}
              rowHeight={rowHeight}
              blockWidth={blockWidth}
              isNew={newBlockIds.includes(view.block.id)}
              isLastGroup={index + groupSizes[index]! === blocks.length}
              isLocked={isLocked}
              drag={drag}
              targetIndex={targetIndex}
              actions={actions}
              onSelect={onSelect}
            />
          )}
        />
        {dragged && (
          <DragOverlay
            drag={drag}
            views={dragged.liftedRows}
            fingerY={fingerY}
            blockWidth={blockWidth}
            rowHeight={rowHeight}
          />
        )}
      </View>
    </GestureDetector>
  );
}
