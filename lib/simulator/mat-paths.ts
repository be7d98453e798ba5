// SVG path data in view coordinates, computed on the UI thread while the camera moves.
import { CELL_SIZE_CM } from './grid';
import type { Point } from './kinematics';
import { projectPoint, type Camera } from './viewport';

/** Returns the offsets from 0 to `length` that differ from `origin` by a multiple of `spacing`. */
function listOffsets(origin: number, spacing: number, length: number): string[] {
  'worklet';
  const offsets: string[] = [];
  const firstOffset = origin - Math.floor(origin / spacing) * spacing;
  for (let offset = firstOffset; offset <= length; offset += spacing) {
    offsets.push(offset.toFixed(1));
  }
  return offsets;
}

export function createGridPath(camera: Camera): string {
  'worklet';
  const corner = projectPoint(camera, { x: CELL_SIZE_CM / 2, y: CELL_SIZE_CM / 2 });
  const spacing = CELL_SIZE_CM * camera.scale;
  return [
    ...listOffsets(corner.x, spacing, camera.width).map((x) => `M${x} 0V${camera.height}`),
    ...listOffsets(corner.y, spacing, camera.height).map((y) => `M0 ${y}H${camera.width}`),
  ].join('');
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
