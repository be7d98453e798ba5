import { memo, useCallback, type ReactElement } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';
import { G } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import type { Point } from '@/lib/simulator/kinematics';
import { createPolylinePath } from '@/lib/simulator/mat-paths';
import type { TestDriveState, TestDriveStore } from '@/lib/simulator/test-drive-store';
import { findStroke } from '@/lib/simulator/trail';
import { AnimatedPath } from './animated-path';
import { useDriveValue } from './use-drive-value';
import type { MatMotion } from './use-mat-motion';

const NO_POINTS: readonly Point[] = [];
const STROKE_WIDTH = 6;

interface MatTrailProps {
  store: TestDriveStore;
  camera: MatMotion['camera'];
}

interface TrailStrokeProps extends MatTrailProps {
  strokeId: number;
}

const TrailStroke = memo(function TrailStroke({
  store,
  camera,
  strokeId,
}: TrailStrokeProps): ReactElement {
  const colors = useThemeColors();
  const color = useStore(store, ({ trail }) => findStroke(trail, strokeId)?.color ?? null);
  const selectPoints = useCallback(
    ({ trail }: TestDriveState) => findStroke(trail, strokeId)?.points ?? NO_POINTS,
    [strokeId],
  );
  const points = useDriveValue(store, selectPoints);
  const pathProps = useAnimatedProps(() => ({ d: createPolylinePath(camera.get(), points.get()) }));

  return (
    <>
      {/* White needs an outline to show on the light mat. */}
      {color === 'white' && (
        <AnimatedPath
          animatedProps={pathProps}
          stroke={colors['muted-foreground']}
          strokeWidth={STROKE_WIDTH + 2}
          strokeLinecap="butt"
        />
      )}
      <AnimatedPath
        animatedProps={pathProps}
        stroke={color ? colors[`light-${color}`] : colors.movement}
        strokeWidth={STROKE_WIDTH}
      />
    </>
  );
});

/** Renders only when a stroke is added; the growing stroke is updated on the UI thread. */
export function MatTrail({ store, camera }: MatTrailProps): ReactElement {
  const strokeIds = useStore(
    store,
    useShallow(({ trail }) => trail.map((stroke) => stroke.id)),
  );
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {strokeIds.map((strokeId) => (
        <TrailStroke key={strokeId} store={store} camera={camera} strokeId={strokeId} />
      ))}
    </G>
  );
}
