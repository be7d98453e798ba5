import type { ParamValue } from '../cards/params';
import { analyzeStructure, type BlockNode } from './analyze-structure';
import type { BlockDraft } from './create-block';
import { createId } from './create-id';
import type { Block } from './program';

/** A group is what moves as one: a closed opener with its body and End, or any other single block. */
export function getGroupSize({ block, closerIndex }: BlockNode): number {
  return closerIndex === null ? 1 : closerIndex + 2 - block.position;
}

function getGroup(blocks: readonly Block[], index: number): Block[] {
  return blocks.slice(index, index + getGroupSize(analyzeStructure(blocks)[index]!));
}

/** Moves the group at `fromIndex` so that it starts at `toIndex`. */
export function moveGroup(blocks: readonly Block[], fromIndex: number, toIndex: number): Block[] {
  const group = getGroup(blocks, fromIndex);
  const otherBlocks = blocks.filter((block) => !group.includes(block));
  return [...otherBlocks.slice(0, toIndex), ...group, ...otherBlocks.slice(toIndex)];
}

/** Inserts a copy of the group at `index` directly after it. */
export function duplicateGroup(blocks: readonly Block[], index: number): BlockDraft[] {
  const copies = getGroup(blocks, index).map((block) => ({ ...block, id: createId() }));
  const endIndex = index + copies.length;
  return [...blocks.slice(0, endIndex), ...copies, ...blocks.slice(endIndex)];
}

/** Removes the block at `index`. An opener takes its Else and End with it; its body stays. */
export function removeBlock(blocks: readonly Block[], index: number): Block[] {
  const { elseIndex, closerIndex } = analyzeStructure(blocks)[index]!;
  const removedIndices = [index, elseIndex, closerIndex];
  return blocks.filter((_, blockIndex) => !removedIndices.includes(blockIndex));
}

export function setBlockParam(
  blocks: readonly Block[],
  index: number,
  key: string,
  value: ParamValue,
): Block[] {
  return blocks.map((block, blockIndex) =>
    blockIndex === index ? { ...block, params: { ...block.params, [key]: value } } : block,
  );
}
