import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { LIGHT_COLORS } from '@/lib/cards/card-def';
import { getCard } from '@/lib/cards/deck';
import { getIndent, useFontScale } from './block-metrics';
import { TAB_HEIGHT } from './block-outline';
import { BlockShape } from './block-shape';
import { CardIcon } from './card-icon';
import { CATEGORY_CLASSES } from './category-classes';
import { formatBlockValue, formatCloserNote, type BlockView } from './describe-block';
import { fitBlockText, LINE_HEIGHT, PILL_PADDING, SWATCH_WIDTH } from './fit-block-text';

const RING_COLORS = { active: 'primary', invalid: undefined, error: 'light-red' } as const;
const NARROW_BLOCK_WIDTH = 275;
const REGULAR_SPACING = { paddingLeft: 16, paddingRight: 10, gap: 10, iconSize: 26 };
const NARROW_SPACING = { paddingLeft: 8, paddingRight: 7, gap: 5, iconSize: 22 };
const CLOSER_NOTE_SCALE = 0.8;

/** `fontSize` already includes the system's font scale, so the text must not scale again. */
function createFontProps(fontSize: number): { allowFontScaling: false; style: TextStyle } {
  return { allowFontScaling: false, style: { fontSize, lineHeight: fontSize * LINE_HEIGHT } };
}

interface BlockBodyProps extends BlockView {
  width: number;
  height: number;
}

/** The colored block: its shape, icon, label and value pill. */
export const BlockBody = memo(function BlockBody({
  width,
  height,
  ...view
}: BlockBodyProps): ReactElement {
  const { block, role, depth, mark } = view;
  const colors = useThemeColors();
  const fontScale = useFontScale();
  const card = getCard(block.cardId);
  const textClassName = CATEGORY_CLASSES[card.category].text;
  // A no-break space keeps each number on the line of its unit.
  const value = formatBlockValue(view).replace(/(\d) (\w)/g, '$1\u00a0$2');
  const closerNote = formatCloserNote(view);
  const lightColor = LIGHT_COLORS.find((color) => color === block.params.color);

  const blockWidth = width - getIndent(depth);
  const { iconSize, ...spacing } =
    blockWidth < NARROW_BLOCK_WIDTH ? NARROW_SPACING : REGULAR_SPACING;
  const { labelFontSize, valueFontSize, maxPillWidth } = fitBlockText(
    { label: `${card.label} ${closerNote}`.trim(), value, hasSwatch: lightColor !== undefined },
    {
      width: blockWidth - spacing.paddingLeft - spacing.paddingRight - iconSize - 2 * spacing.gap,
      height: height - TAB_HEIGHT,
    },
    fontScale,
  );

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
      <View className="flex-1 flex-row items-center pt-0.5" style={spacing}>
        <View>
          <CardIcon card={card} size={iconSize} />
        </View>
        <Text
          {...createFontProps(labelFontSize)}
          className={clsx('flex-1 font-extrabold', textClassName)}
        >
          {card.label}
          {closerNote !== '' && (
            <Text
              allowFontScaling={false}
              className={textClassName}
              style={{
                fontSize: labelFontSize * CLOSER_NOTE_SCALE,
                lineHeight: labelFontSize * LINE_HEIGHT,
              }}
            >{` ${closerNote}`}</Text>
          )}
        </Text>
        {value !== '' && (
          <View
            className="min-h-9 flex-row items-center rounded-[20px] bg-white py-0.5"
            style={{ maxWidth: maxPillWidth, paddingHorizontal: valueFontSize * PILL_PADDING }}
          >
            {lightColor && (
              <View style={{ width: valueFontSize * SWATCH_WIDTH }}>
                <View
                  className="aspect-square rounded-full border border-ink"
                  style={{ width: valueFontSize, backgroundColor: colors[`light-${lightColor}`] }}
                />
              </View>
            )}
            <Text
              {...createFontProps(valueFontSize)}
              className="shrink text-center font-extrabold text-ink"
            >
              {value}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
});
