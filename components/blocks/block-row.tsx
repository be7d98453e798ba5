import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BlockBody } from './block-body';
import { BlockGutter } from './block-gutter';
import { GUTTER_WIDTH, RIGHT_MARGIN } from './block-metrics';
import { describeBlock, type BlockView } from './describe-block';

interface BlockRowProps extends BlockView {
  rowWidth: number;
  rowHeight: number;
}

/** A read-only block with its number. */
export const BlockRow = memo(function BlockRow({
  rowWidth,
  rowHeight,
  ...view
}: BlockRowProps): ReactElement {
  return (
    <View accessible role="listitem" aria-label={describeBlock(view)} className="flex-row">
      <BlockGutter position={view.block.position} mark={view.mark} />
      <BlockBody {...view} width={rowWidth - GUTTER_WIDTH - RIGHT_MARGIN} height={rowHeight} />
    </View>
  );
});
