import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { BlockBody } from '@/components/blocks/block-body';
import { BlockGutter } from '@/components/blocks/block-gutter';
import { describeBlock, type BlockView } from '@/components/blocks/describe-block';
import { getBlockCommands } from './block-commands';
import { SwipeToRemove } from './swipe-to-remove';
import type { BlockActions } from './use-block-actions';
import { LONG_PRESS_MS } from './use-block-drag';
import { useRowMotion, type RowMotion } from './use-row-motion';

interface EditableBlockRowProps extends BlockView, RowMotion {
  blockWidth: number;
  isLastGroup: boolean;
  isLocked: boolean;
  actions: BlockActions;
  onSelect: (blockId: string) => void;
}

export const EditableBlockRow = memo(function EditableBlockRow({
  rowIndex,
  rowHeight,
  isNew,
  drag,
  targetIndex,
  blockWidth,
  isLastGroup,
  isLocked,
  actions,
  onSelect,
  ...view
}: EditableBlockRowProps): ReactElement {
  const { block, mark } = view;
  const { t } = useTranslation();
  const motionStyle = useRowMotion({ rowIndex, rowHeight, isNew, drag, targetIndex });
  const commands = getBlockCommands(actions, block, isLastGroup).filter(
    (command) => command.isAvailable,
  );
  const explainLock = (): void => actions.explainRefusal('code-locked');

  return (
    <View className="flex-row">
      <BlockGutter position={block.position} mark={mark} />
      <Animated.View style={motionStyle}>
        <SwipeToRemove
          blockId={block.id}
          width={blockWidth}
          isEnabled={!isLocked && !drag}
          onRemove={actions.removeBlock}
        >
          <Pressable
            role="button"
            aria-label={describeBlock(view)}
            accessibilityHint={t('builder.blockHint')}
            accessibilityActions={commands.map(({ name }) => ({
              name,
              label: t(`builder.action.${name}`),
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              commands.find(({ name }) => name === nativeEvent.actionName)?.executeCommand()
            }
            onPress={isLocked ? explainLock : () => onSelect(block.id)}
            // A long press starts the list's drag, and must not end as a tap.
            onLongPress={() => isLocked && explainLock()}
            delayLongPress={LONG_PRESS_MS}
            className="active:opacity-80"
          >
            <BlockBody {...view} width={blockWidth} height={rowHeight} />
          </Pressable>
        </SwipeToRemove>
      </Animated.View>
    </View>
  );
});
