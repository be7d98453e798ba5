import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CameraPermission } from '@/lib/scanning/camera-service';

/** A card with a marker and a barcode that are not in the deck. */
export const FOREIGN_CARD = 'foreign';
/** An empty slot, as wide as a card. */
export const GAP = 'gap';

export interface CameraControls {
  permission: CameraPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  hasCamera: boolean;
  hasTorch: boolean;
  isMarkerCameraFailing: boolean;
  isBarcodeCameraFailing: boolean;
  /** The cards in view, row by row. An entry is a card id, `FOREIGN_CARD` or `GAP`. */
  cardRows: string[][];
  isTrayVisible: boolean;
}

export type CameraControlsStore = StoreApi<CameraControls>;

export function createCameraControls(): CameraControlsStore {
  return createStore<CameraControls>(() => ({
    permission: 'granted',
    promptAnswer: 'granted',
    hasCamera: true,
    hasTorch: true,
    isMarkerCameraFailing: false,
    isBarcodeCameraFailing: false,
    cardRows: [],
    isTrayVisible: false,
  }));
}
