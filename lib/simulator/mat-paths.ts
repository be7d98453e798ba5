// SVG path data in view coordinates, computed on the UI thread while the camera moves.
import { CELL_SIZE_CM } from './grid';
import type { Point } from './kinematics';
import { projectPoint, type Camera } from './viewport';

/** The offsets `origin + n * spacing`, from the last one at or below 0 up to `length`. */
function listOffsets(origin: number, spacing: number, length: number): number[] {
  'worklet';
  const firstOffset = origin - Math.ceil(origin / spacing) * spacing;
  const count = Math.ceil((length - firstOffset) / spacing);
  return Array.from({ length: count }, (_, index) => firstOffset + index * spacing);
}

/**
 * A stripe over every second column and row. Its outline is the grid, and its even-odd fill is a
 * checkerboard, at a cost linear in the number of columns and rows.
 */
export function createGridPath(camera: Camera): string {
  'worklet';
  const corner = projectPoint(camera, { x: -CELL_SIZE_CM / 2, y: CELL_SIZE_CM / 2 });
  const cellSize = CELL_SIZE_CM * camera.scale;
  const side = cellSize.toFixed(1);
  // The stripes end outside the view, so that their short edges are not drawn.
  const columns = listOffsets(corner.x, 2 * cellSize, camera.width).map(
    (x) => `M${x.toFixed(1)} -2h${side}V${camera.height + 2}h-${side}Z`,
  );
  const rows = listOffsets(corner.y, 2 * cellSize, camera.height).map(
    (y) => `M-2 ${y.toFixed(1)}v${side}H${camera.width + 2}v-${side}Z`,
  );
  return [...columns, ...rows].join('');
}

export function createPolylinePath(camera: Camera, points: readonly Point[]): string {
  'worklet';
  return points
    .map((point, index) => {
      const { x, y } = projectPoint(camera, point);
      return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');
}
