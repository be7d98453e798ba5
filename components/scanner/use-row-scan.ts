import { useRef, useState } from 'react';
import type { DetectedMarker } from '@/lib/aruco/types';
import { useFeedback } from '@/lib/feedback/use-feedback';
import type { FrameGeometry, Size } from '@/lib/scanning/preview-geometry';
import { getRowCardIds, isSameRow, readRow, type RowMarker } from '@/lib/scanning/read-row';
import { createRowTracker } from '@/lib/scanning/row-stability';

interface RowScanState {
  row: readonly RowMarker[];
  /** The row was stable and is now frozen for the review sheet. */
  isInReview: boolean;
}

interface RowScan extends RowScanState {
  scanMarkers: (markers: readonly DetectedMarker[], geometry: FrameGeometry) => void;
  restartScan: () => void;
}

const INITIAL_STATE: RowScanState = { row: [], isInReview: false };

function getMarkerIds(row: readonly RowMarker[]): number[] {
  return row.map(({ markerId }) => markerId);
}

export function useRowScan(previewSize: Size): RowScan {
  const playFeedback = useFeedback();
  const [state, setState] = useState(INITIAL_STATE);
  // Frames can arrive between renders, and an unchanged frame must not cause one.
  const latestState = useRef(INITIAL_STATE);
  const rowTracker = useRef(createRowTracker());

  function updateState(nextState: RowScanState): void {
    latestState.current = nextState;
    setState(nextState);
  }

  function scanMarkers(markers: readonly DetectedMarker[], geometry: FrameGeometry): void {
    if (latestState.current.isInReview) return;
    const row = readRow(markers, geometry, previewSize);
    const stability = rowTracker.current(getMarkerIds(row), performance.now());

    if (stability === 'stable' && getRowCardIds(row).length > 0) {
      playFeedback({ sound: 'scan', haptic: 'success' });
      updateState({ row, isInReview: true });
    } else if (stability !== 'dropout' && !isSameRow(row, latestState.current.row)) {
      updateState({ row, isInReview: false });
    }
  }

  function restartScan(): void {
    rowTracker.current = createRowTracker(getMarkerIds(state.row));
    updateState(INITIAL_STATE);
  }

  return { ...state, scanMarkers, restartScan };
}
