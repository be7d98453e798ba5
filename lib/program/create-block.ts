import { getCard } from '../cards/deck';
import { clampParams } from '../cards/params';
import { createId } from './create-id';
import type { Block } from './program';

/** A block that an edit has added or moved, before `numberBlocks` assigns it to a position. */
export type BlockDraft = Pick<Block, 'id' | 'cardId' | 'params'>;

/** Creates a block with the card's default parameter values. */
export function createBlock(cardId: string): BlockDraft {
  return { id: createId(), cardId, params: clampParams(getCard(cardId)) };
}

export function numberBlocks(programId: string, drafts: readonly BlockDraft[]): Block[] {
  return drafts.map(({ id, cardId, params }, index) => ({
    id,
    programId,
    cardId,
    position: index + 1,
    params,
  }));
}
