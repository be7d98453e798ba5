import { decodeMarker } from './decode-marker';
import { findCandidates } from './find-candidates';
import { findEdges } from './find-edges';
import { containsPoint, getQuadCenter } from './geometry';
import { hasCodePattern } from './has-code-pattern';
import { measureNoise, type MeasuredFrame } from './measure-noise';
import { refineQuad, type Candidate } from './refine-quad';
import { chooseExtraPass, listScanRows, MAIN_PASS, type ScanPass } from './scan-passes';
import { getScratchBuffers, type ScratchBuffers } from './scratch-buffers';
import { traceContour } from './trace-contour';
import type { DetectedMarker, Edge, LuminanceFrame, Point } from './types';
import { isEdgeVisited, resetVisitedMap } from './visited-map';

const MIN_FRAME_SIDE = 24;

// The work limit. Its unit is one contour step and not a time, so that a frame always gives the
// same result.
const ALLOWED_WORK_PER_PIXEL = 0.17;
const MIN_ALLOWED_WORK = ALLOWED_WORK_PER_PIXEL * 640 * 480;
/** Refunded for each marker found, so that a table full of cards does not reach the limit. */
const WORK_PER_MARKER = 1000;
const WORK_PER_EDGE = 5;
const WORK_PER_NOISY_STEP = 1.7;
const WORK_PER_CANDIDATE = 40;
const WORK_PER_DECODING = 300;

interface Search {
  frame: MeasuredFrame;
  buffers: ScratchBuffers;
  markers: DetectedMarker[];
  remainingWork: number;
}

function isReadableFrame(frame: LuminanceFrame): boolean {
  'worklet';
  const { data, width, height, bytesPerRow } = frame;
  return (
    Math.min(width, height) >= MIN_FRAME_SIDE &&
    bytesPerRow >= width &&
    data.length >= (height - 1) * bytesPerRow + width
  );
}

function isOnMarker(markers: DetectedMarker[], point: Point): boolean {
  'worklet';
  return markers.some(({ corners }) => containsPoint(corners, point));
}

function readCandidate(search: Search, candidate: Candidate): void {
  'worklet';
  const { frame, markers } = search;
  search.remainingWork -= WORK_PER_CANDIDATE;
  if (!hasCodePattern(frame, candidate)) return;
  if (isOnMarker(markers, getQuadCenter(candidate.quad))) return;
  search.remainingWork -= WORK_PER_DECODING;
  const quad = refineQuad(frame, candidate);
  const marker = quad && decodeMarker(frame, quad);
  if (marker === null) return;
  markers.push(marker);
  search.remainingWork += WORK_PER_MARKER;
}

function followEdge(search: Search, edge: Edge): void {
  'worklet';
  const contour = traceContour(search.frame, search.buffers, edge);
  const workPerStep = search.frame.isNoisy ? WORK_PER_NOISY_STEP : 1;
  search.remainingWork -= workPerStep * contour.stepCount;
  if (contour.points.length === 0) return;
  for (const candidate of findCandidates(contour, edge.contrast)) {
    if (search.remainingWork > 0) readCandidate(search, candidate);
  }
}

function runPass(search: Search, pass: ScanPass): void {
  'worklet';
  for (const y of listScanRows(search.frame.height, pass)) {
    for (const edge of findEdges(search.frame, y, pass.maxDarkRatio)) {
      search.remainingWork -= WORK_PER_EDGE;
      if (search.remainingWork <= 0) return;
      if (!isEdgeVisited(edge, search.buffers.visitedMap)) followEdge(search, edge);
    }
  }
}

/**
 * Finds the DICT_4X4_50 markers in `frame`, in no particular order. The result depends on this
 * frame only. docs/detector.md describes the stages.
 */
export function detectMarkers(frame: LuminanceFrame): DetectedMarker[] {
  'worklet';
  if (!isReadableFrame(frame)) return [];
  const search: Search = {
    frame: measureNoise(frame),
    buffers: getScratchBuffers(frame.height * frame.bytesPerRow),
    markers: [],
    remainingWork: Math.max(MIN_ALLOWED_WORK, ALLOWED_WORK_PER_PIXEL * frame.width * frame.height),
  };
  resetVisitedMap(frame, search.buffers.visitedMap);
  runPass(search, MAIN_PASS);
  const extraPass = chooseExtraPass(search.markers);
  if (extraPass !== null) runPass(search, extraPass);
  return search.markers;
}
