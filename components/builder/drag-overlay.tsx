import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { BlockBody } from '@/components/blocks/block-body';
import { GUTTER_WIDTH } from '@/components/blocks/block-metrics';
import type { BlockView } from '@/components/blocks/describe-block';
import { Text } from '@/components/ui/text';
import type { Drag } from './drag-geometry';

interface DragOverlayProps {
  drag: Drag;
  views: readonly BlockView[];
  fingerY: SharedValue<number>;
  blockWidth: number;
  rowHeight: number;
}

/** The lifted blocks, which follow the finger above the list. */
export function DragOverlay({
  drag,
  views,
  fingerY,
  blockWidth,
  rowHeight,
}: DragOverlayProps): ReactElement {
  const { t } = useTranslation();
  const rotation = useReducedMotion() ? '0deg' : '-1.5deg';
  const { grabOffset, groupSize, gapRowCount } = drag;
  const liftedDepth = views[0]?.depth ?? 0;
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: fingerY.get() - grabOffset }, { rotate: rotation }],
  }));

  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[{ position: 'absolute', top: 0, left: GUTTER_WIDTH + 8 }, followStyle]}
    >
      <View className="absolute -bottom-2 left-2 right-0 top-3 rounded-2xl bg-scrim opacity-40" />
      {views.map((view) => (
        <BlockBody
          key={view.block.id}
          {...view}
          depth={view.depth - liftedDepth}
          width={blockWidth}
          height={rowHeight}
        />
      ))}
      {groupSize > gapRowCount && (
        <View className="absolute -top-4 right-6 rounded-full bg-inverse px-3 py-1">
          <Text variant="caption" className="text-inverse-foreground">
            {t('common.blockCount', { count: groupSize })}
          </Text>
        </View>
      )}
    </Animated.View>
  );
}
