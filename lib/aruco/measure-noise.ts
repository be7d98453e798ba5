import type { LuminanceFrame } from './types';

const SAMPLES_PER_AXIS = 10;
/** Cameras correlate the noise of adjacent pixels, so it is measured two pixels apart. */
const NOISE_DISTANCE = 2;
const TEXTURE_DISTANCE = 8;
/** The upper quartile of the absolute difference of two Gaussian samples, in standard deviations. */
const UPPER_QUARTILE_IN_SIGMAS = 1.63;
/** Noise over mean luminance, above which each sample is the mean of 2 x 2 pixels. */
const MAX_UNSMOOTHED_NOISE_RATIO = 0.08;
const SMOOTHED_NOISE_RATIO = 0.65;

export interface MeasuredFrame extends LuminanceFrame {
  /** Whether samples must come from `readBlockMean` instead of single pixels. */
  isNoisy: boolean;
  /** Standard deviation of a sample, in luminance levels. */
  sampleNoise: number;
  /** Standard deviation of the background's pattern, such as wood grain, over mean luminance. */
  textureRatio: number;
}

/** Returns the mean of the 2 x 2 pixels whose top-left one is at `index`. */
export function readBlockMean(data: Uint8Array, index: number, bytesPerRow: number): number {
  'worklet';
  const below = index + bytesPerRow;
  return (data[index]! + data[index + 1]! + data[below]! + data[below + 1]!) >> 2;
}

/** A quantile ignores the few differences that cross an object's edge. */
function estimateSigma(differences: Uint8Array): number {
  'worklet';
  return differences.sort()[Math.floor(0.75 * differences.length)]! / UPPER_QUARTILE_IN_SIGMAS;
}

/** Estimates sensor noise and background texture from pixel pairs on a sparse grid. */
export function measureNoise(frame: LuminanceFrame): MeasuredFrame {
  'worklet';
  const { data, width, height, bytesPerRow } = frame;
  const columnStep = Math.floor((width - TEXTURE_DISTANCE) / (SAMPLES_PER_AXIS + 1));
  const rowStep = Math.floor(height / (SAMPLES_PER_AXIS + 1)) * bytesPerRow;
  const nearDifferences = new Uint8Array(SAMPLES_PER_AXIS * SAMPLES_PER_AXIS);
  const farDifferences = new Uint8Array(SAMPLES_PER_AXIS * SAMPLES_PER_AXIS);
  let luminanceSum = 0;
  let count = 0;
  for (let row = 1; row <= SAMPLES_PER_AXIS; row++) {
    for (let column = 1; column <= SAMPLES_PER_AXIS; column++) {
      const index = row * rowStep + column * columnStep;
      const value = data[index]!;
      nearDifferences[count] = Math.abs(value - data[index + NOISE_DISTANCE]!);
      farDifferences[count] = Math.abs(value - data[index + TEXTURE_DISTANCE]!);
      luminanceSum += value;
      count++;
    }
  }
  const meanLuminance = Math.max(1, luminanceSum / count);
  const pixelNoise = estimateSigma(nearDifferences);
  const isNoisy = pixelNoise > MAX_UNSMOOTHED_NOISE_RATIO * meanLuminance;
  const sampleNoise = isNoisy ? pixelNoise * SMOOTHED_NOISE_RATIO : pixelNoise;
  const textureRatio = estimateSigma(farDifferences) / meanLuminance;
  return { data, width, height, bytesPerRow, isNoisy, sampleNoise, textureRatio };
}
