import { shallow } from 'zustand/vanilla/shallow';
import { getCard } from '../cards/deck';
import { clampParams } from '../cards/params';
import { numberBlocks, type BlockDraft } from './create-block';
import type { Block } from './program';

/**
 * Numbers `drafts` and clamps their parameters. A block that equals the one at its index in
 * `previousBlocks` keeps that object's identity, so that its row does not render again.
 */
export function reconcileBlocks(
  programId: string,
  drafts: readonly BlockDraft[],
  previousBlocks: readonly Block[] = [],
): Block[] {
  return numberBlocks(programId, drafts).map((block, index) => {
    const previous = previousBlocks[index];
    const isSameCard = previous?.id === block.id && previous.cardId === block.cardId;
    if (isSameCard && previous.params === block.params) return previous;

    const params = clampParams(getCard(block.cardId), block.params);
    return isSameCard && shallow(previous.params, params) ? previous : { ...block, params };
  });
}
