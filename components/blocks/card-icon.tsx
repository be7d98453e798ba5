import { createElement, memo, type ElementType, type ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { ICON_STROKE_WIDTH } from '@/components/ui/icon';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import type { CardDef } from '@/lib/cards/card-def';
import { getCardIcon } from '@/lib/cards/card-icons';

const SVG_ELEMENTS: Record<string, ElementType> = {
  circle: Circle,
  line: Line,
  path: Path,
  rect: Rect,
};

interface CardIconProps {
  card: CardDef;
  size?: number;
}

/** The card's icon, in the label color of its category. */
export const CardIcon = memo(function CardIcon({ card, size = 26 }: CardIconProps): ReactElement {
  const color = useThemeColors()[`${card.category}-foreground`];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G
        fill="none"
        stroke={color}
        strokeWidth={ICON_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {getCardIcon(card.id).node.map(([tag, attributes]) =>
          createElement(SVG_ELEMENTS[tag]!, attributes),
        )}
      </G>
    </Svg>
  );
});
