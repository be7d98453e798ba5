import { generatePython } from '@/lib/python/generate-python';
import { buildBlocks, type BlockSpec } from '../block-builders';
import type { Box, Pose } from './board-event';
import { runOnFirmware, type RunOptions } from './run-on-firmware';

const SENSOR_OFFSET_CM = 6;

/** The generated Python for `specs` between a Start and an End card. */
export function generateProgram(specs: readonly BlockSpec[]) {
  return generatePython(buildBlocks(['start', ...specs, 'end']));
}

/** Start is step 1 at 0 ms, so the first of `specs` is step 2 at 50 ms. */
export function runCards(specs: readonly BlockSpec[], options?: RunOptions) {
  return runOnFirmware(generateProgram(specs), options);
}

/** A wall whose face is `distanceCm` ahead of the sensor of a car at the start. */
export function buildWall(distanceCm: number): Box {
  const minY = SENSOR_OFFSET_CM + distanceCm;
  return { minX: -50, maxX: 50, minY, maxY: minY + 15 };
}

/** Rounds to whole centimeters and degrees. */
export function roundPose({ x, y, heading }: Pose): Pose {
  // Adding 0 turns -0 into 0.
  return { x: Math.round(x) + 0, y: Math.round(y) + 0, heading: Math.round(heading) % 360 };
}
