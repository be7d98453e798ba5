import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { CardPicture } from '@/components/printing/card-picture';
import { Mascot } from '@/components/ui/mascot';
import { getCard } from '@/lib/cards/deck';

/** In drawing order, so that the middle card lies on top. Angles are in degrees. */
const FANNED_CARDS = [
  { cardId: 'dash', angle: -40 },
  { cardId: 'spin', angle: 40 },
  { cardId: 'start', angle: -20 },
  { cardId: 'beep', angle: 20 },
  { cardId: 'forward', angle: 0 },
];

interface FannedCardProps {
  cardId: string;
  angle: number;
  fanHeight: number;
}

function FannedCard({ cardId, angle, fanHeight }: FannedCardProps): ReactElement {
  const rotation = useSharedValue(0);
  useEffect(() => {
    rotation.set(withSpring(angle, { duration: 900, dampingRatio: 0.6 }));
  }, [rotation, angle]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));

  // The view is as tall as the fan and turns about its bottom edge, behind the mascot.
  return (
    <Animated.View
      style={[
        { position: 'absolute', height: fanHeight, transformOrigin: 'bottom' },
        rotationStyle,
      ]}
    >
      <CardPicture card={getCard(cardId)} face="front" width={fanHeight * 0.38} />
    </Animated.View>
  );
}

/** The mascot in front of a hand of cards. About 1.6 times as wide as `height`. */
export function CardFan({ height }: { height: number }): ReactElement {
  return (
    <View aria-hidden className="items-center justify-end self-stretch" style={{ height }}>
      <View
        className="absolute rounded-full bg-primary-soft"
        style={{ width: height * 1.1, height: height * 1.1, bottom: -height * 0.04 }}
      />
      {FANNED_CARDS.map((card) => (
        <FannedCard key={card.cardId} {...card} fanHeight={height} />
      ))}
      <Mascot size={height * 0.58} />
    </View>
  );
}
