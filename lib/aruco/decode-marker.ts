import { matchCode } from './dictionary';
import { getQuadArea } from './geometry';
import type { MeasuredFrame } from './measure-noise';
import { getEvenLightLevels, getLocalLightLevels, measureOutline, sampleCells } from './read-cells';
import type { DetectedMarker, Point, Quad } from './types';
import { verifyCode, type CodeLimits } from './verify-code';

/** Blur dims an isolated white cell, and glare lightens black ones. */
const WHITE_THRESHOLDS = [0.5, 0.3, 0.68, 0.84];
const MIN_OUTLINE_CONTRAST = 0.04;
/** Letters such as D and B pass for small markers, but their outline's contrast varies. */
const MAX_LETTER_AREA = 45 * 45;
const MIN_OUTLINE_UNIFORMITY = 0.6;
/** Below this `lightEvenness`, a failed read is repeated with local light levels. */
const MIN_LIGHT_EVENNESS = 0.75;

const CODE_LIMITS: CodeLimits = {
  minMeanContrast: 0.115,
  weakEdgeRatio: 0.1,
  maxWeakEdgeCount: 1,
  maxStrayLineRatio: 0.95,
  maxStrayCellRatio: 1.25,
};

/** This marker is one white square on black, which keys, letters and icons imitate. */
const SQUARE_MARKER_ID = 17;
const SQUARE_MARKER_MIN_AREA = 20 * 20;
const SQUARE_MARKER_LIMITS: CodeLimits = {
  minMeanContrast: 0.12,
  weakEdgeRatio: 0.43,
  maxWeakEdgeCount: 0,
  maxStrayLineRatio: 0.5,
  maxStrayCellRatio: 0.6,
};

function readCode(levels: number[], whiteThreshold: number): number {
  'worklet';
  let code = 0;
  for (let bit = 0; bit < levels.length; bit++) {
    code = 2 * code + (levels[bit]! > whiteThreshold ? 1 : 0);
  }
  return code;
}

function identifyMarker(frame: MeasuredFrame, quad: Quad, code: number): DetectedMarker | null {
  'worklet';
  const match = matchCode(code);
  if (match === null) return null;
  const { id, quarterTurnCount } = match;
  const isSquareMarker = id === SQUARE_MARKER_ID;
  if (isSquareMarker && getQuadArea(quad) < SQUARE_MARKER_MIN_AREA) return null;
  if (!verifyCode(frame, quad, code, isSquareMarker ? SQUARE_MARKER_LIMITS : CODE_LIMITS))
    return null;
  const getCorner = (index: number): Point => quad[(quarterTurnCount + index) % 4]!;
  return { id, corners: [getCorner(0), getCorner(1), getCorner(2), getCorner(3)] };
}

function decodeLevels(frame: MeasuredFrame, quad: Quad, levels: number[]): DetectedMarker | null {
  'worklet';
  const triedCodes: number[] = [];
  for (const whiteThreshold of WHITE_THRESHOLDS) {
    const code = readCode(levels, whiteThreshold);
    const marker = triedCodes.includes(code) ? null : identifyMarker(frame, quad, code);
    if (marker !== null) return marker;
    triedCodes.push(code);
  }
  return null;
}

/** Returns the marker whose outer corners are `quad`, or null if the pixels show none. */
export function decodeMarker(frame: MeasuredFrame, quad: Quad): DetectedMarker | null {
  'worklet';
  const samples = sampleCells(frame, quad);
  const { lowContrast, medianContrast, lightEvenness } = measureOutline(samples);
  if (lowContrast < MIN_OUTLINE_CONTRAST) return null;
  const isLetterSized = getQuadArea(quad) < MAX_LETTER_AREA;
  if (isLetterSized && lowContrast < MIN_OUTLINE_UNIFORMITY * medianContrast) return null;
  const marker = decodeLevels(frame, quad, getEvenLightLevels(samples));
  if (marker !== null || lightEvenness > MIN_LIGHT_EVENNESS) return marker;
  return decodeLevels(frame, quad, getLocalLightLevels(samples));
}
