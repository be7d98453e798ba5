import Nfc from 'lucide-react-native/icons/nfc';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CardPicture } from '@/components/printing/card-picture';
import { Icon } from '@/components/ui/icon';
import type { CardDef } from '@/lib/cards/card-def';

const APPROACH_DURATION_MS = 1100;

/** A card that moves behind a phone and back. */
export function TapIllustration({ card }: { card: CardDef }): ReactElement {
  const approach = useSharedValue(0);
  useEffect(() => {
    approach.set(withRepeat(withTiming(1, { duration: APPROACH_DURATION_MS }), -1, true));
  }, [approach]);

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: 52 - 24 * approach.get() },
      { translateY: -12 },
      { rotate: `${16 - 8 * approach.get()}deg` },
    ],
  }));

  return (
    <View
      aria-hidden
      className="mb-2 h-44 w-44 items-center justify-center rounded-full bg-primary-soft"
    >
      <Animated.View style={[{ position: 'absolute' }, cardStyle]}>
        <CardPicture card={card} face="front" width={76} />
      </Animated.View>
      <View className="mr-14 mt-2 h-36 w-20 rounded-[20px] border-2 border-ink bg-tire p-1">
        <View className="flex-1 items-center justify-center rounded-[14px] bg-primary">
          <View className="absolute top-1.5 h-1.5 w-6 rounded-full bg-ink" />
          <Icon icon={Nfc} color="ink" size={36} />
        </View>
      </View>
    </View>
  );
}
