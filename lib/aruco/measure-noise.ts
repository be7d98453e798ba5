import type { LuminanceFrame } from './types';

const SAMPLES_PER_AXIS = 9;
/** The median absolute difference of two Gaussian samples, in standard deviations. */
const MEDIAN_DIFFERENCE_IN_SIGMAS = 0.954;
/** Above this standard deviation, each sample is the mean of 2 x 2 pixels. */
const MAX_UNSMOOTHED_NOISE = 3.5;

export interface MeasuredFrame extends LuminanceFrame {
  /** Whether samples must come from `readBlockMean` instead of single pixels. */
  isNoisy: boolean;
  /** Standard deviation of a sample, in luminance levels. */
  sampleNoise: number;
}

/** Returns the mean of the 2 x 2 pixels whose top-left one is at `index`. */
export function readBlockMean(data: Uint8Array, index: number, bytesPerRow: number): number {
  'worklet';
  const below = index + bytesPerRow;
  return (data[index]! + data[index + 1]! + data[below]! + data[below + 1]!) >> 2;
}

/** Estimates sensor noise from the differences of neighbouring pixels on a sparse grid. */
export function measureNoise(frame: LuminanceFrame): MeasuredFrame {
  'worklet';
  const { data, width, height, bytesPerRow } = frame;
  const columnStep = Math.floor(width / (SAMPLES_PER_AXIS + 1));
  const rowStep = Math.floor(height / (SAMPLES_PER_AXIS + 1)) * bytesPerRow;
  const differences = new Uint8Array(SAMPLES_PER_AXIS * SAMPLES_PER_AXIS);
  let count = 0;
  for (let row = 1; row <= SAMPLES_PER_AXIS; row++) {
    for (let column = 1; column <= SAMPLES_PER_AXIS; column++) {
      const index = row * rowStep + column * columnStep;
      differences[count++] = Math.abs(data[index]! - data[index + 1]!);
    }
  }
  const pixelNoise = differences.sort()[count >> 1]! / MEDIAN_DIFFERENCE_IN_SIGMAS;
  const isNoisy = pixelNoise > MAX_UNSMOOTHED_NOISE;
  const sampleNoise = isNoisy ? pixelNoise / 2 : pixelNoise;
  return { data, width, height, bytesPerRow, isNoisy, sampleNoise };
}
