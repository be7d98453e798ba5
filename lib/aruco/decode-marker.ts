import { isWhiteCell, matchCode } from './dictionary';
import type { MeasuredFrame } from './measure-noise';
import { sampleGrid } from './sample-grid';
import type { DetectedMarker, Quad } from './types';

const CELL_CENTERS = [0.5, 1.5, 2.5, 3.5, 4.5, 5.5];

export function decodeMarker(frame: MeasuredFrame, quad: Quad): DetectedMarker | null {
  'worklet';
  const samples = sampleGrid(frame, quad, CELL_CENTERS);
  const threshold = (Math.min(...samples) + Math.max(...samples)) / 2;
  let code = 0;
  for (let row = 1; row < 5; row++) {
    for (let column = 1; column < 5; column++) {
      code = (code << 1) | Number(samples[row * 6 + column]! > threshold);
    }
  }
  const match = matchCode(code);
  if (match === null) return null;
  for (let index = 0; index < 36; index++) {
    if (samples[index]! > threshold !== isWhiteCell(code, Math.floor(index / 6), index % 6))
      return null;
  }
  const turns = match.quarterTurnCount;
  return {
    id: match.id,
    corners: [quad[turns]!, quad[(turns + 1) % 4]!, quad[(turns + 2) % 4]!, quad[(turns + 3) % 4]!],
  };
}
