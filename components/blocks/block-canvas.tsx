import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { getRowWidth } from './block-metrics';

const DOT_SPACING = 20;

export interface CanvasSize {
  rowWidth: number;
  height: number;
}

/** The dotted background of a block list. Fills its parent and passes its size to `children`. */
export function BlockCanvas({
  children,
}: {
  children: (size: CanvasSize) => ReactNode;
}): ReactElement {
  const colors = useThemeColors();
  const patternId = useId();
  const window = useWindowDimensions();
  const [size, setSize] = useState<{ width: number; height: number }>(window);

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} pointerEvents="none">
        <Defs>
          <Pattern
            id={patternId}
            width={DOT_SPACING}
            height={DOT_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1.2} fill={colors['canvas-dot']} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <View className="flex-1 self-center" style={{ width: getRowWidth(size.width) }}>
        {children({ rowWidth: getRowWidth(size.width), height: size.height })}
      </View>
    </View>
  );
}
