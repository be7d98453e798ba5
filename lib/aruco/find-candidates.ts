import { completeCorners } from './complete-corners';
import { fitQuad } from './fit-quad';
import { getDistance } from './geometry';
import { getPolygonArea, openLoop } from './polyline';
import type { Candidate } from './refine-quad';
import type { Contour } from './trace-contour';
import type { Quad } from './types';

/** In square pixels. */
const MIN_AREA = 220;
/** A light region holds a marker's outline if a dark finger joins the marker to the table. */
const MIN_LIGHT_REGION_STEPS = 220;
const MIN_BROKEN_CONTOUR_STEPS = 75;
/** The shorter side over the longer. A less square quad may be a marker cut by a shadow. */
const MIN_SQUARE_RATIO = 0.78;
const FITTED_REACH_CELLS = 0.75;
const COMPLETED_REACH_CELLS = 1.25;

function isSquare(quad: Quad): boolean {
  'worklet';
  const width = getDistance(quad[0], quad[1]);
  const height = getDistance(quad[1], quad[2]);
  return Math.min(width, height) > MIN_SQUARE_RATIO * Math.max(width, height);
}

/** Returns the quads that may be markers on `contour`, the most likely one first. */
export function findCandidates(contour: Contour, contrast: number): Candidate[] {
  'worklet';
  const { points, isClosed, stepCount } = contour;
  const candidates: Candidate[] = [];
  let polyline = points;
  if (isClosed) {
    const darkArea = getPolygonArea(points);
    const isLargeEnough = darkArea > 0 ? darkArea > MIN_AREA : stepCount > MIN_LIGHT_REGION_STEPS;
    if (!isLargeEnough) return candidates;
    polyline = openLoop(points);
    const quad = darkArea > 0 ? fitQuad(polyline, darkArea) : null;
    if (quad !== null) {
      candidates.push({ quad, contrast, reachCells: FITTED_REACH_CELLS });
      if (isSquare(quad)) return candidates;
    }
  }
  if (stepCount < MIN_BROKEN_CONTOUR_STEPS) return candidates;
  for (const quad of completeCorners(polyline, isClosed)) {
    candidates.push({ quad, contrast, reachCells: COMPLETED_REACH_CELLS });
  }
  return candidates;
}
