import type { StoreApi } from 'zustand/vanilla';
import type { ProgramIndex } from '../storage/program-repository';
import type { BlockDraft } from './create-block';
import type { EditHistory } from './edit-history';
import type { Block, Program } from './program';
import type { NameError } from './program-name';

export type EditResult = 'applied' | 'block-limit' | 'code-locked';
export type OpenResult = 'opened' | 'missing' | 'unreadable';

export interface ProgramData extends ProgramIndex {
  status: 'loading' | 'ready' | 'error';
  /** The programs that have been opened or created since start-up, by id. */
  programs: Readonly<Record<string, Program>>;
  /** A program has an entry from its first block edit. */
  histories: Readonly<Record<string, EditHistory>>;
}

/** Actions on the set of programs. */
export interface ProgramListActions {
  /** Waits for start-up and reads the program into `programs`. */
  loadProgram: (programId: string) => Promise<OpenResult>;
  /** Like `loadProgram`, and records the program as `lastProgramId`. */
  openProgram: (programId: string) => Promise<OpenResult>;
  /**
   * Returns the id of an empty program, or null at the program limit. It is neither listed nor
   * stored until its first change, so leaving it untouched leaves nothing behind.
   */
  createProgram: () => string | null;
  /** Copies an opened program. Returns the copy's id, or null at the program limit. */
  duplicateProgram: (programId: string) => string | null;
  deleteProgram: (programId: string) => void;
  /** Reverses `deleteProgram`. Returns false at the program limit. */
  restoreProgram: (program: Program) => boolean;
  /** Rejects if storage fails. */
  deleteAllPrograms: () => Promise<void>;
}

/** Actions on one program. Each throws unless `programId` is in `programs`. */
export interface ProgramEditActions {
  renameProgram: (programId: string, name: string) => 'renamed' | NameError;
  /**
   * Applies `edit` as one undo step. Consecutive edits with the same `mergeKey` share a step, and
   * an edit that changes nothing adds none.
   */
  editBlocks: (
    programId: string,
    edit: (blocks: readonly Block[]) => readonly BlockDraft[],
    options?: { mergeKey?: string },
  ) => EditResult;
  /** Appends all of `cardIds` with default parameters, or none of them. */
  appendCards: (programId: string, cardIds: readonly string[]) => EditResult;
  undoEdit: (programId: string) => EditResult;
  redoEdit: (programId: string) => EditResult;
  saveCode: (programId: string, code: string) => 'saved' | 'too-large';
  revertToBlocks: (programId: string) => void;
}

export type ProgramState = ProgramData & ProgramListActions & ProgramEditActions;
export type ProgramStore = StoreApi<ProgramState>;

export const EMPTY_PROGRAM_DATA: ProgramData = {
  status: 'ready',
  summaries: [],
  unreadableIds: [],
  programs: {},
  histories: {},
};

export function getOpenedProgram({ programs }: ProgramData, programId: string): Program {
  const program = programs[programId];
  if (!program) throw new Error(`The program with programId "${programId}" is not opened.`);
  return program;
}

/** The ids of the stored programs, readable or not. */
export function getProgramIds({ summaries, unreadableIds }: ProgramIndex): Set<string> {
  return new Set([...summaries.map(({ id }) => id), ...unreadableIds]);
}
