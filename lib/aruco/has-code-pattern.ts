import type { MeasuredFrame } from './measure-noise';
import type { Candidate } from './refine-quad';
import { sampleGrid } from './sample-grid';

const CODE_CELL_CENTERS = [1.5, 2.5, 3.5, 4.5];
/** Above the darkest cell, as a fraction of the candidate's contrast. */
const MIN_LIGHT_CELL_RATIO = 0.25;
/** Every code has at least four white cells, but a rough quad may miss some. */
const MIN_LIGHT_CELL_COUNT = 2;

/** A cheap test that spares solid shapes, such as chessboard squares, the later stages. */
export function hasCodePattern(frame: MeasuredFrame, candidate: Candidate): boolean {
  'worklet';
  const samples = sampleGrid(frame, candidate.quad, CODE_CELL_CENTERS);
  const minLight = Math.min(...samples) + MIN_LIGHT_CELL_RATIO * candidate.contrast;
  return samples.filter((value) => value > minLight).length >= MIN_LIGHT_CELL_COUNT;
}
