import { completeCorners } from './complete-corners';
import { decodeMarker } from './decode-marker';
import { findEdges } from './find-edges';
import { fitQuad } from './fit-quad';
import { containsPoint, getQuadCenter } from './geometry';
import { measureNoise } from './measure-noise';
import { refineQuad } from './refine-quad';
import { getScratchBuffers } from './scratch-buffers';
import { FRAME_MARGIN, isEdgeVisited, resetVisitedMap, traceContour } from './trace-contour';
import type { DetectedMarker, LuminanceFrame, Quad } from './types';

const ROW_STEP = 12;
const MIN_FRAME_SIDE = 24;

function isReadableFrame(frame: LuminanceFrame): boolean {
  'worklet';
  const { data, width, height, bytesPerRow } = frame;
  return (
    Math.min(width, height) >= MIN_FRAME_SIDE &&
    bytesPerRow >= width &&
    data.length >= (height - 1) * bytesPerRow + width
  );
}

/** Finds every DICT_4X4_50 marker. The result depends on this frame only. */
export function detectMarkers(luminanceFrame: LuminanceFrame): DetectedMarker[] {
  'worklet';
  if (!isReadableFrame(luminanceFrame)) return [];
  const frame = measureNoise(luminanceFrame);
  const buffers = getScratchBuffers(frame.height * frame.bytesPerRow);
  resetVisitedMap(frame, buffers.visitedMap);
  const markers: DetectedMarker[] = [];
  const readQuad = (quad: Quad, contrast: number, reach: number): boolean => {
    const center = getQuadCenter(quad);
    if (markers.some((marker) => containsPoint(marker.corners, center))) return true;
    const refined = refineQuad(frame, quad, contrast, reach);
    const marker = refined && decodeMarker(frame, refined);
    if (marker) markers.push(marker);
    return marker !== null;
  };
  for (let y = ROW_STEP; y < frame.height - FRAME_MARGIN; y += ROW_STEP) {
    for (const edge of findEdges(frame, y)) {
      if (isEdgeVisited(edge, buffers.visitedMap)) continue;
      const contour = traceContour(frame, buffers, edge);
      if (contour.points.length === 0) continue;
      const quad = contour.isClosed ? fitQuad(contour.points) : null;
      if (quad && readQuad(quad, edge.contrast, 0.75)) continue;
      for (const guess of completeCorners(contour)) readQuad(guess, edge.contrast, 1.25);
    }
  }
  return markers;
}
