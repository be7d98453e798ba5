import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, ZoomIn } from 'react-native-reanimated';
import { CardIcon } from '@/components/blocks/card-icon';
import { Text } from '@/components/ui/text';
import { getCard } from '@/lib/cards/deck';
import type { Tone } from '@/lib/simulator/car';
import { projectPoint } from '@/lib/simulator/viewport';
import { getCenteredStyle } from './get-centered-style';
import type { MatMotion } from './use-mat-motion';

const VISIBLE_MS = 900;
const ENTERING_ANIMATION = ZoomIn.duration(100);
const BUBBLE_WIDTH = 128;
const HALF_BUBBLE_HEIGHT = 22;
const CAR_CLEARANCE_CM = 9;

/** Shows a tone above the car, and hides itself. Mount one for each tone. */
export function ToneBubble({
  camera,
  pose,
  tone,
}: MatMotion & { tone: Tone }): ReactElement | null {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, []);

  const animatedStyle = useAnimatedStyle(() => {
    const { width, scale } = camera.get();
    const { x, y } = projectPoint(camera.get(), pose.get());
    const offset = Math.max(16, CAR_CLEARANCE_CM * scale) + HALF_BUBBLE_HEIGHT;
    const fitsAbove = y - offset >= HALF_BUBBLE_HEIGHT;
    return {
      transform: [
        { translateX: clamp(x, BUBBLE_WIDTH / 2, width - BUBBLE_WIDTH / 2) },
        { translateY: fitsAbove ? y - offset : y + offset },
      ],
    };
  });

  if (!isVisible) return null;
  return (
    <Animated.View style={[getCenteredStyle(BUBBLE_WIDTH), animatedStyle]}>
      <Animated.View entering={ENTERING_ANIMATION}>
        <View className="-rotate-3 flex-row items-center gap-1.5 rounded-full border-2 border-action-edge bg-action px-3 py-1.5">
          <CardIcon card={getCard(tone)} />
          <Text maxFontSizeMultiplier={1} className="font-extrabold text-lg text-action-foreground">
            {t(`simulator.tone.${tone}`)}
          </Text>
        </View>
      </Animated.View>
    </Animated.View>
  );
}
