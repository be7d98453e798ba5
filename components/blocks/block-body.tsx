import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { LIGHT_COLORS } from '@/lib/cards/card-def';
import { getCard } from '@/lib/cards/deck';
import { getIndent } from './block-metrics';
import { BlockShape } from './block-shape';
import { CardIcon } from './card-icon';
import { CATEGORY_CLASSES } from './category-classes';
import { formatBlockValue, formatCloserNote, type BlockView } from './describe-block';

const RING_COLORS = { active: 'primary', invalid: undefined, error: 'light-red' } as const;
const NARROW_BLOCK_WIDTH = 275;
// A narrow block has room for a full-size label only from this width and up to this length.
const FULL_LABEL_MIN_WIDTH = 225;
const FULL_LABEL_MAX_LENGTH = 14;
const MAX_VALUE_FONT_SCALE = 1.5;

interface BlockBodyProps {
  view: BlockView;
  width: number;
  height: number;
}

/** The coloured block: its shape, icon, label and value pill. */
export function BlockBody({ view, width, height }: BlockBodyProps): ReactElement {
  const { block, role, depth, mark } = view;
  const colors = useThemeColors();
  const card = getCard(block.cardId);
  const textClassName = CATEGORY_CLASSES[card.category].text;
  const value = formatBlockValue(view);
  const closerNote = formatCloserNote(view);
  const lightColor = LIGHT_COLORS.find((color) => color === block.params.color);
  const blockWidth = width - getIndent(depth);
  const isNarrow = blockWidth < NARROW_BLOCK_WIDTH;
  const isLabelSmall =
    isNarrow && (blockWidth < FULL_LABEL_MIN_WIDTH || card.label.length > FULL_LABEL_MAX_LENGTH);

  return (
    <View style={{ width, height, paddingLeft: getIndent(depth) }}>
      <BlockShape
        category={card.category}
        ringColor={mark && RING_COLORS[mark]}
        role={role}
        isStart={card.id === 'start'}
        depth={depth}
        width={width}
        height={height}
      />
      <View
        className={clsx(
          'flex-1 flex-row items-center pt-0.5',
          isNarrow ? 'gap-1.5 pl-2.5 pr-2' : 'gap-2.5 pl-4 pr-2.5',
        )}
      >
        <View>
          <CardIcon card={card} size={isNarrow ? 22 : 26} />
        </View>
        <Text
          numberOfLines={isLabelSmall ? 3 : 2}
          adjustsFontSizeToFit
          className={clsx(
            'flex-1 font-extrabold',
            textClassName,
            isLabelSmall ? 'text-[15px] leading-4' : 'text-[19px] leading-[22px]',
          )}
        >
          {card.label}
          {closerNote !== '' && (
            <Text
              className={clsx('text-[15px] leading-[18px]', textClassName)}
            >{` ${closerNote}`}</Text>
          )}
        </Text>
        {value !== '' && (
          <View
            className={clsx(
              'min-h-9 max-w-[62%] flex-row items-center gap-1.5 rounded-[18px] bg-white',
              isNarrow ? 'px-2' : 'px-3',
            )}
          >
            {lightColor && (
              <View
                className="h-4 w-4 rounded-full border border-ink"
                style={{ backgroundColor: colors[`light-${lightColor}`] }}
              />
            )}
            <Text
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
              className={clsx(
                'shrink text-center font-extrabold text-ink',
                isNarrow ? 'text-sm leading-4' : 'text-base leading-5',
              )}
            >
              {value}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
