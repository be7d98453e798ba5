import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { CAR_RADIUS_CM } from '@/lib/simulator/boxes';
import { translatePoint } from '@/lib/simulator/kinematics';
import { createGridPath, createPolylinePath } from '@/lib/simulator/mat-paths';
import type { TestDriveStore } from '@/lib/simulator/test-drive-store';
import { AnimatedPath } from './animated-path';
import { MatTrail } from './mat-trail';
import type { MatMotion } from './use-mat-motion';

interface MatLinesProps extends MatMotion {
  store: TestDriveStore;
}

function SensorRay({ camera, pose, rangeCm }: MatMotion & { rangeCm: number }): ReactElement {
  const colors = useThemeColors();
  const pathProps = useAnimatedProps(() => {
    const origin = pose.get();
    const end = translatePoint(origin, origin.heading, CAR_RADIUS_CM + rangeCm);
    return { d: createPolylinePath(camera.get(), [end, origin]) };
  });
  return (
    <AnimatedPath
      animatedProps={pathProps}
      stroke={colors.success}
      strokeWidth={4}
      strokeLinecap="round"
      strokeDasharray={[0.1, 8]}
    />
  );
}

/** The grid, the trail and the distance sensor's ray. */
export function MatLines({ store, camera, pose }: MatLinesProps): ReactElement {
  const colors = useThemeColors();
  const sensorRangeCm = useStore(store, (state) => state.sensorRangeCm);
  const gridProps = useAnimatedProps(() => ({ d: createGridPath(camera.get()) }));

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <AnimatedPath
        animatedProps={gridProps}
        stroke={colors['mat-line']}
        strokeWidth={1.5}
        fill={colors['mat-line']}
        fillOpacity={0.35}
        fillRule="evenodd"
      />
      <MatTrail store={store} camera={camera} />
      {sensorRangeCm > 0 && <SensorRay camera={camera} pose={pose} rangeCm={sensorRangeCm} />}
    </Svg>
  );
}
