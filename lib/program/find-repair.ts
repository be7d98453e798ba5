import { analyzeStructure } from './analyze-structure';
import { moveGroup, removeBlock } from './block-edits';
import { createBlock, type BlockDraft } from './create-block';
import type { Block } from './program';
import type { ValidationError, ValidationErrorCode } from './validate-program';

type Repair = (blocks: readonly Block[], faultIndex: number) => BlockDraft[];

function findStartIndex(blocks: readonly Block[]): number {
  return blocks.findIndex((block) => block.cardId === 'start');
}

function putStartFirst(blocks: readonly Block[]): BlockDraft[] {
  const startIndex = findStartIndex(blocks);
  return startIndex === -1 ? [createBlock('start'), ...blocks] : moveGroup(blocks, startIndex, 0);
}

function appendEnd(blocks: readonly Block[]): BlockDraft[] {
  return [...blocks, createBlock('end')];
}

/** Moves the program's End to the bottom, or removes it if a later End already ends the program. */
function putEndLast(blocks: readonly Block[], faultIndex: number): BlockDraft[] {
  const endIndex = faultIndex - 1;
  const endCount = analyzeStructure(blocks).filter((node) => node.role === 'program-end').length;
  return endCount > 1
    ? removeBlock(blocks, endIndex)
    : moveGroup(blocks, endIndex, blocks.length - 1);
}

function putModeUnderStart(blocks: readonly Block[], faultIndex: number): BlockDraft[] {
  return moveGroup(blocks, faultIndex, findStartIndex(removeBlock(blocks, faultIndex)) + 1);
}

// The other errors have more than one sensible repair, so the user chooses.
const REPAIRS: Partial<Record<ValidationErrorCode, Repair>> = {
  missing_start: putStartFirst,
  extra_start: removeBlock,
  missing_end: appendEnd,
  unclosed_body: appendEnd,
  block_after_end: putEndLast,
  misplaced_mode: putModeUnderStart,
};

/** Returns the edit that repairs `error`, or null if it has no one-tap repair. */
export function findRepair({
  errorCode,
  position,
}: ValidationError): ((blocks: readonly Block[]) => BlockDraft[]) | null {
  const repair = REPAIRS[errorCode];
  return repair ? (blocks) => repair(blocks, position - 1) : null;
}
