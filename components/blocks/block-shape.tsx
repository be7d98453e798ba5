import { memo, useId, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import type { CardCategory } from '@/lib/cards/card-def';
import type { ColorToken } from '@/lib/theme/theme-colors';
import { getIndent } from './block-metrics';
import { createBlockOutline, TAB_HEIGHT, type OutlineOptions } from './block-outline';

const STROKE_WIDTH = 1.5;
const RING_WIDTH = 5;
// Room for the half of the stroke that lies outside the outline.
const BLEED = 1;

interface BlockShapeProps extends OutlineOptions {
  category: CardCategory;
  ringColor?: ColorToken;
}

/** One block with its piece of every enclosing spine, so that a row depends on no other row. */
export const BlockShape = memo(function BlockShape({
  category,
  ringColor,
  ...options
}: BlockShapeProps): ReactElement {
  const colors = useThemeColors();
  const clipId = useId();
  const { depth, width, height } = options;
  const { fillPath, strokePath } = createBlockOutline(options);
  const spineEdges = Array.from(
    { length: depth },
    (_, level) => `M${getIndent(level)} 0v${height}`,
  );

  return (
    <Svg
      width={width + 2 * BLEED}
      height={height + TAB_HEIGHT + 2 * BLEED}
      pointerEvents="none"
      style={{ position: 'absolute', left: -BLEED, top: -BLEED }}
    >
      <G
        transform={`translate(${BLEED} ${BLEED})`}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      >
        {depth > 0 && (
          <>
            <Path d={`M0 0H${getIndent(depth)}V${height}H0Z`} fill={colors.control} />
            <Path d={spineEdges.join('')} stroke={colors['control-edge']} />
          </>
        )}
        <Path d={fillPath} fill={colors[category]} />
        {ringColor && (
          // The ring lies inside the outline, because the next row is drawn over this one.
          <>
            <Defs>
              <ClipPath id={clipId}>
                <Path d={fillPath} />
              </ClipPath>
            </Defs>
            <G clipPath={`url(#${clipId})`} fill="none">
              <Path
                d={fillPath}
                stroke={colors.ink}
                strokeWidth={2 * (RING_WIDTH + STROKE_WIDTH)}
              />
              <Path d={fillPath} stroke={colors[ringColor]} strokeWidth={2 * RING_WIDTH} />
            </G>
          </>
        )}
        <Path d={strokePath} fill="none" stroke={colors[ringColor ?? `${category}-edge`]} />
      </G>
    </Svg>
  );
});
