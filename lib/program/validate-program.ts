import { findCard } from '../cards/deck';
import { analyzeStructure, type BlockNode } from './analyze-structure';
import { MAX_NESTING_DEPTH, type Block } from './program';

export type ValidationErrorCode =
  | 'missing_start'
  | 'extra_start'
  | 'unclosed_body'
  | 'missing_end'
  | 'block_after_end'
  | 'misplaced_mode'
  | 'extra_mode'
  | 'misplaced_else'
  | 'nesting_too_deep';

export interface ValidationError {
  errorCode: ValidationErrorCode;
  /** The 1-based position of the block at fault. */
  position: number;
}

function createError(errorCode: ValidationErrorCode, index: number): ValidationError {
  return { errorCode, position: index + 1 };
}

function findIndices<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number[] {
  return items.map((_, index) => index).filter((index) => predicate(items[index]!));
}

function findStartErrors(blocks: readonly Block[]): ValidationError[] {
  const [firstIndex, ...extraIndices] = findIndices(blocks, (block) => block.cardId === 'start');
  const errors = extraIndices.map((index) => createError('extra_start', index));
  return firstIndex === 0 ? errors : [createError('missing_start', 0), ...errors];
}

function findModeErrors(blocks: readonly Block[]): ValidationError[] {
  // With no Start this is 0, so a leading Mode card is not blamed for the missing Start.
  const expectedIndex = blocks.findIndex((block) => block.cardId === 'start') + 1;
  const modeIndices = findIndices(blocks, (block) => findCard(block.cardId)?.category === 'mode');
  const primaryIndex = modeIndices.includes(expectedIndex) ? expectedIndex : modeIndices[0];
  return modeIndices
    .filter((index) => index !== expectedIndex)
    .map((index) => createError(index === primaryIndex ? 'misplaced_mode' : 'extra_mode', index));
}

function findEndErrors(nodes: readonly BlockNode[]): ValidationError[] {
  const lastIndex = nodes.length - 1;
  const endIndex = nodes.findIndex((node) => node.role === 'program-end');
  if (endIndex === lastIndex) return [];
  if (endIndex !== -1) return [createError('block_after_end', endIndex + 1)];

  const unclosedIndices = findIndices(
    nodes,
    (node) => node.role === 'opener' && node.closerIndex === null,
  );
  if (unclosedIndices.length === 0) return [createError('missing_end', lastIndex)];
  return unclosedIndices.map((index) => createError('unclosed_body', index));
}

function findBlockErrorCode({ block, role, depth }: BlockNode): ValidationErrorCode | null {
  if (block.cardId === 'else' && role !== 'else') return 'misplaced_else';
  if (role === 'opener' && depth === MAX_NESTING_DEPTH) return 'nesting_too_deep';
  return null;
}

function findBlockErrors(nodes: readonly BlockNode[]): ValidationError[] {
  return nodes.flatMap((node, index) => {
    const errorCode = findBlockErrorCode(node);
    return errorCode ? [createError(errorCode, index)] : [];
  });
}

/**
 * Returns the errors of `blocks`, ordered by position, without follow-on errors.
 * An empty list has no errors, but cannot be run.
 */
export function validateProgram(blocks: readonly Block[]): ValidationError[] {
  if (blocks.length === 0) return [];
  const nodes = analyzeStructure(blocks);
  const blockErrors = findBlockErrors(nodes);
  // A misplaced Else opens no body, so the End intended for it would be reported as well.
  const hasMisplacedElse = blockErrors.some((error) => error.errorCode === 'misplaced_else');
  return [
    ...findStartErrors(blocks),
    ...findModeErrors(blocks),
    ...blockErrors,
    ...(hasMisplacedElse ? [] : findEndErrors(nodes)),
  ].sort((first, second) => first.position - second.position);
}
