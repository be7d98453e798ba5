import type { Block } from './program';

export const MAX_UNDO_STEP_COUNT = 100;

type Blocks = readonly Block[];

export interface EditHistory {
  /** The block lists before each edit, oldest first. */
  undoStack: readonly Blocks[];
  redoStack: readonly Blocks[];
  /** The `mergeKey` of the last edit, while the next edit may still join its step. */
  mergeKey?: string;
}

export interface HistoryStep {
  blocks: Blocks;
  history: EditHistory;
}

export const EMPTY_HISTORY: EditHistory = { undoStack: [], redoStack: [] };

export function recordEdit(
  history: EditHistory,
  previousBlocks: Blocks,
  mergeKey?: string,
): EditHistory {
  if (mergeKey !== undefined && mergeKey === history.mergeKey) return history;
  const undoStack = [...history.undoStack, previousBlocks].slice(-MAX_UNDO_STEP_COUNT);
  return { undoStack, redoStack: [], mergeKey };
}

/** Returns null when there is nothing to undo. */
export function getUndoStep({ blocks, history }: HistoryStep): HistoryStep | null {
  const previousBlocks = history.undoStack.at(-1);
  if (!previousBlocks) return null;
  return {
    blocks: previousBlocks,
    history: {
      undoStack: history.undoStack.slice(0, -1),
      redoStack: [...history.redoStack, blocks],
    },
  };
}

/** Returns null when there is nothing to redo. */
export function getRedoStep({ blocks, history }: HistoryStep): HistoryStep | null {
  const nextBlocks = history.redoStack.at(-1);
  if (!nextBlocks) return null;
  return {
    blocks: nextBlocks,
    history: {
      undoStack: [...history.undoStack, blocks],
      redoStack: history.redoStack.slice(0, -1),
    },
  };
}
