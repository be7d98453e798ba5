import type { Point } from '../aruco/types';
import {
  centerRect,
  isPointInRect,
  getCoverRect,
  type FrameGeometry,
  type Rect,
  type Size,
} from './preview-geometry';

/** Of the frame's long side, which unlike the short side is the same for 4:3 and 16:9 frames. */
const GUIDE_SIDE_RATIO = 0.39;
const BARCODE_GUIDE = { widthRatio: 0.84, maxWidth: 440, heightPerWidth: 0.56 };

/** Side of the centered square in which a marker counts, in the units of `frameSize`. */
export function getGuideSide(frameSize: Size): number {
  'worklet';
  return GUIDE_SIDE_RATIO * Math.max(frameSize.width, frameSize.height);
}

/** The square of `getGuideSide`, in preview coordinates. */
export function getMarkerGuideRect(frame: FrameGeometry, previewSize: Size): Rect {
  const side = getGuideSide(getCoverRect(frame, previewSize));
  return centerRect({ width: side, height: side }, previewSize);
}

/** The area in which a barcode counts, in preview coordinates. */
export function getBarcodeGuideRect(previewSize: Size): Rect {
  const width = Math.min(previewSize.width * BARCODE_GUIDE.widthRatio, BARCODE_GUIDE.maxWidth);
  return centerRect({ width, height: width * BARCODE_GUIDE.heightPerWidth }, previewSize);
}

/** A barcode whose `center` is not known counts. */
export function isBarcodeInGuide(center: Point | null, previewSize: Size): boolean {
  return center === null || isPointInRect(center, getBarcodeGuideRect(previewSize));
}
