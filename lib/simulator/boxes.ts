import { CELL_SIZE_CM, getCellCenter, type Cell } from './grid';
import { translatePoint, type Point, type Pose } from './kinematics';

/** The car collides as a circle of this radius. Its distance sensor is at the circle's front. */
export const CAR_RADIUS_CM = 6;

const HALF_BOX_CM = CELL_SIZE_CM / 2;
const SENSOR_STEPS_PER_CM = 1000;

/** Whether a car centered at `point` overlaps the box that fills `cell`. */
export function isOverlappingBox(point: Point, cell: Cell): boolean {
  const center = getCellCenter(cell);
  const gapX = Math.max(0, Math.abs(point.x - center.x) - HALF_BOX_CM);
  const gapY = Math.max(0, Math.abs(point.y - center.y) - HALF_BOX_CM);
  return Math.hypot(gapX, gapY) < CAR_RADIUS_CM;
}

/** The distances along a ray at which it enters and leaves a box's extent on one axis. */
function intersectAxis(centerOffset: number, direction: number): [number, number] {
  const first = (centerOffset - HALF_BOX_CM) / direction;
  const second = (centerOffset + HALF_BOX_CM) / direction;
  return [Math.min(first, second), Math.max(first, second)];
}

/** Returns the distance from the sensor to the nearest box on its ray, or Infinity. */
export function measureDistanceCm(pose: Pose, boxes: readonly Cell[]): number {
  const sensor = translatePoint(pose, pose.heading, CAR_RADIUS_CM);
  const direction = translatePoint({ x: 0, y: 0 }, pose.heading, 1);
  const distances = boxes.map((cell) => {
    const center = getCellCenter(cell);
    const [entryX, exitX] = intersectAxis(center.x - sensor.x, direction.x);
    const [entryY, exitY] = intersectAxis(center.y - sensor.y, direction.y);
    const entry = Math.max(entryX, entryY, 0);
    return entry <= Math.min(exitX, exitY) ? entry : Infinity;
  });
  // Rounding keeps floating-point error, which varies with the frame rate, out of comparisons.
  return Math.round(Math.min(...distances) * SENSOR_STEPS_PER_CM) / SENSOR_STEPS_PER_CM;
}
