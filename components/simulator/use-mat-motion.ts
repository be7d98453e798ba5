import { Easing, useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';
import type { Pose } from '@/lib/simulator/kinematics';
import type { TestDriveState, TestDriveStore } from '@/lib/simulator/test-drive-store';
import { TICK_INTERVAL_MS } from '@/lib/simulator/use-test-drive';
import { fitCamera, type Area, type Camera, type Size } from '@/lib/simulator/viewport';
import { useDriveValue } from './use-drive-value';

// Longer than a tick, so that the car is still moving when a late tick arrives.
const POSE_TIMING = { duration: 1.5 * TICK_INTERVAL_MS, easing: Easing.linear };
const AREA_TIMING = { duration: 500, easing: Easing.out(Easing.quad) };

export interface MatMotion {
  camera: DerivedValue<Camera>;
  pose: DerivedValue<Pose>;
}

const selectPose = (state: TestDriveState): Pose => state.pose;
const selectArea = (state: TestDriveState): Area => state.area;

function animatePose(pose: Pose, { phase }: TestDriveState): Pose {
  return phase === 'ready' ? pose : withTiming({ ...pose }, POSE_TIMING);
}

function animateArea(area: Area): Area {
  return withTiming({ ...area }, AREA_TIMING);
}

/** Interpolates the car and the zoom on the UI thread. With reduced motion, `withTiming` jumps. */
export function useMatMotion(store: TestDriveStore, size: Size): MatMotion {
  const pose = useDriveValue(store, selectPose, animatePose);
  const area = useDriveValue(store, selectArea, animateArea);
  const camera = useDerivedValue(() => fitCamera(area.get(), size));
  return { camera, pose };
}
