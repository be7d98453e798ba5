import { shallow } from 'zustand/vanilla/shallow';
import { countUtf8Bytes } from '../python/get-program-code';
import { createBlock } from './create-block';
import {
  EMPTY_HISTORY,
  getRedoStep,
  getUndoStep,
  recordEdit,
  type EditHistory,
  type HistoryStep,
} from './edit-history';
import { MAX_BLOCK_COUNT, MAX_CODE_BYTES, type Program } from './program';
import { findNameError, normalizeName } from './program-name';
import {
  getOpenedProgram,
  type EditResult,
  type ProgramData,
  type ProgramEditActions,
} from './program-state';
import { reconcileBlocks } from './reconcile-blocks';

export function createProgramEditActions(
  getData: () => ProgramData,
  commitProgram: (program: Program, history?: EditHistory) => void,
): ProgramEditActions {
  function updateProgram(programId: string, patch: Partial<Program>, history?: EditHistory): void {
    const program = getOpenedProgram(getData(), programId);
    const patchedProgram = { ...program, ...patch };
    if (shallow(program, patchedProgram)) return;
    commitProgram({ ...patchedProgram, updatedAt: new Date().toISOString() }, history);
  }

  /** Every block change passes here. `getNextStep` returns null to change nothing. */
  function changeBlocks(
    programId: string,
    getNextStep: (currentStep: HistoryStep) => HistoryStep | null,
  ): EditResult {
    const { source, blocks } = getOpenedProgram(getData(), programId);
    if (source === 'code') return 'code-locked';

    const step = getNextStep({ blocks, history: getData().histories[programId] ?? EMPTY_HISTORY });
    if (!step) return 'applied';
    if (step.blocks.length > MAX_BLOCK_COUNT) return 'block-limit';
    updateProgram(programId, { blocks: step.blocks }, step.history);
    return 'applied';
  }

  const editBlocks: ProgramEditActions['editBlocks'] = (programId, edit, options) =>
    changeBlocks(programId, ({ blocks, history }) => {
      const editedBlocks = reconcileBlocks(programId, edit(blocks), blocks);
      if (shallow<typeof blocks>(editedBlocks, blocks)) return null;
      return { blocks: editedBlocks, history: recordEdit(history, blocks, options?.mergeKey) };
    });

  return {
    editBlocks,
    appendCards: (programId, cardIds) =>
      editBlocks(programId, (blocks) => [...blocks, ...cardIds.map(createBlock)]),
    undoEdit: (programId) => changeBlocks(programId, getUndoStep),
    redoEdit: (programId) => changeBlocks(programId, getRedoStep),

    renameProgram: (programId, name) => {
      const nameError = findNameError(name);
      if (nameError) return nameError;
      updateProgram(programId, { name: normalizeName(name) });
      return 'renamed';
    },

    saveCode: (programId, code) => {
      if (countUtf8Bytes(code) > MAX_CODE_BYTES) return 'too-large';
      updateProgram(programId, { source: 'code', editedCode: code });
      return 'saved';
    },
    revertToBlocks: (programId) => updateProgram(programId, { source: 'blocks', editedCode: null }),
  };
}
