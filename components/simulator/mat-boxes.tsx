import { memo, type ReactElement } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { getCellKey, type Cell } from '@/lib/simulator/grid';
import type { TestDriveStore } from '@/lib/simulator/test-drive-store';
import { BoxPicture } from './box-picture';
import { CELL_SPRITE_SIZE, CellSprite } from './cell-sprite';
import type { MatMotion } from './use-mat-motion';

const ENTERING_ANIMATION = ZoomIn.duration(140);

interface MatBoxProps {
  camera: MatMotion['camera'];
  cell: Cell;
  isHit: boolean;
}

const MatBox = memo(function MatBox({ camera, cell, isHit }: MatBoxProps): ReactElement {
  return (
    <CellSprite camera={camera} cell={cell}>
      <Animated.View entering={ENTERING_ANIMATION}>
        <BoxPicture size={CELL_SPRITE_SIZE} isHit={isHit} />
      </Animated.View>
    </CellSprite>
  );
});

interface MatBoxesProps {
  store: TestDriveStore;
  camera: MatMotion['camera'];
}

export function MatBoxes({ store, camera }: MatBoxesProps): ReactElement {
  const boxes = useStore(store, (state) => state.boxes);
  const collidedBox = useStore(store, (state) => state.collidedBox);
  return (
    <>
      {boxes.map((cell) => (
        <MatBox key={getCellKey(cell)} camera={camera} cell={cell} isHit={cell === collidedBox} />
      ))}
    </>
  );
}
