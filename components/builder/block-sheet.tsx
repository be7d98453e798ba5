import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CardChip } from '@/components/blocks/card-chip';
import { Panel } from '@/components/ui/panel';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ToolButton } from '@/components/ui/tool-button';
import { getCard } from '@/lib/cards/deck';
import { analyzeStructure } from '@/lib/program/analyze-structure';
import { getGroupSize } from '@/lib/program/block-edits';
import { createId } from '@/lib/program/create-id';
import type { Block } from '@/lib/program/program';
import { getBlockCommands } from './block-commands';
import { BlockParams } from './params/block-params';
import type { BlockActions } from './use-block-actions';

// Times the font scale. The four full command labels run together on a narrower window.
const FULL_LABELS_MIN_WIDTH = 350;

interface BlockSheetProps {
  blocks: readonly Block[];
  block: Block | undefined;
  actions: BlockActions;
  onClose: () => void;
}

function BlockSheetContent({
  blocks,
  block,
  actions,
  onClose,
}: BlockSheetProps & { block: Block }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const labelSet = width < FULL_LABELS_MIN_WIDTH * fontScale ? 'shortAction' : 'action';
  // Every value change in one opening of the sheet is one Undo step.
  const [mergeKey] = useState(createId);
  const card = getCard(block.cardId);
  const index = block.position - 1;
  const groupSize = getGroupSize(analyzeStructure(blocks)[index]!);

  return (
    <>
      {card.params.length > 0 ? (
        <BlockParams
          card={card}
          values={block.params}
          onChange={(key, value) => actions.setParam(index, key, value, mergeKey)}
        />
      ) : (
        <Text className="px-1 text-lg leading-6 text-muted-foreground">{card.description}</Text>
      )}
      <Panel className="flex-row px-1 py-1.5">
        {getBlockCommands(actions, block, index + groupSize === blocks.length).map(
          ({ name, icon, isAvailable, executeCommand }) => (
            <ToolButton
              key={name}
              icon={icon}
              label={t(`builder.${labelSet}.${name}`)}
              accessibilityLabel={t(`builder.action.${name}`)}
              isDisabled={!isAvailable}
              isDestructive={name === 'remove'}
              className="flex-auto"
              onPress={() => {
                executeCommand();
                // Their result, or the toast that refuses it, is behind the sheet.
                if (name === 'duplicate' || name === 'remove') onClose();
              }}
            />
          ),
        )}
      </Panel>
    </>
  );
}

export function BlockSheet({ block, ...props }: BlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const card = block && getCard(block.cardId);
  return (
    <Sheet
      isOpen={block !== undefined}
      onClose={props.onClose}
      title={card?.label ?? ''}
      subtitle={
        block &&
        t('builder.blockPosition', { position: block.position, total: props.blocks.length })
      }
      leading={card && <CardChip card={card} isIconOnly />}
      hasDraggableContent
    >
      {block && <BlockSheetContent block={block} {...props} />}
    </Sheet>
  );
}
