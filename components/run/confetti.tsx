import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useThemeColors } from '@/components/ui/use-theme-colors';

const DURATION_MS = 1800;
const COLOR_TOKENS = [
  'primary',
  'light-green',
  'light-pink',
  'light-blue',
  'light-purple',
] as const;
const PIECES_PER_COLOR = 7;

// Multiples of irrational numbers scatter the pieces, the same way on every render.
const PIECES = COLOR_TOKENS.flatMap((colorToken, colorIndex) =>
  Array.from({ length: PIECES_PER_COLOR }, (_, pieceIndex) => {
    const index = colorIndex * PIECES_PER_COLOR + pieceIndex;
    return {
      colorToken,
      direction: ((index * Math.SQRT2) % 1) * 2 - 1,
      strength: 0.2 + ((index ** 2 * Math.E) % 1) * 0.45,
    };
  }),
);

type PieceProps = (typeof PIECES)[number] & { progress: SharedValue<number> };

function ConfettiPiece({ colorToken, direction, strength, progress }: PieceProps): ReactElement {
  const backgroundColor = useThemeColors()[colorToken];
  const { width, height } = useWindowDimensions();
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: interpolate(time, [0, 0.05, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: direction * width * 0.6 * Math.sqrt(time) },
        { translateY: -4 * time * (1 - time) * strength * height },
        { rotate: `${direction * time * 1080}deg` },
      ],
    };
  });
  const shape = { position: 'absolute', width: 10, height: 16, borderRadius: 3 } as const;
  return <Animated.View style={[shape, { backgroundColor }, animatedStyle]} />;
}

/** One burst from the bottom of its parent. With reduced motion nothing is shown. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0 items-center justify-end overflow-hidden"
    >
      {PIECES.map((piece, index) => (
        <ConfettiPiece key={index} {...piece} progress={progress} />
      ))}
    </View>
  );
}
