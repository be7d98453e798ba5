import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CELL_SIZE_CM, getCellCenter, type Cell } from '@/lib/simulator/grid';
import { projectPoint } from '@/lib/simulator/viewport';
import { getCenteredStyle } from './get-centered-style';
import type { MatMotion } from './use-mat-motion';

/** Sprites are drawn at this size, about that of a square on a tablet, and scaled to the zoom. */
export const CELL_SPRITE_SIZE = 112;

interface CellSpriteProps {
  camera: MatMotion['camera'];
  cell: Cell;
  children: ReactNode;
}

/** Keeps `children` on one square of the mat. */
export function CellSprite({ camera, cell, children }: CellSpriteProps): ReactElement {
  const center = getCellCenter(cell);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = projectPoint(camera.get(), center);
    const scale = (camera.get().scale * CELL_SIZE_CM) / CELL_SPRITE_SIZE;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View style={[getCenteredStyle(CELL_SPRITE_SIZE), animatedStyle]}>
      {children}
    </Animated.View>
  );
}
