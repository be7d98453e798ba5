import { clsx } from 'clsx';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { CardIcon } from '@/components/blocks/card-icon';
import { CATEGORY_CLASSES } from '@/components/blocks/category-classes';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { navigateBack } from '@/components/ui/navigation';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { getCard } from '@/lib/cards/deck';
import type { Block, Program } from '@/lib/program/program';

const CHIP_PITCH = 36;
const MAX_CHIP_COUNT = 12;
/** The width of the tray's padding and its two buttons. */
const RESERVED_WIDTH = 176;

interface ProgramTrayProps {
  program: Program;
  canUndo: boolean;
  onUndo: () => void;
}

function BlockChip({ block }: { block: Block }): ReactElement {
  const card = getCard(block.cardId);
  return (
    <Animated.View entering={ZoomIn.duration(180)}>
      <View
        className={clsx(
          'h-8 w-8 items-center justify-center rounded-[10px] border',
          CATEGORY_CLASSES[card.category].surface,
        )}
      >
        <CardIcon card={card} size={20} />
      </View>
    </Animated.View>
  );
}

/** Shows the end of the program that is being built, so that each added card is seen to arrive. */
export function ProgramTray({ program, canUndo, onUndo }: ProgramTrayProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const chipCount = Math.min(MAX_CHIP_COUNT, Math.floor((width - RESERVED_WIDTH) / CHIP_PITCH));
  const { blocks } = program;

  return (
    <View className="min-h-14 flex-row items-center gap-2 px-2">
      <View className="flex-1 gap-0.5">
        <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {blocks.length > 0
            ? t('common.blockCount', { count: blocks.length })
            : t('library.emptyProgram')}
        </Text>
        <View aria-hidden className="flex-row gap-1">
          {blocks.slice(-chipCount).map((block) => (
            <BlockChip key={block.id} block={block} />
          ))}
          {blocks.length === 0 && (
            <View className="h-8 w-8 rounded-[10px] border-2 border-dashed border-muted-foreground" />
          )}
        </View>
      </View>
      <IconButton
        icon={Undo2}
        accessibilityLabel={t('library.undoAdd')}
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      <Button size="regular" isCompact label={t('common.done')} onPress={navigateBack} />
    </View>
  );
}
