import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Block } from '../program/program';
import { isOverlappingBox } from './boxes';
import { getCellAt, isSameCell, START_CELL, type Cell } from './grid';
import { createSimulation, type Simulation } from './simulation';
import { createDriveState, hasEnded, reduceDrive, type DriveState } from './test-drive-state';
import { expandArea } from './viewport';

export const MAX_BOX_COUNT = 60;
/** A longer gap between ticks is a stall; simulating all of it would make the car jump. */
const MAX_TICK_MS = 100;

export type PlaybackRate = 1 | 4;
export type BoxRefusal = 'occupied' | 'box-limit';

export interface TestDriveState extends DriveState {
  boxes: readonly Cell[];
  playbackRate: PlaybackRate;
  /** Restarts with other blocks, and keeps the boxes. `blocks` must be valid before playing. */
  loadBlocks: (blocks: readonly Block[]) => void;
  /** Starts, resumes, or after the end plays again. */
  playDrive: () => void;
  pauseDrive: () => void;
  /** Plays to the end of the current block, or between blocks plays the next one. */
  playStep: () => void;
  restartDrive: () => void;
  setPlaybackRate: (playbackRate: PlaybackRate) => void;
  /** Advances a playing drive by `elapsedMs` of real time. */
  advanceClock: (elapsedMs: number) => void;
  /** `left` and `right` are from -100 to 100. Ignored unless `remoteMode` is set. */
  driveRemotely: (left: number, right: number) => void;
  /** Adds or removes the box on `cell`. Returns null, or the reason why none was added. */
  toggleBox: (cell: Cell) => BoxRefusal | null;
  clearBoxes: () => void;
}

export type TestDriveStore = StoreApi<TestDriveState>;

export function createTestDriveStore(initialBlocks: readonly Block[]): TestDriveStore {
  let blocks = initialBlocks;
  let simulation: Simulation | null = null;

  return createStore<TestDriveState>((set, get) => {
    function restartDrive(): void {
      simulation = null;
      set(createDriveState(get().boxes));
    }

    function startPlayback(allowedStepCount: number): void {
      simulation ??= createSimulation(blocks);
      set({ phase: 'playing', allowedStepCount });
    }

    return {
      ...createDriveState([]),
      boxes: [],
      playbackRate: 1,
      restartDrive,

      loadBlocks: (newBlocks) => {
        blocks = newBlocks;
        restartDrive();
      },

      playDrive: () => {
        if (hasEnded(get().phase)) restartDrive();
        startPlayback(Infinity);
      },

      pauseDrive: () => {
        if (get().phase === 'playing') set({ phase: 'paused' });
      },

      playStep: () => {
        if (hasEnded(get().phase)) restartDrive();
        startPlayback(get().isBetweenSteps ? 1 : 0);
      },

      setPlaybackRate: (playbackRate) => set({ playbackRate }),

      advanceClock: (elapsedMs) => {
        const state = get();
        if (!simulation || state.phase !== 'playing') return;
        // Nobody can steer at four times the speed.
        const rate = state.remoteMode ? 1 : state.playbackRate;
        const durationUs = Math.round(Math.min(elapsedMs, MAX_TICK_MS) * 1000 * rate);
        const drive = simulation
          .advanceTime(durationUs, state.boxes, state.allowedStepCount)
          .reduce<DriveState>((previous, event) => reduceDrive(previous, event, blocks), state);
        const snapshot = simulation.getSnapshot();
        set({ ...drive, ...snapshot, area: expandArea(state.area, getCellAt(snapshot.pose)) });
      },

      driveRemotely: (left, right) => {
        if (get().remoteMode) simulation?.setMotorPowers({ left, right });
      },

      toggleBox: (cell) => {
        const { boxes, pose } = get();
        const otherBoxes = boxes.filter((box) => !isSameCell(box, cell));
        if (otherBoxes.length < boxes.length) {
          set({ boxes: otherBoxes });
          return null;
        }
        if (isSameCell(cell, START_CELL) || isOverlappingBox(pose, cell)) return 'occupied';
        if (boxes.length >= MAX_BOX_COUNT) return 'box-limit';
        set({ boxes: [...boxes, cell] });
        return null;
      },

      clearBoxes: () => set({ boxes: [] }),
    };
  });
}
