import { findCard } from '../cards/deck';
import type { Block } from './program';

/**
 * - `opener`: a loop or If card.
 * - `else`: an Else that divides an If body. A misplaced Else is a `statement`.
 * - `closer`: an End that closes a body.
 * - `program-end`: an End with no open body.
 */
export type BlockRole = 'statement' | 'opener' | 'else' | 'closer' | 'program-end';

export interface BlockNode {
  block: Block;
  role: BlockRole;
  /** The number of enclosing bodies. An `else` or `closer` has the depth of its opener. */
  depth: number;
  /** For an `else` or `closer`: the index of its opener. */
  openerIndex: number | null;
  /** For an `opener`: the index of its Else. */
  elseIndex: number | null;
  /** For an `opener`: the index of its End, or null if the body is never closed. */
  closerIndex: number | null;
}

const IF_CARD_IDS = ['if_obstacle', 'if_clear'];

function canTakeElse(opener: BlockNode): boolean {
  return IF_CARD_IDS.includes(opener.block.cardId) && opener.elseIndex === null;
}

/** Matches End cards to openers like brackets. Returns one node per block, for any block list. */
export function analyzeStructure(blocks: readonly Block[]): BlockNode[] {
  const openBodies: { index: number; node: BlockNode }[] = [];

  return blocks.map((block, index) => {
    const innermost = openBodies.at(-1);
    const node: BlockNode = {
      block,
      role: 'statement',
      depth: openBodies.length,
      openerIndex: null,
      elseIndex: null,
      closerIndex: null,
    };

    if (block.cardId === 'end') {
      if (!innermost) return { ...node, role: 'program-end' };
      innermost.node.closerIndex = index;
      openBodies.pop();
      return { ...node, role: 'closer', depth: node.depth - 1, openerIndex: innermost.index };
    }
    if (block.cardId === 'else') {
      if (!innermost || !canTakeElse(innermost.node)) return node;
      innermost.node.elseIndex = index;
      return { ...node, role: 'else', depth: node.depth - 1, openerIndex: innermost.index };
    }
    if (findCard(block.cardId)?.opensBlock) {
      node.role = 'opener';
      openBodies.push({ index, node });
    }
    return node;
  });
}
