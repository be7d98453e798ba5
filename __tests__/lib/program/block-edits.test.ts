import { duplicateGroup, moveGroup, removeBlock } from '@/lib/program/block-edits';
import { buildBlocks } from '@/test/block-builders';

const blocks = buildBlocks('start if_clear horn else beep end spin end'.split(' '));

function listCardIds(editedBlocks) {
  return editedBlocks.map((block) => block.cardId).join(' ');
}

describe('block edits', () => {
  it('moves an opener with its body and End', () => {
    expect(listCardIds(moveGroup(blocks, 1, 2))).toBe('start spin if_clear horn else beep end end');
  });

  it('moves an End alone, which resizes its body', () => {
    expect(listCardIds(moveGroup(blocks, 5, 6))).toBe('start if_clear horn else beep spin end end');
  });

  it('moves an unclosed opener alone', () => {
    expect(listCardIds(moveGroup(buildBlocks(['repeat', 'beep']), 0, 1))).toBe('beep repeat');
  });

  it('removes an opener with its Else and End, and keeps the body', () => {
    expect(listCardIds(removeBlock(blocks, 1))).toBe('start horn beep spin end');
  });

  it('duplicates an opener with its body and End', () => {
    expect(listCardIds(duplicateGroup(blocks, 1))).toBe(
      'start if_clear horn else beep end if_clear horn else beep end spin end',
    );
  });

  it('gives duplicated blocks new ids', () => {
    expect(new Set(duplicateGroup(blocks, 1).map((block) => block.id)).size).toBe(13);
  });
});
