import Trash2 from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/icon';

const ACTIVATION_DISTANCE = 16;
const REMOVAL_WIDTH_FRACTION = 0.4;
// A flick counts as the distance that it would cover in this time.
const FLICK_PROJECTION_SECONDS = 0.1;
const SLIDE_CONFIG = { duration: 140 };

interface SwipeToRemoveProps {
  blockId: string;
  width: number;
  isEnabled: boolean;
  /** Takes the id, because the row may show another block by the time the slide ends. */
  onRemove: (blockId: string) => void;
  children: ReactNode;
}

export function SwipeToRemove({
  blockId,
  width,
  isEnabled,
  onRemove,
  children,
}: SwipeToRemoveProps): ReactElement {
  const offsetX = useSharedValue(0);

  // The list recycles this row for other blocks.
  useLayoutEffect(() => offsetX.set(0), [blockId, offsetX]);

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${blockId}`)
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedX = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      if (!isCompleted || Math.abs(projectedX) < width * REMOVAL_WIDTH_FRACTION) {
        offsetX.set(withTiming(0, SLIDE_CONFIG));
        return;
      }
      const exitX = Math.sign(projectedX) * width * 1.2;
      offsetX.set(withTiming(exitX, SLIDE_CONFIG, () => scheduleOnRN(onRemove, blockId)));
    });

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const revealStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(offsetX.get()) / (width * REMOVAL_WIDTH_FRACTION)),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, revealStyle]}>
          <View className="my-1 flex-1 flex-row items-center justify-between rounded-xl bg-destructive px-5">
            <Icon icon={Trash2} color="destructive-foreground" />
            <Icon icon={Trash2} color="destructive-foreground" />
          </View>
        </Animated.View>
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
