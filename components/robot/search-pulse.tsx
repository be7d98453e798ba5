import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Mascot } from '@/components/ui/mascot';
import { useThemeColors } from '@/components/ui/use-theme-colors';

const PULSE_DURATION_MS = 2400;
const RING_PHASES = [0, 1 / 3, 2 / 3];
const CORE_SCALE = 0.6;
const IDLE_CORE_SCALE = 0.85;

function PulseRing({ clock, phase }: { clock: SharedValue<number>; phase: number }): ReactElement {
  const colors = useThemeColors();
  const animatedStyle = useAnimatedStyle(() => {
    const progress = (clock.get() + phase) % 1;
    return {
      opacity: 1 - progress,
      transform: [{ scale: CORE_SCALE + (1 - CORE_SCALE) * progress }],
    };
  });
  const ringStyle = { borderRadius: 999, borderWidth: 3, borderColor: colors.primary };
  return <Animated.View style={[StyleSheet.absoluteFill, ringStyle, animatedStyle]} />;
}

/** The mascot inside expanding rings. With reduced motion the rings stand still. */
export function SearchPulse({ size, isActive }: { size: number; isActive: boolean }): ReactElement {
  const clock = useSharedValue(0);
  const coreSize = isActive ? size * CORE_SCALE : size * IDLE_CORE_SCALE;

  useEffect(() => {
    const timing = withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.linear });
    clock.set(isActive ? withRepeat(timing, -1) : 0);
  }, [clock, isActive]);

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {isActive &&
        RING_PHASES.map((phase) => <PulseRing key={phase} clock={clock} phase={phase} />)}
      <View
        className="items-center justify-center rounded-full bg-primary-soft"
        style={{ width: coreSize, height: coreSize }}
      >
        <Mascot size={coreSize * 0.72} expression={isActive ? 'curious' : 'happy'} />
      </View>
    </View>
  );
}
