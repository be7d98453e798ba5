import type { LuminanceFrame } from './types';

const SAMPLES_PER_AXIS = 10;
/** Cameras correlate the noise of adjacent pixels, so it is measured two pixels apart. */
const PAIR_DISTANCE = 2;
/** The larger differences may cross an object's edge, so only this many of the smallest count. */
const USED_PAIR_COUNT = 60;
/** The mean of those differences for Gaussian noise, in standard deviations. */
const MEAN_DIFFERENCE_IN_SIGMAS = 0.56;
/** Noise over mean luminance, above which each sample is the mean of 2 x 2 pixels. */
const MAX_UNSMOOTHED_NOISE_RATIO = 0.08;
/** The noise of that mean over the noise of one pixel. */
const SMOOTHED_NOISE_RATIO = 0.65;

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

/** Estimates sensor noise from pixel pairs on a sparse grid. */
export function measureNoise(frame: LuminanceFrame): MeasuredFrame {
  'worklet';
  const { data, width, height, bytesPerRow } = frame;
  const columnStep = Math.floor(width / (SAMPLES_PER_AXIS + 1));
  const rowStep = Math.floor(height / (SAMPLES_PER_AXIS + 1)) * bytesPerRow;
  const differences = new Uint8Array(SAMPLES_PER_AXIS * SAMPLES_PER_AXIS);
  let luminanceSum = 0;
  let count = 0;
  for (let row = 1; row <= SAMPLES_PER_AXIS; row++) {
    for (let column = 1; column <= SAMPLES_PER_AXIS; column++) {
      const index = row * rowStep + column * columnStep;
      differences[count++] = Math.abs(data[index]! - data[index + PAIR_DISTANCE]!);
      luminanceSum += data[index]!;
    }
  }
  const usedDifferences = differences.sort().subarray(0, USED_PAIR_COUNT);
  const meanDifference = usedDifferences.reduce((sum, value) => sum + value) / USED_PAIR_COUNT;
  const pixelNoise = meanDifference / MEAN_DIFFERENCE_IN_SIGMAS;
  const isNoisy = pixelNoise > (MAX_UNSMOOTHED_NOISE_RATIO * luminanceSum) / count;
  const sampleNoise = isNoisy ? pixelNoise * SMOOTHED_NOISE_RATIO : pixelNoise;
  return { data, width, height, bytesPerRow, isNoisy, sampleNoise };
}
