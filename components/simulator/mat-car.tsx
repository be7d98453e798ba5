import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useStore } from 'zustand';
import { CarTopView } from '@/components/ui/car-top-view';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import type { LightColor } from '@/lib/cards/card-def';
import type { TestDriveStore } from '@/lib/simulator/test-drive-store';
import { projectPoint } from '@/lib/simulator/viewport';
import { getCenteredStyle } from './get-centered-style';
import type { MatMotion } from './use-mat-motion';

const CAR_SPRITE_SIZE = 100;
const GLOW_SPRITE_SIZE = 3 * CAR_SPRITE_SIZE;
const CAR_SIZE_CM = 13.5;
/** When zoomed far out, the car is drawn larger than its scale so that it stays visible. */
const MIN_CAR_SIZE = 26;

function LightGlow({ lightColor }: { lightColor: LightColor }): ReactElement {
  const colors = useThemeColors();
  const gradientId = useId();
  // A white glow would not show on the light mat, so it is a warm white.
  const color = colors[lightColor === 'white' ? 'code-number' : (`light-${lightColor}` as const)];
  return (
    <Svg width="100%" height="100%" viewBox="-90 -90 180 180" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx={0} cy={0} r={90} gradientUnits="userSpaceOnUse">
          <Stop offset={0.25} stopColor={color} stopOpacity={0.8} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={38} fill={color} fillOpacity={0.28} />
      <Path d="M-14 -20L-44 -90H44L14 -20Z" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface MatCarProps extends MatMotion {
  store: TestDriveStore;
}

export function MatCar({ store, camera, pose }: MatCarProps): ReactElement {
  const colors = useThemeColors();
  const lightColor = useStore(store, (state) => state.lightColor);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = projectPoint(camera.get(), pose.get());
    const size = Math.max(MIN_CAR_SIZE, camera.get().scale * CAR_SIZE_CM);
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: size / CAR_SPRITE_SIZE },
        { rotate: `${pose.get().heading.toFixed(2)}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[getCenteredStyle(GLOW_SPRITE_SIZE), animatedStyle]}>
      {lightColor && <LightGlow lightColor={lightColor} />}
      <View testID="mat-car">
        <CarTopView
          size={CAR_SPRITE_SIZE}
          lightColor={lightColor ? colors[`light-${lightColor}`] : undefined}
        />
      </View>
    </Animated.View>
  );
}
