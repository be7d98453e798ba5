/** Steps in each direction from a contour's start: enough for a marker that fills the frame. */
export const MAX_CONTOUR_STEPS = 1600;

export interface ScratchBuffers {
  /** For each pixel, the threshold at which a contour passed it, or 0. */
  visitedMap: Uint8Array;
  /** Pixel indices of the current contour, which grows from the middle in both directions. */
  contourPixels: Int32Array;
}

declare global {
  var arucoScratchBuffers: ScratchBuffers | undefined;
}

/**
 * A worklet gets a copy of each module variable that it captures, so buffers that outlive a
 * frame belong on the runtime's `globalThis`. They are reallocated only for a larger frame.
 */
export function getScratchBuffers(byteCount: number): ScratchBuffers {
  'worklet';
  let buffers = globalThis.arucoScratchBuffers;
  if (buffers === undefined || buffers.visitedMap.length < byteCount) {
    buffers = {
      visitedMap: new Uint8Array(byteCount),
      contourPixels: new Int32Array(2 * MAX_CONTOUR_STEPS + 1),
    };
    globalThis.arucoScratchBuffers = buffers;
  }
  return buffers;
}
