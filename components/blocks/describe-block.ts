import { getCard } from '@/lib/cards/deck';
import { formatParam } from '@/lib/cards/format-param';
import { i18n } from '@/lib/i18n/i18n';
import type { BlockNode, BlockRole } from '@/lib/program/analyze-structure';
import type { Block } from '@/lib/program/program';

/** What one row shows. Every field is stable across edits to other blocks, so rows can be memoized. */
export interface BlockView {
  block: Block;
  role: BlockRole;
  depth: number;
  /** For a `closer`: the card whose body it closes. */
  openerCardId?: string;
  /** `invalid` is a validation error; `error` is the block at which a run failed. */
  mark?: 'active' | 'invalid' | 'error';
  /** For a running Repeat: the 1-based iteration. */
  loopIteration?: number;
}

export function createBlockView(
  { block, role, depth, openerIndex }: BlockNode,
  blocks: readonly Block[],
): BlockView {
  const opener = role === 'closer' && openerIndex !== null ? blocks[openerIndex] : undefined;
  return { block, role, depth, openerCardId: opener?.cardId };
}

/** The text in the block's value pill; empty for a card without parameters. */
export function formatBlockValue({ block, loopIteration }: BlockView): string {
  if (loopIteration !== undefined && 'repeatCount' in block.params) {
    return i18n.t('common.block.loopProgress', {
      iteration: loopIteration,
      total: Number(block.params.repeatCount),
    });
  }
  return getCard(block.cardId)
    .params.map((param) => formatParam(param, block.params[param.key]))
    .join(' · ');
}

export function formatCloserNote({ openerCardId }: BlockView): string {
  return openerCardId
    ? i18n.t('common.block.closerNote', { opener: getCard(openerCardId).label })
    : '';
}

/** The screen reader label, such as "Block 3: Forward, 20 cm, inside 1 block". */
export function describeBlock(view: BlockView): string {
  const { block, depth, mark } = view;
  const parts = [
    `${getCard(block.cardId).label} ${formatCloserNote(view)}`.trim(),
    formatBlockValue(view),
    depth > 0 && i18n.t('common.block.depth', { count: depth }),
    mark && i18n.t(mark === 'active' ? 'common.block.active' : 'common.block.error'),
  ];
  return i18n.t('common.block.label', {
    position: block.position,
    description: parts.filter(Boolean).join(', '),
  });
}
