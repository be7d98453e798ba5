import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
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
const PIECES_PER_COLOR = 8;
const MAX_ROTATION_DEGREES = 1080;

interface Piece {
  colorToken: (typeof COLOR_TOKENS)[number];
  /** The horizontal travel, as a signed fraction of the parent's width. */
  reach: number;
  /** The highest point, as a fraction of the parent's height. */
  apex: number;
  rotationDegrees: number;
}

function getRandomNumber(min: number, max: number): number {
  return min + Math.random() * (max - min);
}

function createPieces(): Piece[] {
  return COLOR_TOKENS.flatMap((colorToken) =>
    Array.from({ length: PIECES_PER_COLOR }, () => ({
      colorToken,
      reach: getRandomNumber(-0.65, 0.65),
      apex: getRandomNumber(0.3, 0.95),
      rotationDegrees: getRandomNumber(-MAX_ROTATION_DEGREES, MAX_ROTATION_DEGREES),
    })),
  );
}

interface ConfettiPieceProps {
  piece: Piece;
  parentSize: { width: number; height: number };
  progress: SharedValue<number>;
}

function ConfettiPiece({ piece, parentSize, progress }: ConfettiPieceProps): ReactElement {
  const backgroundColor = useThemeColors()[piece.colorToken];
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: interpolate(time, [0, 0.05, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: piece.reach * parentSize.width * Math.sqrt(time) },
        { translateY: -4 * time * (1 - time) * piece.apex * parentSize.height },
        { rotate: `${(piece.rotationDegrees * time).toFixed(1)}deg` },
      ],
    };
  });
  const shape = { position: 'absolute', width: 10, height: 16, borderRadius: 3 } as const;
  return <Animated.View style={[shape, { backgroundColor }, animatedStyle]} />;
}

/** One burst from the bottom of its parent. With reduced motion nothing is shown. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  const [pieces] = useState(createPieces);
  const [size, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0 items-center justify-end overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {pieces.map((piece, index) => (
        <ConfettiPiece key={index} piece={piece} parentSize={size} progress={progress} />
      ))}
    </View>
  );
}
